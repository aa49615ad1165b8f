export const createProjectStores = () => ({projects: {}});
