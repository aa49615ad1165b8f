import _ from 'lodash';
import {getUsedAmount, isErased, isVoidedShare} from '../ledger/allocations.js';
import {getReceiptValue} from '../ledger/exchange.js';
import {isOpeningMoney} from '../ledger/openingMoney.js';
import {addMoney, subtractMoney, ZERO} from '../money.js';
import {createCredit, createDebit, deriveId} from './lines.js';

const SOURCE_FIELDS = [
  'id',
  'kind',
  'clientId',
  'date',
  'voidDate',
  'currency',
  'amount',
  'method',
  'reference',
];

const ACCOUNTS_BY_METHOD = {cash: 'cash', opening: 'opening'};

const getMoneyAccount = ({method}) => ACCOUNTS_BY_METHOD[method] ?? 'bank';

const buildPosting = (record, lines, fields) => ({
  number: record.voucherNumber,
  lines,
  ..._.pick(record, SOURCE_FIELDS),
  ...fields,
});

/** Puts the whole receipt on the client's account. Its payments move it from there to their invoices. */
export const buildReceiptPosting = receipt =>
  buildPosting(
    receipt,
    [
      createCredit('client', addMoney(getReceiptValue(receipt), receipt.tds), {
        bill: receipt.voucherNumber,
      }),
      createDebit(getMoneyAccount(receipt), receipt.receivedInr),
      createDebit('bankCharges', receipt.chargesInr),
      createDebit('tds', receipt.tds),
    ],
    {kind: isOpeningMoney(receipt) ? 'opening' : 'receipt'},
  );

/** Voiding a share lowered its receipt, so the money that it had is posted apart. */
const buildVoidedSharePosting = (share, receipt) =>
  buildReceiptPosting({
    ...receipt,
    ..._.pick(share, ['amount', 'voidDate']),
    receivedInr: subtractMoney(share.amountInr, share.voidChargesInr),
    chargesInr: share.voidChargesInr,
    tds: ZERO,
  });

/** Moves an allocation's value from `sourceBill` to its invoice or, for a refund, out of the bank. */
function listUseLines(allocation, sourceBill) {
  const {amountInr, exchangeGainInr, invoiceNumber} = allocation;
  const value = getUsedAmount({...allocation, amount: amountInr});
  const targetValue = subtractMoney(value, exchangeGainInr);
  return [
    createDebit('client', value, {bill: sourceBill}),
    invoiceNumber
      ? createCredit('client', targetValue, {bill: invoiceNumber})
      : createCredit(getMoneyAccount(allocation), targetValue),
    createCredit('exchangeDifference', exchangeGainInr),
  ];
}

const listDeductionLines = ({invoiceNumber}, account, amount) => [
  createDebit(account, amount),
  createCredit('client', amount, {bill: invoiceNumber}),
];

function listPaymentPostings(payment, {receipt}) {
  const {id, returnDate, voidReturnDate, advanceUse, tds} = payment;
  const useLines = listUseLines(payment, receipt.voucherNumber);
  // An advance's TDS is in its receipt.
  const tdsLines = listDeductionLines(payment, 'tds', advanceUse ? ZERO : tds);
  // Only money that was applied after its receipt has a `returnDate`.
  const postings = returnDate
    ? [
        buildPosting(payment, useLines, {
          kind: 'application',
          date: returnDate,
          voidDate: voidReturnDate,
        }),
        buildPosting(payment, tdsLines, {kind: 'tds', id: deriveId(id, 'tds')}),
      ]
    : [
        buildPosting(receipt, [...useLines, ...tdsLines], {
          kind: 'receipt',
          amount: ZERO,
          voidDate: payment.voidDate,
        }),
      ];
  return isVoidedShare(payment) && !isErased(payment)
    ? [buildVoidedSharePosting(payment, receipt), ...postings]
    : postings;
}

/** What a note takes off its own invoice on its own day is part of the note's voucher. */
function buildCreditPosting(credit, {note}) {
  const isPartOfNote = _.isMatch(note, {
    date: credit.date,
    originalInvoiceId: credit.invoiceId,
  });
  return buildPosting(
    credit,
    listUseLines(credit, credit.creditNoteNumber),
    isPartOfNote && {parentId: note.id, amount: ZERO},
  );
}

const createDeductionBuilder = (account, amountField) => allocation =>
  buildPosting(
    allocation,
    listDeductionLines(allocation, account, allocation[amountField]),
  );

const POSTING_BUILDERS = {
  payment: listPaymentPostings,
  credit: buildCreditPosting,
  refund: (refund, {receipt}) =>
    buildPosting(
      refund,
      listUseLines(
        refund,
        receipt ? receipt.voucherNumber : refund.creditNoteNumber,
      ),
    ),
  tds: createDeductionBuilder('tds', 'tds'),
  write_off: createDeductionBuilder('badDebts', 'amountInr'),
  opening: createDeductionBuilder('opening', 'amountInr'),
};

/** `receipts` include those of all `allocations`, and `documents` are the period's. */
export function listAllocationPostings(allocations, {receipts, documents}) {
  const receiptsById = _.keyBy(receipts, 'id');
  const documentsById = _.keyBy(documents, 'id');
  // What was paid before an import stays standing when its invoice is cancelled.
  const isOrphaned = ({kind, invoiceId}) =>
    kind === 'opening' && documentsById[invoiceId]?.status === 'cancelled';
  return _.reject(allocations, isOrphaned).flatMap(allocation =>
    POSTING_BUILDERS[allocation.kind](allocation, {
      receipt: receiptsById[allocation.receiptId],
      note: documentsById[allocation.creditNoteId],
    }),
  );
}
