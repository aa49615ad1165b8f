import {
  createAdmin,
  readMailedCode,
  registerOwnerEmail,
  signIn,
} from '../support/accounts.js';
import {expect, test} from './support/fixtures.js';

const NEW_PASSWORD = 'a brand new password';

async function requestCode(app, linkLabel, email) {
  await app.openApp();
  await app.fillField('E-mail', email);
  await app.tapButton(linkLabel);
  await app.tapButton('Send code');
  await app.expectText('Check your e-mail');
}

async function submitCode(app, code) {
  await app.fillField('Code', code);
  await app.fillField('New password', NEW_PASSWORD);
  await app.tapButton('Save and sign in');
}

test('an owner sets a first password and reaches setup', async ({
  app,
  server,
}) => {
  const email = registerOwnerEmail(server);

  await requestCode(app, 'Set a password', email);
  await submitCode(app, readMailedCode(server, email));

  await app.expectText('Set up your organisation');
});

test('a reset signs in and replaces the password', async ({app, server}) => {
  const {email} = await createAdmin(server);

  await requestCode(app, 'Forgot password?', email);
  await submitCode(app, readMailedCode(server, email));

  await app.expectText('My tasks');
  const {member} = await signIn(server, {email, password: NEW_PASSWORD});
  expect(member.email).toBe(email);
});

test('a wrong code is refused and the password stays', async ({
  app,
  server,
}) => {
  const email = registerOwnerEmail(server);
  await requestCode(app, 'Set a password', email);

  await submitCode(app, '00000000');

  await app.expectText(
    'That code is wrong or has expired. Check it, or ask for a new one.',
  );
  await expect(app.getField('New password')).toHaveValue(NEW_PASSWORD);
  await app.expectAccessible();
});

test('resending mails a new code that works', async ({app, server}) => {
  const email = registerOwnerEmail(server);
  await requestCode(app, 'Set a password', email);
  const firstCode = readMailedCode(server, email);

  await app.tapButton('Send a new code');
  await expect.poll(() => readMailedCode(server, email)).not.toBe(firstCode);
  await submitCode(app, readMailedCode(server, email));

  await app.expectText('Set up your organisation');
});
