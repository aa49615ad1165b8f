import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {CFB} from '@e965/xlsx';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import _ from 'lodash';
import {MAX_UNZIPPED_BYTES} from '../../server/spreadsheets/limits.js';
import {readTable} from '../../server/spreadsheets/table.js';
import {
  buildFormattedCell,
  buildWorkbook,
  buildXlsx,
} from '../support/spreadsheets.js';

const COLUMNS = {
  name: {names: ['Name'], isRequired: true},
  amount: {names: ['Amount'], isAmount: true},
};
const HEADER = ['Name', 'Amount'];
const TABLE = [HEADER, ['Acme', 5]];
const HTML_HEADER = '<tr><th>Name</th><th>Amount</th></tr>';

const readContent = (content, options) =>
  readTable({file: {bytes: Buffer.from(content)}, ...options}, COLUMNS);
const readCells = (content, options) =>
  _.map(readContent(content, options).rows, 'cells');
const readRow = (cells, options) =>
  readContent(buildWorkbook([HEADER, cells], options)).rows[0];

function editPart(bytes, path, editXml) {
  const parts = unzipSync(bytes);
  return zipSync({...parts, [path]: strToU8(editXml(strFromU8(parts[path])))});
}

function buildEncryptedWorkbook() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, 'EncryptedPackage', Buffer.alloc(8));
  return CFB.write(container, {type: 'buffer'});
}

for (const bookType of ['xlsx', 'xls', 'xlml']) {
  describe(`cells of an ${bookType} workbook`, () => {
    for (const [value, formatCode, expected] of [
      [1456.7808, '#,##0.00', '1456.78'],
      [1456.7808, 'General', '1456.78'],
      [1456.5, '0', '1456.5'],
      [1.005, '0.00', '1.01'],
      [11800, '[$₹-4009] #,##,##0.00', '11800'],
      [3000, '""0.00" Cr"', '3000 Cr'],
      [3000, '0.00\\ \\D\\r', '3000 Dr'],
      [-3000, '#,##,##0.00 "Dr";#,##,##0.00 "Cr"', '3000 Cr'],
      [-3000, '0.00" Dr"', '-3000 Dr'],
      [40, '[$$-409]#,##0.00', '$ 40'],
      [0.1, '0%', '10%'],
      [18, '0"%"', '18'],
    ]) {
      it(`reads ${value} in the format ${formatCode} as ${expected}`, () => {
        const cell = buildFormattedCell(value, formatCode);

        assert.equal(
          readRow(['Acme', cell], {bookType}).cells.amount,
          expected,
        );
      });
    }

    for (const [value, formatCode, expected] of [
      [46270.75, 'm/d/yy h:mm', '2026-09-05'],
      [42, '"INV-"0000', 'INV-0042'],
      [2026.001, 'General', '2026.001'],
      [634411112222, 'General', '634411112222'],
    ]) {
      it(`reads the text of ${value} in the format ${formatCode} as ${expected}`, () => {
        const cell = buildFormattedCell(value, formatCode);

        assert.equal(readRow([cell, 5], {bookType}).cells.name, expected);
      });
    }

    it('reads Indic text', () => {
      const name = 'सह्याद्री Café';

      assert.equal(readRow([name, 5], {bookType}).cells.name, name);
    });

    it('marks a row with an error cell', () => {
      const {problem} = readRow(['Acme', {t: 'e', v: 0x2a}], {bookType});

      assert.match(problem, /spreadsheet error “#N\/A”/);
    });
  });
}

describe('sheets of an XLSX workbook', () => {
  it('reads dates that count from 1904', () => {
    const cell = buildFormattedCell(44808, 'dd/mm/yyyy');

    assert.equal(readRow([cell], {date1904: true}).cells.name, '2026-09-05');
  });

  it('numbers each sheet’s rows from its own top', () => {
    const file = buildXlsx({Cover: [['Dues'], [], ['2026']], Dues: TABLE});

    assert.equal(readContent(file).rows[0].row, 2);
  });

  it('finds the table in the last of 5,000 sheets', () => {
    const notes = _.times(4999, index => [`Note ${index}`, [['Note']]]);
    const file = buildXlsx({...Object.fromEntries(notes), Dues: TABLE});

    assert.equal(readContent(file).layout.sheet, 4999);
  });

  it('reads a tab that shares its part with another', () => {
    const file = editPart(
      buildXlsx({First: TABLE, Second: []}),
      'xl/_rels/workbook.xml.rels',
      xml => xml.replace('sheet1.xml', 'sheet0.xml'),
    );

    assert.equal(readCells(file, {sheet: 1})[0].name, 'Acme');
  });

  it('reads rows and cells that have no address', () => {
    const file = editPart(
      buildXlsx({Cover: [['Dues']], Dues: TABLE}),
      'xl/worksheets/sheet1.xml',
      xml => xml.replace(/ r="\w+"/g, ''),
    );

    assert.deepEqual(readCells(file), [{name: 'Acme', amount: '5'}]);
  });
});

describe('an HTML table', () => {
  const readHtml = body => readCells(`\n<html><body>${body}</body></html>`);

  it('keeps dates and leading zeros as written', () => {
    assert.deepEqual(
      readHtml(`<table>${HTML_HEADER}<tr><td>05/01/2027<td>000123</table>`),
      [{name: '05/01/2027', amount: '000123'}],
    );
  });

  it('decodes entities', () => {
    assert.deepEqual(
      readHtml(
        `<TABLE>${HTML_HEADER}<TR><TD><B>D&#39;Souza</B> &amp; Co</TD><TD>&#8377;&nbsp;5</TD></TR></TABLE>`,
      ),
      [{name: "D'Souza & Co", amount: '₹ 5'}],
    );
  });

  it('continues in the next table', () => {
    const cells = readHtml(
      `<table>${HTML_HEADER}<tr><td>Acme</table><table><tr><td>Beta</table>`,
    );

    assert.deepEqual(_.map(cells, 'name'), ['Acme', 'Beta']);
  });

  it('keeps the columns of rows below a merged cell', () => {
    const pair = '<tr><td rowspan=2>Acme<td>5<tr><td>6';

    const cells = readHtml(`<table>${HTML_HEADER}${pair.repeat(150)}</table>`);

    assert.deepEqual(_.countBy(cells, 'amount'), {5: 150, 6: 150});
  });
});

describe('a workbook that cannot be read', () => {
  for (const [form, code, buildContent] of [
    [
      'is cut off',
      'unreadable_workbook',
      () => buildXlsx({Dues: TABLE}).subarray(0, 300),
    ],
    [
      'is a cut-off .xls',
      'unreadable_workbook',
      () => buildWorkbook(TABLE, {bookType: 'xls'}).subarray(0, 600),
    ],
    ['has a password', 'workbook_protected', buildEncryptedWorkbook],
    [
      'unpacks past the limit',
      'workbook_too_large',
      () => zipSync({'a.xml': new Uint8Array(MAX_UNZIPPED_BYTES + 1)}),
    ],
    [
      'has distant cells',
      'workbook_too_wide',
      () => buildXlsx({Dues: _.times(400, () => _.set([], 16_000, 'x'))}),
    ],
  ]) {
    it(`is refused if it ${form}`, () => {
      assert.throws(() => readContent(buildContent()), {code});
    });
  }
});
