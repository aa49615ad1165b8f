export const receivableRoutes = [];
