import Big from 'big.js';
import _ from 'lodash';
import {roundMoney} from '../../money.js';
import {addFields} from '../../objects.js';
import {proposeTds} from '../../payments/tds.js';
import {DEDUCTION_SCORES} from './scores.js';

const COMMON_RATES = [0, 10, 2];
const RARE_RATES = [1, 5, 0.1];
const ASSUMED_GST_FACTOR = '1.18';

/** Clients round each deduction to a whole rupee. */
export const TDS_TOLERANCE_PAISE = 99;

/** The search adds whole paise, which are exact as numbers. `amount` has two decimals. */
export const toPaise = amount => Number(amount.replace('.', ''));

const fromPaise = paise => roundMoney(Big(paise).div(100));

/** Lists the ways in which a client may have deducted TDS, likeliest first. */
export const listDeductions = _.memoize(tdsRate => {
  const usualRate = Number(tdsRate);
  const buildDeduction = (kind, rate, isOnTotal = false) => ({
    key: `${rate}:${isOnTotal}`,
    rate,
    isOnTotal,
    isRare: kind === 'rare',
    score: DEDUCTION_SCORES[kind],
  });
  return _.uniqBy(
    [
      buildDeduction('usual', usualRate),
      ...COMMON_RATES.map(rate => buildDeduction('common', rate)),
      ...RARE_RATES.map(rate => buildDeduction('rare', rate)),
      // Some clients deduct on the GST as well.
      buildDeduction('rare', usualRate || 10, true),
    ],
    'key',
  );
});

function calculateTds(invoice, {rate, isOnTotal}) {
  if (!rate || !(isOnTotal || invoice.isImported)) {
    return proposeTds(invoice, rate);
  }
  // An imported invoice has no taxable value. A wrong assumption fits no deposit.
  const subtotal = isOnTotal
    ? invoice.total
    : roundMoney(Big(invoice.total).div(ASSUMED_GST_FACTOR));
  return proposeTds({...invoice, subtotal, isImported: false}, rate);
}

/** Adds the cache that `getNetPaise` needs. Call it again whenever a balance changes. */
export const prepareInvoice = invoice =>
  addFields(invoice, {netPaiseByKey: {}});

/** Returns the transfer that would settle `invoice` under `deduction`. */
export function getNetPaise(invoice, deduction) {
  invoice.netPaiseByKey[deduction.key] ??=
    toPaise(invoice.balance) - toPaise(calculateTds(invoice, deduction));
  return invoice.netPaiseByKey[deduction.key];
}

/**
 * Returns allocations that settle `invoices` with exactly `paise`. TDS absorbs
 * the client's rounding; the result is null if it cannot.
 */
export function settleInvoices(invoices, deduction, paise) {
  const balances = invoices.map(invoice => toPaise(invoice.balance));
  const totalTds = _.sum(balances) - paise;
  const exactShares = invoices.map(
    (invoice, index) => balances[index] - getNetPaise(invoice, deduction),
  );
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
