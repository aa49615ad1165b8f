import {formatDocumentNumber} from '@kaambahi/domain/documents/numbering';
import {splitSeriesNumber} from '@kaambahi/domain/imports/series';
import _ from 'lodash';
import {readTable} from '../../spreadsheets/table.js';
import {removeCurrencyMarks} from './currencies.js';
import {INVOICE_COLUMNS} from './invoiceColumns.js';
import {groupInvoiceRows} from './invoiceGroups.js';
import {classifyRows} from './invoiceKinds.js';
import {correctInvoiceMapping} from './invoiceMapping.js';
import {listUsedNumbers} from './invoiceRow.js';
import {createAnswerFinder, listQuestions} from './invoiceTerms.js';

const AMOUNT_FIELDS = Object.keys(_.pickBy(INVOICE_COLUMNS, 'isAmount'));

/** Reads a file into one group of rows for each document. Like readTable, it is a pure function. */
export function readInvoiceFile(input) {
  const table = readTable(input, INVOICE_COLUMNS, correctInvoiceMapping);
  const findAnswer = createAnswerFinder(input.meanings);
  const rows = classifyRows(
    table.rows.map(row => ({
      ...row,
      cells: removeCurrencyMarks(row.cells, AMOUNT_FIELDS),
    })),
    findAnswer,
  );
  const groups = groupInvoiceRows(rows);
  const usedNumbers = listUsedNumbers(groups);
  return {
    layout: table.layout,
    groups,
    usedNumbers,
    numbers: _.uniq(_.map(usedNumbers, 'number')),
    dateTexts: table.rows.flatMap(({cells}) => [cells.date, cells.dueDate]),
    questions: listQuestions(rows, findAnswer),
  };
}

/** Returns the file's `numbers`, and the `documentNumbers` that they could repeat. */
export function listInvoiceKeys({numbers}) {
  // INV/26-27/41 would have been issued here as INV/26-27/0041.
  const paddedNumbers = _.compact(numbers.map(splitSeriesNumber)).map(
    formatDocumentNumber,
  );
  return {numbers, documentNumbers: _.union(numbers, paddedNumbers)};
}
