export const createPaymentLinkService = () => ({});
