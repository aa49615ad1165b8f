export const timesheetWeekRoutes = [];
