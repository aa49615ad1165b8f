/**
 * Equals `{...record, ...fields}`, for code that runs on every request or row. On Node 20, a spread
 * that gains fields is many times slower, and leaves garbage that only a full collection frees.
 */
export const addFields = (record, fields) => Object.assign({}, record, fields);
