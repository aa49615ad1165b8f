import _ from 'lodash';
import {getSettledAmount, isErased} from '../../ledger/allocations.js';
import {isOpeningMoney} from '../../ledger/openingMoney.js';
import {matchesRange} from '../../listings/listing.js';
import {isZero, sumMoney} from '../../money.js';
import {KIND_LABELS} from '../narration.js';
import {buildAdvanceRegister} from './advances.js';
import {listMoneyRegisters} from './money.js';
import {listSalesRegisters} from './sales.js';

const buildBalanceRegister = ({closingBalances, clientsById, ledgerNames}) => ({
  name: 'Closing balances',
  textColumns: {
    Client: row => row.name,
    GSTIN: row => row.gstin,
    'Tally ledger': row => ledgerNames[row.id],
    Currency: row => row.currency,
    'Balance in currency': row => row.balance,
  },
  amountColumns: {'Balance (INR)': row => row.balanceInr},
  rows: _.sortBy(
    closingBalances
      .filter(
        ({balance, balanceInr}) => !isZero(balance) || !isZero(balanceInr),
      )
      .map(row => ({...clientsById[row.clientId], ...row})),
    [({name}) => name.toLowerCase(), 'id'],
  ),
});

/** An earlier pack may have had these, and a later import does not remove them from Tally. */
const buildCancellationRegister = ({
  period,
  documents,
  receipts,
  allocations,
  clientsById,
}) => ({
  name: 'Cancelled',
  isOptional: true,
  textColumns: {
    Date: row => row.date,
    Type: row => KIND_LABELS[row.kind] ?? KIND_LABELS.application,
    Number: row => row.number ?? row.voucherNumber ?? row.invoiceNumber,
    Client: row => clientsById[row.clientId].name,
    Reference: row => row.reference,
    Currency: row => row.currency,
    'Amount in currency': row => row.amount,
  },
  rows: _.sortBy(
    [
      ..._.filter(documents, {status: 'cancelled', isImported: false}).map(
        document => ({
          ...document,
          kind: document.type,
          amount: document.currencyTotal,
        }),
      ),
      ..._.reject(receipts.filter(isErased), isOpeningMoney).map(receipt => ({
        ...receipt,
        kind: 'receipt',
      })),
      ..._.reject(allocations.filter(isErased), {voidKind: 'source'}).map(
        allocation => ({
          ...allocation,
          amount: getSettledAmount(allocation),
        }),
      ),
    ].filter(({date}) => matchesRange(date, period.from, period.to)),
    'date',
  ),
});

function toSheet({name, textColumns, amountColumns, rows}) {
  const columns = {...textColumns, ...amountColumns};
  const cellRows = rows.map(row =>
    _.mapValues(columns, getCell => getCell(row)),
  );
  const totalRow = {
    [Object.keys(columns)[0]]: 'Total',
    ..._.mapValues(amountColumns, (getCell, heading) =>
      sumMoney(cellRows.map(cells => cells[heading])),
    ),
  };
  return {
    name: `${name}.csv`,
    columns: _.mapValues(
      columns,
      (getCell, heading) => cells => cells[heading],
    ),
    rows: amountColumns ? [...cellRows, totalRow] : cellRows,
  };
}

/** Lists the `{name, columns, rows}` of each register, with a last row of totals. */
export function listRegisters(books) {
  const source = {...books, clientsById: _.keyBy(books.clients, 'id')};
  return [
    ...listSalesRegisters(source),
    ...listMoneyRegisters(source),
    buildAdvanceRegister(source),
    buildBalanceRegister(source),
    buildCancellationRegister(source),
  ]
    .filter(({isOptional, rows}) => !isOptional || rows.length > 0)
    .map(toSheet);
}
