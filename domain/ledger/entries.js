import _ from 'lodash';
import {isPositive, isZero, negateMoney, sumMoneyBy} from '../money.js';
import {getSettledAmount} from './allocations.js';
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

/**
 * Returns the entries of a receipt, allocation or document `record`. A positive `amount`
 * raises what the client owes. A void on the record's own date erases the entry; a later
 * one leaves it, and adds a reversal.
 */
function buildEntries(record, {kind, amount, ...fields}) {
  const {date, voidDate} = record;
  if (voidDate === date || (kind === 'tds' && isZero(amount))) {
    return [];
  }
  const entry = {
    recordId: record.id,
    documentId: null,
    receiptId: null,
    number: null,
    invoiceNumbers: [],
    method: null,
    reference: null,
    isReversal: false,
    ...fields,
    kind,
    date,
    amount: DEBIT_KINDS.includes(kind) ? amount : negateMoney(amount),
  };
  const reversal = voidDate && {
    ...entry,
    date: voidDate,
    amount: negateMoney(entry.amount),
    isReversal: true,
  };
  return _.compact([entry, reversal]);
}

/** What was paid before an import is listed with its invoice, and goes if that is cancelled. */
function listDocumentEntries(document, opening) {
  const source = {recordId: document.id, documentId: document.id};
  const entries = buildEntries(document, {
    ..._.pick(document, ['kind', 'amount', 'number']),
    ...source,
    invoiceNumbers: _.compact([document.invoiceNumber]),
  });
  return opening
    ? entries.concat(
        buildEntries(opening, {
          ...source,
          kind: 'earlier_payment',
          amount: opening.amount,
          invoiceNumbers: [document.number],
        }),
      )
    : entries;
}

/** One transfer is one entry, as it is in the client's own books, and its TDS another. */
function listReceiptEntries(receipt, allPayments = []) {
  const payments = _.sortBy(
    allPayments.filter(({voidKind}) => !voidKind || voidKind === 'source'),
    'invoiceNumber',
  );
  const deductions = payments.filter(({tds}) => isPositive(tds));
  const buildSource = shares => ({
    receiptId: receipt.id,
    number: receipt.number,
    documentId: shares[0]?.documentId ?? null,
    invoiceNumbers: _.uniq(_.map(shares, 'invoiceNumber')),
  });
  return [
    ...buildEntries(receipt, {
      ..._.pick(receipt, ['amount', 'method', 'reference']),
      ...buildSource(payments),
      kind: isOpeningMoney(receipt) ? 'earlier_credit' : 'payment',
    }),
    ...buildEntries(receipt, {
      ...buildSource(deductions),
      kind: 'tds',
      amount: sumMoneyBy([receipt, ...deductions], 'tds'),
    }),
  ];
}

const listAdjustmentEntries = adjustment =>
  buildEntries(adjustment, {
    ..._.pick(adjustment, [
      'kind',
      'number',
      'method',
      'reference',
      'documentId',
      'receiptId',
    ]),
    amount: getSettledAmount(adjustment),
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
