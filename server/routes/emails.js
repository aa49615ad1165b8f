export const emailRoutes = [];
