export const createEmailService = () => ({});
