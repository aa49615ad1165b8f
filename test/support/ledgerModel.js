import _ from 'lodash';

// An oracle for the books. It counts in integer paise and imports no product code.
// An invoice holds its `payments`, credit `notes` and `adjustments`. An adjustment
// is `{paise, invoice?, note?}`: applied credit, a write-off or a refund. An account is what
// is left of one receipt: `{id, clientId, date, excess, advance, advanceTds, refunded}`, in paise.

const DAY_MS = 86_400_000;
const TAX_FIELDS = ['taxable', 'cgst', 'sgst', 'igst'];
const LAST_DAY_BY_BUCKET = {
  notDue: 0,
  days0to30: 30,
  days31to60: 60,
  days61to90: 90,
  over90: Infinity,
};

export const formatPaise = paise => (paise / 100).toFixed(2);

export const toPaise = amount => Math.round(amount * 100);

export const takePercent = (paise, percent) =>
  Math.ceil((paise * percent) / 100);

/** `index` is a random integer. Returns undefined if `records` is empty. */
export const selectRecord = (records, index) => records[index % records.length];

export const listNotes = ({invoices}) => _.flatMap(invoices, 'notes');

export const getBalancePaise = invoice =>
  invoice.isIssued
    ? invoice.totalPaise -
      _.sumBy(invoice.payments, 'paise') -
      _.sumBy(invoice.payments, 'tdsPaise') -
      _.sumBy(invoice.adjustments, 'paise')
    : 0;

/** The taxable value that credit notes and earlier TDS leave. */
export const getMaxTdsPaise = ({tax, notes, payments, adjustments}) =>
  Math.max(
    0,
    tax.taxable -
      _.sumBy(notes, 'tax.taxable') -
      _.sumBy(payments, 'tdsPaise') -
      _.sumBy(_.filter(adjustments, 'isTds'), 'paise'),
  );

export const getUnusedPaise = note =>
  note.totalPaise - _.sumBy(note.adjustments, 'paise');

export function addAdjustment(adjustment) {
  adjustment.invoice?.adjustments.push(adjustment);
  adjustment.note?.adjustments.push(adjustment);
}

/** A note's unused credit goes first to the invoice that it was issued against. */
export function applyOwnCredit(invoice) {
  for (const note of invoice.notes) {
    const paise = Math.min(getUnusedPaise(note), getBalancePaise(invoice));
    if (paise > 0) {
      addAdjustment({invoice, note, paise});
    }
  }
}

export function removeAdjustment(adjustment) {
  const {invoice, note} = adjustment;
  _.pull(invoice?.adjustments, adjustment);
  _.pull(note?.adjustments, adjustment);
  _.compact([note?.invoice, invoice]).forEach(applyOwnCredit);
}

const sumBalances = invoices => formatPaise(_.sumBy(invoices, getBalancePaise));

function getBucket({dueDate}, today) {
  const daysPastDue = (Date.parse(today) - Date.parse(dueDate)) / DAY_MS;
  return _.findKey(LAST_DAY_BY_BUCKET, lastDay => daysPastDue <= lastDay);
}

export const getUnappliedPaise = ({excess, advance, advanceTds}) =>
  excess + advance + advanceTds;

export function calculateSummary({invoices, accounts, today}) {
  const invoicesByBucket = _.groupBy(invoices, invoice =>
    getBucket(invoice, today),
  );
  const monthPayments = [
    ..._.flatMap(invoices, 'payments'),
    ...accounts.map(({date, excess, advance, refunded}) => ({
      date,
      paise: excess + advance + refunded,
    })),
  ].filter(({date}) => date.startsWith(today.slice(0, 7)));
  return {
    outstanding: sumBalances(invoices),
    overdue: sumBalances(invoices.filter(({dueDate}) => dueDate < today)),
    collectedThisMonth: formatPaise(_.sumBy(monthPayments, 'paise')),
    unapplied: formatPaise(_.sumBy(accounts, getUnappliedPaise)),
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

export function calculateAccount(model, clientId) {
  const invoices = _.filter(model.invoices, {clientId});
  const creditPaise = _.sumBy(listNotes({invoices}), getUnusedPaise);
  const unappliedPaise = _.sumBy(
    _.filter(model.accounts, {clientId}),
    getUnappliedPaise,
  );
  return {
    creditOwed: formatPaise(creditPaise),
    unappliedAmount: formatPaise(unappliedPaise),
    closingBalance: formatPaise(
      _.sumBy(invoices, getBalancePaise) - creditPaise - unappliedPaise,
    ),
  };
}

export const calculateTds = ({invoices, accounts}) =>
  formatPaise(
    _.sumBy(_.flatMap(invoices, 'payments'), 'tdsPaise') +
      _.sumBy(_.filter(_.flatMap(invoices, 'adjustments'), 'isTds'), 'paise') +
      _.sumBy(accounts, 'advanceTds'),
  );

export const readPrintedTax = ({subtotal, cgst, sgst, igst}) =>
  _.mapValues({taxable: subtotal, cgst, sgst, igst}, toPaise);

export const sumTaxes = (charges, credits) =>
  Object.fromEntries(
    TAX_FIELDS.map(field => [
      field,
      formatPaise(_.sumBy(charges, field) - _.sumBy(credits, field)),
    ]),
  );

export const calculateTax = model =>
  sumTaxes(
    _.map(_.filter(model.invoices, {isIssued: true, isImported: false}), 'tax'),
    _.map(listNotes(model), 'tax'),
  );
