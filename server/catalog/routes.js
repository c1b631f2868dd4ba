export default async function registerCatalogRoutes() {}
