import {createAdmin, generateEmail} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {
  ACK_NUMBER,
  buildResultRows,
  BUSINESS_CLIENT,
  E_INVOICE_SETTINGS,
} from '../support/eInvoices.js';
import {buildXlsx} from '../support/spreadsheets.js';
import {logApprovedTime} from '../support/timeBilling.js';
import {createProject} from '../support/work.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseMenuAction,
  readSharedPdf,
  startInvoice,
  typeLine,
} from './support/invoiceSteps.js';

async function importResult(app, buffer) {
  const chooserOpened = app.page.waitForEvent('filechooser');
  await app.tapButton('Import result');
  await (
    await chooserOpened
  ).setFiles({
    name: 'result.xlsx',
    mimeType: 'application/octet-stream',
    buffer,
  });
}

test('an invoice gets its IRN through the portal’s files, and is then mailed', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server, E_INVOICE_SETTINGS);
  const client = await createClient(admin, {
    ...BUSINESS_CLIENT,
    email: generateEmail('client'),
    billingAddress: '12 Sayyaji Rao Road\nMysuru 570001',
    city: null,
    pinCode: null,
  });
  const countMails = () =>
    server.mailbox.messages.filter(({to}) => to === client.email).length;
  await startInvoice(app, admin, client);
  await typeLine(app, {hsnSac: null});

  await app.tapButton('Issue');
  await expect(app.getField('City')).toHaveValue('Mysuru');
  await app.tapDialogButton('Save');
  await expect(app.getField('PIN code')).toHaveValue('570001');
  await app.tapDialogButton('Save');
  await app.fillField('HSN or SAC code', '9983');
  await app.tapDialogButton('Add code');
  await app.expectText('An e-invoice needs a code of 6 or 8 digits.');
  await app.fillField('HSN or SAC code', '998314');
  await app.tapDialogButton('Add code');
  await app.tapButton('Issue invoice');
  await app.expectText('IRN pending');

  await app.tapButton('E-mail');
  await app.tapButton('Send e-mail');
  await app.expectText(`It goes to ${client.email} once the IRN is recorded`);

  await app.openApp();
  await app.tapText('1 document needs an IRN');
  await app.tapButton('Export');
  await app.expectAccessible();
  const entries = JSON.parse(
    Buffer.from((await app.readLastShared()).base64, 'base64'),
  );
  await importResult(
    app,
    buildXlsx({Sheet1: buildResultRows(entries, {issuer: 'NIC Sandbox'})}),
  );
  await app.expectText('Nothing was changed');
  expect(countMails()).toBe(0);

  const options = {IrnDt: '2027-01-06 11:00:00'};
  await importResult(
    app,
    buildXlsx({Sheet1: buildResultRows(entries, options)}),
  );
  await app.expectText('1 IRN recorded');
  await expect.poll(countMails).toBe(1);

  await app.openApp();
  await app.openMenuEntry('Invoices');
  await app.tapText('INV/26-27/0001');
  await app.expectText(ACK_NUMBER);
  await app.tapButton('Share');
  expect((await readSharedPdf(app)).text).toContain(ACK_NUMBER);

  await chooseMenuAction(app, 'Cancel invoice');
  await app.expectText('Too late to cancel');
  await app.page.getByRole('button', {name: /^Issue credit note/}).click();
  await app.expectText('New credit note');
});

test('To bill first asks for what the portal needs', async ({app, server}) => {
  const admin = await createAdmin(server, E_INVOICE_SETTINGS);
  const client = await createClient(admin, {...BUSINESS_CLIENT, city: null});
  const project = await createProject(admin, {
    clientId: client.id,
    hourlyRate: 2000,
  });
  await logApprovedTime({admin, project}, admin, [{date: '2026-12-15'}]);
  await app.signIn(admin);
  await app.getText(/ before tax$/).click();
  await app.tapButton('Create 1 draft');

  await app.tapButton('Issue and e-mail 1 invoice');
  await app.fillField('City', 'Mysuru');
  await app.tapDialogButton('Save');
  await app.fillField('HSN or SAC code', '9983');
  await app.tapDialogButton('Add code');
  await app.expectText('An e-invoice needs a code of 6 or 8 digits.');
  await app.fillField('HSN or SAC code', '998314');
  await app.tapDialogButton('Add code');
  await app.tapDialogButton('Issue and e-mail');

  await app.expectText('1 invoice issued.');
});
