import {addDays} from '@kaambahi/domain/calendar';
import fc from 'fast-check';
import _ from 'lodash';
import {buildLine} from './billing.js';
import {
  formatPaise,
  selectRecord,
  takePercent,
  toPaise,
} from './ledgerModel.js';

// Requests on `books`, a recent copy of the ledger. They run at once, so any may be refused.

const REASON = {reason: 'Random'};
// Few enough to collide often.
const REFERENCE_COUNT = 12;

const takeAmount = (amount, percent) =>
  formatPaise(takePercent(toPaise(amount), percent));

function buildTransfer({invoice, date, index, percent}) {
  const amount = takeAmount(invoice.balance, percent);
  return {
    date,
    method: 'bank',
    reference: `UTR${700_000 + (index % REFERENCE_COUNT)}`,
    invoiceId: invoice.id,
    amount,
  };
}

function buildReceiptBody(values) {
  const {invoiceId, amount, ...transfer} = buildTransfer(values);
  return {
    ...transfer,
    clientId: values.invoice.clientId,
    amount: formatPaise(toPaise(amount) + values.rupees * 100),
    allocations: values.index % 2 ? [{invoiceId, amount}] : [],
    onAccount:
      values.index % 3
        ? {kind: 'advance', tds: values.index % 500}
        : {kind: 'excess'},
  };
}

/** Each takes one random record of every kind, and returns a POST's path and body. */
const REQUEST_BUILDERS = [
  values => ['/payments', buildTransfer(values)],
  values => ['/receipts', buildReceiptBody(values)],
  values => [
    '/receipts',
    {...buildReceiptBody(values), replacesId: values.receipt.id},
  ],
  ...[1, 2, 3].map(() => ({receipt, invoice, percent}) => [
    `/receipts/${receipt.id}/apply`,
    {
      invoiceId: invoice.id,
      amount: takeAmount(Math.min(receipt.unapplied, invoice.balance), percent),
    },
  ]),
  ({invoice}) => [`/invoices/${invoice.id}/apply-account`],
  ({receipt, percent, date}) => [
    `/receipts/${receipt.id}/refund`,
    {
      amount: takeAmount(receipt.unapplied, percent),
      date: _.max([date, receipt.date]),
      method: 'bank',
    },
  ],
  ({receipt}) => [`/receipts/${receipt.id}/void`, REASON],
  ({payment}) => [`/payments/${payment.id}/void`, REASON],
  ({payment}) => [`/payments/${payment.id}/unapply`],
  ({adjustment}) => [`/adjustments/${adjustment.id}/void`, REASON],
  ({invoice}) => [`/invoices/${invoice.id}/tds`, {amount: 100}],
  ({invoice, date}) => [
    `/invoices/${invoice.id}/credit-notes`,
    {...REASON, date, lines: [buildLine({qty: 1, unitPrice: 500})]},
  ],
  ({invoice}) => [`/invoices/${invoice.id}/cancel`],
];

export const requestArbitrary = fc.record({
  buildRequest: fc.constantFrom(...REQUEST_BUILDERS),
  index: fc.nat(),
  rupees: fc.integer({min: 1, max: 90_000}),
  dayCount: fc.nat(45),
  percent: fc.constantFrom(20, 60, 100),
});

export function sendRandomRequest(api, books, {buildRequest, ...values}) {
  const selectStanding = records =>
    selectRecord(_.reject(records, 'voidedAt'), values.index) ?? records[0];
  const request = buildRequest({
    ...values,
    date: addDays(books.today, -values.dayCount),
    invoice: selectStanding(books.invoices),
    receipt: selectStanding(books.receipts),
    payment: selectStanding(books.payments),
    adjustment: selectStanding(books.adjustments),
  });
  return api.send('POST', ...request);
}
