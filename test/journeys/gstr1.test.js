import {unzipSync} from 'fflate';
import {addMember, createAdmin} from '../support/accounts.js';
import {createClient, createDraft, recordPayment} from '../support/billing.js';
import {
  BUYERS,
  DATE,
  getUpload,
  issueCreditNote,
  issueInvoiceTo,
  markFiled,
  MISTYPED_GSTIN,
  supplyCode,
} from '../support/gstReturns.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseMenuAction,
  expectAmountRow,
  openInvoice,
  startInvoice,
  typeLine,
} from './support/invoiceSteps.js';
import {openCreditNotes, openGstr1} from './support/navigationSteps.js';

const getPartialText = (app, text) =>
  app.page.getByText(text).filter({visible: true});

async function openReturn(app, account) {
  await app.signIn(account);
  await openGstr1(app);
}

async function openBilledReturn(
  app,
  server,
  buyer = BUYERS.registered,
  lines = [{}],
) {
  const admin = await createAdmin(server);
  await issueInvoiceTo(admin, buyer, lines);
  await openReturn(app, admin);
  return admin;
}

async function exportReturn(app, format) {
  await app.tapButton('Export');
  await app.tapText(format);
  const {name, base64} = await app.readLastShared();
  return {name, bytes: Buffer.from(base64, 'base64')};
}

async function confirmFiling(app) {
  await app.tapButton('Mark filed');
  await app.tapDialogButton('Mark filed');
}

test('last month is exported as the upload JSON', async ({app, server}) => {
  const admin = await openBilledReturn(app, server);
  await app.expectText('Tax ₹360.00');
  await app.expectAccessible();

  const {name, bytes} = await exportReturn(app, 'JSON for the GST portal');

  expect(name).toBe('GSTR1-2026-12.json');
  expect(JSON.parse(bytes)).toEqual(await getUpload(admin));
});

test('a quarter is exported as CSV files', async ({app, server}) => {
  await openBilledReturn(app, server);
  await app.tapTab('Quarterly');

  const {name, bytes} = await exportReturn(
    app,
    'CSV files for the offline tool',
  );

  expect(name).toBe('GSTR1-2026-10-to-2026-12.zip');
  expect(Object.keys(unzipSync(bytes))).toEqual([
    'b2b.csv',
    'hsn(b2b).csv',
    'docs.csv',
  ]);
});

test("a quarterly filer exports the quarter's first month as an IFF", async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await issueInvoiceTo(admin, BUYERS.registered, [{}], {date: '2026-10-15'});
  await app.signIn(admin);
  await app.openMenuEntry('Settings');
  await app.tapTab('Company');
  await app.tapText('Company details');
  await app.tapFilter('Quarterly');
  await app.tapButton('Save');
  await app.expectText('Tax rates');
  await app.tapButton('Back');
  await app.tapText('GSTR-1 for Oct – Dec 2026');
  await app.expectText('Oct – Dec 2026');
  await app.tapTab('Monthly');
  await app.expectText('IFF');

  const {name} = await exportReturn(app, 'JSON for the GST portal');

  expect(name).toBe('IFF-2026-10.json');
});

test('Home keeps a quarter monthly after a change to quarterly filing', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await issueInvoiceTo(admin, BUYERS.registered);
  await markFiled(admin, {month: '2026-10'});
  await admin.patch('/organisation', {filingFrequency: 'quarterly'});

  await app.signIn(admin);

  await app.expectText('GSTR-1 for December 2026');
});

test('a missing HSN is supplied for the return, once a colleague’s is shown', async ({
  app,
  server,
}) => {
  const admin = await openBilledReturn(app, server, BUYERS.registered, [
    {hsnSac: null},
  ]);
  const {items} = await admin.get('/documents');

  await app.tapText('HSN or SAC is missing');
  await app.tapText('INV/26-27/0001 · line 1');
  await app.fillField('Code for line 1', '998314');
  await app.expectAccessible();
  await supplyCode(admin, items[0], '998311');
  await app.tapDialogButton('Save');
  await expect(getPartialText(app, 'the code 998311')).toBeVisible();
  await app.tapDialogButton('Save');
  await app.expectText('Ready to export');

  const {bytes} = await exportReturn(app, 'JSON for the GST portal');
  expect(JSON.parse(bytes).hsn.hsn_b2b).toMatchObject([{hsn_sc: '998314'}]);
});

test('a mistyped GSTIN leads to its client', async ({app, server}) => {
  await openBilledReturn(app, server, {gstin: MISTYPED_GSTIN});

  await app.tapText('Client’s GSTIN is mistyped');
  await app.expectAccessible();
  await app.tapButton('Edit Kaveri Organics');

  await expect(app.page.getByRole('textbox', {name: 'GSTIN'})).toHaveValue(
    MISTYPED_GSTIN,
  );
});

test('an admin marks a month filed and unlocks it', async ({app, server}) => {
  await openBilledReturn(app, server);

  await confirmFiling(app);
  await app.expectText('Filed and locked');
  await app.tapButton('Unlock');
  await app.tapDialogButton('Unlock');

  await app.expectText('December 2026 unlocked');
});

test('a manager is not offered Unlock', async ({app, server}) => {
  const admin = await createAdmin(server);
  await markFiled(admin);

  await openReturn(app, await addMember(server, admin, 'manager'));

  await app.expectText('Filed and locked');
  await expect(app.getButton('Unlock')).toHaveCount(0);
});

test('an invoice issued after the export stops Mark filed', async ({
  app,
  server,
}) => {
  const admin = await openBilledReturn(app, server);
  await exportReturn(app, 'JSON for the GST portal');
  await issueInvoiceTo(admin, BUYERS.registered);
  await app.tapButton('Back');
  await app.tapText('GSTR-1 and 3B');
  await app.expectText('Changed since the export');

  await confirmFiling(app);

  await expect(getPartialText(app, 'export it again')).toBeVisible();
});

test('the editor warns of a missing HSN until it is typed', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await startInvoice(app, admin, await createClient(admin));
  const warning = getPartialText(app, 'HSN or SAC is missing: line 1');

  await typeLine(app, {hsnSac: null});
  await expect(warning).toBeVisible();
  await app.page.getByRole('textbox', {name: /HSN/}).fill('9983 11');

  await expect(app.getText('The GST portal would refuse this')).toHaveCount(0);
});

test('a draft of a filed month cannot be issued', async ({app, server}) => {
  const admin = await createAdmin(server);
  await markFiled(admin);

  await openInvoice(app, admin, await createDraft(admin, {date: DATE}));

  await expect(
    getPartialText(app, 'GSTR-1 for December 2026 is filed.'),
  ).toBeVisible();
  await expect(app.getButton('Issue')).toBeDisabled();
});

test('a month with invoices and credit notes is filed from Home', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await issueCreditNote(admin, await issueInvoiceTo(admin, BUYERS.registered));
  await issueCreditNote(
    admin,
    await issueInvoiceTo(admin, BUYERS.unregisteredInterState, [{qty: 150}]),
  );
  await app.signIn(admin);

  await app.tapText('GSTR-1 for December 2026');
  await expectAmountRow(app, 'Taxable value', '₹1,50,000.00');
  await expectAmountRow(app, 'IGST', '₹26,820.00');
  await expectAmountRow(app, 'CGST', '₹90.00');
  await expectAmountRow(app, 'Total tax', '₹27,000.00');
  await confirmFiling(app);
  await app.expectText('Filed and locked');
  await app.tapButton('Back');

  await app.expectText('My tasks');
  await expect(app.getText('GSTR-1 for December 2026')).toBeHidden();
});

test('cancelling a paid invoice of a filed month names the return, not the payment', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const invoice = await issueInvoiceTo(admin, BUYERS.registered);
  await recordPayment(admin, invoice);
  await markFiled(admin);
  await openInvoice(app, admin, invoice);

  await chooseMenuAction(app, 'Cancel and edit');

  await app.expectText('GSTR-1 for December 2026 is filed');
});

test('the return leads to a draft dated in its month', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const draft = await createDraft(admin, {date: DATE});
  await openReturn(app, admin);

  await app.tapButton('See the draft');
  await app.tapText(draft.clientName);

  await expect(app.getButton('Issue')).toBeVisible();
});

test('a credit note of a filed month cannot be cancelled', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const note = await issueCreditNote(
    admin,
    await issueInvoiceTo(admin, BUYERS.registered),
  );
  await markFiled(admin);
  await app.signIn(admin);
  await openCreditNotes(app);
  await app.tapText(note.number);

  await chooseMenuAction(app, 'Cancel credit note');

  await app.expectText('GSTR-1 for December 2026 is filed');
});
