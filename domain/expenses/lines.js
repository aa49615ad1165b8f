import _ from 'lodash';
import {formatDate} from '../dateFormats.js';
import {lacksExchangeRate} from '../documents/status.js';
import {convertFromRupees} from '../money.js';
import {Refusal} from '../refusals/index.js';
import {isTimeLine, verifyTimeLines} from '../timeBilling/timeLines.js';

// An "expense line" is an invoice line that bills the expense `expenseId`.

export const listExpenseIds = lines => _.compact(_.map(lines, 'expenseId'));

/** True for a line that bills a project's hours or one of its expenses. */
export const isProjectLine = line =>
  isTimeLine(line) || Boolean(line.expenseId);

/** An expense is in rupees, so a foreign draft needs its `exchangeRate`. */
export const buildExpenseLine = (project, expense, exchangeRate) => ({
  itemId: null,
  description: `${expense.description}\n${project.name}, expense of ${formatDate(expense.date)}`,
  unit: null,
  qty: '1',
  unitPrice: convertFromRupees(expense.amount, {exchangeRate}),
  expenseId: expense.id,
});

/** Converts `expenses` again after a draft's rate has changed. A price that the user set stays. */
export function repriceExpenseLines(
  lines,
  expenses,
  {previousRate, exchangeRate},
) {
  return lines.map(line => {
    const expense = line.expenseId && _.find(expenses, {id: line.expenseId});
    const isConverted =
      expense &&
      line.unitPrice ===
        convertFromRupees(expense.amount, {exchangeRate: previousRate});
    return isConverted
      ? {...line, unitPrice: convertFromRupees(expense.amount, {exchangeRate})}
      : line;
  });
}

/** Without the rate of their prices, a draft's expenses could not follow the next one. */
export function assertExpensesKeepRate(previous, draft) {
  const isRateCleared = previous.exchangeRate && lacksExchangeRate(draft);
  if (isRateCleared && _.some(draft.lines, 'expenseId')) {
    throw new Refusal('exchange_rate_required', {currency: draft.currency});
  }
}

/** As `verifyTimeLines`. It also throws if a line claims an expense that `savedLines` lack, or that an earlier line has claimed. */
export function verifyProjectLines(lines, savedLines) {
  const unclaimedIds = new Set(listExpenseIds(savedLines));
  return verifyTimeLines(lines, savedLines).map((line, index) => {
    const {expenseId} = lines[index];
    if (!expenseId) {
      return line;
    }
    if (!unclaimedIds.has(expenseId)) {
      throw new Refusal('expense_line_unknown', {lineNumber: index + 1});
    }
    unclaimedIds.delete(expenseId);
    return {...line, expenseId};
  });
}
