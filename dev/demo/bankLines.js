export async function seedBankLines() {}
