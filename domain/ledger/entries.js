import _ from 'lodash';
import {isPositive, negateMoney, sumMoneyBy} from '../money.js';
import {getSettledAmount, isErased, isVoidedShare} from './allocations.js';
import {isOpeningMoney} from './openingMoney.js';

/** In the order that they are listed within one day. */
export const ENTRY_KINDS = [
  'invoice',
  'credit_note',
  'earlier_payment',
  'earlier_credit',
  'payment',
  'tds',
  'refund',
  'write_off',
];
const DEBIT_KINDS = ['invoice', 'refund'];

function buildInvoiceFields(parts) {
  const shares = _.sortBy(_.filter(parts, 'invoiceNumber'), 'invoiceNumber');
  return {
    documentId: shares[0]?.documentId ?? null,
    invoiceNumbers: _.uniq(_.map(shares, 'invoiceNumber')),
  };
}

function sumSigned(kind, parts) {
  const amount = sumMoneyBy(parts, 'amount');
  return DEBIT_KINDS.includes(kind) ? amount : negateMoney(amount);
}

/**
 * Returns one entry for `allParts`, each `{date, amount, voidDate}`, and a reversal for each later
 * day on which any was voided. A positive `amount` of an entry raises what the client owes.
 */
function buildEntries(allParts, fields) {
  const parts = _.reject(allParts, isErased);
  if (parts.length === 0) {
    return [];
  }
  const entry = {
    documentId: null,
    receiptId: null,
    number: null,
    invoiceNumbers: [],
    method: null,
    reference: null,
    isReversal: false,
    ...fields,
    date: parts[0].date,
    amount: sumSigned(fields.kind, parts),
  };
  const reversals = _.map(
    _.groupBy(_.filter(parts, 'voidDate'), 'voidDate'),
    (voidedParts, date) => ({
      ...entry,
      ...(voidedParts.length < parts.length && buildInvoiceFields(voidedParts)),
      date,
      amount: negateMoney(sumSigned(fields.kind, voidedParts)),
      isReversal: true,
    }),
  );
  return [entry, ...reversals];
}

/** What was paid before an import is listed with its invoice, and goes if that is cancelled. */
function listDocumentEntries(document, opening) {
  const source = {recordId: document.id, documentId: document.id};
  const entries = buildEntries([document], {
    ..._.pick(document, ['kind', 'number']),
    ...source,
    invoiceNumbers: _.compact([document.invoiceNumber]),
  });
  return opening
    ? entries.concat(
        buildEntries([opening], {
          ...source,
          kind: 'earlier_payment',
          invoiceNumbers: [document.number],
        }),
      )
    : entries;
}

/** One transfer is one entry, as it is in the client's own books, and its TDS another. */
function listReceiptEntries(receipt, allPayments = []) {
  const payments = _.reject(allPayments, isErased);
  const deductions = [receipt, ...payments]
    .filter(({tds}) => isPositive(tds))
    .map(record => ({...record, amount: record.tds}));
  const source = {
    recordId: receipt.id,
    receiptId: receipt.id,
    number: receipt.number,
  };
  return [
    ...buildEntries([receipt, ...payments.filter(isVoidedShare)], {
      ...source,
      ..._.pick(receipt, ['method', 'reference']),
      ...buildInvoiceFields(_.reject(payments, {voidKind: 'unapply'})),
      kind: isOpeningMoney(receipt) ? 'earlier_credit' : 'payment',
    }),
    ...buildEntries(deductions, {
      ...source,
      ...buildInvoiceFields(deductions),
      kind: 'tds',
    }),
  ];
}

const listAdjustmentEntries = adjustment =>
  buildEntries([{...adjustment, amount: getSettledAmount(adjustment)}], {
    ..._.pick(adjustment, [
      'kind',
      'number',
      'method',
      'reference',
      'documentId',
      'receiptId',
    ]),
    recordId: adjustment.id,
    invoiceNumbers: _.compact([adjustment.invoiceNumber]),
  });

// TDS ranks as a payment, so that the stable sort leaves it after its own.
const getKindRank = ({kind}) =>
  ENTRY_KINDS.indexOf(kind === 'tds' ? 'payment' : kind);

/**
 * Turns the rows of `store.ledger.listByClient` into dated entries. Applying money or
 * credit to an invoice makes none, because it moves nothing between the two parties.
 */
export function listLedgerEntries(rows) {
  const selectKinds = (...kinds) =>
    rows.filter(row => kinds.includes(row.kind));
  const openingsByInvoice = _.keyBy(selectKinds('opening'), 'documentId');
  const paymentsByReceipt = _.groupBy(selectKinds('payment'), 'receiptId');
  return _.sortBy(
    [
      ...selectKinds('invoice', 'credit_note').flatMap(document =>
        listDocumentEntries(document, openingsByInvoice[document.id]),
      ),
      ...selectKinds('receipt').flatMap(receipt =>
        listReceiptEntries(receipt, paymentsByReceipt[receipt.id]),
      ),
      ...selectKinds('refund', 'write_off', 'tds').flatMap(
        listAdjustmentEntries,
      ),
    ],
    ['date', getKindRank, 'recordId'],
  );
}
