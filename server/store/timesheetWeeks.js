export const createTimesheetWeekStore = () => ({});
