import _ from 'lodash';
import {formatDate} from '../dateFormats.js';
import {
  addMoney,
  formatMoney,
  isGreater,
  isPositive,
  sumMoneyBy,
} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {removeSeparators} from '../text.js';

const MIN_DIGIT_COUNT = 6;
// What people type in front of the reference itself.
const LEADING_LABELS =
  /^(UTR|NEFT|RTGS|IMPS|UPI|TXN|REF|CHEQUE|CHQ|NO|[.:#/])+/;

/** Ignores case, spaces, hyphens and a label, which vary with who typed the reference. */
export const normaliseReference = reference =>
  removeSeparators(reference ?? '')
    .toUpperCase()
    .replace(LEADING_LABELS, '');

export const getReferenceDigits = reference =>
  (reference ?? '').replace(/\D/g, '');

/** A shorter reference, such as "cash" or "part 2", may be used again. */
export const mayIdentifyTransfer = reference =>
  getReferenceDigits(reference).length >= MIN_DIGIT_COUNT;

export const isSameReference = (left, right) =>
  Boolean(left && right) &&
  normaliseReference(left) === normaliseReference(right);

export const filterByReference = (records, reference) =>
  records.filter(record => isSameReference(record.reference, reference));

export const hasReference = (receipt, reference) =>
  isSameReference(receipt.reference, reference) ||
  isSameReference(receipt.bankReference, reference);

/** Returns the reference that the bank gave to a receipt with a bank line. */
export const getBankReference = ({bankReference, reference}) =>
  bankReference ?? reference;

const hasKnownTotal = ({isWhole, bankLineId}) => isWhole || bankLineId !== null;

/**
 * Checks that `transfer` can be another part of `receipts`, which are its client's
 * standing ones with the same reference.
 */
export function assertAnotherPart({amount, allocations, replacesId}, receipts) {
  const replaced = _.find(receipts, {id: replacesId});
  // A correction that adds no money counts nothing twice.
  if (replaced && !isGreater(amount, replaced.amount)) {
    return;
  }
  const parts = _.without(receipts, replaced);
  assertInvoicesUnpaidBy(parts, allocations);

  const whole = _.maxBy(parts.filter(hasKnownTotal), part =>
    Number(part.originalAmount),
  );
  // A share that was voided leaves room to record it again.
  const total = addMoney(sumMoneyBy(parts, 'amount'), amount);
  if (whole && isGreater(total, whole.originalAmount)) {
    throw buildRecordedRefusal(whole);
  }
  // Money that was unapplied is applied again, not recorded again.
  const unappliedPart = parts.find(part => isPositive(part.unapplied));
  if (!whole && unappliedPart) {
    throw buildRecordedRefusal(unappliedPart);
  }
}

function assertInvoicesUnpaidBy(receipts, allocations) {
  const repeatedShare = _.flatMap(receipts, 'shares').find(({invoiceId}) =>
    _.some(allocations, {invoiceId}),
  );
  if (repeatedShare) {
    throw new Refusal('payment_reference_recorded', {
      amount: formatMoney(repeatedShare.amount, receipts[0].currency),
      number: repeatedShare.invoiceNumber,
    });
  }
}

/** Its `receiptId` lets the app open the receipt, to apply what is left of it. */
export const buildRecordedRefusal = ({id, amount, currency, date, unapplied}) =>
  new Refusal(
    isPositive(unapplied) ? 'transfer_partly_applied' : 'transfer_recorded',
    {
      receiptId: id,
      amount: formatMoney(amount, currency),
      date: formatDate(date),
      unapplied: formatMoney(unapplied, currency),
    },
  );
