export const createTimeEntryStores = () => ({timeEntries: {}});
