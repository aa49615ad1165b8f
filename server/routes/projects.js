export const projectRoutes = [];
