export const createTimesheetWeekService = () => ({});
