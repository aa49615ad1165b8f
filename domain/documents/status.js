import {isForeign} from '../currencies.js';
import {formatDate} from '../dateFormats.js';
import {assertLutHeld} from '../gst/supply.js';
import {formatMoney, isPositive} from '../money.js';
import {Refusal} from '../refusals/index.js';

export const DOCUMENT_TYPES = ['invoice', 'quote', 'credit_note'];

/** Statuses of an invoice that counts towards revenue and balances. */
export const ISSUED_STATUSES = ['issued', 'partially_paid', 'paid'];

/** Every result of `getListedStatus`. */
export const DOCUMENT_STATUSES = [
  'draft',
  ...ISSUED_STATUSES,
  'cancelled',
  'sent',
  'accepted',
  'declined',
  'expired',
  'credited',
  'written_off',
];

/** The status by which a document is listed: an invoice with no balance goes by its outcome. */
export const getListedStatus = ({status, outcome}) => outcome ?? status;

/** What a client is told of an invoice with no balance. They are not told of a write-off. */
export const OUTCOME_LABELS = {
  paid: 'Paid',
  credited: 'Credited',
  written_off: 'Closed',
};

export const isDraft = document => document.status === 'draft';

export const lacksExchangeRate = document =>
  isForeign(document) && !document.exchangeRate;

const REPORT_SIGNS = {invoice: 1, credit_note: -1};

/** Returns what multiplies the document's amounts in revenue and tax: 1, −1 or 0. */
const getReportSign = ({type, isImported}, status) =>
  ISSUED_STATUSES.includes(status) && !isImported ? REPORT_SIGNS[type] : 0;

/** Returns `document` with `status`, and the `reportSign` that follows from it. */
export const applyStatus = (document, status) => ({
  ...document,
  status,
  reportSign: getReportSign(document, status),
});

export const isOverdue = (document, today) =>
  isPositive(document.balance) && document.dueDate < today;

export function assertDraft(document) {
  if (!isDraft(document)) {
    throw new Refusal('document_not_draft', {number: document.number});
  }
}

export function assertIssued(invoice) {
  if (isDraft(invoice)) {
    throw new Refusal('invoice_not_issued');
  }
  if (invoice.status === 'cancelled') {
    throw new Refusal('invoice_cancelled', {number: invoice.number});
  }
}

/** An imported invoice has no lines or tax, so it has no PDF, credit note or copy. */
export function assertNotImported(document) {
  if (document.isImported) {
    throw new Refusal('invoice_imported', {number: document.number});
  }
}

/** `expectedTotal` is the total that the user saw, or null to skip that check. */
export function assertReadyToNumber(draft, {expectedTotal, today}) {
  if (draft.date > today) {
    throw new Refusal('document_future_dated', {date: formatDate(draft.date)});
  }
  if (expectedTotal && expectedTotal !== draft.total) {
    throw new Refusal('document_changed', {
      total: formatMoney(draft.total, draft.currency),
    });
  }
}

/** Checks what an invoice needs, and a proposal does not. */
export function assertReadyToIssue(draft, organisation) {
  if (lacksExchangeRate(draft)) {
    throw new Refusal('exchange_rate_required', {currency: draft.currency});
  }
  assertLutHeld(draft, organisation);
}
