export default async function registerPlanRoutes() {}
