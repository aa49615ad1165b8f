import _ from 'lodash';
import {isForeign} from '../currencies.js';
import {calculateExchangeRate} from '../exchangeRates.js';
import {isPositive, sumMoneyBy, ZERO} from '../money.js';
import {parseAmount} from '../schemas/payments.js';
import {getReceiptValue, valueSettlement} from './exchange.js';
import {calculateUnallocatedInr, valueTransfer} from './receipts.js';

/** Returns the rate that a foreign transfer or receipt was converted at. */
export const getReceiptRate = receipt =>
  calculateExchangeRate(getReceiptValue(receipt), receipt.amount);

/**
 * Returns the `{exchangeRate, exchangeGainInr, unallocatedInr}` of a foreign transfer's form
 * `values`, whose `allocations` pay some of `invoices`. It is null while they are incomplete.
 */
export function previewRemittance(values, invoices) {
  const [amount, receivedInr, chargesInr] = [
    'amount',
    'receivedInr',
    'chargesInr',
  ].map(name => parseAmount(values[name]) ?? ZERO);
  if (!isForeign(values) || !isPositive(amount) || !isPositive(receivedInr)) {
    return null;
  }
  const {currency, allocations = [{invoiceId: values.invoiceId, amount}]} =
    values;
  const transfer = valueTransfer(
    {amount, receivedInr, chargesInr, allocations},
    currency,
  );
  const invoicesById = _.keyBy(invoices, 'id');
  const settlements = transfer.allocations
    .filter(({invoiceId}) => invoiceId in invoicesById)
    .map(allocation =>
      valueSettlement(invoicesById[allocation.invoiceId], allocation),
    );
  return {
    exchangeRate: getReceiptRate(transfer),
    exchangeGainInr: sumMoneyBy(settlements, 'exchangeGainInr'),
    unallocatedInr: calculateUnallocatedInr(transfer),
  };
}
