import _ from 'lodash';
import {addDays} from '../calendar.js';
import {isForeign} from '../currencies.js';
import {getSettledAmount} from '../ledger/allocations.js';
import {
  getBankReference,
  getReferenceDigits,
  isSameReference,
  mayIdentifyTransfer,
} from '../ledger/references.js';
import {
  addMoney,
  formatMoney,
  formatRupees,
  isGreater,
  isPositive,
  subtractMoney,
  sumMoneyBy,
} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {
  countDaysApart,
  findUtr,
  removeParty,
  sharesReference,
} from './narration.js';
import {getPayerKey} from './payerKeys.js';

/** A receipt dated further from a deposit is considered only if it has its reference. */
export const MAX_RECORDING_GAP_DAYS = 45;
const MAX_REPORT_DELAY_DAYS = 3;
const MAX_REPEAT_GAP_DAYS = 5;

export function assertLineOpen({status}) {
  if (status !== 'open') {
    throw new Refusal('bank_line_resolved', {status});
  }
}

export function assertWithinDeposit(unmatchedAmount, amount, field = 'amount') {
  if (isGreater(amount, unmatchedAmount)) {
    throw new Refusal(
      'amount_exceeds_deposit',
      {
        amount: formatRupees(unmatchedAmount),
      },
      {field},
    );
  }
}

/** Returns `line` with `amount` more of it accounted for. It stays open for any remainder. */
export function addMatchedAmount(line, {clientId, amount}) {
  assertWithinDeposit(line.unmatchedAmount, amount);
  const unmatchedAmount = subtractMoney(line.unmatchedAmount, amount);
  return {
    ...line,
    status: isPositive(unmatchedAmount) ? 'open' : 'confirmed',
    unmatchedAmount,
    clientId,
    payerKey: getPayerKey(line),
  };
}

/** Reopens `line` for an `amount` that was voided, and forgets its payer. */
export const removeMatchedAmount = (line, amount) => ({
  ...line,
  status: 'open',
  unmatchedAmount: addMoney(line.unmatchedAmount, amount),
  clientId: null,
  payerKey: null,
});

/**
 * Returns the `{amount, receivedInr}` that a confirmation records as new money, after linking
 * `receipts`. `confirmation` has the client's `currency`, which `amount` is in.
 */
export function calculateNewAmounts(line, receipts, confirmation) {
  const {allocations, remainder, onAccount, chargesInr} = confirmation;
  const otherAmount = addMoney(sumMoneyBy(receipts, 'receivedInr'), remainder);
  const receivedInr = subtractMoney(line.unmatchedAmount, otherAmount);
  const allocated = sumMoneyBy(allocations, 'amount');
  if (isForeign(confirmation)) {
    const amount = confirmation.foreignAmount ?? allocated;
    assertWithinDeposit(line.unmatchedAmount, otherAmount);
    if (
      isPositive(amount) !== isPositive(receivedInr) ||
      remainder === line.unmatchedAmount
    ) {
      throw new Refusal('deposit_not_converted', {
        amount: formatRupees(receivedInr),
        foreignAmount: formatMoney(amount, confirmation.currency),
      });
    }
    return {amount, receivedInr};
  }

  const total = subtractMoney(addMoney(otherAmount, allocated), chargesInr);
  const isExplained = onAccount
    ? isGreater(line.unmatchedAmount, total)
    : line.unmatchedAmount === total;
  if (!isExplained || remainder === line.unmatchedAmount) {
    throw new Refusal('deposit_not_allocated', {
      total: formatRupees(total),
      amount: formatRupees(line.unmatchedAmount),
    });
  }
  return {amount: addMoney(receivedInr, chargesInr), receivedInr};
}

export const getLineReference = line =>
  findUtr(line) ?? removeParty(line.reference);

/** A user who types another reference says that the one read from the line is not the transfer's. */
export const applyTypedReference = (line, {reference}) =>
  !reference || isSameReference(reference, getLineReference(line))
    ? line
    : {...line, narration: '', reference};

export const isReportedNear = (deposit, report) =>
  countDaysApart(deposit, report) <= MAX_REPORT_DELAY_DAYS;

/**
 * Returns the one of a client's waiting `reports` that describes `line`. Only a line
 * with no reference of its own is matched by the amount and date of an allocation.
 */
export function findLineReport(line, allocations, reports) {
  const fitsAllocation = report =>
    isReportedNear(line, report) &&
    report.allocations.every(share =>
      allocations.some(
        allocation =>
          allocation.invoiceId === share.invoiceId &&
          [allocation.amount, getSettledAmount(allocation)].includes(
            share.amount,
          ),
      ),
    );
  const hasReference = mayIdentifyTransfer(getLineReference(line));
  return (
    reports.find(report => sharesReference(line, report)) ??
    reports.find(report => !hasReference && fitsAllocation(report))
  );
}

/** Returns the filter for the receipts that `lines` may repeat. */
export function getReceiptFilter(lines) {
  const dates = _.map(lines, 'date');
  return {
    from: addDays(_.min(dates), -MAX_RECORDING_GAP_DAYS),
    to: addDays(_.max(dates), MAX_RECORDING_GAP_DAYS),
    referenceDigits: lines
      .map(getLineReference)
      .filter(mayIdentifyTransfer)
      .map(getReferenceDigits),
  };
}

/**
 * True if `line` is a second copy of the deposit that `receipt` came from. An account number
 * can pass for a UTR in every one of a payer's deposits, so the two must also be close in time.
 */
export const repeatsDeposit = (line, receipt) =>
  ![null, line.id].includes(receipt.bankLineId) &&
  countDaysApart(line, receipt) <= MAX_REPEAT_GAP_DAYS &&
  isSameReference(getLineReference(line), getBankReference(receipt));
