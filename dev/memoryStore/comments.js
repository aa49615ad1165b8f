export const createCommentStores = () => ({comments: {}});
