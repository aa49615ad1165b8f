export const createProjectService = () => ({});
