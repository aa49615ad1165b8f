import {createAdmin} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {
  createLink,
  getBalance,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {START_TIME} from '../support/server.js';
import {expect, test} from './support/fixtures.js';

let admin;
let invoice;
let link;

test.beforeEach(async ({server}) => {
  server.clock.setTime(START_TIME);
  admin = await createAdmin(server, PAYMENT_DETAILS);
  invoice = await createInvoice(admin);
  link = await createLink(admin, invoice);
});

async function openInvoice(app) {
  await app.signIn(admin);
  await app.openMenuEntry('Invoices');
  await app.tapText(invoice.number);
}

test('a manager shares the link from the invoice', async ({app}) => {
  await openInvoice(app);

  await app.tapButton('Pay link');

  expect((await app.readLastShared()).message).toContain(link.url);
});

test('a refused link says why', async ({app, page}) => {
  await admin.patch('/organisation', {upiId: null, bankAccountNumber: null});
  await openInvoice(app);

  await app.tapButton('Pay link');

  await expect(page.getByText(/UPI ID or bank details/)).toBeVisible();
});

test('a report reaches an open Home and is confirmed', async ({app}) => {
  await app.signIn(admin);
  await app.expectText('₹2,360.00');
  await submitReport(link, {amount: '1000'});

  await app.tapText('1 payment to confirm');
  await app.tapText('Reported');
  await app.expectAccessible();
  await app.tapButton('Confirm');
  await app.expectText('No payments are waiting to be confirmed.');
  await app.tapButton('Back');

  await app.expectText('₹1,360.00');
  await expect(app.getText('1 payment to confirm')).toBeHidden();
});

test('dismissing a report keeps the balance', async ({app}) => {
  await submitReport(link);
  await app.signIn(admin);

  await app.tapText('1 payment to confirm');
  await app.tapText('Reported');
  await app.tapButton('Dismiss');
  await app.tapDialogButton('Dismiss report');

  await app.expectText('No payments are waiting to be confirmed.');
  expect(await getBalance(admin, invoice)).toBe('2360.00');
});

test('Home leads to every waiting report', async ({app}) => {
  for (const amount of ['101', '102', '103', '104']) {
    await submitReport(link, {amount, reference: `UTR${amount}`});
  }
  await app.signIn(admin);

  await app.tapText('4 payments to confirm');

  await app.expectText('₹104.00');
  await app.expectAccessible();
});

test('a client corrects and reports a payment without script', async ({
  browser,
}) => {
  const page = await browser.newPage({javaScriptEnabled: false});
  const submitButton = page.getByRole('button', {name: 'Report payment'});
  await page.goto(link.url);
  await page.getByLabel('Amount paid').fill('23,600');
  await page.getByLabel('UTR or transaction ID').fill('UTR1001');
  await submitButton.click();
  await expect(page.getByText('more than the balance')).toBeInViewport();

  await page.getByLabel('Amount paid').fill('2,360');
  await submitButton.click();

  await expect(page.getByText('reference UTR1001')).toBeInViewport();
  await page.close();
});
