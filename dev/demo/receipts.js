export async function seedReceipts() {}
