export const createTaskStores = () => ({tasks: {}});
