export const createTaskService = () => ({});
