export default async function registerNameplateRoutes() {}
