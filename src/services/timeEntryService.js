export const createTimeEntryService = () => ({});
