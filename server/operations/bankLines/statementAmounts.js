import {isZero, ZERO} from '@kaambahi/domain/money';
import _ from 'lodash';
import {
  findAmount,
  findSignedAmount,
  parseAmountCell,
  parseSide,
  RowError,
} from '../../spreadsheets/cells.js';
import {isPlaceholder} from '../imports/values.js';

export const DEPOSIT = 1;
export const WITHDRAWAL = -1;

const DIRECTIONS = {credit: DEPOSIT, debit: WITHDRAWAL};

const hasValue = ({amount}) => amount !== null && !isZero(amount);
const isNegative = ({amount}) => amount.startsWith('-');

const buildMovement = ({amount}, direction, isStated) => ({
  amount: amount.replace('-', ''),
  direction,
  isStated,
});

const parseSplitCell = (text, label) =>
  parseAmountCell(isPlaceholder(text) ? ZERO : text, label);

function readSplitColumns(cells, mapping) {
  const credit = parseSplitCell(cells.credit, 'Deposit');
  const debit = parseSplitCell(cells.debit, 'Withdrawal');
  if (hasValue(credit) && hasValue(debit)) {
    throw new RowError(
      'This row has both a deposit and a withdrawal. Check that the columns are matched correctly.',
    );
  }
  if (hasValue(credit)) {
    return isNegative(credit) || credit.side === 'debit'
      ? buildMovement(credit, WITHDRAWAL, false)
      : buildMovement(credit, DEPOSIT, true);
  }
  if (hasValue(debit)) {
    // A negative withdrawal is one bank's style, and another's reversal.
    return buildMovement(debit, WITHDRAWAL, !isNegative(debit));
  }
  if (mapping.debit === null) {
    return {amount: null, direction: WITHDRAWAL, isStated: true};
  }
  if (credit.amount === null && debit.amount === null) {
    throw new RowError('This row has neither a deposit nor a withdrawal.');
  }
  return {amount: ZERO, direction: WITHDRAWAL, isStated: true};
}

/** The direction is in a column of its own, in a Dr or Cr mark, or in the sign. */
function createSingleColumnReader(cellsList, mapping) {
  const getSide = (cells, parsed) => parseSide(cells.side) ?? parsed?.side;
  const amounts = cellsList.map(cells => findAmount(cells.amount));
  const sides = _.uniq(
    _.compact(cellsList.map((cells, index) => getSide(cells, amounts[index]))),
  );
  function getUnmarkedDirection() {
    if (_.compact(amounts).some(isNegative) && sides.length === 0) {
      return DEPOSIT;
    }
    if (mapping.side !== null) {
      return null;
    }
    return _.isEqual(sides, ['credit']) ? WITHDRAWAL : DEPOSIT;
  }
  const unmarkedDirection = getUnmarkedDirection();

  return function readSingleColumn(cells) {
    const parsed = parseAmountCell(cells.amount, 'Amount');
    if (parsed.amount === null) {
      throw new RowError('This row has neither a deposit nor a withdrawal.');
    }
    const side = getSide(cells, parsed);
    if (isNegative(parsed)) {
      return buildMovement(parsed, WITHDRAWAL, !side);
    }
    // A column that always says Cr may describe the balance instead.
    return side
      ? buildMovement(parsed, DIRECTIONS[side], sides.length > 1)
      : buildMovement(parsed, unmarkedDirection, false);
  };
}

/**
 * Returns `readMovement(cells)`, which gives `{amount, direction, isStated}` as the column names
 * have it, or throws RowError. A direction that is not stated is only assumed, or null.
 */
export const createMovementReader = (cellsList, mapping) =>
  mapping.credit === null
    ? createSingleColumnReader(cellsList, mapping)
    : cells => readSplitColumns(cells, mapping);

/** Returns the row's balance, negative if overdrawn, or null. */
export function readBalance({balance, balanceSide}) {
  const amount = findSignedAmount(balance, 'debit');
  const isOverdrawn = amount && parseSide(balanceSide) === 'debit';
  return isOverdrawn ? `-${amount.replace('-', '')}` : amount;
}

/** Unread balances would leave reversed columns unnoticed. */
export function assertBalanceReadable({balance}) {
  if (/\d/.test(balance) && !findAmount(balance)) {
    parseAmountCell(balance, 'Balance');
  }
}
