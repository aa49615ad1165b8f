export const COMMENT_REFUSALS = {};
