import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {buildCsvFile} from '../../server/operations/csv.js';

const writeCell = cell =>
  buildCsvFile({
    name: 'test.csv',
    columns: {Cell: row => row.cell},
    rows: [{cell}],
  }).bytes.toString();

describe('buildCsvFile', () => {
  for (const [title, cell, expected] of [
    ['writes UTF-8 after a byte order mark', 'कावेरी', 'कावेरी'],
    ['quotes commas and quotation marks', 'A, "B"', '"A, ""B"""'],
    ['keeps a negative amount a number', '-1250.50', '-1250.50'],
    ['escapes a leading equals sign', '=1+2', '"\'=1+2"'],
    ['escapes a leading plus sign', '+91 sales', '"\'+91 sales"'],
    ['escapes a leading at sign', '@SUM(A1)', '"\'@SUM(A1)"'],
    ['escapes a formula that starts as a negative number', '-1+2', '"\'-1+2"'],
    ['escapes a formula that spans lines', '-1\n+2', '"\'-1\n+2"'],
  ]) {
    it(title, () => assert.equal(writeCell(cell), `\uFEFFCell\r\n${expected}`));
  }
});
