export const createTdsStores = () => ({tds: {}});
