import _ from 'lodash';
import {parseSide} from '../../spreadsheets/cells.js';

const SAMPLE_ROW_COUNT = 200;
const BALANCE_NAME = /^(?!.*\b(opening|previous|type)\b).*\bbal(ance)?\b/is;
const VOUCHER_TYPE_NAME = /^\s*(vch|voucher)\W*type\s*$/i;

/** Finds a balance under any name, such as "Ledger Balance", because it proves the other columns. */
const findBalanceColumn = (mapping, names) =>
  _.difference(_.range(names.length), Object.values(mapping)).find(index =>
    BALANCE_NAME.test(names[index]),
  ) ?? null;

/** In the firm's own bank book, as Tally exports it, money received is a debit. */
function isBankBook({debit, credit}, names, rows) {
  const typeIndex = names.findIndex(name => VOUCHER_TYPE_NAME.test(name));
  return (
    credit !== null &&
    rows.some(
      ({texts}) =>
        /receipt/i.test(texts[typeIndex] ?? '') &&
        /[1-9]/.test(texts[debit] ?? ''),
    )
  );
}

/** Returns the index of an unmapped column that mostly holds Dr and Cr, or null. */
function findSideColumn(mapping, names, rows) {
  const holdsSides = index => {
    const texts = _.compact(rows.map(row => row.texts[index]?.trim()));
    return texts.filter(parseSide).length > texts.length / 2;
  };
  return (
    _.difference(_.range(names.length), Object.values(mapping)).find(
      holdsSides,
    ) ?? null
  );
}

/**
 * One amount column takes its direction from any Dr/Cr column, whatever its name. Beside two,
 * such a column describes the balance, unless it only repeats them.
 */
function correctSideColumns(mapping, names, rows) {
  const {credit, side, balanceSide} = mapping;
  if (credit === null && side === null) {
    return {
      ...mapping,
      side: findSideColumn(mapping, names, _.take(rows, SAMPLE_ROW_COUNT)),
    };
  }
  if (credit === null || side === null || balanceSide !== null) {
    return mapping;
  }
  const describesBalance = rows.some(({texts}) => {
    const rowSide = parseSide(texts[side] ?? '');
    return (
      rowSide && (rowSide === 'credit') !== /[1-9]/.test(texts[credit] ?? '')
    );
  });
  return {...mapping, side: null, balanceSide: describesBalance ? side : null};
}

/** Revises the mapping that a statement's column names suggest, for readTable. */
export const correctStatementMapping = (mapping, names, rows) =>
  correctSideColumns(
    {
      ...mapping,
      balance: mapping.balance ?? findBalanceColumn(mapping, names),
      ...(isBankBook(mapping, names, rows) && {
        credit: mapping.debit,
        debit: mapping.credit,
      }),
    },
    names,
    rows,
  );
