import _ from 'lodash';

// An oracle for the books. It counts in integer paise and imports no product code.
// An invoice holds its `payments`, credit `notes` and `adjustments`. An adjustment
// is `{paise, invoice?, note?}`: applied credit, a write-off or a refund. An account is what
// is left of one receipt: `{id, clientId, date, excess, advance, advanceTds, refunded}`, in paise.
// For a client abroad, paise stand for cents. Clients, invoices, payments and accounts have an integer
// `rate` to the rupee, which is 1 for rupees.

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

export const isInRupees = ({rate}) => rate === 1;

/** Returns a rate near that of `record`, to give exchange gains and losses. */
export const varyRate = (record, {dayCount}) =>
  isInRupees(record) ? 1 : record.rate + (dayCount % 7) - 3;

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

const sumInRupees = (records, getPaise) =>
  formatPaise(_.sumBy(records, record => getPaise(record) * record.rate));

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
    ...accounts.map(({date, rate, excess, advance, refunded}) => ({
      date,
      rate,
      paise: excess + advance + refunded,
    })),
  ].filter(({date}) => date.startsWith(today.slice(0, 7)));
  return {
    outstanding: sumInRupees(invoices, getBalancePaise),
    overdue: sumInRupees(
      invoices.filter(({dueDate}) => dueDate < today),
      getBalancePaise,
    ),
    collectedThisMonth: sumInRupees(monthPayments, ({paise}) => paise),
    unapplied: sumInRupees(accounts, getUnappliedPaise),
    ageing: _.mapValues(LAST_DAY_BY_BUCKET, (lastDay, bucket) =>
      sumInRupees(invoicesByBucket[bucket], getBalancePaise),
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

export const readRupeeTax = ({taxSummaryInr}) =>
  Object.fromEntries(
    TAX_FIELDS.map(field => [
      field,
      _.sumBy(taxSummaryInr, row => toPaise(row[field])),
    ]),
  );

export const sumTaxes = (charges, credits) =>
  Object.fromEntries(
    TAX_FIELDS.map(field => [
      field,
      formatPaise(_.sumBy(charges, field) - _.sumBy(credits, field)),
    ]),
  );

export const calculateTax = model =>
  sumTaxes(
    _.map(
      _.filter(model.invoices, {isIssued: true, isImported: false}),
      'taxInr',
    ),
    _.map(listNotes(model), 'taxInr'),
  );
