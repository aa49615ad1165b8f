export const bankLineRoutes = [];
