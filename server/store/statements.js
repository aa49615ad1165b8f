export const createStatementStore = () => ({});
