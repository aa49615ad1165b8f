import {SSF, utils} from '@e965/xlsx';
import {roundMoney} from '@kaambahi/domain/money';
import _ from 'lodash';
import {FOREIGN_CURRENCY} from './cells.js';

const EXCEL_PRECISION = 15;
const LITERAL = String.raw`"[^"]*"|\[[^\]]*\]|[\\_*].`;
const LITERAL_OR_BARE_WORD = new RegExp(
  String.raw`${LITERAL}|\b(Dr|Cr|Rs\.?|INR)`,
  'gi',
);
const LITERAL_OR_DIGITS = new RegExp(`${LITERAL}|([#0?][#0?,.]*|General)`, 'g');
const LITERALS = new RegExp(LITERAL, 'g');
const PADDED_DIGITS = /^[ /-]*0+$/;
const SIDE = /(?<![a-z])(dr|cr)(?![a-z])/i;

/** Drops binary noise such as 1180.0000000000002, as Excel's display does. */
const formatNumber = value =>
  String(Number(value.toPrecision(EXCEL_PRECISION)));

function parseFormat(formatCode) {
  const code = formatCode.replace(LITERAL_OR_BARE_WORD, (match, word) =>
    word ? `"${word}"` : match,
  );
  const placeholders = code.replace(LITERALS, '');
  const labels = code.replace(/\\|\[\$/g, '');
  return {
    code,
    isDate: SSF.is_date(code),
    isPercent: placeholders.includes('%'),
    isPadded: PADDED_DIGITS.test(placeholders),
    // SSF throws on lakh grouping, and only the text around the digits is needed.
    labelCode:
      SIDE.test(labels) || FOREIGN_CURRENCY.test(labels)
        ? code.replace(LITERAL_OR_DIGITS, (match, digits) =>
            digits ? '0.00' : match,
          )
        : null,
  };
}

/** Returns `value` as the format `code` displays it, or null if SSF cannot parse `code`. */
function applyFormat(code, value) {
  const text = _.attempt(SSF.format, code, value);
  return _.isError(text) ? null : text;
}

/** Rounds to paise, and adds the `Dr`, `Cr` or foreign currency that the format displays. */
function formatAmount(value, {labelCode}) {
  const amount = Number.isInteger(value)
    ? formatNumber(value)
    : formatNumber(Number(roundMoney(formatNumber(value))));
  if (!labelCode) {
    return amount;
  }
  const displayed = applyFormat(labelCode, value) ?? `${value} ${labelCode}`;
  const side = SIDE.exec(displayed)?.[0];
  // In `0.00" Dr";0.00" Cr"`, the side replaces the minus sign.
  const hidesSign = side && !/^\D*[-(]/.test(displayed);
  return _.compact([
    FOREIGN_CURRENCY.exec(displayed)?.[0],
    hidesSign ? amount.replace('-', '') : amount,
    side,
  ]).join(' ');
}

function formatNumberCell(value, format, date1904) {
  if (!Number.isFinite(value)) {
    return {text: '#NUM!'};
  }
  if (format.isDate) {
    return {text: SSF.format('yyyy-mm-dd', value, {date1904}) || '########'};
  }
  if (format.isPercent) {
    return {text: `${formatNumber(value * 100)}%`};
  }
  // A format such as `"INV-"0000` is part of an identifier.
  const identifier =
    format.isPadded && Number.isInteger(value)
      ? applyFormat(format.code, value)
      : null;
  return {
    text: identifier ?? formatNumber(value),
    amountText: formatAmount(value, format),
  };
}

/** Returns `formatCell(cell)`, which gives `{text, amountText?}` for a SheetJS cell. */
export function createCellFormatter(date1904) {
  const getFormat = _.memoize(parseFormat);

  return function formatCell(cell) {
    const {t: type, v: value, z: formatCode} = cell;
    if (type === 'e') {
      return {text: _.isNil(value) ? '#ERROR!' : utils.format_cell(cell)};
    }
    return type === 'n'
      ? formatNumberCell(value, getFormat(formatCode || 'General'), date1904)
      : {text: String(value ?? '')};
  };
}
