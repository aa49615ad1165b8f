export const createProfileService = () => ({});
