import {addMinutes} from '../calendar.js';
import {isAtZeroRate} from '../gst/rates.js';
import {isExport, isZeroRated} from '../gst/supply.js';

// The portal registers no document that is dated earlier.
const PORTAL_START_DATE = '2025-04-01';
const CANCELLATION_WINDOW_MINUTES = 24 * 60;

export const usesEInvoices = ({gstin, eInvoiceFrom}) =>
  Boolean(gstin && eInvoiceFrom);

// As in GSTR-1, an export or an SEZ supply is never exempt, whatever its rates.
const isWhollyExempt = document =>
  !isZeroRated(document) && document.lines.every(isAtZeroRate);

/** `document` has its `type`, `date`, `supplyType`, `lines` and both parties. */
export const needsIrn = (document, {eInvoiceFrom}) =>
  usesEInvoices({gstin: document.seller.gstin, eInvoiceFrom}) &&
  document.type !== 'quote' &&
  document.date >= eInvoiceFrom &&
  document.date >= PORTAL_START_DATE &&
  (isExport(document) || Boolean(document.buyer.gstin)) &&
  !isWhollyExempt(document);

export const isIrnPending = ({irnStatus}) => irnStatus === 'pending';

export const getCancellationDeadline = ({acknowledgedAt}) =>
  addMinutes(acknowledgedAt, CANCELLATION_WINDOW_MINUTES);

/** True once the portal no longer cancels the document's IRN. `now` is an ISO instant. */
export const isIrnFinal = ({eInvoice}, now) =>
  Boolean(eInvoice) && now > getCancellationDeadline(eInvoice);
