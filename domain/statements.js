import _ from 'lodash';
import {
  addMoney,
  isPositive,
  isZero,
  subtractMoney,
  sumMoneyBy,
  ZERO,
} from './money.js';
import {addFields} from './objects.js';

/** In the order that they are listed within one day. */
const ENTRY_KINDS = [
  'invoice',
  'credit_note',
  'earlier_payment',
  'payment',
  'tds',
  'refund',
  'write_off',
];
const DEBIT_KINDS = ['invoice', 'refund'];
const ALWAYS_TOTALLED_KINDS = ['invoice', 'payment'];

/** `amount` is signed: positive raises what the client owes. */
const buildEntry = (kind, amount, fields) => ({
  number: null,
  invoiceNumbers: [],
  method: null,
  reference: null,
  ...fields,
  kind,
  amount: DEBIT_KINDS.includes(kind) ? amount : subtractMoney(ZERO, amount),
});

/** What was paid before an import has no date of its own, so it takes the invoice's. */
function listDocumentEntries(document) {
  const {id, type, date, number, total, paidBeforeImport} = document;
  const source = {recordId: id, documentId: id, date};
  const invoiceNumbers = _.compact([document.invoiceNumber]);
  return _.compact([
    buildEntry(type, total, {number, invoiceNumbers, ...source}),
    isPositive(paidBeforeImport) &&
      buildEntry('earlier_payment', paidBeforeImport, {
        ...source,
        invoiceNumbers: [number],
      }),
  ]);
}

const toAdjustmentEntry = adjustment =>
  buildEntry(adjustment.kind, adjustment.amount, {
    ..._.pick(adjustment, ['date', 'method', 'reference']),
    recordId: adjustment.id,
    documentId: adjustment.invoiceId ?? adjustment.creditNoteId,
    invoiceNumbers: _.compact([adjustment.invoiceNumber]),
  });

const getTransferId = payment => payment.receiptId ?? payment.id;

const describeTransfer = payments => ({
  recordId: getTransferId(payments[0]),
  documentId: payments[0].invoiceId,
  date: payments[0].date,
  invoiceNumbers: _.map(payments, 'invoiceNumber'),
});

/** One transfer is one entry, as it is in the client's own books, and its TDS another. */
function listTransferEntries(payments) {
  const deductions = payments.filter(({tds}) => isPositive(tds));
  return _.compact([
    buildEntry('payment', sumMoneyBy(payments, 'amount'), {
      method: payments[0].method,
      reference: payments[0].reference,
      ...describeTransfer(payments),
    }),
    deductions.length > 0 &&
      buildEntry(
        'tds',
        sumMoneyBy(deductions, 'tds'),
        describeTransfer(deductions),
      ),
  ]);
}

// TDS ranks as a payment, so that the stable sort leaves it after its own.
const getKindRank = ({kind}) =>
  ENTRY_KINDS.indexOf(kind === 'tds' ? 'payment' : kind);

function listEntries({documents, payments, adjustments}) {
  const transfers = _.groupBy(
    _.sortBy(payments, 'invoiceNumber'),
    getTransferId,
  );
  return _.sortBy(
    [
      ...documents.flatMap(listDocumentEntries),
      ..._.flatMap(transfers, listTransferEntries),
      ...adjustments.map(toAdjustmentEntry),
    ],
    ['date', getKindRank, 'recordId'],
  );
}

/**
 * Builds a statement from a client's standing `{documents, payments,
 * adjustments}` up to its last day. Those before `from` make the opening
 * balance. A negative balance is owed to the client.
 */
export function buildStatement(records, from) {
  const [earlierEntries, periodEntries] = _.partition(
    listEntries(records),
    entry => entry.date < from,
  );
  const openingBalance = sumMoneyBy(earlierEntries, 'amount');
  let balance = openingBalance;
  const entries = periodEntries.map(entry => {
    balance = addMoney(balance, entry.amount);
    return addFields(entry, {balance});
  });
  const totals = Object.fromEntries(
    ENTRY_KINDS.map(kind => [
      kind,
      sumMoneyBy(_.filter(entries, {kind}), 'amount'),
    ]),
  );
  return {openingBalance, entries, totals, closingBalance: balance};
}

/** Lists the `[kind, amount]` totals that a summary shows. */
export const listShownTotals = ({totals}) =>
  Object.entries(totals).filter(
    ([kind, amount]) => ALWAYS_TOTALLED_KINDS.includes(kind) || !isZero(amount),
  );
