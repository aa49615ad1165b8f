export async function seedPaymentLinks() {}
