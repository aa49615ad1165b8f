export const createDeletionRequestStores = () => ({deletionRequests: {}});
