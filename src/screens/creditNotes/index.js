export const creditNoteScreens = [];
