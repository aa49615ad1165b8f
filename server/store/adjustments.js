export const createAdjustmentStore = () => ({});
