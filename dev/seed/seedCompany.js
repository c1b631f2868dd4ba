export async function seedCompany() {}
