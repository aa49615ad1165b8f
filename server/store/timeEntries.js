export const createTimeEntryStore = () => ({});
