import _ from 'lodash';
import {
  addMoney,
  fillInOrder,
  fromPaise,
  isPositive,
  minMoney,
  subtractMoney,
  toPaise,
} from '../money.js';
import {getSettledAmount} from './allocations.js';
import {proposeFullPayment, proposeTdsForAmount} from './tds.js';

/** Clients round each deduction to a whole rupee. */
export const TDS_TOLERANCE_PAISE = 99;

/** Negative when the payment does not fit. */
export const calculateBalanceAfter = (invoice, allocation) =>
  subtractMoney(invoice.balance, getSettledAmount(allocation));

/** Gives `invoice` as much of `availableAmount` as it needs. */
export function buildAllocation(invoice, tdsRate, availableAmount) {
  const fullPayment = proposeFullPayment(invoice, tdsRate);
  const amount = minMoney(availableAmount, fullPayment.amount);
  const tds = proposeTdsForAmount(invoice, tdsRate, amount);
  return {invoiceId: invoice.id, amount, tds};
}

/** A `surplus` means that the client deducted less than usual, so it replaces TDS. */
function replaceTdsWithSurplus(allocations, surplus) {
  const replaced = fillInOrder(surplus, _.map(allocations, 'tds'));
  return allocations.map((allocation, index) => ({
    ...allocation,
    amount: addMoney(allocation.amount, replaced[index]),
    tds: subtractMoney(allocation.tds, replaced[index]),
  }));
}

function allocateInOrder(receivedAmount, invoices, tdsRate) {
  const allocations = [];
  let remaining = receivedAmount;
  for (const invoice of invoices) {
    if (!isPositive(remaining)) {
      break;
    }
    const allocation = buildAllocation(invoice, tdsRate, remaining);
    allocations.push(allocation);
    remaining = subtractMoney(remaining, allocation.amount);
  }
  return replaceTdsWithSurplus(allocations, remaining);
}

/**
 * Returns allocations that settle `invoices` with exactly `paise`, given the `netPaise` that each
 * would need after exact TDS. TDS absorbs the client's rounding; the result is null if it cannot.
 */
export function settleInvoices(invoices, netPaise, paise) {
  const balances = invoices.map(invoice => toPaise(invoice.balance));
  const totalTds = _.sum(balances) - paise;
  const exactShares = _.zipWith(balances, netPaise, _.subtract);
  const shares =
    _.sum(exactShares) === totalTds
      ? exactShares
      : exactShares.map(share => _.round(share, -2));
  shares[shares.indexOf(_.max(shares))] += totalTds - _.sum(shares);

  const isValid =
    (totalTds === 0 || _.sum(exactShares) > 0) &&
    shares.every((share, index) => share >= 0 && share < balances[index]);
  return isValid
    ? invoices.map((invoice, index) => ({
        invoiceId: invoice.id,
        amount: fromPaise(balances[index] - shares[index]),
        tds: fromPaise(shares[index]),
      }))
    : null;
}

/** Returns allocations that settle the first few of `invoices` with exactly `amount`, or null. */
function settleFirstInvoices(amount, invoices, tdsRate) {
  const paise = toPaise(amount);
  const netPaise = [];
  let remainingPaise = paise;
  for (const invoice of invoices) {
    netPaise.push(toPaise(proposeFullPayment(invoice, tdsRate).amount));
    remainingPaise -= _.last(netPaise);
    const tolerance = tdsRate ? netPaise.length * TDS_TOLERANCE_PAISE : 0;
    if (remainingPaise < -tolerance) {
      return null;
    }
    if (remainingPaise <= tolerance) {
      return settleInvoices(
        invoices.slice(0, netPaise.length),
        netPaise,
        paise,
      );
    }
  }
  return null;
}

/**
 * Spreads `amount` over `invoices` in their order, and returns `{invoiceId, amount, tds}`
 * for each one that it reaches. An amount that matches whole invoices only
 * without TDS is taken to have none.
 */
export const spreadAmount = (amount, invoices, tdsRate) =>
  settleFirstInvoices(amount, invoices, tdsRate) ??
  settleFirstInvoices(amount, invoices, null) ??
  allocateInOrder(amount, invoices, tdsRate);
