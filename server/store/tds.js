export const createTdsStore = () => ({});
