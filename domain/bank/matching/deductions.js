import Big from 'big.js';
import _ from 'lodash';
import {proposeTds} from '../../ledger/tds.js';
import {roundMoney, toPaise} from '../../money.js';
import {addFields} from '../../objects.js';
import {DEDUCTION_SCORES} from './scores.js';

const COMMON_RATES = [0, 10, 2];
const RARE_RATES = [1, 5, 0.1];
const ASSUMED_GST_FACTOR = '1.18';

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
