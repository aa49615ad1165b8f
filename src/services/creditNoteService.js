export const createCreditNoteService = () => ({});
