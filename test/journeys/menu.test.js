import {createAdmin} from '../support/accounts.js';
import {expect, test} from './support/fixtures.js';

// Those of the iPhones that are 390 by 844 points.
const SAFE_AREA_INSETS = {top: 47, bottom: 34};
const TOUCH_TARGET_SIZE = 44;
// Lower it when an entry takes the free row.
const FREE_ROW_COUNT = 1;

const SPECIFIED_MODULES = [
  'Timesheet',
  'Projects',
  'Approvals',
  'Proposals',
  'Invoices',
  'Recurring bills',
  'Receivables',
  'Clients',
  'Items',
  'Reports',
  'Settings',
];

const getMenuButtons = page => page.getByRole('dialog').getByRole('button');

test.beforeEach(async ({app, page, server}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  const admin = await createAdmin(server);
  await admin.patch('/profile', {name: 'Venkatanarasimha Raju Subramaniam'});
  await admin.patch('/organisation', {
    name: 'Tarang Digital Communications Private Limited',
  });
  await app.signIn(admin);
  await app.tapButton('Open menu');
  await app.getButton('Sign out').waitFor();
});

test("an admin's menu has every module", async ({page}) => {
  expect(await getMenuButtons(page).allInnerTexts()).toEqual(
    expect.arrayContaining(SPECIFIED_MODULES),
  );
});

test("an admin's menu fits the safe area without scrolling", async ({page}) => {
  const boxes = await getMenuButtons(page).evaluateAll(buttons =>
    buttons.map(button => button.getBoundingClientRect().toJSON()),
  );
  const [lastEntryBox, signOutBox] = boxes.slice(-2);

  for (const {top, bottom, height} of boxes) {
    expect(height).toBeGreaterThanOrEqual(TOUCH_TARGET_SIZE);
    expect(top).toBeGreaterThanOrEqual(SAFE_AREA_INSETS.top);
    expect(bottom).toBeLessThanOrEqual(
      page.viewportSize().height - SAFE_AREA_INSETS.bottom,
    );
  }
  expect(signOutBox.top - lastEntryBox.bottom).toBeGreaterThanOrEqual(
    FREE_ROW_COUNT * TOUCH_TARGET_SIZE,
  );
});
