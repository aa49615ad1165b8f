export const createStatementStores = () => ({statements: {}});
