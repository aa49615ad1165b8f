export async function runRecurringRules() {}
