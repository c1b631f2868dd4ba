export default async function registerAssistantRoutes() {}
