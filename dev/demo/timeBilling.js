export async function seedTimeBilling() {}
