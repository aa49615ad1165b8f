import {unzipSync} from 'fflate';
import {LUT_SETTINGS} from '../support/abroad.js';
import {
  closeMonth,
  fetchTallyFile,
  readPackUrl,
  recordVariedMonth,
} from '../support/accounting.js';
import {createAdmin, generateEmail} from '../support/accounts.js';
import {createDraft} from '../support/billing.js';
import {BUYERS, DATE, issueInvoiceTo} from '../support/gstReturns.js';
import {replayVouchers} from '../support/tallyReader.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseMenuAction,
  expectAlert,
  openInvoice,
} from './support/invoiceSteps.js';

async function openMonthEnd(app, account) {
  await app.signIn(account);
  await app.openMenuEntry('Month end');
}

async function confirmAction(app, label) {
  await app.tapButton(label);
  await app.tapDialogButton(label);
}

test('a varied month is checked, filed, packed and closed', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server, LUT_SETTINGS);
  await recordVariedMonth(admin);
  await createDraft(admin, {date: DATE});
  await openMonthEnd(app, admin);
  await app.expectText('1 receipt on account');
  await app.expectAccessible();

  await app.tapText('1 draft invoice');
  await app.tapText('Kaveri Organics');
  await chooseMenuAction(app, 'Delete draft');
  await app.tapDialogButton('Delete');
  await app.expectText('Drafts to clear');
  await app.tapButton('Back');
  await expect(app.getText('1 draft invoice')).toBeHidden();

  await app.tapText('GSTR-1 and 3B');
  await app.expectText('₹34,380.00');
  await confirmAction(app, 'Mark filed');
  await app.expectText('Filed and locked');
  await app.tapButton('Back');
  await app.tapButton('Share pack');
  const {base64} = await app.readLastShared();
  await confirmAction(app, 'Close month');

  await app.expectText(
    'No client’s balance up to 31 Dec 2026 can change until an admin reopens the month.',
  );
  const files = unzipSync(Buffer.from(base64, 'base64'));
  expect(replayVouchers([files['Tally/Vouchers.xml']]).ledgers).toMatchObject({
    'Output IGST': -36_000,
    'Output CGST': -1_701_000,
    'Output SGST': -1_701_000,
  });
});

test('a mailed link to the pack is revoked', async ({app, server}) => {
  const to = generateEmail('accountant');
  await openMonthEnd(app, await createAdmin(server));
  await app.tapButton('E-mail link');
  await app.fillField('Accountant’s e-mail', to);
  await app.tapDialogButton('Send e-mail');
  const url = await readPackUrl(server, to);

  await app.tapButton(`Revoke the link sent to ${to}`);
  await app.tapDialogButton('Revoke');

  await app.expectText('Link revoked');
  expect((await fetch(url)).status).toBe(410);
});

test("a client's ledger gets the accountant's name", async ({app, server}) => {
  const admin = await createAdmin(server);
  await issueInvoiceTo(admin, BUYERS.registered);
  await openMonthEnd(app, admin);
  await chooseMenuAction(app, 'Tally names');

  await app.tapText('Name a client’s ledger');
  await app.tapText('Kaveri Organics');
  await app.fillField('Name in Tally', 'Kaveri (Mysuru)');
  await app.tapDialogButton('Save');

  await app.expectText('Kaveri (Mysuru)');
  expect(replayVouchers([await fetchTallyFile(admin)]).ledgers).toMatchObject({
    'Kaveri (Mysuru)': 236_000,
  });
});

test('an admin reopens a month with a reason', async ({app, server}) => {
  const admin = await createAdmin(server);
  await closeMonth(admin);
  await openMonthEnd(app, admin);

  await app.tapButton('Reopen');
  await app.fillField('Reason', 'Missed a receipt');
  await app.tapDialogButton('Reopen');

  await app.expectText('December 2026 reopened');
});

test('an invoice of a closed month cannot be cancelled', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const invoice = await issueInvoiceTo(admin, BUYERS.registered);
  await closeMonth(admin);
  await openInvoice(app, admin, invoice);

  await chooseMenuAction(app, 'Cancel and edit');

  await app.expectText('December 2026 is closed');
});

test("a proforma's payment date says once that its month is closed", async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  await closeMonth(admin);
  await openInvoice(app, admin, await createDraft(admin));
  await app.tapButton('Proforma');
  await app.tapText('Money received');

  await page.getByRole('button', {name: 'Received on:'}).click();
  await app.fillField('Month', '2026-12');
  await app.tapButton('20 December 2026');
  await app.tapDialogButton('Done');

  await app.expectText(/^December 2026 is closed/);
  await expect(app.getText(/^The invoice takes the next number/)).toBeHidden();

  await app.tapDialogButton('Issue and record payment');
  await expectAlert(app, 'December 2026 is closed');
  await expect(app.getText(/^December 2026 is closed/)).toHaveCount(1);
});
