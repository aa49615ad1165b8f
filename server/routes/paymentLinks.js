export const paymentLinkRoutes = [];
