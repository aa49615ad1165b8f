/** The portal's number and name for each type of document. */
export const DOCUMENT_NATURES = {
  invoice: {number: 1, name: 'Invoices for outward supply'},
  credit_note: {number: 5, name: 'Credit Note'},
  receipt_voucher: {number: 6, name: 'Receipt Voucher'},
  refund_voucher: {number: 8, name: 'Refund Voucher'},
};

const NIL_SUPPLY_TYPES = {
  inter_state: {code: 'INTR', name: 'Inter-State'},
  intra_state: {code: 'INTRA', name: 'Intra-State'},
};

/** Returns the portal's code and description for a row of the nil-rated section. */
export function getNilLabels({taxTreatment, isRegistered}) {
  const {code, name} = NIL_SUPPLY_TYPES[taxTreatment];
  return {
    code: `${code}${isRegistered ? 'B2B' : 'B2C'}`,
    description: `${name} supplies to ${isRegistered ? 'registered' : 'unregistered'} persons`,
  };
}
