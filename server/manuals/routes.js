export default async function registerManualRoutes() {}
