import {preventNumberBreaks} from '@kaambahi/domain/documents/numbering';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {
  confirmLine,
  createFeeInvoices,
  importDeposit,
  listLines,
  listPayments,
} from '../support/bank.js';
import {BANK_LAYOUTS} from '../support/bankLayouts.js';
import {createClient, createInvoice} from '../support/billing.js';
import {START_TIME} from '../support/server.js';
import {expect, test} from './support/fixtures.js';
import {openBankDeposits} from './support/navigationSteps.js';

let admin;
let client;

test.beforeEach(async ({server}) => {
  server.clock.setTime(START_TIME);
  admin = await createAdmin(server);
  client = await createClient(admin);
});

async function openDeposits(app) {
  await app.signIn(admin);
  await openBankDeposits(app);
}

test('a statement is previewed, imported and explained', async ({
  app,
  page,
}) => {
  const payer = await createClient(admin, {name: 'Meera Nair'});
  const invoice = await createInvoice(admin, {
    clientId: payer.id,
    date: '2026-09-01',
  });
  await openDeposits(app);
  await app.tapButton('Import a statement');

  const chooser = page.waitForEvent('filechooser');
  await app.tapButton('Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'statement.xls',
    mimeType: 'application/vnd.ms-excel',
    buffer: Buffer.from(BANK_LAYOUTS.SBI.join('\n')),
  });
  await app.expectText('₹1,25,816.50');
  await app.expectAccessible();
  await app.tapButton('Add 2 deposits');
  await app.tapButton('See who paid');

  await app.expectText(
    preventNumberBreaks(`₹2,360 is ${invoice.number}, paid in full.`),
  );
});

test('one tap confirms an explained deposit', async ({app}) => {
  await createFeeInvoices(admin, client, [100_000, 200_000, 50_000]);
  await importDeposit(admin, {amount: '378000'});
  await openDeposits(app);
  await app.expectText(
    '₹3,78,000 is these three invoices, ₹4,13,000, less 10% TDS of ₹35,000.',
  );
  await app.expectAccessible();

  await app.tapButton('Confirm ₹3,78,000.00 from Kaveri Organics');

  await app.expectText('Every deposit is accounted for.');
  expect((await admin.get(`/clients/${client.id}`)).balanceDue).toBe('0.00');
});

test('an ambiguous deposit needs a choice first', async ({app, page}) => {
  const [, invoice] = await createFeeInvoices(admin, client, [2000, 2000]);
  await importDeposit(admin);
  await openDeposits(app);
  await app.tapText('2 possible matches');
  await expect(app.getButton('Confirm')).toBeDisabled();

  await page.getByRole('radio', {name: invoice.number}).click();
  await app.expectAccessible();
  await app.tapButton('Confirm');

  await app.expectText('Every deposit is accounted for.');
  expect(_.map(await listPayments(admin), 'invoiceId')).toEqual([invoice.id]);
});

test('an unmatched deposit is allocated by hand', async ({app, page}) => {
  const [invoice] = await createFeeInvoices(admin, client, [2000]);
  await importDeposit(admin, {narration: 'CASH DEP', amount: '777'});
  await openDeposits(app);
  await app.tapText('No match');

  await app.tapText('Apply by hand');
  await page.getByRole('radio', {name: client.name}).click();
  await app.expectText(invoice.number);
  await app.expectAccessible();
  await app.tapButton('Confirm payment');

  await app.expectText('Every deposit is accounted for.');
  expect(await listPayments(admin)).toMatchObject([
    {amount: '777.00', method: 'cash'},
  ]);
});

test('an ignored deposit is restored', async ({app}) => {
  await importDeposit(admin, {narration: 'CREDIT INTEREST'});
  await openDeposits(app);
  await app.tapText('CREDIT INTEREST');
  await app.tapText('Ignore');
  await app.tapFilter('Ignored');
  await app.tapText('CREDIT INTEREST');

  await app.tapButton('Restore');

  await app.expectText('Apply by hand');
  expect(await listLines(admin)).toMatchObject([{status: 'open'}]);
});

test('Home leads to the waiting deposits', async ({app}) => {
  await importDeposit(admin);
  await app.signIn(admin);

  await app.tapText('1 deposit to confirm');

  await app.expectText('₹2,360.00 to confirm');
});

test('a deposit whose remainder is ignored says how much', async ({app}) => {
  const {number} = await createInvoice(admin, {clientId: client.id});
  const line = await importDeposit(admin, {narration: number, amount: '2860'});
  await confirmLine(admin, line);
  await openDeposits(app);

  await app.tapText(client.name);
  await app.tapText('Ignore the ₹500.00 left over');
  await app.tapFilter('Ignored');

  await app.expectText('₹500.00 ignored');
});
