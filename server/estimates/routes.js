export default async function registerEstimateRoutes() {}
