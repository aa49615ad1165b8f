import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createItem} from '../support/billing.js';
import {
  assertOnlyProblem,
  importFile,
  listRecords,
} from '../support/imports.js';
import {
  buildFormattedCell,
  buildWorkbook,
  buildXlsx,
} from '../support/spreadsheets.js';
import {describeApi} from '../support/suites.js';

const HEADER = 'Name;Price;GST %;Tax inclusive';

describeApi('importing items', server => {
  let admin;
  const importLine = (line, query) =>
    importFile(admin, 'items', [HEADER, line], query);
  const getFirstItem = async () => (await listRecords(admin, 'items'))[0];

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('changes only the fields that have a value', async () => {
    const item = await createItem(admin);

    await importLine('design;1500;');

    assertFields(await getFirstItem(), {
      ...item,
      version: 2,
      unitPrice: '1500.00',
    });
  });

  it('applies the default rate before taking tax out of a price', async () => {
    await importLine('Design;100;;Inclusive', {defaultGstRate: 18});

    assertFields(await getFirstItem(), {unitPrice: '84.75', gstRate: '18'});
  });

  it('reads computed and percentage cells of a workbook', async () => {
    const rows = [HEADER.split(';'), ['Design', 1.1 * 3, 0.18]];

    await importFile(admin, 'items', buildXlsx({Items: rows}));

    assertFields(await getFirstItem(), {unitPrice: '3.30', gstRate: '18'});
  });

  for (const [columns, cells, gstRate] of [
    ['Taxable;Taxability Type', 'false;', '0'],
    ['Exemption Reason', 'BOOKS', '0'],
    ['CGST %;SGST %', '2.5;2.5', '5'],
  ]) {
    it(`prefers the rate in "${columns}" to the default`, async () => {
      await importFile(
        admin,
        'items',
        [`Name;Price;${columns}`, `Atlas;350;${cells}`],
        {defaultGstRate: 18},
      );

      assertFields(await getFirstItem(), {gstRate});
    });
  }

  it('refuses a percentage cell of 10%, which is not the rate 0.1%', async () => {
    const rows = [
      HEADER.split(';'),
      ['Design', 100, buildFormattedCell(0.1, '0%')],
    ];

    const report = await importFile(admin, 'items', buildWorkbook(rows));

    assertOnlyProblem(report, 2, /“10%” is not a known rate/);
  });

  for (const price of [
    '1,23,456.50',
    '₹ 123,456.5',
    'INR 123456.500',
    '123 456.50',
  ]) {
    it(`reads the price ${price}`, async () => {
      await importLine(`Design;${price};18%`);

      assertFields(await getFirstItem(), {unitPrice: '123456.50'});
    });
  }

  for (const [line, pattern] of [
    ['Design;5323,54;18', /“5323,54” is not a clear amount/],
    ['Design;2.360;18', /“2.360” is ambiguous/],
    ['Design;1234.567;18', /at most two decimals/],
    ['Design;1.18E+05;18', /shortened/],
    ['Design;$40;18', /not in rupees/],
    ['Design;(40);18', /cannot be negative/],
    ['Design;;18', /Price is missing/],
    ['Design;40;', /no GST rate/],
    ['Design;40;9', /“9” is not a known rate/],
    ['Design;40;18;maybe', /whether the price includes tax/],
  ]) {
    it(`refuses the row "${line}"`, async () => {
      assertOnlyProblem(await importLine(line), 2, pattern);
    });
  }
});
