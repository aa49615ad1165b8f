export const createAdjustmentStores = () => ({adjustments: {}});
