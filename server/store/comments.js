export const createCommentStore = () => ({});
