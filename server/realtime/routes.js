export default async function registerRealtimeRoutes() {}
