import _ from 'lodash';
import {allocateDiscount as splitInProportion} from '../documents/discount.js';
import {
  addMoney,
  calculateShare,
  fillInOrder,
  formatMoney,
  isGreater,
  isPositive,
  maxMoney,
  minMoney,
  subtractMoney,
  sumMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {getSettledAmount} from './allocations.js';
import {getTdsBase, proposeFullPayment} from './tds.js';

/** Oldest first. A sum that would then leave an invoice out is shared in proportion to the balances. */
function splitSettledAmount(invoices, settledAmount) {
  const balances = _.map(invoices, 'balance');
  const shares = fillInOrder(settledAmount, balances);
  return shares.every(isPositive)
    ? shares
    : splitInProportion(balances, settledAmount);
}

/** Splits `tds` so that, with their earlier TDS, all `invoices` bear one rate on the taxable value settled. */
function splitTds(invoices, settledShares, tds) {
  const bases = invoices.map((invoice, index) => {
    const balanceAfter = subtractMoney(invoice.balance, settledShares[index]);
    const unsettledBase = calculateShare(
      balanceAfter,
      invoice.subtotal,
      invoice.total,
    );
    return maxMoney(subtractMoney(getTdsBase(invoice), unsettledBase), ZERO);
  });
  const totalTds = addMoney(tds, sumMoneyBy(invoices, 'amountTds'));
  const shortfalls = splitInProportion(bases, totalTds).map((share, index) =>
    maxMoney(subtractMoney(share, invoices[index].amountTds), ZERO),
  );
  return splitInProportion(shortfalls, tds);
}

/** Returns the `{invoiceId, amount, tds}` by which one reported transfer pays `invoices`, which are oldest first. */
export function splitReportedTransfer(invoices, transfer) {
  const balance = sumMoneyBy(invoices, 'balance');
  if (isGreater(getSettledAmount(transfer), balance)) {
    throw new Refusal('report_exceeds_invoices', {
      balance: formatMoney(balance, invoices[0].currency),
    });
  }
  const settledShares = splitSettledAmount(
    invoices,
    getSettledAmount(transfer),
  );
  const tdsShares = splitTds(invoices, settledShares, transfer.tds);
  const allocations = invoices.map((invoice, index) => ({
    invoiceId: invoice.id,
    amount: subtractMoney(settledShares[index], tdsShares[index]),
    tds: tdsShares[index],
  }));
  if (
    sumMoney(tdsShares) !== transfer.tds ||
    !_.map(allocations, 'amount').every(isPositive)
  ) {
    throw new Refusal('report_below_invoices');
  }
  return allocations;
}

/** Returns `invoices` as they will stand once `waitingReports` are confirmed. */
export function deductReports(invoices, waitingReports) {
  const sharesByInvoice = _.groupBy(
    _.flatMap(waitingReports, 'allocations'),
    'invoiceId',
  );
  return invoices.map(invoice => {
    const shares = sharesByInvoice[invoice.id] ?? [];
    const balance = subtractMoney(
      invoice.balance,
      sumMoney(shares.map(getSettledAmount)),
    );
    return {
      ...invoice,
      balance: maxMoney(balance, ZERO),
      amountTds: addMoney(invoice.amountTds, sumMoneyBy(shares, 'tds')),
    };
  });
}

/** Returns the `{amount, tds}` with which a client who deducts `tdsRate` percent settles all of `invoices`. */
export function proposeTransfer(invoices, tdsRate) {
  const payments = invoices.map(invoice =>
    proposeFullPayment(invoice, tdsRate),
  );
  return {
    amount: sumMoneyBy(payments, 'amount'),
    tds: sumMoneyBy(payments, 'tds'),
  };
}

/** Reduces the allocations of `report` to what `openInvoices` can still take. */
export function fitReportedAllocations(report, openInvoices) {
  const invoicesById = _.keyBy(openInvoices, 'id');
  return report.allocations
    .map(({invoiceId, amount, tds}) => {
      const balance = invoicesById[invoiceId]?.balance ?? ZERO;
      return {
        invoiceId,
        amount: minMoney(amount, subtractMoney(balance, tds)),
        tds,
      };
    })
    .filter(({amount}) => isPositive(amount));
}

export const listReportedInvoiceIds = ({allocations}) =>
  _.map(allocations, 'invoiceId');

/** Returns `report` as if it paid only its share of `invoiceId`. */
export function narrowReport(report, invoiceId) {
  const allocations = _.filter(report.allocations, {invoiceId});
  const [{amount, tds}] = allocations;
  return {...report, amount, tds, allocations};
}
