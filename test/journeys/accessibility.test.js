import {seedDemoCompany} from '../../dev/demo/index.js';
import {LOGINS, OWNER_EMAILS} from '../../dev/demo/logins.js';
import {signIn} from '../support/accounts.js';
import {findDemoRecords} from '../support/demoRecords.js';
import {listScreenParams} from '../support/screenParams.js';
import {expect, test} from './support/fixtures.js';

test.use({storeKind: 'memory'});

test.beforeAll(async ({server}) => {
  server.parts.settings.ownerEmails.push(...OWNER_EMAILS);
  await seedDemoCompany(server.parts);
});

/** Screens have no URLs, so this reads the `navigation` prop from React's tree. */
const getNavigationHandle = page =>
  page
    .getByRole('button')
    .first()
    .evaluateHandle(element => {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      let fiber = element[fiberKey];
      while (!fiber.memoizedProps?.navigation) {
        fiber = fiber.return;
      }
      return fiber.memoizedProps.navigation;
    });

/** Returns a function that resolves once a poll finds no request pending or new. */
function trackRequests(page) {
  let startedCount = 0;
  let endedCount = 0;
  page.on('request', () => startedCount++);
  page.on('requestfinished', () => endedCount++);
  page.on('requestfailed', () => endedCount++);

  return async function waitUntilIdle() {
    let previousCount;
    const isIdle = () => {
      const isUnchanged = startedCount === previousCount;
      previousCount = endedCount;
      return isUnchanged;
    };
    await expect.poll(isIdle, {intervals: [100]}).toBe(true);
  };
}

async function checkAvailableScreens(app, records, waitUntilIdle) {
  const {page} = app;
  const paramsByScreen = listScreenParams(records);
  const callNavigation = async (callback, argument) =>
    (await getNavigationHandle(page)).evaluate(callback, argument);
  const {routeNames} = await callNavigation(navigation =>
    navigation.getState(),
  );
  const routes = routeNames.flatMap(name =>
    paramsByScreen[name].map(params => ({name, params})),
  );

  async function checkScreen(label) {
    await waitUntilIdle();
    expect.soft(await app.findAxeViolations(), label).toEqual([]);
  }

  for (const route of routes) {
    await callNavigation(
      (navigation, nextRoute) => navigation.reset({routes: [nextRoute]}),
      route,
    );
    await checkScreen(route.name);
    await expect(page).toHaveTitle(route.name);
    const tabs = page.getByRole('tab');
    for (let index = 1; index < (await tabs.count()); index++) {
      await tabs.nth(index).click();
      await checkScreen(`${route.name}, tab ${index}`);
    }
  }
}

test('axe passes every sign-in screen', async ({app}) => {
  const waitUntilIdle = trackRequests(app.page);
  await app.openApp();
  await checkAvailableScreens(app, LOGINS.admin, waitUntilIdle);
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe passes every screen of the demo company in ${colorScheme}`, async ({
    app,
    server,
  }) => {
    const records = await findDemoRecords(await signIn(server, LOGINS.admin));
    const waitUntilIdle = trackRequests(app.page);
    await app.page.emulateMedia({colorScheme});
    await app.signIn(LOGINS.admin);
    await app.getButton('Open menu').waitFor();
    await checkAvailableScreens(app, records, waitUntilIdle);
  });
}
