import {createAdmin} from '../support/accounts.js';
import {buildLine, createInvoice} from '../support/billing.js';
import {expect, test} from './support/fixtures.js';
import {chooseMenuAction, openInvoice} from './support/invoiceSteps.js';

const AMOUNT_LABEL = 'Amount received';
let admin;

test.beforeEach(async ({app, server}) => {
  admin = await createAdmin(server);
  const lines = [buildLine({qty: 1, unitPrice: '250000000'})];
  await openInvoice(app, admin, await createInvoice(admin, {lines}));
});

test('an amount is grouped until its field has focus', async ({app}) => {
  await app.tapButton('Record payment');
  const field = app.getField(AMOUNT_LABEL);
  await expect(field).toHaveValue('29,50,00,000.00');

  await field.focus();

  await expect(field).toHaveValue('295000000.00');
});

test('typing replaces the amount, which is grouped on blur', async ({app}) => {
  await app.tapButton('Record payment');
  const field = app.getField(AMOUNT_LABEL);

  await field.pressSequentially('118000');
  await field.blur();

  await expect(field).toHaveValue('1,18,000.00');
});

test('a pasted grouped amount is saved', async ({app}) => {
  await app.tapButton('Record payment');

  await app.fillField(AMOUNT_LABEL, '₹1,18,000.50');
  await app.tapDialogButton('Save payment');

  await expect
    .poll(async () => (await admin.get('/payments')).items)
    .toMatchObject([{amount: '118000.50'}]);
});

test("a credit note's price shows crores whole at 320 points", async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 640});
  await chooseMenuAction(app, 'credit note');
  await app.tapFilter('Part');

  const hiddenWidth = await page
    .getByRole('textbox', {name: /each/i})
    .evaluate(input => input.scrollWidth - input.clientWidth);

  expect(hiddenWidth).toBe(0);
});
