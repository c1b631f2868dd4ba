export default async function registerSettingsRoutes() {}
