export async function downloadManuals() {}
