import _ from 'lodash';
import {getSettledValue} from '../ledger/exchange.js';
import {
  addMoney,
  convertToRupees,
  formatMoney,
  isGreater,
  isPositive,
  isZero,
  subtractMoney,
  sumMoney,
  ZERO,
} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {applyStatus, assertIssued} from './status.js';

function getPaymentStatus(total, balance) {
  if (isZero(balance)) {
    return 'paid';
  }
  return balance === total ? 'issued' : 'partially_paid';
}

/** Says how an invoice came to have no balance: `paid`, `credited` or `written_off`. */
function getOutcome({amountPaid, amountAdjusted, amountWrittenOff}) {
  if (isPositive(amountWrittenOff)) {
    return 'written_off';
  }
  return isPositive(amountAdjusted) && isZero(amountPaid) ? 'credited' : 'paid';
}

/** Derives an issued invoice's balance, status and outcome from what has settled it. */
function recalculateBalance(invoice) {
  const {total, amountPaid, amountTds, amountAdjusted} = invoice;
  const balance = subtractMoney(
    total,
    sumMoney([amountPaid, amountTds, amountAdjusted]),
  );
  return {
    ...applyStatus(invoice, getPaymentStatus(total, balance)),
    balance,
    outcome: isZero(balance) ? getOutcome(invoice) : null,
  };
}

/** Gives an invoice that has just been numbered or imported its balance. */
export const openBalance = invoice =>
  recalculateBalance({
    ...invoice,
    balanceInr: convertToRupees(
      subtractMoney(invoice.total, invoice.amountPaid),
      invoice,
    ),
  });

/** Returns `{kind, amount}` for each non-zero part of total − balance. */
export const listSettlements = ({
  amountPaid,
  amountTds,
  amountAdjusted,
  amountWrittenOff,
}) =>
  [
    {kind: 'received', amount: amountPaid},
    {kind: 'tds', amount: amountTds},
    {kind: 'credited', amount: subtractMoney(amountAdjusted, amountWrittenOff)},
    {kind: 'written_off', amount: amountWrittenOff},
  ].filter(({amount}) => isPositive(amount));

// The fields of an invoice to which each kind of allocation adds its `amount`.
const AMOUNT_FIELDS_BY_KIND = {
  payment: ['amountPaid'],
  opening: ['amountPaid'],
  tds: [],
  credit: ['amountAdjusted'],
  write_off: ['amountAdjusted', 'amountWrittenOff'],
};

function combineAllocation(invoice, allocation, combineAmounts) {
  const {kind, amount, tds} = allocation;
  const settledInr = combineAmounts(
    subtractMoney(invoice.totalInr, invoice.balanceInr),
    getSettledValue(allocation),
  );
  return recalculateBalance({
    ...invoice,
    ..._.mapValues(_.pick(invoice, AMOUNT_FIELDS_BY_KIND[kind]), sum =>
      combineAmounts(sum, amount),
    ),
    amountTds: combineAmounts(invoice.amountTds, tds),
    balanceInr: subtractMoney(invoice.totalInr, settledInr),
    // The uploaded PDF shows the previous balance.
    pdfUrl: null,
  });
}

export const addAllocation = (invoice, allocation) =>
  combineAllocation(invoice, allocation, addMoney);

export const removeAllocation = (invoice, allocation) =>
  combineAllocation(invoice, allocation, subtractMoney);

/** Checks that applied money or credit, a write-off or TDS of `amount` fits the balance. */
export function assertWithinBalance(invoice, amount) {
  assertIssued(invoice);
  if (isGreater(amount, invoice.balance)) {
    throw new Refusal('adjustment_exceeds_balance', {
      number: invoice.number,
      balance: formatMoney(invoice.balance, invoice.currency),
    });
  }
}

/** Returns the code of the refusal that stops `invoice` being cancelled, or null. */
export function getCancellationBlocker(invoice, {hasPayments, hasCreditNotes}) {
  if (hasPayments) {
    return 'invoice_has_payments';
  }
  if (hasCreditNotes) {
    return 'invoice_has_credit_notes';
  }
  return [invoice.amountAdjusted, invoice.amountTds].some(isPositive)
    ? 'invoice_has_adjustments'
    : null;
}

export function applyCancellation(invoice, settlements) {
  assertIssued(invoice);
  const refusalCode = getCancellationBlocker(invoice, settlements);
  if (refusalCode) {
    throw new Refusal(refusalCode, {number: invoice.number});
  }
  return {
    ...applyStatus(invoice, 'cancelled'),
    outcome: null,
    balance: ZERO,
    balanceInr: ZERO,
    pdfUrl: null,
  };
}
