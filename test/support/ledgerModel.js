import _ from 'lodash';

// An oracle for receivables. It counts in integer paise and imports no product code.
// An invoice is `{id, clientId, dueDate, totalPaise, isIssued, payments}`.

const DAY_MS = 86_400_000;
const LAST_DAY_BY_BUCKET = {
  notDue: 0,
  days0to30: 30,
  days31to60: 60,
  days61to90: 90,
  over90: Infinity,
};

export const formatPaise = paise => (paise / 100).toFixed(2);

export const getBalancePaise = invoice =>
  invoice.isIssued
    ? invoice.totalPaise - _.sumBy(invoice.payments, 'paise')
    : 0;

const sumBalances = invoices => formatPaise(_.sumBy(invoices, getBalancePaise));

function getBucket({dueDate}, today) {
  const daysPastDue = (Date.parse(today) - Date.parse(dueDate)) / DAY_MS;
  return _.findKey(LAST_DAY_BY_BUCKET, lastDay => daysPastDue <= lastDay);
}

export function calculateSummary({invoices, today}) {
  const invoicesByBucket = _.groupBy(invoices, invoice =>
    getBucket(invoice, today),
  );
  const monthPayments = _.flatMap(invoices, 'payments').filter(({date}) =>
    date.startsWith(today.slice(0, 7)),
  );
  return {
    outstanding: sumBalances(invoices),
    overdue: sumBalances(invoices.filter(({dueDate}) => dueDate < today)),
    collectedThisMonth: formatPaise(_.sumBy(monthPayments, 'paise')),
    ageing: _.mapValues(LAST_DAY_BY_BUCKET, (lastDay, bucket) =>
      sumBalances(invoicesByBucket[bucket]),
    ),
  };
}

/** Returns the balance by client id, for the clients who owe. */
export const calculateClientBalances = ({invoices}) =>
  _.mapValues(
    _.groupBy(
      invoices.filter(invoice => getBalancePaise(invoice) > 0),
      'clientId',
    ),
    sumBalances,
  );
