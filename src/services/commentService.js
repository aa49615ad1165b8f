export const createCommentService = () => ({});
