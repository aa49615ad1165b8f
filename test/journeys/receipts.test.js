import {createAdmin} from '../support/accounts.js';
import {buildLine, createClient, recordPayment} from '../support/billing.js';
import {
  buildReceipt,
  createLakhInvoices,
  fetchBalances,
} from '../support/receipts.js';
import {expect, test} from './support/fixtures.js';
import {
  dropNextResponse,
  expectAlert,
  expectAmountRow,
  openInvoice,
  readSharedPdf,
} from './support/invoiceSteps.js';

/** Three invoices of ₹1,18,000, oldest first. */
async function createDebtor(server, clientFields = {tdsRate: 10}) {
  const admin = await createAdmin(server);
  const client = await createClient(admin, clientFields);
  const invoices = await createLakhInvoices(admin, client, [
    '2026-10-01',
    '2026-11-01',
    '2026-12-01',
  ]);
  return {admin, invoices};
}

async function openReceipt(app, admin) {
  await app.signIn(admin);
  await app.openMenuEntry('Receivables');
  await app.tapButton('Record payment');
  await app.page.getByRole('radio', {name: 'Kaveri Organics'}).click();
}

test('a full payment less the usual TDS takes two taps', async ({
  app,
  server,
}) => {
  const {admin, invoices} = await createDebtor(server);
  await openInvoice(app, admin, invoices[0]);

  await app.tapButton('Record payment');
  await app.expectAccessible();
  await app.tapButton('Save payment');

  await app.expectText('+ ₹10,000.00 TDS');
  expect(await fetchBalances(admin, [invoices[0]])).toEqual(['0.00']);
});

test('a second instalment proposes no second deduction', async ({
  app,
  server,
}) => {
  const {admin, invoices} = await createDebtor(server);
  await recordPayment(admin, invoices[0], {amount: 50_000, tds: 10_000});
  await openInvoice(app, admin, invoices[0]);

  await app.tapButton('Record payment');

  await expect(app.getField('Amount received')).toHaveValue('58,000.00');
  await expect(app.getField('TDS deducted')).toHaveValue('0.00');
});

test('a credit note lowers the proposed TDS', async ({app, server}) => {
  const {admin, invoices} = await createDebtor(server);
  await admin.post(`/invoices/${invoices[0].id}/credit-notes`, {
    date: invoices[0].date,
    reason: 'Overcharged',
    lines: [buildLine({qty: 1, unitPrice: 2000})],
  });
  await openInvoice(app, admin, invoices[0]);

  await app.tapButton('Record payment');

  await expect(app.getField('TDS deducted')).toHaveValue('9,800.00');
});

test('TDS added for a client without a rate lowers the amount', async ({
  app,
  server,
}) => {
  const {admin, invoices} = await createDebtor(server, {});
  await openInvoice(app, admin, invoices[0]);

  await app.tapButton('Record payment');
  await app.tapButton('Add TDS');
  await app.getField('TDS deducted').pressSequentially('2,000');

  await expect(app.getField('Amount received')).toHaveValue('1,16,000.00');
});

test('a transfer is spread oldest first', async ({app, server}) => {
  const {admin, invoices} = await createDebtor(server);
  await openReceipt(app, admin);

  await app.fillField('Total received', '1,62,000');
  await app.expectText('₹59,000.00 left');
  await app.expectAccessible();
  await app.tapButton('Save payment');

  await app.expectText('₹1,62,000.00 recorded');
  expect(await fetchBalances(admin, invoices)).toEqual([
    '0.00',
    '59000.00',
    '118000.00',
  ]);
});

test('a transfer’s shares can be adjusted', async ({app, server}) => {
  const {admin, invoices} = await createDebtor(server);
  await openReceipt(app, admin);
  await app.fillField('Total received', '1,08,000');

  await app.tapText(invoices[0].number);
  await app.fillField('Amount received', '54,000');
  await app.tapDialogButton('Done');
  await app.expectText('₹54,000.00 is not applied to an invoice yet.');
  await app.tapButton('Choose');
  await app.page.getByRole('checkbox', {name: invoices[2].number}).click();
  await app.tapDialogButton('Done');
  await app.tapButton('Save payment');

  await app.expectText('₹1,08,000.00 recorded');
  expect(await fetchBalances(admin, invoices)).toEqual([
    '59000.00',
    '118000.00',
    '59000.00',
  ]);
});

test('a share that a colleague’s payment overtook says what fits', async ({
  app,
  server,
}) => {
  const {admin, invoices} = await createDebtor(server);
  await openReceipt(app, admin);
  await app.fillField('Total received', '2,16,000');
  await recordPayment(admin, invoices[1], {amount: 100_000});

  await app.tapButton('Save payment');

  await expectAlert(app, 'This is more than the balance of ₹18,000.00.');
});

test('saving again after a lost response records the transfer once', async ({
  app,
  server,
}) => {
  const {admin, invoices} = await createDebtor(server, {});
  await openReceipt(app, admin);
  await app.fillField('Total received', '1,000');
  await dropNextResponse(app, 'POST', '**/receipts');
  await app.tapButton('Save payment');
  await expectAlert(app, 'Connect to issue');

  await app.tapButton('Save payment');

  await app.expectText('₹1,000.00 recorded');
  expect(await fetchBalances(admin, [invoices[0]])).toEqual(['117000.00']);
});

test('the TDS report leads to a statement that can be shared', async ({
  app,
  server,
}) => {
  const {admin, invoices} = await createDebtor(server);
  await admin.post('/receipts', buildReceipt(invoices.slice(0, 2)));
  await app.signIn(admin);
  await app.openMenuEntry('Reports');
  await app.tapTab('TDS');
  await app.expectText('Q4 26-27 · Jan–Mar');
  await app.expectAccessible();

  await app.tapText('Kaveri Organics');
  await expectAmountRow(app, 'Closing balance', '₹1,18,000.00');
  await app.expectAccessible();
  await app.tapButton('Share PDF');

  expect(await readSharedPdf(app)).toMatchObject({
    name: 'Statement-Kaveri-Organics-2027-01-01-to-2027-01-07.pdf',
    text: expect.stringContaining('TDS deducted −₹20,000.00'),
  });
});
