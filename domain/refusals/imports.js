export const IMPORT_REFUSALS = {};
