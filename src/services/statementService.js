export const createStatementService = () => ({});
