import {isExport, isReverseCharge, isUnderLut, isZeroRated} from '../supply.js';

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

/** Returns the portal's code and description for a supply to a registered client. */
export function getInvoiceTypeLabels(document) {
  if (!isZeroRated(document)) {
    return {code: 'R', description: 'Regular B2B'};
  }
  return isUnderLut(document)
    ? {code: 'SEWOP', description: 'SEZ supplies without payment'}
    : {code: 'SEWP', description: 'SEZ supplies with payment'};
}

export const getReverseChargeFlag = document =>
  isReverseCharge(document) ? 'Y' : 'N';

export const getExportType = invoice =>
  isUnderLut(invoice) ? 'WOPAY' : 'WPAY';

/** Returns the type of a credit note to an unregistered client. */
export function getUnregisteredType(note) {
  if (!isExport(note)) {
    return 'B2CL';
  }
  return isUnderLut(note) ? 'EXPWOP' : 'EXPWP';
}
