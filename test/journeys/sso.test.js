import {cannedIdentityProvider} from '../../dev/cannedSignOn.js';
import {LOGINS} from '../../dev/demo/logins.js';
import {createAdmin, readMailedCode} from '../support/accounts.js';
import {expect, test} from './support/fixtures.js';

async function chooseCompanyAccount({app, server}, name) {
  server.parts.identityProvider = cannedIdentityProvider;
  await app.openApp();
  await app.tapButton('Use company account');
  await app.page.getByRole('button', {name}).click();
}

async function inviteLogin(server, {name, email}) {
  const admin = await createAdmin(server);
  await admin.post('/members', {name, email, role: 'member'});
}

test.afterEach(({server}) => {
  server.parts.identityProvider = null;
});

test('hides company sign-in when the server has none', async ({app, page}) => {
  const configResponse = page.waitForResponse('**/auth/config');
  await app.openApp();
  await (await configResponse).finished();

  await expect(app.getButton('Use company account')).toBeHidden();
});

test('signs in with a company account', async ({app, server}) => {
  await inviteLogin(server, LOGINS.manager);
  await chooseCompanyAccount({app, server}, LOGINS.manager.name);

  await expect(app.getButton('Open menu')).toBeVisible();
});

test('asks for a mailed code when the address is unverified', async ({
  app,
  server,
}) => {
  await inviteLogin(server, LOGINS.member);
  await chooseCompanyAccount({app, server}, LOGINS.member.name);
  await app.expectText('Confirm your e-mail');
  await app.expectAccessible();
  await app.fillField('Code', readMailedCode(server, LOGINS.member.email));
  await app.tapButton('Sign in');

  await expect(app.getButton('Open menu')).toBeVisible();
});

test('tells an uninvited person to ask an admin', async ({app, server}) => {
  await chooseCompanyAccount({app, server}, 'Someone who was not invited');

  await app.expectText(
    'You have no access to Kaambahi yet. Ask an admin to invite you.',
  );
});
