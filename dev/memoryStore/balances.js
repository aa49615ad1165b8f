import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {isVoidedShare} from '@kaambahi/domain/ledger/allocations';
import {getReceiptValue} from '@kaambahi/domain/ledger/exchange';
import {ZERO} from '@kaambahi/domain/money';
import _ from 'lodash';
import {sumSigned} from './table.js';

const buildPart = ({clientId}, sign, amount, amountInr) => ({
  clientId,
  sign,
  amount,
  amountInr,
});

/** Mirrors the query SUM_BALANCES. */
export function sumBalances(getTable, orgId, lastDate) {
  const isStanding = (date, voidDate) =>
    date <= lastDate && (!voidDate || voidDate > lastDate);
  const listStanding = name =>
    getTable(name)
      .list({orgId})
      .filter(row => isStanding(row.date, row.voidDate));
  const documents = listStanding('documents').filter(({status}) =>
    ISSUED_STATUSES.includes(status),
  );
  const receipts = listStanding('receipts');
  const allocations = listStanding('allocations');
  const movesBalance = row =>
    isVoidedShare(row) ||
    ['refund', 'write_off'].includes(row.kind) ||
    (row.kind === 'opening' && _.some(documents, {id: row.invoiceId}));

  const parts = [
    ...documents.map(row =>
      buildPart(row, row.type === 'invoice' ? 1 : -1, row.total, row.totalInr),
    ),
    ...receipts.map(row =>
      buildPart(row, -1, row.amount, getReceiptValue(row)),
    ),
    ..._.reject([...receipts, ...allocations], 'advanceUse').map(row =>
      buildPart(row, -1, row.tds, row.tds),
    ),
    ...allocations
      .filter(movesBalance)
      .map(row =>
        buildPart(
          row,
          row.kind === 'refund' ? 1 : -1,
          row.amount,
          row.amountInr,
        ),
      ),
    ..._.reject(getTable('allocations').list({orgId}), {kind: 'refund'})
      .filter(row =>
        isStanding(
          row.returnDate ?? row.date,
          row.voidReturnDate ?? row.voidDate,
        ),
      )
      .map(row => buildPart(row, 1, ZERO, row.exchangeGainInr)),
  ];
  return _.map(_.groupBy(parts, 'clientId'), (rows, clientId) => ({
    clientId,
    balance: sumSigned(rows, 'amount'),
    balanceInr: sumSigned(rows, 'amountInr'),
  }));
}
