import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import _ from 'lodash';
import {createDateParser} from '../../server/spreadsheets/dates.js';
import {readTable} from '../../server/spreadsheets/table.js';
import {buildXlsx} from '../support/spreadsheets.js';

const COLUMNS = {
  name: {names: ['Name'], isRequired: true},
  amount: {names: ['Amount', 'Pending Amount'], isExpected: true},
};
const HEADER = ['Name', 'Amount'];

const readContent = (content, options) =>
  readTable({file: {bytes: Buffer.from(content)}, ...options}, COLUMNS);
const readCells = (content, options) =>
  _.map(_.reject(readContent(content, options).rows, 'skipReason'), 'cells');

describe('reading a spreadsheet', () => {
  for (const [form, content] of Object.entries({
    semicolons: 'Name;Amount\nAcme;1,23,456.50',
    tabs: 'Name\tAmount\r\nAcme\t1,23,456.50\r\n',
    'a byte-order mark': '\uFEFF"Name",Amount\nAcme,"1,23,456.50"',
    'other letter case': ' NAME ;amount (₹)\n Acme ; 1,23,456.50',
    'title, empty and total rows':
      'Dues, by name\n\nName;Amount\n;\nAcme;1,23,456.50\nTotal;₹1,23,456.50',
    'a unit in a column’s name': 'Name;Amount in INR\nAcme;1,23,456.50',
    'a header on two rows': 'Name;Pending\n;Amount\nAcme;1,23,456.50',
    'a cover sheet': buildXlsx({
      Cover: [['Our dues']],
      Dues: [HEADER, ['Acme', '1,23,456.50']],
    }),
  })) {
    it(`reads a file with ${form}`, () => {
      assert.deepEqual(readCells(content), [
        {name: 'Acme', amount: '1,23,456.50'},
      ]);
    });
  }

  it('numbers rows as the spreadsheet does', () => {
    const {rows} = readContent('Dues\n\nName,Amount\n"A\nB",1\n\nC,2');

    assert.deepEqual(_.map(rows, 'row'), [4, 6]);
  });

  it('reads a date cell', () => {
    const file = buildXlsx({Dues: [HEADER, [new Date('2026-04-01')]]});

    assert.equal(readCells(file)[0].name, '2026-04-01');
  });

  it('accepts a trailing delimiter on every row, above any number of notes', () => {
    const {rows} = readContent('Name,Amount\nAcme,5,\nNote one\nNote two');

    assert.equal(rows[0].problem, null);
  });

  for (const [form, content, expected] of [
    ['every usual column', 'Name,Amount,Colour\nAcme,5,Red', true],
    ['no unknown column', 'Sl No,Name\n1,Acme', true],
    ['an unknown column in place of a usual one', 'Name,Rakam\nAcme,5', false],
    [
      'two sheets of one table',
      buildXlsx({May: [HEADER, ['Acme', 5]], June: [HEADER, ['Beta', 6]]}),
      false,
    ],
  ]) {
    it(`gives isRecognised=${expected} for a layout with ${form}`, () => {
      assert.equal(readContent(content).layout.isRecognised, expected);
    });
  }

  it('follows a mapping', () => {
    const cells = readCells('Amount,Grahak\n5,Acme', {
      mapping: {name: 1, amount: null},
    });

    assert.deepEqual(cells, [{name: 'Acme', amount: ''}]);
  });

  for (const [line, pattern] of [
    ['Acme,1,200', /more cells than the header/],
    ['"Acme,5\nBeta,6', /quotation mark/],
    ['CafÃ©,5', /garbled/],
    ['#REF!,5', /spreadsheet error/],
    ['Acme,#N/A', /spreadsheet error “#N\/A”/],
    ['????,5', /garbled/],
  ]) {
    it(`marks the row ${JSON.stringify(line)}`, () => {
      const {rows} = readContent(`Name,Amount\n${line}`);

      assert.match(rows[0].problem, pattern);
    });
  }

  for (const [form, code, content] of [
    ['an empty file', 'file_has_no_rows', ''],
    ['unknown columns', 'columns_missing', 'Grahak\nAcme'],
    [
      'Windows-1252 text',
      'file_not_utf8',
      Buffer.from('Name\nCafé,', 'latin1'),
    ],
    ['an overlong row', 'row_too_long', `Name\n${','.repeat(100_001)}`],
    ['50,001 rows', 'too_many_rows', `Name\n${'A\n'.repeat(50_001)}`],
    ['a PDF', 'file_is_pdf', '%PDF-1.7\nName,Amount\nAcme,5'],
  ]) {
    it(`refuses ${form}`, () =>
      assert.throws(() => readContent(content), {code}));
  }

  for (const [text, message] of [
    ['31/11/2026', /does not exist: November 2026 has 30 days/],
    ['29-Feb-26', /does not exist: February 2026 has 28 days/],
    ['2026-09-31', /does not exist: September 2026 has 30 days/],
    ['13/13/2026', /no month 13/],
    ['12/25/2026', /has its month first/],
    ['05/09/1926', /has the year 1926/],
    ['next week', /is not a date/],
  ]) {
    it(`names what is wrong with the date ${text}`, () => {
      assert.throws(() => createDateParser([text])(text, 'Date'), {message});
    });
  }

  for (const text of [
    '05/09/2026',
    '5.9.26',
    '05-SEP-26',
    '5th Sept 2026',
    'Sat, September 5, 2026',
    '2026-09-05 00:00:00',
    '2026-09-04T18:30:00Z',
  ]) {
    it(`reads the date ${text}`, () => {
      assert.equal(createDateParser([text])(text, 'Date'), '2026-09-05');
    });
  }
});
