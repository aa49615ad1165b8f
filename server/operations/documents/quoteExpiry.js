export async function expireQuotes() {}
