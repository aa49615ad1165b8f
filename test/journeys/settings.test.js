import {addMember, createAdmin, PASSWORD, signIn} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {PNG_BYTES, uploadFile} from '../support/media.js';
import {expect, test} from './support/fixtures.js';
import {
  openOrganisationSetting,
  openSettings,
} from './support/settingsSteps.js';

async function pickImage(app, buttonLabel) {
  const chooserOpened = app.page.waitForEvent('filechooser');
  await app.tapButton(buttonLabel);
  const chooser = await chooserOpened;
  await chooser.setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: PNG_BYTES,
  });
}

test('a member has no Company tab', async ({app, page, server}) => {
  const member = await addMember(server, await createAdmin(server), 'member');

  await openSettings(app, member, 'Profile');

  await expect(page.getByRole('tab')).toHaveText(['Profile', 'Devices']);
  await app.expectAccessible();
});

test('a wrong current password can be corrected without signing in again', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const password = 'a brand new password';
  await openSettings(app, admin, 'Profile');
  await app.tapText('Change password');
  await app.fillField('Current password', 'wrong');
  await app.fillField('New password', password);
  await app.tapButton('Save password');
  await app.expectText('That is not your current password.');

  await app.fillField('Current password', PASSWORD);
  await app.tapButton('Save password');

  await app.expectText('Password changed');
  expect((await signIn(server, {...admin, password})).member.id).toBe(
    admin.member.id,
  );
});

test('the dark theme survives a restart', async ({app, server}) => {
  await openSettings(app, await createAdmin(server), 'Profile');
  await app.tapFilter('Dark');
  await app.expectAccessible();

  await app.openApp();

  await expect(app.getText('My tasks')).toHaveCSS(
    'color',
    'rgb(248, 250, 252)',
  );
});

test('another device can be signed out', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openSettings(app, admin, 'Devices');

  await app.tapButton('Sign out Unknown device');
  await app.tapDialogButton('Sign out');

  await app.expectText('You are not signed in anywhere else.');
  expect((await admin.send('GET', '/members')).status).toBe(401);
  await app.expectAccessible();
});

test('a picked logo is saved and shown', async ({app, page, server}) => {
  const admin = await createAdmin(server);
  await openSettings(app, admin, 'Company');

  await pickImage(app, 'Add logo');

  await expect(page.getByRole('img', {name: 'Company logo'})).toBeVisible();
  expect((await admin.get('/organisation')).logoUrl).toMatch(/^\/media\//);
});

test('a colour shows in the preview, and is saved beside a new signature', async ({
  app,
  page,
  server,
}) => {
  const admin = await openOrganisationSetting(
    app,
    server,
    'Colour and signature',
  );
  await app.tapFilter('Yellow');
  await expect(app.getText('Total')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await pickImage(app, 'Add signature or stamp');
  await expect(
    page.getByRole('img', {name: 'Signature or stamp'}),
  ).toBeVisible();
  await app.expectAccessible();

  await app.tapButton('Save');

  await app.expectText('Settings saved');
  expect(await admin.get('/organisation')).toMatchObject({
    brandColor: '#FACC15',
    signatureUrl: expect.stringMatching(/^\/media\//),
  });
});

test('a failed upload keeps the old logo', async ({app, page, server}) => {
  const admin = await createAdmin(server);
  const logoUrl = await uploadFile(admin, PNG_BYTES);
  await admin.patch('/organisation', {logoUrl});
  await openSettings(app, admin, 'Company');
  await page.route('**/api/media', route => route.abort());

  await pickImage(app, 'Change');

  await expect(page.getByText('The server did not answer')).toBeVisible();
  await expect(page.getByRole('img', {name: 'Company logo'})).toBeVisible();
  expect((await admin.get('/organisation')).logoUrl).toBe(logoUrl);
  await app.expectAccessible();
});

test('the next invoice takes the previewed opening number', async ({
  app,
  server,
}) => {
  const admin = await openOrganisationSetting(app, server, 'Numbering');

  await app.fillField('Invoice prefix', 'td');
  await app.fillField('Next invoice no.', '42');
  await app.expectText('TD/26-27/0042');
  await app.expectAccessible();
  await app.tapButton('Save');

  await app.expectText('Next: TD/26-27/0042');
  expect((await createInvoice(admin)).number).toBe('TD/26-27/0042');
});

test("saving a UPI ID keeps another admin's edit", async ({app, server}) => {
  const admin = await openOrganisationSetting(app, server, 'Bank and UPI');
  await app.fillField('UPI ID', 'studio@okbank');
  await app.expectAccessible();
  await admin.patch('/organisation', {termsDays: 15});

  await app.tapButton('Save');
  await app.saveWithChange('Payment terms, in days15');

  await app.expectText('Settings saved');
  expect(await admin.get('/organisation')).toMatchObject({
    upiId: 'studio@okbank',
    termsDays: 15,
  });
});

test('the 40% rate is offered first and added in one tap', async ({
  app,
  page,
  server,
}) => {
  const admin = await openOrganisationSetting(app, server, 'Tax rates');

  await page.getByRole('button', {name: /^Add /}).first().click();

  await app.expectText('GST 40%');
  expect((await admin.get('/organisation')).taxRates).toEqual([
    '0',
    '5',
    '12',
    '18',
    '28',
    '40',
  ]);
  await app.expectAccessible();
});

test('a new name shows on the profile', async ({app, server}) => {
  await openSettings(app, await createAdmin(server), 'Profile');
  await app.tapText('Change name');

  await app.fillField('Your name', 'Asha Rao');
  await app.tapButton('Save');

  await app.expectText('Asha Rao');
});

test('an admin changes the company details', async ({app, server}) => {
  const admin = await openOrganisationSetting(app, server, 'Company details');
  await app.fillField('Legal name', 'Tarang Design LLP');
  await app.fillField('Address', '12 Church Street, Bengaluru');
  await app.expectAccessible();

  await app.tapButton('Save');

  await app.expectText('Tax rates');
  expect(await admin.get('/organisation')).toMatchObject({
    name: 'Tarang Design LLP',
    address: '12 Church Street, Bengaluru',
  });
});

test('an admin types a tax rate that is not offered', async ({app, server}) => {
  const admin = await openOrganisationSetting(app, server, 'Tax rates');
  await app.tapButton('New tax rate');
  await app.fillField('GST rate', '9.25');

  await app.tapDialogButton('Add');

  await app.expectText('GST 9.25%');
  expect((await admin.get('/organisation')).taxRates).toContain('9.25');
});

test('saving the default first invoice number ends that setup step', async ({
  app,
  server,
}) => {
  const step = 'Check your first invoice number';
  await app.signIn(await createAdmin(server));
  await app.tapText(step);

  await app.tapButton('Save');

  await app.expectText('Invite your team');
  await expect(app.getText(step)).toHaveCount(0);
});
