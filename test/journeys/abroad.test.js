import {
  buildFeeLines,
  createExportInvoice,
  GERMAN_CLIENT,
  LUT_NUMBER,
  LUT_SETTINGS,
  REMITTANCE,
  SEZ_CLIENT,
  US_CLIENT,
  USD_RATE,
} from '../support/abroad.js';
import {createAdmin} from '../support/accounts.js';
import {importDeposit} from '../support/bank.js';
import {createClient, recordPayment} from '../support/billing.js';
import {createAcceptedQuote} from '../support/quotes.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseMenuAction,
  confirmIssue,
  expectAmountRow,
  listDocuments,
  startInvoice,
  typeLine,
} from './support/invoiceSteps.js';
import {openBankDeposits} from './support/navigationSteps.js';

// Either side of midnight in India, so that GSTR-1 opens on the month just billed.
const END_OF_DECEMBER = '2026-12-31T18:20:00.000Z';
const START_OF_JANUARY = '2026-12-31T18:31:00.000Z';

const SUPPLIES = [
  {
    name: 'a USD export under an LUT',
    client: US_CLIENT,
    taxOption: 'Export under LUT: no GST',
    invoiceFields: {'Exchange rate': USD_RATE},
    receiptFields: {'Rupees received': '220378', 'Bank charges': '2372'},
    total: '$2,500.00',
    expectedUpload: {
      exp: [{exp_typ: 'WOPAY', inv: [{val: 221081.25}]}],
      cdnur: [{typ: 'EXPWOP', val: 221081.25}],
    },
  },
  {
    name: 'a EUR export with IGST borne',
    client: GERMAN_CLIENT,
    taxOption: 'Export with IGST, paid by you',
    invoiceFields: {'Exchange rate': '100'},
    receiptFields: {'Rupees received': '249000'},
    total: '€2,500.00',
    expectedUpload: {
      exp: [{exp_typ: 'WPAY', inv: [{itms: [{txval: 250000, iamt: 45000}]}]}],
      cdnur: [{typ: 'EXPWP'}],
    },
  },
  {
    name: 'a supply to an SEZ in the same state',
    client: SEZ_CLIENT,
    taxOption: 'SEZ supply with IGST, billed to the client',
    invoiceFields: {},
    receiptFields: {},
    total: '₹2,950.00',
    expectedUpload: {
      b2b: [{inv: [{inv_typ: 'SEWP', itms: [{itm_det: {iamt: 450}}]}]}],
      cdnr: [{nt: [{inv_typ: 'SEWP'}]}],
    },
  },
];

async function fillFields(app, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await app.fillField(label, value);
  }
}

async function invoiceProposal(app, {client, taxOption, invoiceFields}) {
  await app.openMenuEntry('Proposals');
  await app.tapText(client.name);
  await app.tapButton('Convert to invoice');
  await app.tapButton('Edit');
  await app.chooseOption('GST', taxOption);
  await fillFields(app, invoiceFields);
  await confirmIssue(app);
}

async function payInvoice(app, {receiptFields}) {
  await app.tapButton('Record payment');
  await fillFields(app, receiptFields);
  await app.tapButton('Save payment');
  await expect(app.getButton('Save payment')).toBeHidden();
}

async function creditInvoice(app, {total}) {
  await chooseMenuAction(app, 'Issue credit note');
  await app.tapFilter('Billed in error');
  await app.tapButton(`Issue for ${total}`);
  await app.expectText('CN/26-27/0001');
}

async function exportReturn(app) {
  await app.setTime(START_OF_JANUARY);
  await app.openApp();
  await app.openMenuEntry('Month end');
  await app.tapText('GSTR-1 and 3B');
  await app.tapButton('Export');
  await app.tapText('JSON for the GST portal');
  return JSON.parse(Buffer.from((await app.readLastShared()).base64, 'base64'));
}

for (const supply of SUPPLIES) {
  test(`${supply.name} goes from proposal to receipt, credit note and GSTR-1`, async ({
    app,
    server,
  }) => {
    await app.setTime(END_OF_DECEMBER);
    const admin = await createAdmin(server, LUT_SETTINGS);
    const {id: clientId} = await createClient(admin, supply.client);
    await createAcceptedQuote(admin, {
      clientId,
      date: '2026-12-31',
      lines: buildFeeLines(2500),
    });
    await app.signIn(admin);

    await invoiceProposal(app, supply);
    await payInvoice(app, supply);
    await creditInvoice(app, supply);

    expect(await exportReturn(app)).toMatchObject(supply.expectedUpload);
  });
}

test('a client abroad is offered the currency of their country', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await app.signIn(admin);
  await app.openMenuEntry('Clients');
  await app.getButton('New client').first().click();

  await app.fillField('Client name', GERMAN_CLIENT.name);
  await app.tapText('More options');
  await app.tapFilter('Abroad');
  await app.chooseOption('Country', 'Germany');
  await app.tapButton('Save client');

  await expect
    .poll(async () => (await admin.get('/clients')).items)
    .toMatchObject([{gstCategory: 'overseas', country: 'DE', currency: 'EUR'}]);
});

test('an export without an LUT leads to Settings and back', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await startInvoice(app, admin, await createClient(admin, US_CLIENT));

  await app.tapButton('Add the LUT');
  await app.fillField('LUT for 26-27', LUT_NUMBER);
  await app.tapButton('Save');

  await expect(app.getField('Exchange rate')).toBeVisible();
  await expect(app.getButton('Add the LUT')).toBeHidden();
  await app.expectAccessible();
});

test('a rate far from the last one is queried', async ({app, server}) => {
  const admin = await createAdmin(server, LUT_SETTINGS);
  await createExportInvoice(admin);
  await startInvoice(app, admin, US_CLIENT);
  await app.expectText('Last used: ₹88.4325, on 7 Jan 2027');
  await app.fillField('Exchange rate', '8.84');
  await typeLine(app);

  await app.tapButton('Issue');
  await app.tapDialogButton('Correct it');

  expect(await listDocuments(admin)).toHaveLength(1);
});

test('an inward remittance opens the receipt form with its rupees', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server, LUT_SETTINGS);
  await createExportInvoice(admin);
  await importDeposit(admin, {
    narration: 'INW REMIT 0701I27012345',
    amount: '220378.00',
  });
  await app.signIn(admin);
  await openBankDeposits(app);
  await app.tapText('Possible match');
  await app.tapFilter(US_CLIENT.name);

  await app.tapButton('Check the amounts');
  await app.fillField('Bank charges', '2372');
  await expectAmountRow(app, 'Exchange gain', '₹1,668.75');
  await app.expectAccessible();
  await app.tapButton('Confirm payment');

  await expect
    .poll(() => listDocuments(admin))
    .toMatchObject([{status: 'paid'}]);
});

test('a certificate is added to a remittance from the Exports report', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server, LUT_SETTINGS);
  await recordPayment(admin, await createExportInvoice(admin), {
    amount: 2500,
    ...REMITTANCE,
  });
  await app.signIn(admin);
  await app.openMenuEntry('Reports');
  await app.tapTab('Exports');
  await app.page.getByText('No certificate').first().click();

  await app.tapButton('Add certificate');
  await app.fillField('Certificate number', 'FIRA-1');
  await app.tapDialogButton('Save');

  await app.expectText('FIRA-1');
});
