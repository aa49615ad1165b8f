export async function seedQuotes() {}
