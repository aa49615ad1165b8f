export const adjustmentRoutes = [];
