export const createAdjustmentService = () => ({});
