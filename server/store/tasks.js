export const createTaskStore = () => ({});
