/**
 * What the shared editor, rows and cards need to know about each type. Its
 * wording is under `documents.types` in the translations.
 */
export const DOCUMENT_TYPES = {
  invoice: {detailScreen: 'Invoice', deadlineField: 'dueDate'},
  quote: {detailScreen: 'Proposal', deadlineField: 'validUntil'},
  credit_note: {detailScreen: 'CreditNote', deadlineField: null},
};
