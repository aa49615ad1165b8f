export const PROJECT_REFUSALS = {};
