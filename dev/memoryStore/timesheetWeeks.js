export const createTimesheetWeekStores = () => ({timesheetWeeks: {}});
