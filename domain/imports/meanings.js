/** What the user may say that a file's unknown voucher type or status means. */
export const MEANINGS = {
  type: ['sale', 'credit_note', 'advance', 'other'],
  status: ['unpaid', 'partially_paid', 'paid', 'draft', 'void'],
};

/** Rows that share a number each repeat their invoice's amounts, or are its lines. */
export const SHARED_NUMBER_READINGS = ['repeats', 'lines'];

/** The columns that are added to a total that excludes them. */
export const TAX_FIELDS = ['tax', 'cgst', 'sgst', 'igst'];
