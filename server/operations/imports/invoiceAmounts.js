import {
  formatRupees,
  isGreater,
  isPositive,
  subtractMoney,
  ZERO,
} from '@kaambahi/domain/money';
import {
  parseAmountCell,
  parseSide,
  quoteText,
  RowError,
  toKeyword,
} from '../../spreadsheets/cells.js';

const PAID_STATUS = /^(fully)?(paid|closed|settled|received|cleared)/;
const PART_PAID_STATUS = /^part/;

export const CREDIT_MESSAGE =
  'This is an advance or a credit, not an unpaid invoice. After the import, record it as a payment on one of the client’s invoices.';

function readDebit(text, label) {
  const {amount, side} = parseAmountCell(text, label);
  if (
    amount &&
    (isGreater(ZERO, amount) || (side === 'credit' && isPositive(amount)))
  ) {
    throw new RowError(CREDIT_MESSAGE);
  }
  return amount;
}

function assertDebitSide({side}) {
  if (parseSide(side) === 'credit') {
    throw new RowError(CREDIT_MESSAGE);
  }
  if (side && !parseSide(side)) {
    throw new RowError(`${quoteText(side)} is neither Dr nor Cr.`);
  }
}

function deriveBalance(cells, total, hasBalanceColumn) {
  const status = toKeyword(cells.status);
  if (PAID_STATUS.test(status)) {
    return ZERO;
  }
  const {amount: paid} = parseAmountCell(cells.paid, 'Amount received');
  if (total === null) {
    throw new RowError('The amount is missing.');
  }
  if (paid === null && (hasBalanceColumn || PART_PAID_STATUS.test(status))) {
    throw new RowError(
      'The balance is missing. Enter what is still owed, or 0 if it is paid.',
    );
  }
  if (isGreater(paid ?? ZERO, total)) {
    throw new RowError(
      `The amount received, ${formatRupees(paid)}, is more than the total of ${formatRupees(total)}.`,
    );
  }
  return subtractMoney(total, paid ?? ZERO);
}

/** Returns `{total, balance}`. A file with only pending amounts gives each as the total too. */
export function readAmounts(cells, {mapping}) {
  assertDebitSide(cells);
  const statedTotal = readDebit(cells.total, 'Total');
  const balance =
    readDebit(cells.balance, 'Balance') ??
    deriveBalance(cells, statedTotal, mapping.balance !== null);
  if (statedTotal === null && mapping.total !== null && isPositive(balance)) {
    throw new RowError('The total is missing.');
  }
  const total = statedTotal ?? balance;
  if (isGreater(balance, total)) {
    throw new RowError(
      `The balance of ${formatRupees(balance)} is more than the total of ${formatRupees(total)}.`,
    );
  }
  if (isPositive(balance) && PAID_STATUS.test(toKeyword(cells.status))) {
    throw new RowError(
      `The status is ${quoteText(cells.status)}, but the balance is ${formatRupees(balance)}. Correct one of the two.`,
    );
  }
  return {total, balance};
}
