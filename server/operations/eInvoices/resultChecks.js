import {createHash} from 'node:crypto';
import {getFinancialYear} from '@kaambahi/domain/calendar';
import {
  getBuyerGstin,
  PORTAL_TYPES,
  toPortalDate,
} from '@kaambahi/domain/eInvoices/upload';
import {formatRupees, roundMoney} from '@kaambahi/domain/money';
import {Refusal} from '@kaambahi/domain/refusals/index';

const GST_YEAR_START_MONTH = 4;

/** Anyone can calculate an IRN, so a match shows which document is meant, and not that it is registered. */
export function calculateIrn({seller, date, type, number}) {
  const {from, to} = getFinancialYear(date, GST_YEAR_START_MONTH);
  const year = `${from.slice(0, 4)}-${to.slice(2, 4)}`;
  return createHash('sha256')
    .update(`${seller.gstin}${year}${PORTAL_TYPES[type]}${number}`)
    .digest('hex');
}

function findMismatch(data, document) {
  const comparisons = [
    ['seller’s GSTIN', data.SellerGstin, document.seller.gstin],
    ['document type', data.DocTyp, PORTAL_TYPES[document.type]],
    ['client’s GSTIN', data.BuyerGstin, getBuyerGstin(document)],
    ['date', data.DocDt, toPortalDate(document.date)],
    [
      'total',
      formatRupees(roundMoney(data.TotInvVal)),
      formatRupees(document.totalInr),
    ],
    ['IRN', data.Irn, calculateIrn(document)],
  ];
  return comparisons
    .map(([label, theirs, ours]) => ({label, theirs, ours}))
    .find(({theirs, ours}) => theirs !== ours);
}

/** Refuses a `result` that is not a live registration of `document`, which is undefined for an unknown number. */
export function assertResultMatches(result, document) {
  if (!result.signedQr) {
    throw new Refusal('signed_qr_unreadable');
  }
  if (result.isSandbox) {
    throw new Refusal('irn_from_sandbox');
  }
  if (!document) {
    throw new Refusal('irn_document_unknown');
  }
  const mismatch = findMismatch(result.data, document);
  if (mismatch) {
    throw new Refusal('irn_mismatch', mismatch);
  }
  if (result.isCancelled) {
    throw new Refusal('irn_cancelled');
  }
  if (document.status === 'cancelled') {
    throw new Refusal('irn_document_cancelled');
  }
  if (!document.irnStatus) {
    throw new Refusal('irn_not_needed');
  }
}

/** The acknowledgement's number is not in the QR code, so a file without one is accepted. */
export function assertAcknowledged({shortenedAckNumber, acknowledgedAt}) {
  if (shortenedAckNumber) {
    throw new Refusal('acknowledgement_shortened', {text: shortenedAckNumber});
  }
  if (!acknowledgedAt) {
    throw new Refusal('acknowledgement_undated');
  }
}
