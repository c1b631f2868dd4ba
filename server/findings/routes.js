export default async function registerFindingRoutes() {}
