export const dataExportRoutes = [];
