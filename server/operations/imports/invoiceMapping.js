import {TAX_FIELDS} from '@kaambahi/domain/imports/meanings';
import _ from 'lodash';
import {
  findAmount,
  findSignedAmount,
  toKeyword,
} from '../../spreadsheets/cells.js';
import {readCell} from '../../spreadsheets/rows.js';
import {parseStatus, parseType} from './invoiceTerms.js';

const SAMPLE_ROW_COUNT = 200;
const COMMON_GST_RATES = [0.05, 0.12, 0.18, 0.28, 0.4];
const MAX_ROUND_OFF = 1;
const BALANCE_NAME =
  /^(?!.*\b(opening|previous|days?|since|qty|quantity)\b).*\b(bal(ance)?|outstanding|o\/s|pending|unpaid)\b/is;

// These figures only choose between columns, so plain numbers are exact enough.
function readFigure(row, index) {
  const text = readCell(row, index, {isAmount: true});
  return Number(findSignedAmount(text, 'credit'));
}

const readMagnitude = (row, index) => Math.abs(readFigure(row, index));
const isClose = (left, right) => Math.abs(left - right) < MAX_ROUND_OFF;
const holdsForMost = (rows, predicate) =>
  rows.filter(predicate).length > rows.length / 2;

/** A ledger's balance carries over from row to row, so it is not what one invoice owes. */
function hasRunningBalance(rows, {total, balance, paid, credit}) {
  const pairs = _.zip(_.initial(rows), _.tail(rows)).filter(
    ([previous]) => readFigure(previous, balance) !== 0,
  );
  const getChange = row =>
    readFigure(row, total) -
    readMagnitude(row, paid) -
    readMagnitude(row, credit);
  return holdsForMost(
    pairs.filter(([, row]) => getChange(row) !== 0),
    ([previous, row]) =>
      isClose(
        readFigure(previous, balance) + getChange(row),
        readFigure(row, balance),
      ),
  );
}

/** Returns the mapping of `total`, and of the tax columns that it excludes. */
function findTotalWithTax(rows, mapping, columnCount) {
  const taxFields = mapping.tax === null ? TAX_FIELDS : ['tax'];
  const getTotal = row => readMagnitude(row, mapping.total);
  const getTax = row =>
    _.sumBy(taxFields, field => readMagnitude(row, mapping[field]));
  const isTaxOn = (base, tax) =>
    tax >= MAX_ROUND_OFF &&
    COMMON_GST_RATES.some(rate => isClose(base * rate, tax));
  const addsTax = (row, index) => {
    const difference = readMagnitude(row, index) - getTotal(row);
    return (
      isTaxOn(getTotal(row), difference) ||
      (getTax(row) >= MAX_ROUND_OFF && isClose(difference, getTax(row)))
    );
  };
  const billedRows = rows.filter(getTotal);
  const taxedRows = billedRows.some(getTax)
    ? billedRows.filter(getTax)
    : billedRows;

  const usedIndexes = Object.values(_.omit(mapping, 'lineAmount'));
  const grossIndex = _.difference(_.range(columnCount), usedIndexes).find(
    index => holdsForMost(taxedRows, row => addsTax(row, index)),
  );
  if (grossIndex !== undefined) {
    return {total: grossIndex, lineAmount: mapping.total};
  }
  const excludesTax = holdsForMost(
    taxedRows,
    row =>
      isTaxOn(getTotal(row), getTax(row)) &&
      !isTaxOn(getTotal(row) - getTax(row), getTax(row)),
  );
  return excludesTax ? _.pick(mapping, taxFields) : {};
}

/** A column named only "Type" may as well hold "Retainer" or "B2B". */
const holdsVoucherTypes = (rows, index, name) =>
  toKeyword(name) !== 'type' ||
  rows.some(({texts}) => texts[index] && parseType(texts[index]));

/** A column named "Paid" may hold Yes and No, which makes it the status. */
function findStatusInPaidColumn(rows, {paid, status, balance}) {
  const texts = _.compact(rows.map(row => row.texts[paid]));
  const holdsWords =
    texts.some(text => /\p{L}/u.test(text)) &&
    !texts.some(text => /\d/.test(text));
  return holdsWords && status === null && balance === null
    ? {status: paid, paid: null}
    : {};
}

/** A hand-kept sheet may name its balance freely, and say "Paid" under Remarks. Unread, either would leave whole totals owed. */
function addSettlementColumns(mapping, names, rows) {
  const listTexts = index =>
    _.compact(rows.map(row => readCell(row, index, {isAmount: true})));
  const balanceIndex = _.difference(
    _.range(names.length),
    Object.values(mapping),
  ).find(
    index =>
      BALANCE_NAME.test(names[index]) &&
      holdsForMost(listTexts(index), findAmount),
  );
  const hasStatusInRemarks =
    mapping.status === null &&
    holdsForMost(listTexts(mapping.remarks), parseStatus);
  return {
    ...mapping,
    balance: mapping.balance ?? balanceIndex ?? null,
    ...(hasStatusInRemarks && {status: mapping.remarks, remarks: null}),
  };
}

/**
 * Lets the rows' arithmetic overrule their column names: "Amount" and "Net Amount" can each
 * be before or after tax. A tax column stays mapped only if it must be added to the total.
 */
export function correctInvoiceMapping(namedMapping, names, allRows) {
  const rows = _.take(allRows, SAMPLE_ROW_COUNT);
  const mapping = addSettlementColumns(namedMapping, names, rows);
  const {type} = mapping;
  const corrected = {
    ...mapping,
    type: holdsVoucherTypes(allRows, type, names[type] ?? '') ? type : null,
    ...Object.fromEntries(TAX_FIELDS.map(field => [field, null])),
    ...findStatusInPaidColumn(allRows, mapping),
    ...findTotalWithTax(rows, mapping, names.length),
  };
  return corrected.total !== null && hasRunningBalance(rows, corrected)
    ? {...corrected, balance: null}
    : corrected;
}
