import {ZERO} from '@kaambahi/domain/money';
import _ from 'lodash';
import {findAmount, findSignedAmount} from '../../spreadsheets/cells.js';
import {cleanCell} from '../../spreadsheets/rows.js';
import {DEPOSIT, readBalance} from './statementAmounts.js';

// A note is a row above, between or below the transactions: `{row, texts, cells?, isTotal?}`.

const MAX_TITLE_LENGTH = 500;
const ACCOUNT_NUMBER =
  /\b(?:account|a\/c) ?(?:no|number)\b\W{0,40}_?[\dX*]{4,20}(\d{4})\b/i;
const OPENING_LABEL =
  /^(opening bal(ance)?|(by )?(balance )?(b\/[fd]|brought forward)|balance forward)[ :]*/i;
const CLOSING_LABEL = /^closing bal(ance)?[ :]*/i;
const DEPOSITS_LABEL = /^(total (credit|deposit)s?( amount)?|credits)[ :]*/i;
const PAIRED_TOTALS_LABEL = /^transaction total dr\/cr$/i;

/** Returns the last four digits of the account number in a statement's `titleRows`, or null. */
export function findAccountSuffix(titleRows) {
  const suffixes = titleRows.map(
    cells =>
      ACCOUNT_NUMBER.exec(cells.join(' ').slice(0, MAX_TITLE_LENGTH))?.[1],
  );
  return suffixes.find(Boolean) ?? null;
}

/** Lists `{row, amount}` for each `label` with a figure in its cell, beside it or below it. */
function listLabelledAmounts(notes, label) {
  return notes.flatMap(({row, texts}, noteIndex) => {
    const cells = texts.map(cleanCell);
    const index = cells.findIndex(text => label.test(text));
    if (index < 0) {
      return [];
    }
    const next = notes[noteIndex + 1];
    const rest = cells[index].replace(label, '');
    const candidates = rest
      ? [rest]
      : [
          cells.slice(index + 1).find(text => /\w/.test(text)),
          next?.row === row + 1 && next.texts[index],
        ];
    const amount = _.compact(candidates)
      .map(text => findSignedAmount(cleanCell(text), 'debit'))
      .find(Boolean);
    return amount ? [{row, amount}] : [];
  });
}

function listBalances(notes, label) {
  // Within the table, the figure beside the label is the row's amount of zero.
  const [tableRows, others] = _.partition(
    notes,
    ({cells}) => cells && label.test(cells.narration) && readBalance(cells),
  );
  return tableRows.length > 0
    ? tableRows.map(({row, cells}) => ({row, amount: readBalance(cells)}))
    : listLabelledAmounts(others, label);
}

/** A balance that each page restates with another figure anchors nothing. */
function findAnchor(notes, label) {
  const balances = _.uniqBy(listBalances(notes, label), 'amount');
  if (balances.length !== 1) {
    return null;
  }
  const [{row, amount: balance}] = balances;
  return {row, balance, amount: ZERO, direction: DEPOSIT, isStated: true};
}

/** Returns the `opening` and `closing` balances as entries for checkRunningBalance, or null. */
export const findAnchors = notes => ({
  opening: findAnchor(notes, OPENING_LABEL),
  closing: findAnchor(notes, CLOSING_LABEL),
});

/** Lists the statement's own totals of deposits, which stand in the column of `field`. */
export function listDepositTotals(notes, field) {
  const totals = _.filter(notes, 'cells').flatMap(({row, cells, isTotal}) => {
    const text = PAIRED_TOTALS_LABEL.test(cells.narration)
      ? cells.amount.split('/')[1]
      : isTotal && cells[field];
    const total = text && findAmount(text.trim());
    return total ? [{row, amount: total.amount}] : [];
  });
  return totals.length > 0
    ? totals
    : listLabelledAmounts(notes, DEPOSITS_LABEL);
}
