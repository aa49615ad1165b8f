export const creditNoteRoutes = [];
