export async function seedRecurringRules() {}
