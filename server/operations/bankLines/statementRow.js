import {MAX_NAME_LENGTH} from '@kaambahi/domain/limits';
import {isPositive} from '@kaambahi/domain/money';
import {
  parseAmountCell,
  parseSide,
  quoteText,
  RowError,
} from '../../spreadsheets/cells.js';

const MAX_NARRATION_LENGTH = 1000;
const DATE_SHAPE = /\d[-/. ]+(\d\d?|[a-z]{3,9})[-/., ]+\d/i;
const LEADING_DATE = new RegExp(`^\\d{0,3}${DATE_SHAPE.source}`, 'i');
const SUMMARY_LABEL =
  /^((opening|closing) bal(ance)?|(transaction |grand )?totals?( dr\/cr)?|(balance )?([bc]\/f|(brought|carried) forward))\W*$/i;

/** False for balance rows, and for the summary and legend below the transactions. */
export function isTransactionRow({cells, problem}) {
  const {date, narration, credit, amount} = cells;
  if (problem) {
    // An unclosed quote may have swallowed transactions, which must be reported.
    return Object.values(cells).some(text => DATE_SHAPE.test(text));
  }
  const hasNarratedAmount =
    /\p{L}/u.test(narration) && /\d/.test(credit + amount);
  return (
    !SUMMARY_LABEL.test(narration) &&
    (LEADING_DATE.test(date) || hasNarratedAmount)
  );
}

const hasValue = ({amount}) => amount !== null && isPositive(amount);

/** Without a withdrawals column, an empty deposit cell is a withdrawal. */
const lacksAmount = (cells, mapping) =>
  mapping.credit === null
    ? cells.amount === ''
    : mapping.debit !== null && cells.credit === '' && cells.debit === '';

function readSplitColumns(cells) {
  const credit = parseAmountCell(cells.credit, 'Deposit');
  if (!hasValue(credit) || credit.side === 'debit') {
    return null;
  }
  if (hasValue(parseAmountCell(cells.debit, 'Withdrawal'))) {
    throw new RowError(
      'This row has both a deposit and a withdrawal. Check that the columns are matched correctly.',
    );
  }
  return credit.amount;
}

/** The direction is in its own column, in a Dr or Cr suffix, or else in the sign. */
function readSingleColumn(cells, mapping) {
  const parsed = parseAmountCell(cells.amount, 'Amount');
  if (!hasValue(parsed)) {
    return null;
  }
  const side = parseSide(cells.side) ?? parsed.side;
  if (!side && mapping.side !== null) {
    throw new RowError(
      `${quoteText(cells.side)} does not say whether this is a deposit. Write CR or DR.`,
    );
  }
  return side === 'debit' ? null : parsed.amount;
}

function readText(text, label, maxLength) {
  if (text.length > maxLength) {
    throw new RowError(
      `${label} is over the limit of ${maxLength} characters.`,
    );
  }
  return text.replace(/\s+/g, ' ');
}

/** Banks fill an unused reference with zeros or a dash, and Excel rounds a long one to `6.1E+11`. */
const readReference = text =>
  /^([0\W]*|[\d.]+E\+\d+)$/i.test(text) ? null : text;

/** Returns `{date, amount, narration, reference}`, or null for a withdrawal. Throws RowError. */
export function readDeposit(cells, {mapping, parseDate, today}) {
  if (lacksAmount(cells, mapping)) {
    throw new RowError('This row has neither a deposit nor a withdrawal.');
  }
  const amount =
    mapping.credit === null
      ? readSingleColumn(cells, mapping)
      : readSplitColumns(cells);
  if (!amount) {
    return null;
  }
  const date = parseDate(cells.date, 'Date');
  if (!date) {
    throw new RowError('This deposit has no date.');
  }
  if (date > today) {
    throw new RowError(`Date ${quoteText(cells.date)} is in the future.`);
  }
  return {
    date,
    amount,
    narration: readText(cells.narration, 'The narration', MAX_NARRATION_LENGTH),
    reference: readReference(
      readText(cells.reference, 'The reference', MAX_NAME_LENGTH),
    ),
  };
}
