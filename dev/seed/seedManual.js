export async function seedManual() {}
