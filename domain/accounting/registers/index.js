import _ from 'lodash';
import {isPositive, isZero, sumMoney} from '../../money.js';
import {formatNarration} from '../narration.js';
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

const calculateVoucherAmount = ({document, lines}) =>
  document?.totalInr ?? sumMoney(_.map(lines, 'amount').filter(isPositive));

/** An earlier pack may have had these, and a later import does not remove them from Tally. */
const buildCancellationRegister = ({erasedVouchers, clientsById}) => ({
  name: 'Cancelled',
  isOptional: true,
  textColumns: {
    Date: row => row.date,
    Number: row => row.number,
    Client: row => clientsById[row.clientId].name,
    Narration: formatNarration,
    'Amount (INR)': calculateVoucherAmount,
  },
  rows: _.reject(erasedVouchers, {kind: 'opening'}),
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
