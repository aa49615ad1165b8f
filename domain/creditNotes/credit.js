import {applyStatus, ISSUED_STATUSES} from '../documents/status.js';
import {valueCredit} from '../ledger/exchange.js';
import {
  addMoney,
  formatMoney,
  isGreater,
  minMoney,
  subtractMoney,
  ZERO,
} from '../money.js';
import {Refusal} from '../refusals/index.js';

export const isCreditable = ({type, status, isImported}) =>
  type === 'invoice' && ISSUED_STATUSES.includes(status) && !isImported;

/** Returns the invoice's `balance`, and the `unusedCredit`, that a note of `total` would leave. */
export function splitCredit({balance}, total) {
  const appliedAmount = minMoney(balance, total);
  return {
    balance: subtractMoney(balance, appliedAmount),
    unusedCredit: subtractMoney(total, appliedAmount),
  };
}

function assertNotCancelled({status, number}) {
  if (status === 'cancelled') {
    throw new Refusal('credit_note_cancelled', {number});
  }
}

/** True for the credit that a note puts on the invoice that it was issued against. */
export const isOriginalInvoiceCredit = ({kind, invoiceId, originalInvoiceId}) =>
  kind === 'credit' && invoiceId === originalInvoiceId;

export function deductCredit(note, amount) {
  assertNotCancelled(note);
  if (isGreater(amount, note.unusedCredit)) {
    throw new Refusal('credit_exceeds_unused', {
      number: note.number,
      unusedCredit: formatMoney(note.unusedCredit, note.currency),
    });
  }
  return {
    ...note,
    unusedCredit: subtractMoney(note.unusedCredit, amount),
    unusedCreditInr: subtractMoney(
      note.unusedCreditInr,
      valueCredit(note, amount),
    ),
  };
}

export const restoreCredit = (note, {amount, amountInr}) => ({
  ...note,
  unusedCredit: addMoney(note.unusedCredit, amount),
  unusedCreditInr: addMoney(note.unusedCreditInr, amountInr),
});

export function assertVoidable(adjustment) {
  if (adjustment.voidedAt) {
    throw new Refusal('adjustment_already_voided');
  }
  if (isOriginalInvoiceCredit(adjustment)) {
    throw new Refusal('adjustment_follows_note', {
      number: adjustment.creditNoteNumber,
    });
  }
}

/** `adjustments` are those of `note` that are not voided. */
export function applyNoteCancellation(note, adjustments) {
  assertNotCancelled(note);
  if (!adjustments.every(isOriginalInvoiceCredit)) {
    throw new Refusal('credit_note_in_use', {number: note.number});
  }
  return {
    ...applyStatus(note, 'cancelled'),
    unusedCredit: ZERO,
    unusedCreditInr: ZERO,
    pdfUrl: null,
  };
}
