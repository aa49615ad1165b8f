import {createAdmin} from '../support/accounts.js';
import {
  buildLine,
  createClient,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {expect, test} from './support/fixtures.js';

let admin;
let overdueInvoice;
let currentInvoice;

test.beforeEach(async ({app, server}) => {
  admin = await createAdmin(server);
  overdueInvoice = await createInvoice(admin, {
    date: '2026-11-01',
    dueDate: '2026-12-01',
  });
  currentInvoice = await createInvoice(admin);
  await app.signIn(admin);
});

test("Home shows this month's revenue before tax", async ({page}) => {
  await expect(
    page.getByRole('button', {name: /^Revenue this month/}),
  ).toContainText('₹2,000.00');
});

test('an ageing bar opens its invoices', async ({app}) => {
  await app.openMenuEntry('Receivables');
  await app.expectText('All overdue');
  await app.expectAccessible();

  await app.tapText('31–60 days');

  await app.expectText(overdueInvoice.number);
  await expect(app.getText(currentInvoice.number)).toBeHidden();
});

test("a figure's invoices show the balances that add up to it", async ({
  app,
  page,
}) => {
  await recordPayment(admin, overdueInvoice, {amount: 360});
  await app.openMenuEntry('Receivables');

  await app.tapText('31–60 days');

  await app.expectText('Balance due by invoice');
  await expect(
    page.getByRole('button', {name: overdueInvoice.number}),
  ).toHaveText(/^Kaveri Organics₹2,000.00/);
});

test('the collected tile opens only the payments of this month', async ({
  app,
}) => {
  await recordPayment(admin, overdueInvoice, {amount: 300, date: '2026-12-31'});
  await recordPayment(admin, currentInvoice, {amount: 500});
  await app.openMenuEntry('Receivables');

  await app.tapText('Collected this month');

  await app.expectText('January 2027');
  await app.expectText('₹500.00');
  await expect(app.getText('₹300.00')).toBeHidden();
  await app.expectAccessible();
});

test('scrolling loads the clients after the first page', async ({
  app,
  page,
}) => {
  for (let index = 0; index < 50; index++) {
    await createInvoice(admin);
  }
  const client = await createClient(admin, {name: 'Smallest Debtor'});
  await createInvoice(admin, {
    clientId: client.id,
    lines: [buildLine({unitPrice: 1})],
  });
  await app.openMenuEntry('Receivables');
  await app.getText('31–60 days').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getText(client.name)).toBeVisible({timeout: 300});
  }).toPass();
});
