import _ from 'lodash';
import {hasAmounts, negateAmounts, sumAmounts} from '../gst/gstr1/amounts.js';
import {summariseGstr1} from '../gst/gstr1/summary.js';
import {buildGstr3b} from '../gst/gstr3b.js';
import {isZero, negateMoney, sumMoneyBy, ZERO} from '../money.js';
import {
  MONEY_ACCOUNTS,
  SALES_ACCOUNTS,
  sumCredits,
  TAX_HEADS,
} from './lines.js';

const joinLines = vouchers => ({lines: _.flatMap(vouchers, 'lines')});

/**
 * Leads from what clients owed before the month to what they owed at its end, in rupees. The
 * `movements` come from the vouchers, and the two balances from a separate sum of the ledger.
 */
export function reconcileBalances({
  vouchers,
  openingBalances,
  closingBalances,
}) {
  const sumAccounts = (match, ...accounts) =>
    sumCredits(joinLines(_.filter(vouchers, match)), ...accounts);
  const sumDocuments = kind =>
    sumMoneyBy(_.map(_.filter(vouchers, {kind}), 'document'), 'totalInr');
  const movements = {
    imported: sumAccounts({}, 'opening'),
    invoiced: sumDocuments('invoice'),
    credited: negateMoney(sumDocuments('credit_note')),
    received: sumAccounts({kind: 'receipt'}, ...MONEY_ACCOUNTS),
    bankCharges: sumAccounts({}, 'bankCharges'),
    tds: sumAccounts({}, 'tds'),
    refunded: sumAccounts({kind: 'refund'}, ...MONEY_ACCOUNTS),
    writtenOff: sumAccounts({}, 'badDebts'),
    exchangeGain: sumAccounts({}, 'exchangeDifference'),
  };
  return {
    opening: sumMoneyBy(openingBalances, 'balanceInr'),
    movements: _.omitBy(movements, isZero),
    closing: sumMoneyBy(closingBalances, 'balanceInr'),
  };
}

function sumSales(vouchers) {
  const sales = joinLines(vouchers);
  return {
    taxable: sumCredits(sales, ...Object.values(SALES_ACCOUNTS)),
    ..._.zipObject(
      TAX_HEADS,
      TAX_HEADS.map(head => sumCredits(sales, head)),
    ),
  };
}

/** Returns named rows of value and tax. Those above `gstr3b` add up to it, and it and those below to `gstr1`. */
export function reconcileTax(vouchers, gstr1) {
  const summary = summariseGstr1(gstr1);
  const undeclared = vouchers.filter(
    ({document}) => document && document.sellerGstin !== gstr1.gstin,
  );
  const clientTax = sumAmounts(
    _.compact([summary.includedSupplies.reverseCharge]),
  );
  return {
    sales: sumSales(_.filter(vouchers, {kind: 'invoice'})),
    ..._.pickBy(
      {
        creditNotes: sumSales(_.filter(vouchers, {kind: 'credit_note'})),
        advances: sumAmounts(gstr1.advanceEvents),
        undeclared: negateAmounts(sumSales(undeclared)),
      },
      hasAmounts,
    ),
    gstr3b: buildGstr3b(gstr1).totals,
    ..._.pickBy(
      {
        reverseCharge: {...clientTax, taxable: ZERO},
        exportAdvances: negateAmounts(summary.exportAdvances),
      },
      hasAmounts,
    ),
    gstr1: summary.totals,
  };
}
