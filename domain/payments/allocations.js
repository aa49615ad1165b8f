import {addMoney, isGreater, isPositive, subtractMoney} from '../money.js';
import {proposeFullPayment, proposeTdsForAmount} from './tds.js';

const getSmaller = (left, right) => (isGreater(left, right) ? right : left);

/** A `surplus` means that the client deducted less than usual, so it replaces TDS. */
function replaceTdsWithSurplus(allocations, surplus) {
  let remaining = surplus;
  return allocations.map(allocation => {
    const replaced = getSmaller(remaining, allocation.tds);
    remaining = subtractMoney(remaining, replaced);
    return {
      ...allocation,
      amount: addMoney(allocation.amount, replaced),
      tds: subtractMoney(allocation.tds, replaced),
    };
  });
}

/**
 * Spreads `receivedAmount` over `invoices` in their order, and returns
 * `{invoiceId, amount, tds}` for each one that it reaches.
 */
export function spreadAmount(receivedAmount, invoices, tdsRate) {
  const allocations = [];
  let remaining = receivedAmount;
  for (const invoice of invoices) {
    if (!isPositive(remaining)) {
      break;
    }
    const fullPayment = proposeFullPayment(invoice, tdsRate);
    const amount = getSmaller(remaining, fullPayment.amount);
    const tds = proposeTdsForAmount(invoice, tdsRate, amount);
    allocations.push({invoiceId: invoice.id, amount, tds});
    remaining = subtractMoney(remaining, amount);
  }
  return replaceTdsWithSurplus(allocations, remaining);
}
