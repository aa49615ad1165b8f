import {createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {expect, test} from './support/fixtures.js';
import {dropNextResponse, expectAlert} from './support/invoiceSteps.js';

const VALID_GSTIN = '27AAPFU0939F1ZV';
const MISTYPED_GSTIN = '27AAPFU0938F1ZV';

async function startNewClient(app, admin, gstin) {
  await app.signIn(admin);
  await app.openMenuEntry('Clients');
  await app.tapButton('Add a client');
  await app.fillField('Client name', 'Sahyadri Logistics');
  await app.fillField('GSTIN', gstin);
}

async function readSavedClient(app, admin) {
  await app.expectText('Client saved');
  return (await admin.get('/clients')).items[0];
}

test('a new client takes its state from the GSTIN', async ({app, server}) => {
  const admin = await createAdmin(server);
  await startNewClient(app, admin, '27 aapfu 0939f 1zv');

  await app.tapButton('Save client');

  expect(await readSavedClient(app, admin)).toMatchObject({
    gstin: VALID_GSTIN,
    stateCode: '27',
  });
  await app.expectText('Balance due');
});

test('a mistyped GSTIN is saved once confirmed', async ({app, server}) => {
  const admin = await createAdmin(server);
  await startNewClient(app, admin, MISTYPED_GSTIN);

  await app.tapButton('Save client');
  await app.expectText('This looks mistyped. Keep it?');
  await app.tapDialogButton('Keep it');

  expect((await readSavedClient(app, admin)).gstin).toBe(MISTYPED_GSTIN);
});

test('a mistyped GSTIN can be corrected before saving', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await startNewClient(app, admin, MISTYPED_GSTIN);
  await app.tapButton('Save client');

  await app.tapDialogButton('Correct it');
  await app.fillField('GSTIN', VALID_GSTIN);
  await app.tapButton('Save client');

  expect((await readSavedClient(app, admin)).gstin).toBe(VALID_GSTIN);
});

test('invalid client fields show errors and keep their text', async ({
  app,
  page,
  server,
}) => {
  await startNewClient(app, await createAdmin(server), VALID_GSTIN);
  await app.chooseOption('State', 'Kerala');
  await app.fillField('E-mail', 'accounts@');
  await app.fillField('Phone', '12345');

  await app.tapButton('Save client');

  await expect(page.getByRole('alert')).toHaveText([
    'The first two digits of this GSTIN do not match the state.',
    'Enter an e-mail address like name@company.in.',
    'Enter one phone number, like 98765 43210.',
  ]);
  await expect(app.getField('Phone')).toHaveValue('12345');
  await app.expectAccessible();
});

test('leaving an unsaved client asks first', async ({app, server}) => {
  await startNewClient(app, await createAdmin(server), VALID_GSTIN);

  await app.tapButton('Back');
  await app.tapDialogButton('Keep editing');

  await expect(app.getField('GSTIN')).toHaveValue(VALID_GSTIN);
});

test('a save that failed offline succeeds after reconnecting', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await startNewClient(app, admin, VALID_GSTIN);
  await app.setOffline(true);
  await app.tapButton('Save client');
  await app.expectText('You are offline. Connect and try again.');

  await app.setOffline(false);
  await app.tapButton('Save client');

  expect((await readSavedClient(app, admin)).name).toBe('Sahyadri Logistics');
});

test('an edit keeps a concurrent change to another field', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const client = await createClient(admin);
  await app.signIn(admin);
  await app.openMenuEntry('Clients');
  await app.tapText(client.name);
  await app.tapButton('Edit client');
  await app.fillField('Phone', '98450 12345');
  await admin.patch(`/clients/${client.id}`, {contactName: 'Lata Menon'});

  await app.tapButton('Save client');
  await app.saveWithChange('Lata Menon');

  expect(await readSavedClient(app, admin)).toMatchObject({
    phone: '+919845012345',
    contactName: 'Lata Menon',
  });
});

test('an edit after a lost response updates the same client', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await startNewClient(app, admin, VALID_GSTIN);
  await dropNextResponse(app, 'POST', '**/clients');
  await app.tapButton('Save client');
  await expectAlert(app, 'The server did not answer.');

  await app.fillField('Client name', 'Sahyadri Freight');
  await app.tapButton('Save client');

  await app.expectText('Client saved');
  expect((await admin.get('/clients')).items).toMatchObject([
    {name: 'Sahyadri Freight'},
  ]);
});

test('a branch with the same GSTIN is saved once confirmed', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await startNewClient(app, admin, VALID_GSTIN);
  await createClient(admin, {
    name: 'Head office',
    gstin: VALID_GSTIN,
    stateCode: '27',
  });

  await app.tapButton('Save client');
  await app.expectText('“Head office” has the same GSTIN.');
  await app.tapDialogButton('Save as a separate client');

  await app.expectText('Client saved');
  expect((await admin.get('/clients')).items).toHaveLength(2);
});

test("an invoice's new client can be an archived one of that name", async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const {id} = await createClient(admin, {
    name: 'Acme Pvt. Ltd.',
    archived: true,
  });
  await app.signIn(admin);
  await app.openMenuEntry('Invoices');
  await app.getButton('New invoice').first().click();
  await app.page.getByRole('button', {name: /^Client:/}).click();
  await app.tapDialogButton('New client');
  await app.fillField('Client name', 'ACME pvt ltd');
  await app.fillField('GSTIN', VALID_GSTIN);

  await app.tapButton('Save client');
  await app.tapDialogButton('Restore and use that client');

  await app.expectText('Acme Pvt. Ltd.');
  expect((await admin.get('/clients')).items).toMatchObject([
    {id, archived: false},
  ]);
});

test("renaming a client to another's name asks first", async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await createClient(admin, {name: 'Acme'});
  await createClient(admin, {name: 'Bela'});
  await app.signIn(admin);
  await app.openMenuEntry('Clients');
  await app.tapText('Bela');
  await app.tapButton('Edit client');
  await app.fillField('Client name', 'Acme');

  await app.tapButton('Save client');

  await app.expectText('“Acme” has the same name.');
});
