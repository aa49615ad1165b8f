import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {isErased, isVoidedShare} from '@kaambahi/domain/ledger/allocations';
import {isOpeningMoney} from '@kaambahi/domain/ledger/openingMoney';
import {getReferenceDigits} from '@kaambahi/domain/ledger/references';
import {getTaxQuarter} from '@kaambahi/domain/ledger/taxQuarters';
import {matchesRange} from '@kaambahi/domain/listings/listing';
import {
  isPositive,
  subtractMoney,
  sumMoneyBy,
  ZERO,
} from '@kaambahi/domain/money';
import _ from 'lodash';
import {sumBalances} from './balances.js';
import {sumSigned} from './table.js';

const EMPTY_ROW = {
  voidDate: null,
  tds: ZERO,
  documentId: null,
  invoiceNumber: null,
  receiptId: null,
  method: null,
  reference: null,
  voidKind: null,
};

/** A row counts on its date, and negatively on that of its void. */
const listSignedRows = (rows, {from, to}) =>
  _.reject(rows, isErased)
    .flatMap(row => [
      {...row, sign: 1},
      {...row, sign: -1, date: row.voidDate},
    ])
    .filter(({date}) => date && matchesRange(date, from, to));

export function createLedgerStores(getTable) {
  const documents = getTable('documents');
  const receipts = getTable('receipts');
  const allocations = getTable('allocations');

  const listByClient = (orgId, clientId) => [
    ...documents
      .list({orgId, clientId})
      .filter(({status}) => ISSUED_STATUSES.includes(status))
      .map(({id, type, date, total, number, originalInvoice}) => ({
        ...EMPTY_ROW,
        id,
        kind: type,
        date,
        amount: total,
        number,
        documentId: id,
        invoiceNumber: originalInvoice?.number,
      })),
    ...receipts.list({orgId, clientId}).map(receipt => ({
      ...EMPTY_ROW,
      ...receipt,
      kind: 'receipt',
      number: receipt.voucherNumber,
    })),
    ...allocations.list({orgId, clientId}).map(allocation => ({
      ...allocation,
      tds: allocation.advanceUse ? ZERO : allocation.tds,
      number: allocation.voucherNumber,
      documentId: allocation.invoiceId ?? allocation.creditNoteId,
      invoiceNumber: documents.find({id: allocation.invoiceId})?.number,
    })),
  ];

  function sumCollected(orgId, range) {
    const voidedShares = allocations
      .list({orgId})
      .filter(isVoidedShare)
      .map(share => ({
        ...share,
        receivedInr: subtractMoney(share.amountInr, share.voidChargesInr),
      }));
    const rows = listSignedRows(
      _.reject([...receipts.list({orgId}), ...voidedShares], isOpeningMoney),
      range,
    );
    return {
      amount: sumSigned(rows, 'receivedInr'),
      receiptCount: _.filter(_.reject(rows, isVoidedShare), {sign: 1}).length,
      paymentCount: allocations
        .list({orgId, kind: 'payment', voidedAt: null})
        .filter(payment => !isOpeningMoney(payment))
        .filter(({date}) => matchesRange(date, range.from, range.to)).length,
    };
  }

  function sumUnapplied(orgId) {
    const rows = receipts
      .list({orgId})
      .filter(row => isPositive(row.unapplied));
    const owesMoney = ({clientId}) =>
      documents.list({clientId}).some(({balance}) => isPositive(balance));
    return {
      amount: sumMoneyBy(rows, 'unappliedInr'),
      receiptCount: rows.length,
      applicableCount: rows.filter(owesMoney).length,
    };
  }

  function sumTdsByClientAndQuarter(orgId, range) {
    const deductions = [
      ...allocations.list({orgId, advanceUse: null}),
      ...receipts
        .list({orgId})
        .map(row => ({...row, amount: row.voucher?.cash})),
    ].filter(({tds}) => isPositive(tds));
    const groups = _.groupBy(listSignedRows(deductions, range), row =>
      JSON.stringify([row.clientId, getTaxQuarter(row.date)]),
    );
    return _.map(groups, rows => ({
      ..._.pick(getTable('clients').find({id: rows[0].clientId}), [
        'id',
        'name',
        'gstin',
      ]),
      date: rows[0].date,
      tds: sumSigned(rows, 'tds'),
      received: sumSigned(rows, 'amount'),
      paymentCount: _.sumBy(rows, 'sign'),
    }));
  }

  const listNumbers = (table, orgId, field) =>
    _.compact(_.map(table.list({orgId}), field));

  function findNumberUses(orgId, stem) {
    const hasStem = number => number.toUpperCase().startsWith(stem);
    return {
      hasDocuments: listNumbers(documents, orgId, 'number').some(hasStem),
      hasVouchers: [receipts, allocations].some(table =>
        listNumbers(table, orgId, 'voucherNumber').some(hasStem),
      ),
    };
  }

  const listNumbersByDigits = (orgId, digits) =>
    [
      ...listNumbers(documents, orgId, 'number'),
      ...listNumbers(receipts, orgId, 'voucherNumber'),
    ]
      .filter(number => getReferenceDigits(number) === digits)
      .map(number => ({number}));

  return {
    ledger: {
      lockByClient: _.noop,
      lockByDocument: (orgId, id) => documents.find({orgId, id}),
      listByClient,
      listAccountCredits: (orgId, clientIds) =>
        [...receipts.list({orgId}), ...documents.list({orgId})]
          .filter(({clientId}) => clientIds.includes(clientId))
          .map(({clientId, unapplied, unusedCredit}) => ({
            clientId,
            amount: unapplied ?? unusedCredit,
          })),
      sumBalances: (orgId, date) => sumBalances(getTable, orgId, date),
      sumCollected,
      sumUnapplied,
      sumTdsByClientAndQuarter,
      listNumbersByDigits,
      findNumberUses,
    },
  };
}
