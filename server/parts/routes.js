export default async function registerPartRoutes() {}
