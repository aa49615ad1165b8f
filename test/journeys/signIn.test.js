import {addMinutes} from '@kaambahi/domain/calendar';
import {addMember, createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {START_TIME} from '../support/server.js';
import {expect, test} from './support/fixtures.js';

const readDeviceStorage = page =>
  page.evaluate(() => JSON.stringify(localStorage));

const waitUntilStored = (page, text) =>
  expect.poll(() => readDeviceStorage(page)).toContain(text);

test('an empty sign-in shows an error at each field', async ({app}) => {
  await app.signIn({email: '', password: ''});

  await app.expectText('Enter an e-mail address.');
  await app.expectText('Enter your password.');
  await app.expectAccessible();
});

test('a wrong password is refused and the e-mail stays', async ({
  app,
  server,
}) => {
  const {email} = await createAdmin(server);

  await app.signIn({email, password: 'not the password'});

  await app.expectText('That e-mail and password do not match.');
  await expect(app.getField('E-mail')).toHaveValue(email);
});

test('the return key moves from the e-mail to the password', async ({app}) => {
  await app.openApp();

  await app.getField('E-mail').press('Enter');

  await expect(app.getField('Password')).toBeFocused();
});

test('a restart while offline keeps the session and the cache', async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  const client = await createClient(admin);
  await app.signIn(admin);
  await waitUntilStored(page, client.name);

  await app.setOffline(true);
  await app.openApp();
  await app.openMenuEntry('Clients');

  await app.expectText('You are offline');
  await app.expectText(client.name);
});

test('an expired access token is refreshed without a sign-in', async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  await app.signIn(admin);
  await waitUntilStored(page, admin.email);
  await page.goto('about:blank');
  const uncachedClient = await createClient(admin);

  await app.setTime(addMinutes(START_TIME, 20));
  await app.openApp();
  await app.openMenuEntry('Clients');

  await app.expectText(uncachedClient.name);
});

test('a revoked session returns to sign-in and says so', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const manager = await addMember(server, admin, 'manager');
  await app.signIn(manager);
  await app.openMenuEntry('Items');
  await app.tapButton('New item');
  await app.fillField('Item name', 'Unsaved item');

  await admin.patch(`/members/${manager.member.id}`, {active: false});

  await app.expectText('You were signed out. Sign in again to continue.');
});

test('signing out removes session tokens and records from the device', async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server, {name: 'Tarang Studio'});
  await createClient(admin, {name: 'Kaveri Organics'});
  await app.signIn(admin);
  await waitUntilStored(page, 'Kaveri');

  await app.openMenuEntry('Sign out');
  await app.expectText('Sign out?');
  await app.tapDialogButton('Sign out');

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect
    .poll(() => readDeviceStorage(page))
    .not.toMatch(/accessToken|refreshToken|Kaveri|Tarang|firm\.example/);
});

test('signing out does not wait for an unresponsive server', async ({
  app,
  page,
  server,
}) => {
  await app.signIn(await createAdmin(server));
  await page.route('**/api/auth/logout', () => {});

  await app.openMenuEntry('Sign out');
  await app.expectText('Sign out?');
  await app.tapDialogButton('Sign out');

  await expect(app.getButton('Sign in')).toBeVisible();
});

test('an open dialog closes when the session is revoked', async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  const manager = await addMember(server, admin, 'manager');
  const client = await createClient(admin);
  await app.signIn(manager);
  await app.openMenuEntry('Clients');
  await app.tapText(client.name);
  await app.tapButton('Archive client');
  await app.expectText('Archive this client?');

  await admin.patch(`/members/${manager.member.id}`, {active: false});

  await expect(app.getButton('Sign in')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
