export const deletionRequestRoutes = [];
