import {createAdmin} from '../support/accounts.js';
import {createInvoice, recordPayment} from '../support/billing.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseMenuAction,
  dropNextResponse,
  expectAlert,
  listDocuments,
  openInvoice,
} from './support/invoiceSteps.js';

async function submitPayment(app, amount) {
  await app.tapButton('Record payment');
  await app.fillField('Amount received', amount);
  await app.tapButton('Save payment');
}

test('acceptance 5: a payment above the remaining balance is rejected', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));

  await submitPayment(app, '1,000');
  await app.expectText('Partially paid');
  await app.expectText('₹1,360.00');
  await app.expectAccessible();
  await submitPayment(app, '1,500');

  await expectAlert(app, 'This is more than the balance of ₹1,360.00.');
  expect(await listDocuments(admin)).toMatchObject([
    {status: 'partially_paid', balance: '1360.00'},
  ]);
});

test('a full payment takes two taps', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));

  await app.tapButton('Record payment');
  await app.tapButton('Save payment');

  await app.expectText('Paid');
  await expect(app.getButton('Record payment')).toHaveCount(0);
});

test('voiding a payment restores the balance', async ({app, server}) => {
  const admin = await createAdmin(server);
  const invoice = await createInvoice(admin);
  await recordPayment(admin, invoice);
  await openInvoice(app, admin, invoice);

  await app.tapButton('Actions for the payment of ₹2,360.00');
  await app.tapText('Void payment');
  await app.fillField('Reason', 'Cheque bounced');
  await app.tapButton('Void payment');

  await app.expectText('Voided');
  await app.expectText('Cheque bounced');
  expect(await listDocuments(admin)).toMatchObject([{balance: '2360.00'}]);
});

test('a payment blocks cancelling its invoice', async ({app, server}) => {
  const admin = await createAdmin(server);
  const invoice = await createInvoice(admin);
  await recordPayment(admin, invoice);
  await openInvoice(app, admin, invoice);

  await chooseMenuAction(app, 'Cancel invoice');

  await app.expectText(
    'Void or unapply the payments on INV/26-27/0001 before cancelling it.',
  );
});

test('Record payment says "Connect to issue" offline', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));
  await app.setOffline(true);

  await app.tapButton('Record payment');

  await app.expectText('Connect to issue');
});

test('a payment retried after a lost response is recorded once', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));
  await dropNextResponse(app, 'POST', '**/payments');
  await submitPayment(app, '1000');
  await expectAlert(app, 'may already be saved');

  await app.tapButton('Save payment');

  await app.expectText('₹1,000.00 recorded');
  expect((await admin.get('/payments')).items).toHaveLength(1);
});
