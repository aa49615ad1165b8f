import {formatDate} from '../dateFormats.js';
import {addMoney, ZERO} from '../money.js';
import {Refusal} from '../refusals/index.js';

/** The kinds that `/adjustments` lists. The others are `payment` and `opening`. */
export const ADJUSTMENT_KINDS = ['credit', 'refund', 'write_off', 'tds'];

const ALLOCATION_DEFAULTS = {
  receiptId: null,
  creditNoteId: null,
  invoiceId: null,
  method: null,
  reference: null,
  tds: ZERO,
  reason: null,
  gatewayLinkId: null,
  advanceUse: null,
  returnDate: null,
  voucherNumber: null,
  voidedAt: null,
  voidReason: null,
  voidKind: null,
  voidDate: null,
  voidReturnDate: null,
  voidChargesInr: null,
};

/** `fields` include the result of `valueSettlement` or `valueRefund`. */
export const completeAllocation = fields => ({
  ...ALLOCATION_DEFAULTS,
  ...fields,
});

export const isStanding = record => !record.voidedAt;

/** A void on the record's own date erases it. A later one leaves it, and adds a reversal. */
export const isErased = ({date, voidDate}) => voidDate === date;

/** True for a payment whose money was taken out of its receipt's `amount`. */
export const isVoidedShare = ({kind, voidKind}) =>
  kind === 'payment' && voidKind === 'void';

/** What an allocation takes off its invoice's balance. */
export const getSettledAmount = ({amount, tds}) => addMoney(amount, tds);

/** What an allocation takes from its receipt. TDS is part of a receipt only in an advance. */
export const getUsedAmount = ({amount, advanceUse}) =>
  addMoney(amount, advanceUse?.tds ?? ZERO);

/** Checks that `date` is from the date of `document` to `today`. */
export function assertDatedSince(document, date, today) {
  if (date > today) {
    throw new Refusal('date_in_future');
  }
  if (date < document.date) {
    throw new Refusal('date_before_document', {
      number: document.number ?? 'The receipt',
      date: formatDate(document.date),
    });
  }
}

/** True if the allocation stays in its return, which was filed before it was undone. */
export const isUndoneInLaterReturn = ({returnDate, voidReturnDate}) =>
  voidReturnDate !== null && voidReturnDate > returnDate;
