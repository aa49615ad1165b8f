import {createAdmin, generateEmail} from '../support/accounts.js';
import {
  applyReceipt,
  issueFeeInvoice,
  recordAdvance,
  recordExcess,
} from '../support/advances.js';
import {createFeeInvoices, importDeposit, UTR} from '../support/bank.js';
import {createClient, recordPayment} from '../support/billing.js';
import {markFiled} from '../support/gstReturns.js';
import {getBalance, PAYMENT_DETAILS} from '../support/paymentLinks.js';
import {watchFirstRender} from './support/firstRender.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseDate,
  chooseMenuAction,
  confirmIssue,
  dropNextResponse,
  expectAlert,
  expectAmountRow,
  openInvoice,
  readSharedPdf,
  startInvoice,
  typeLine,
} from './support/invoiceSteps.js';
import {openReceipts} from './support/navigationSteps.js';

let admin;
let client;

test.beforeEach(async ({server}) => {
  admin = await createAdmin(server, PAYMENT_DETAILS);
  client = await createClient(admin, {
    tdsRate: 10,
    email: generateEmail('client'),
  });
});

async function signInToReceipts(app) {
  await app.signIn(admin);
  await openReceipts(app);
}

const chooseKind = (app, name) =>
  app.page.getByRole('radio', {name, exact: true}).click();

test('an advance is recorded, and its voucher shared', async ({app, page}) => {
  await signInToReceipts(app);
  await app.getButton('Record payment').first().click();
  await page.getByRole('radio', {name: client.name}).click();
  await app.fillField('Total received', '1,08,000');
  await app.tapButton('Save payment');
  await expectAlert(app, 'Say what this money is.');

  await chooseKind(app, 'Advance');
  await app.tapButton('Use their usual 10%: ₹10,000.00');
  await expectAmountRow(app, 'CGST 9%', '₹9,000.00');
  await app.expectAccessible();
  await app.tapButton('Save payment');
  await expectAmountRow(app, 'Left to apply', '₹1,18,000.00');
  await app.tapButton('Share PDF');

  expect((await readSharedPdf(app)).text).toContain('RV/26-27/0001');
});

test('Issue offers an advance, and then proposes the rest of the TDS', async ({
  app,
}) => {
  const advance = await recordAdvance(admin, client);
  await applyReceipt(
    admin,
    advance,
    await issueFeeInvoice(admin, client, 30_000, '2026-11-20'),
    35_400,
  );
  await startInvoice(app, admin, client);
  await typeLine(app, {price: '100000'});

  await confirmIssue(app);
  await app.expectText('Apply ₹82,600.00 to this invoice?');
  await app.expectAccessible();
  await app.tapDialogButton('Apply');
  await app.expectText('₹1,53,400.00');
  await app.tapButton('Record payment');

  await expect(app.getField('TDS deducted')).toHaveValue('13,000.00');
});

test('an advance is applied, unapplied and refunded', async ({app}) => {
  await recordAdvance(admin, client);
  await issueFeeInvoice(admin, client, 30_000, '2026-11-20');
  await markFiled(admin, {month: '2026-11'});
  const expectShownTogether = await watchFirstRender(app.page, 'Left to apply');
  await app.signIn(admin);
  await app.tapText('1 receipt to apply');
  await app.tapText('Advance: ₹1,18,000.00 left');
  await app.expectText('Receipt voucher');
  await expectShownTogether(['Receipt voucher', 'Details']);

  await app.tapButton('Apply');
  await app.expectText(
    'GSTR-1 for November 2026 is filed, so this goes in the return for December 2026.',
  );
  await app.expectAccessible();
  await app.tapButton('Apply to invoice');
  await app.tapButton('Actions for the payment of ₹32,400.00');
  await app.tapText('Unapply');
  await app.tapDialogButton('Unapply');
  await expectAmountRow(app, 'Left to apply', '₹1,18,000.00');
  await app.tapButton('Refund');
  await app.tapButton('Save refund');

  await app.expectText('RF/26-27/0001');
  await expectAmountRow(app, 'Left to apply', '₹10,000.00');
});

test('a payment above the balance leads to the whole transfer', async ({
  app,
}) => {
  await openInvoice(app, admin, await issueFeeInvoice(admin, client, 1000));
  await app.tapButton('Record payment');
  await app.fillField('Amount received', '2,000');
  await app.tapButton('Save payment');

  await app.tapButton('Record the whole transfer');
  await chooseKind(app, 'Excess');
  await app.expectAccessible();
  await app.tapButton('Save payment');

  await expectAmountRow(app, 'Left to apply', '₹820.00');
});

test('a known reference on another invoice is queried', async ({app}) => {
  await recordPayment(admin, await issueFeeInvoice(admin, client, 1000), {
    reference: UTR,
  });
  await openInvoice(app, admin, await issueFeeInvoice(admin, client, 2000));
  await app.tapButton('Record payment');
  await app.page.getByRole('textbox', {name: 'Reference'}).fill(UTR);
  await chooseDate(app, 'Received on', '5 January 2027');
  await app.tapButton('Save payment');

  await app.tapDialogButton('Same transfer');
  await app.tapDialogButton('Keep the date');

  await app.expectText('₹2,160.00 recorded');
});

test('a deposit corrects the receipt that it differs from', async ({app}) => {
  const [invoice] = await createFeeInvoices(admin, client, [41_667, 41_667]);
  await recordPayment(admin, invoice, {
    amount: '45000.30',
    tds: '4166.70',
    reference: UTR,
  });
  await importDeposit(admin, {amount: '45000'});
  await app.signIn(admin);
  await app.tapText('1 deposit to confirm');
  await app.tapText('Already recorded');

  await app.tapButton('Correct receipt');
  await app.expectText('+ ₹4,167.00 TDS');
  await app.tapButton('Save correction');

  await app.expectText('Every deposit is accounted for.');
  expect(await getBalance(admin, invoice)).toBe('0.00');
});

test('correcting excess money leaves it on account', async ({app}) => {
  await recordExcess(admin, client);
  await issueFeeInvoice(admin, client, 30_000);
  await signInToReceipts(app);
  await app.tapText('₹5,000.00 left');
  await chooseMenuAction(app, 'Correct receipt');

  await app.fillField('Total received', '5,500');
  await app.tapButton('Save correction');

  await expectAmountRow(app, 'Left to apply', '₹5,500.00');
});

test('an edited retry after a lost response shows what was saved', async ({
  app,
}) => {
  const invoice = await issueFeeInvoice(admin, client, 1000);
  await openInvoice(app, admin, invoice);
  await chooseMenuAction(app, 'Write off balance');
  await app.fillField('Amount', '100');
  await app.fillField('Reason', 'Bank fee');
  await dropNextResponse(app, 'POST', '**/write-off');
  await app.tapButton('Write off');
  await expectAlert(app, 'may already be saved');

  await app.fillField('Reason', 'Their bank’s fee');
  await app.tapButton('Write off');

  await expect(
    app.page.getByText('₹100.00 on 7 Jan 2027 · Bank fee'),
  ).toBeVisible();
  expect(await getBalance(admin, invoice)).toBe('1080.00');
});
