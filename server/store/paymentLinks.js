export const createPaymentLinkStore = () => ({});
