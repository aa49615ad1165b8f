const TYPE_TITLES = {
  invoice: 'Invoice',
  quote: 'Proposal',
  credit_note: 'Credit Note',
};

export const isTaxed = document => document.taxTreatment !== 'none';

export const isTaxInvoice = document =>
  document.type === 'invoice' && !document.isProforma && isTaxed(document);

export const getTypeTitle = document =>
  document.isProforma ? 'Proforma Invoice' : TYPE_TITLES[document.type];

export const getDocumentTitle = document =>
  isTaxInvoice(document) ? 'Tax Invoice' : getTypeTitle(document);

/** `refund` is one of the refunds of `receipt`, for its voucher. */
export function getReceiptTitle({voucherNumber}, refund) {
  if (refund) {
    return 'Refund Voucher';
  }
  return voucherNumber ? 'Receipt Voucher' : 'Receipt';
}
