export default async function registerAccessRequestRoutes() {}
