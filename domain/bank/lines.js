import _ from 'lodash';
import {addMoney, formatRupees, isPositive, sumMoneyBy} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {countDaysApart, getPayerKey, sharesReference} from './narration.js';

const MAX_REPORT_DELAY_DAYS = 3;

function assertOpen({status}) {
  if (status !== 'open') {
    throw new Refusal('bank_line_resolved', {status});
  }
}

/** Returns `line` after a confirmation. It stays open for a positive `remainder`. */
export function applyConfirmation(line, {clientId, allocations, remainder}) {
  assertOpen(line);
  const total = addMoney(sumMoneyBy(allocations, 'amount'), remainder);
  if (total !== line.unmatchedAmount) {
    throw new Refusal('deposit_not_allocated', {
      total: formatRupees(total),
      amount: formatRupees(line.unmatchedAmount),
    });
  }
  return {
    ...line,
    status: isPositive(remainder) ? 'open' : 'confirmed',
    unmatchedAmount: remainder,
    clientId,
    payerKey: getPayerKey(line.narration),
  };
}

/** Reopens `line` for the amount of its voided `payment`, and forgets its payer. */
export const reverseConfirmation = (line, payment) => ({
  ...line,
  status: 'open',
  unmatchedAmount: addMoney(line.unmatchedAmount, payment.amount),
  clientId: null,
  payerKey: null,
});

export const isReportedNear = (deposit, report) =>
  countDaysApart(deposit, report) <= MAX_REPORT_DELAY_DAYS;

/**
 * Returns those of a client's waiting `reports` that describe `line`: by its
 * reference or, as references get mistyped, by the amount and date of an allocation.
 */
export function selectReports(line, allocations, reports) {
  const byReference = reports.filter(report => sharesReference(line, report));
  const byAmount = reports.filter(
    report =>
      isReportedNear(line, report) &&
      allocations.some(
        ({invoiceId, amount, tds}) =>
          invoiceId === report.invoiceId &&
          [amount, addMoney(amount, tds)].includes(report.amount),
      ),
  );
  return _.uniqBy([...byReference, ...byAmount], 'invoiceId');
}
