import Big from 'big.js';
import {isForeign} from '../currencies.js';
import {
  calculatePercentage,
  formatRupees,
  isGreater,
  isPositive,
  maxMoney,
  roundMoney,
  subtractMoney,
  ZERO,
} from '../money.js';
import {Refusal} from '../refusals/index.js';

// Clients round their deduction to a whole rupee.
const ROUNDING_TOLERANCE = '1.00';
// The rate for a payee without a PAN.
const HIGHEST_TDS_RATE = 20;

/** `creditedTaxable` is the taxable value of the invoice's credit notes. */
export const getTdsBase = ({subtotal, creditedTaxable = ZERO}) =>
  subtractMoney(subtotal, creditedTaxable);

/**
 * Returns the TDS that the client has yet to deduct from `invoice` at `tdsRate`
 * percent. It is zero for an imported invoice, whose taxable value is unknown.
 */
export function proposeTds(invoice, tdsRate) {
  if (!tdsRate || invoice.isImported) {
    return ZERO;
  }
  const totalTds = calculatePercentage(getTdsBase(invoice), tdsRate);
  const tds = subtractMoney(totalTds, invoice.amountTds);
  // A payment's amount must stay above zero.
  return isPositive(tds) && isGreater(invoice.balance, tds) ? tds : ZERO;
}

/** Returns the `{amount, tds}` that settle `invoice`. */
export function proposeFullPayment(invoice, tdsRate) {
  const tds = proposeTds(invoice, tdsRate);
  return {amount: subtractMoney(invoice.balance, tds), tds};
}

/** Returns the TDS that goes with `amount` received. An instalment bears its share. */
export function proposeTdsForAmount(invoice, tdsRate, amount) {
  const fullPayment = proposeFullPayment(invoice, tdsRate);
  if (!isPositive(fullPayment.tds) || !isGreater(invoice.balance, amount)) {
    return ZERO;
  }
  const shortfall = subtractMoney(fullPayment.amount, amount);
  return isGreater(ROUNDING_TOLERANCE, shortfall)
    ? subtractMoney(invoice.balance, amount)
    : roundMoney(Big(fullPayment.tds).times(amount).div(fullPayment.amount));
}

function canBalanceBeTds(invoice) {
  const highestTds = calculatePercentage(getTdsBase(invoice), HIGHEST_TDS_RATE);
  const excess = subtractMoney(
    invoice.balance,
    subtractMoney(highestTds, invoice.amountTds),
  );
  return isGreater(ROUNDING_TOLERANCE, excess);
}

/** Returns the TDS to add to `invoice` on its own: what is due at `tdsRate`, or else what a payment left. Null if neither is known. */
export function proposeLateTds(invoice, tdsRate) {
  const tds = proposeTds(invoice, tdsRate);
  const leavesRupees = !isGreater(
    ROUNDING_TOLERANCE,
    subtractMoney(invoice.balance, tds),
  );
  if (isPositive(tds) && leavesRupees) {
    return tds;
  }
  return isPositive(invoice.amountPaid) && canBalanceBeTds(invoice)
    ? invoice.balance
    : null;
}

/** `record` is an invoice or a voucher. */
export function assertTdsInRupees(record, tds, field) {
  if (isForeign(record) && isPositive(tds)) {
    throw new Refusal(
      'tds_requires_rupees',
      {currency: record.currency},
      {field},
    );
  }
}

/** `fieldName` is the input that holds `tds`. */
export function assertTdsWithinTaxable(invoice, tds, fieldName = 'tds') {
  assertTdsInRupees(invoice, tds, fieldName);
  const maxTds = maxMoney(
    subtractMoney(getTdsBase(invoice), invoice.amountTds),
    ZERO,
  );
  if (isGreater(tds, maxTds)) {
    throw new Refusal(
      'tds_exceeds_taxable',
      {maxTds: formatRupees(maxTds)},
      {field: fieldName},
    );
  }
}
