import {TAX_FIELDS} from '@kaambahi/domain/imports/meanings';
import {
  addMoney,
  calculatePercentage,
  formatMoney,
  isGreater,
  isPositive,
  minMoney,
  subtractMoney,
  sumMoney,
  ZERO,
} from '@kaambahi/domain/money';
import {
  findAmount,
  parseAmountCell,
  parseSide,
  quoteText,
  RowError,
} from '../../spreadsheets/cells.js';
import {findCurrency} from './currencies.js';
import {isOnAccount} from './invoiceKinds.js';
import {parseStatus} from './invoiceTerms.js';

const MAX_ROUND_OFF = '0.99';
// TDS explains a shortfall of at most a fifth.
const MIN_PAID_PERCENT = '79';

const formatAmount = (amount, cells) =>
  formatMoney(amount, findCurrency(cells.currency));

const readAmount = (text, label) => parseAmountCell(text, label).amount;

const readMagnitude = (text, label) =>
  readAmount(text, label)?.replace('-', '') ?? null;

/** A column named TDS or Advance may hold Yes, No or a rate instead. */
const readDeduction = text => findAmount(text)?.amount.replace('-', '') ?? ZERO;

/** A payment date or a remark shows that something was settled, but not how much. */
function assertNoSettlementHint({paidDate, remarks, status}) {
  if (!status && /\d/.test(paidDate)) {
    throw new RowError(
      `There is a payment date, ${quoteText(paidDate)}, but no amount received or balance. Add one, or match that column to Due date.`,
    );
  }
  if (
    !status &&
    ['paid', 'partially_paid', 'void'].includes(parseStatus(remarks))
  ) {
    throw new RowError(
      `The remark says ${quoteText(remarks)}, but there is no amount received or balance. Enter what is still owed, or 0.`,
    );
  }
}

/** With both Debit and Credit filled, the credit is what was received. */
function readTotalAndPaid(cells) {
  const debit = readAmount(cells.total, 'Total');
  const credit = readAmount(cells.credit, 'Credit');
  const paid = readAmount(cells.paid, 'Amount received');
  if (!isPositive(debit ?? ZERO)) {
    return {total: credit ?? debit, paid};
  }
  const taxes = TAX_FIELDS.map(
    field => readAmount(cells[field], 'GST') ?? ZERO,
  );
  return {total: sumMoney([debit, ...taxes]), paid: paid ?? credit};
}

function deriveBalance({cells, status}, {total, paid}, hasBalanceColumn) {
  if (status === 'paid') {
    const minPaid = calculatePercentage(total ?? ZERO, MIN_PAID_PERCENT);
    if (isPositive(paid ?? ZERO) && isGreater(minPaid, paid)) {
      throw new RowError(
        `The status is ${quoteText(cells.status)}, but only ${formatAmount(paid, cells)} of ${formatAmount(total, cells)} was received. Correct one of the two.`,
      );
    }
    return ZERO;
  }
  if (total === null) {
    throw new RowError('The amount is missing.');
  }
  const lacksPayment = status === 'partially_paid' && !isPositive(paid ?? ZERO);
  if (lacksPayment || (paid === null && hasBalanceColumn)) {
    throw new RowError(
      'The balance is missing. Enter what is still owed, or 0 if it is paid.',
    );
  }
  if (isGreater(paid ?? ZERO, addMoney(total, MAX_ROUND_OFF))) {
    throw new RowError(
      `The amount received, ${formatAmount(paid, cells)}, is more than the total of ${formatAmount(total, cells)}.`,
    );
  }
  if (paid === null) {
    assertNoSettlementHint(cells);
  }
  // A sheet may work out TDS for every invoice, but it is deducted only from a payment.
  const settled = isPositive(paid ?? ZERO)
    ? addMoney(paid, readDeduction(cells.tds))
    : (paid ?? ZERO);
  return subtractMoney(
    total,
    minMoney(addMoney(settled, readDeduction(cells.advance)), total),
  );
}

function assertBalanceFits({cells, status}, {total, paid, balance}) {
  if (isGreater(balance, total)) {
    throw new RowError(
      `The balance of ${formatAmount(balance, cells)} is more than the total of ${formatAmount(total, cells)}.`,
    );
  }
  if (
    cells.total &&
    isGreater(addMoney(balance, paid ?? ZERO), addMoney(total, MAX_ROUND_OFF))
  ) {
    throw new RowError(
      `The balance of ${formatAmount(balance, cells)} and the ${formatAmount(paid, cells)} received add up to more than the total of ${formatAmount(total, cells)}.`,
    );
  }
  if (status === 'paid') {
    throw new RowError(
      `The status is ${quoteText(cells.status)}, but the balance is ${formatAmount(balance, cells)}. Correct one of the two.`,
    );
  }
}

/** Returns `{total, balance}`. A file with only pending amounts gives each as the total too. */
export function readInvoiceAmounts(row, {mapping}) {
  const {cells} = row;
  if (cells.side && !parseSide(cells.side)) {
    throw new RowError(`${quoteText(cells.side)} is neither Dr nor Cr.`);
  }
  const statedBalance = readAmount(cells.balance, 'Balance');
  // Beside a balance, a column named Paid may hold Yes, No or a date.
  const ignoresPaid = statedBalance !== null && !findAmount(cells.paid);
  const stated = readTotalAndPaid(ignoresPaid ? {...cells, paid: ''} : cells);
  const balance =
    statedBalance ?? deriveBalance(row, stated, mapping.balance !== null);
  const total = stated.total ?? balance;
  if (isGreater(ZERO, balance)) {
    throw new RowError(
      `The amount owed, ${formatAmount(balance, cells)}, is negative.`,
    );
  }
  if (isPositive(balance)) {
    if (stated.total === null && mapping.total !== null) {
      throw new RowError('The total is missing.');
    }
    assertBalanceFits(row, {total, balance, paid: stated.paid});
  }
  return {total, balance};
}

const readCreditTotal = ({total, credit}) =>
  [total, credit]
    .map(text => readMagnitude(text, 'Amount'))
    .find(amount => amount && isPositive(amount));

const assertCreditFits = (row, balance) =>
  assertBalanceFits(row, {
    balance,
    total: readCreditTotal(row.cells) ?? balance,
  });

/** Returns the unused amount of an advance or a credit note. */
export function readCreditAmount({cells, kind, status}) {
  const {side} = parseAmountCell(cells.balance || cells.total, 'Amount');
  if (isOnAccount(cells) && (side ?? parseSide(cells.side)) === 'debit') {
    throw new RowError(
      'This amount is owed to you, but has no invoice. Give it a number to import it.',
    );
  }
  const balance = readMagnitude(cells.balance, 'Balance');
  if (balance !== null) {
    // An advance's total can be that of the invoice that was overpaid.
    if (kind === 'credit_note' && isPositive(balance)) {
      assertCreditFits({cells, status}, balance);
    }
    return balance;
  }
  const paid = readMagnitude(cells.paid, 'Amount received');
  const total = readCreditTotal(cells);
  if (!total && !paid) {
    throw new RowError('The amount is missing.');
  }
  if (kind === 'advance' || !total) {
    return total ?? paid;
  }
  return status === 'paid'
    ? ZERO
    : subtractMoney(total, minMoney(paid ?? ZERO, total));
}
