export const createPaymentLinkStores = () => ({paymentLinks: {}});
