export const commentRoutes = [];
