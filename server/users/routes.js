export default async function registerUserRoutes() {}
