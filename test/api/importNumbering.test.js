import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {assertOnlyProblem, importFile} from '../support/imports.js';
import {describeApi} from '../support/suites.js';

describeApi('imported invoice numbers', server => {
  let admin;
  const importNumber = (number, balance = 100) =>
    importFile(admin, 'invoices', [
      'Number,Client,State,Date,Total,Balance',
      `${number},Acme,29,1/12/2026,100,${balance}`,
    ]);
  const issueNumber = async () => (await createInvoice(admin)).number;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  for (const [number, expected] of [
    ['INV/26-27/0041', 'INV/26-27/0042'],
    ['inv/26-27/41', 'INV/26-27/0042'],
    ['INV/25-26/0041', 'INV/26-27/0001'],
    ['ZB/26-27/0041', 'INV/26-27/0001'],
  ]) {
    it(`issues ${expected} after importing ${number}`, async () => {
      await importNumber(number);

      assert.equal(await issueNumber(), expected);
    });
  }

  it('moves past a paid invoice too', async () => {
    await importNumber('INV/26-27/0041', 0);

    assert.equal(await issueNumber(), 'INV/26-27/0042');
  });

  it('never lowers the opening number', async () => {
    await admin.patch('/organisation', {nextInvoiceSeq: {'26-27': 90}});
    await importNumber('INV/26-27/0041');

    assert.equal(await issueNumber(), 'INV/26-27/0090');
  });

  it('refuses a number in a started series, which continues without a gap', async () => {
    await issueNumber();

    assertOnlyProblem(
      await importNumber('INV/26-27/0041'),
      2,
      /first invoice is already issued/,
    );
    assert.equal(await issueNumber(), 'INV/26-27/0002');
  });

  it('accepts the same file again after the series has started', async () => {
    await importNumber('INV/26-27/0041');
    await issueNumber();

    assert.equal((await importNumber('INV/26-27/0041')).unchanged, 1);
  });

  it('refuses a number in the credit note series', async () => {
    assertOnlyProblem(
      await importNumber('CN/26-27/0001'),
      2,
      /credit note numbers/,
    );
  });

  it('refuses a number that the series cannot continue from', async () => {
    assertOnlyProblem(await importNumber('INV/26-27/999999'), 2, /too long/);
  });

  it('refuses an opening number that would reach an imported one', async () => {
    await importNumber('INV/26-27/0041');

    await assert.rejects(
      admin.patch('/organisation', {nextInvoiceSeq: {'26-27': 41}}),
      {code: 'series_reaches_imported_number'},
    );
  });

  it('continues from the imported numbers of a new prefix', async () => {
    await importNumber('ZB/26-27/0041');
    await admin.patch('/organisation', {invoicePrefix: 'ZB'});

    assert.equal(await issueNumber(), 'ZB/26-27/0042');
  });

  it('refuses a prefix that would take a started series to an imported number', async () => {
    await importNumber('ZB/26-27/0041');
    await issueNumber();

    await assert.rejects(admin.patch('/organisation', {invoicePrefix: 'ZB'}), {
      code: 'series_reaches_imported_number',
    });
  });
});
