export const createProjectStore = () => ({});
