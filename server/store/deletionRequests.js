export const createDeletionRequestStore = () => ({});
