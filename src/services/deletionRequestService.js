export const createDeletionRequestService = () => ({});
