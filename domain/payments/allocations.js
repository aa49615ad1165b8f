import _ from 'lodash';
import {addMoney, isPositive, minMoney, subtractMoney} from '../money.js';
import {proposeFullPayment, proposeTdsForAmount} from './tds.js';

/** Negative when the payment does not fit. */
export const calculateBalanceAfter = (invoice, {amount, tds}) =>
  subtractMoney(invoice.balance, addMoney(amount, tds));

/** Gives `invoice` as much of `availableAmount` as it needs. */
export function buildAllocation(invoice, tdsRate, availableAmount) {
  const fullPayment = proposeFullPayment(invoice, tdsRate);
  const amount = minMoney(availableAmount, fullPayment.amount);
  const tds = proposeTdsForAmount(invoice, tdsRate, amount);
  return {invoiceId: invoice.id, amount, tds};
}

/** A `surplus` means that the client deducted less than usual, so it replaces TDS. */
function replaceTdsWithSurplus(allocations, surplus) {
  let remaining = surplus;
  return allocations.map(allocation => {
    const replaced = minMoney(remaining, allocation.tds);
    remaining = subtractMoney(remaining, replaced);
    return {
      ...allocation,
      amount: addMoney(allocation.amount, replaced),
      tds: subtractMoney(allocation.tds, replaced),
    };
  });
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

const leavesPartPaid = (allocations, invoices) =>
  allocations.length > 0 &&
  isPositive(
    calculateBalanceAfter(
      invoices[allocations.length - 1],
      _.last(allocations),
    ),
  );

/**
 * Spreads `receivedAmount` over `invoices` in their order, and returns
 * `{invoiceId, amount, tds}` for each one that it reaches. An amount that
 * matches whole invoices only without TDS is taken to have none.
 */
export function spreadAmount(receivedAmount, invoices, tdsRate) {
  const withTds = allocateInOrder(receivedAmount, invoices, tdsRate);
  if (!tdsRate || !leavesPartPaid(withTds, invoices)) {
    return withTds;
  }
  const withoutTds = allocateInOrder(receivedAmount, invoices, null);
  return leavesPartPaid(withoutTds, invoices) ? withTds : withoutTds;
}
