export async function seedCreditNotes() {}
