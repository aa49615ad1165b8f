export const gstReturnRoutes = [];
