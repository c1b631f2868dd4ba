export async function syncSettings() {}
