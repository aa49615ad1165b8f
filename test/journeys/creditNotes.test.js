import {createAdmin} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {
  createUnusedCredit,
  creditAmount,
  fetchDocument,
  writeOffBalance,
} from '../support/creditNotes.js';
import {watchFirstRender} from './support/firstRender.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseMenuAction,
  expectAlert,
  expectAmountRow,
  openInvoice,
  readSharedPdf,
} from './support/invoiceSteps.js';
import {openCreditNotes} from './support/navigationSteps.js';

async function openCreditNote(app, account, {number}) {
  await app.signIn(account);
  await openCreditNotes(app);
  await app.tapText(number);
}

test('a whole invoice is credited without typing', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));

  await chooseMenuAction(app, 'Issue credit note');
  await app.tapFilter('Billed in error');
  await app.tapButton('Issue for ₹2,360.00');
  await app.expectText('Where the credit went');
  await app.expectAccessible();
  await app.tapButton('Back');

  await app.expectText('Credited');
});

test('part of an invoice is credited from the list of notes', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const invoice = await createInvoice(admin);
  await app.signIn(admin);
  await openCreditNotes(app);

  await app.getButton('New credit note').first().click();
  await app.tapFilter(invoice.clientName);
  await app.fillField('Reason', 'One session was not held');
  await app.tapFilter('Part of it');
  await app.fillField('Quantity', '1');
  await expectAmountRow(app, 'New balance due', '₹1,180.00');
  await app.expectAccessible();
  await app.tapButton('Issue for ₹1,180.00');

  await app.expectText('CN/26-27/0001');
  expect(await fetchDocument(admin, invoice)).toMatchObject({
    balance: '1180.00',
  });
});

test('too large a credit names the amount that fits', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));

  await chooseMenuAction(app, 'Issue credit note');
  await app.tapFilter('Discount');
  await app.tapFilter('Part of it');
  await app.fillField('Quantity', '3');
  await app.tapButton('Issue');

  await expectAlert(app, 'at most ₹2,000.00 before tax');
});

test("a note's PDF names its invoice", async ({app, server}) => {
  const admin = await createAdmin(server);
  await openCreditNote(app, admin, await createUnusedCredit(admin));

  await app.tapButton('Share');

  expect((await readSharedPdf(app)).text).toContain('INV/26-27/0001');
});

test('credit owed is applied to another invoice', async ({app, server}) => {
  const admin = await createAdmin(server);
  const note = await createUnusedCredit(admin);
  const invoice = await createInvoice(admin, {
    clientId: note.clientId,
    discount: 1000,
  });
  await openCreditNote(app, admin, note);

  await app.tapButton('Apply credit');
  await app.chooseOption('Invoice', invoice.number);
  await app.tapButton('Apply to invoice');

  await app.expectText('Credit applied');
  expect(await fetchDocument(admin, invoice)).toMatchObject({balance: '0.00'});
});

test('credit owed says when no invoice can take it', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openCreditNote(app, admin, await createUnusedCredit(admin));

  await app.tapButton('Apply credit');

  await app.expectText(/^This client has no unpaid invoice/);
});

test('credit owed is refunded', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openCreditNote(app, admin, await createUnusedCredit(admin));

  await app.tapButton('Refund');
  await app.tapButton('Save refund');

  await app.expectText('Settled');
});

test('cancelling a note restores the balance', async ({app, server}) => {
  const admin = await createAdmin(server);
  const invoice = await createInvoice(admin);
  const expectShownTogether = await watchFirstRender(app.page, 'Preview');
  await openCreditNote(app, admin, await creditAmount(admin, invoice, 500));
  await app.expectText('Where the credit went');
  await expectShownTogether(['Where the credit went', 'Details']);

  await chooseMenuAction(app, 'Cancel credit note');
  await app.tapButton('Cancel note');

  await app.expectText('CN/26-27/0001 cancelled');
  expect(await fetchDocument(admin, invoice)).toMatchObject({
    balance: '2360.00',
  });
});

test('an admin writes off a balance', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));

  await chooseMenuAction(app, 'Write off balance');
  await app.fillField('Reason', 'Client closed down');
  await app.tapButton('Write off');

  await expectAmountRow(app, 'Write-off', '−₹2,360.00');
});

test('undoing a write-off reopens the invoice', async ({app, server}) => {
  const admin = await createAdmin(server);
  const invoice = await createInvoice(admin);
  await writeOffBalance(admin, invoice, invoice.total);
  const expectShownTogether = await watchFirstRender(app.page, 'Preview');
  await openInvoice(app, admin, invoice);
  await app.expectText('Adjustments');
  await expectShownTogether(['Adjustments', 'Details']);

  await app.tapButton('Undo the write-off of ₹2,360.00');
  await app.fillField('Reason', 'They will pay after all');
  await app.tapButton('Undo');

  await expect(app.getButton('Record payment')).toBeVisible();
});
