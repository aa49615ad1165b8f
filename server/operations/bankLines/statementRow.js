import {findUtr} from '@kaambahi/domain/bank/narration';
import {MAX_NAME_LENGTH} from '@kaambahi/domain/limits';
import _ from 'lodash';
import {findAmount, quoteText, RowError} from '../../spreadsheets/cells.js';

const MAX_NARRATION_LENGTH = 1000;
const DATE_SHAPE = String.raw`\d{1,4}[-/. ]+(\d\d?|[a-z]{3,9})[-/., ]+\d{1,4}`;
const DATE_CELL = new RegExp(String.raw`^${DATE_SHAPE}[\d\s:.apmtz+-]*$`, 'i');
const DATED_LINE = new RegExp(
  String.raw`\n(.{0,40}[,;\t|])?[ "]{0,20}${DATE_SHAPE}[\d :apm"]{0,20}[,;\t|]`,
  'i',
);
const BALANCE_LABEL =
  /^\W*((by|to) )?((opening|closing) bal(ance)?(\W+as (on|at|of)\b.*)?|(transaction |grand )?totals?( dr\/cr)?|(bal(ance)? )?([bc]\/[fd]|(brought|carried) (forward|down))|balance forward)\W*$/i;
const SUMMARY_LABEL =
  /^(totals?\W*(of )?(credit|debit|deposit|withdrawal|amount|transaction)|[a-z ]{0,30}\b(balance|summary|limit|lien|count)\b)/i;
const FOOTER_TEXT =
  /\b(page (no\W*)?\d|generated|printed|downloaded|helpline|end of statement)/i;
const NOTE_TEXT =
  /^\W*((opening|closing) bal|total (credit|debit|deposit|withdrawal)|legends?\b|notes? ?:|disclaimer)|\b(statement|summary)\b/i;
const UNSETTLED_STATUS =
  /^\s*(failed|failure|declined|rejected|cancell?ed|expired|pending)\s*$/i;

/** A payment app's export, which has no balance, also lists the transfers that moved no money. */
export function skipIfUnsettled(row) {
  const {cells, texts} = row;
  const status =
    !cells.balance &&
    texts.find(
      text => UNSETTLED_STATUS.test(text) && text.trim() !== cells.narration,
    );
  return status
    ? {...row, skipReason: `Its status is ${quoteText(status.trim())}.`}
    : row;
}

/** False for balance rows, and for the summary, legend and page footers around the transactions. */
export function isTransactionRow({cells, texts, problem, skipReason}) {
  const {date, narration, credit, debit, amount} = cells;
  // An unclosed quote may have swallowed transactions, which must be reported.
  if (problem && texts.some(text => DATED_LINE.test(text))) {
    return true;
  }
  if (skipReason || BALANCE_LABEL.test(narration)) {
    return false;
  }
  const amountTexts = [credit, debit, amount];
  const hasAmount = amountTexts.some(findAmount);
  if (DATE_CELL.test(date)) {
    const isFooter = !hasAmount && FOOTER_TEXT.test(texts.join(' '));
    return [narration, ...amountTexts].some(Boolean) && !isFooter;
  }
  const label = date || narration;
  return (
    hasAmount &&
    /\p{L}/u.test(narration) &&
    !SUMMARY_LABEL.test(label) &&
    !FOOTER_TEXT.test(label)
  );
}

/** True for a row with only a narration or a reference, which may be the rest of those above it. */
export function isContinuationRow({cells, texts, problem, skipReason}) {
  const {date, narration, reference} = cells;
  const ownTexts = _.compact([narration, reference]);
  return (
    !date &&
    !problem &&
    !skipReason &&
    texts.filter(text => text.trim()).length === ownTexts.length &&
    !ownTexts.some(
      text =>
        NOTE_TEXT.test(text) ||
        BALANCE_LABEL.test(text) ||
        FOOTER_TEXT.test(text),
    )
  );
}

function readText(text, label, maxLength) {
  if (text.length > maxLength) {
    throw new RowError(
      `${label} is over the limit of ${maxLength} characters.`,
    );
  }
  return text.replace(/\s+/g, ' ');
}

function readReference(text, narration) {
  const reference = readText(text, 'The reference', MAX_NAME_LENGTH);
  // Banks fill an unused reference with zeros or a dash, and Excel rounds a long one to `6.1E+11`.
  if (/^([^\p{L}1-9]*|[\d.]+E\+\d+)$/iu.test(reference)) {
    return null;
  }
  // Some give a number of their own there, and the payer's only in the narration.
  const utr = findUtr({narration, reference});
  const isInternalNumber =
    utr &&
    /^\S*\d{8}\S*$/.test(reference) &&
    !reference.toUpperCase().includes(utr);
  return isInternalNumber ? utr : reference;
}

/** Returns `{date, amount, narration, reference}`. Throws RowError. */
export function readDeposit(cells, amount, {parseDate, today}) {
  const date = parseDate(cells.date, 'Date');
  if (!date) {
    throw new RowError('This deposit has no date.');
  }
  if (date > today) {
    throw new RowError(`Date ${quoteText(cells.date)} is in the future.`);
  }
  const narration = readText(
    cells.narration,
    'The narration',
    MAX_NARRATION_LENGTH,
  );
  return {
    date,
    amount,
    narration,
    reference: readReference(cells.reference, narration),
  };
}
