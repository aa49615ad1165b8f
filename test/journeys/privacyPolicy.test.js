import {createAdmin} from '../support/accounts.js';
import {createAppDriver} from './support/appDriver.js';
import {expect, test} from './support/fixtures.js';
import {openSettings} from './support/settingsSteps.js';

async function openPolicy(app) {
  const policyPage = app.page.context().waitForEvent('page');
  await app.tapText('Privacy policy');
  return policyPage;
}

test('the sign-in screen opens an accessible privacy policy', async ({
  app,
  server,
}) => {
  await app.openApp();

  const policy = createAppDriver(await openPolicy(app), server);

  await policy.expectText('Write an e-mail');
  await policy.expectAccessible();
});

test('Settings opens the privacy policy', async ({app, server}) => {
  await openSettings(app, await createAdmin(server), 'Profile');

  await expect(await openPolicy(app)).toHaveTitle('Kaambahi privacy policy');
});
