import {createAdmin} from '../support/accounts.js';
import {
  createFeeInvoices,
  importDeposit,
  listPayments,
} from '../support/bank.js';
import {createClient} from '../support/billing.js';
import {createTimeTeam, listMinutes, toIndiaInstant} from '../support/time.js';
import {expect, test} from './support/fixtures.js';
import {openBankDeposits} from './support/navigationSteps.js';

/** Taps one position twice, with the device's clock paused while `waitForEffect` runs in between. */
async function doubleTap(page, locator, waitForEffect) {
  await locator.click({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);

  await page.clock.pauseAt(toIndiaInstant('12:10'));
  await tap();
  await waitForEffect();
  await tap();
  await page.clock.resume();
}

test('a double tap on Play leaves the timer running', async ({
  app,
  page,
  server,
}) => {
  const {member, task} = await createTimeTeam(server);
  await app.signIn(member);
  const stopButton = app.getButton(`Stop timer on ${task.title}`);

  await doubleTap(page, app.getButton(`Start timer on ${task.title}`), () =>
    expect(stopButton).toHaveAttribute('aria-busy', 'false'),
  );

  await expect(stopButton).toBeVisible();
  await expect.poll(() => listMinutes(member)).toEqual([null]);
});

test('a double tap on Confirm spares the deposit that moves under the finger', async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  await createFeeInvoices(admin, await createClient(admin), [10_000, 20_000]);
  await importDeposit(admin, {amount: '11800'});
  await importDeposit(admin, {amount: '23600'});
  await app.signIn(admin);
  await openBankDeposits(app);
  const confirmButtons = page.getByRole('button', {name: /^Confirm ₹/});
  await expect(confirmButtons).toHaveCount(2);

  await doubleTap(page, confirmButtons.first(), () =>
    expect(confirmButtons).toHaveCount(1),
  );

  await expect(confirmButtons).toHaveAttribute('aria-busy', 'false');
  expect(await listPayments(admin)).toHaveLength(1);
});

test('a double tap on a week arrow steps twice', async ({
  app,
  page,
  server,
}) => {
  const {member} = await createTimeTeam(server);
  await app.signIn(member);
  await app.openMenuEntry('Timesheet');

  await doubleTap(page, app.getButton('Previous week'), () =>
    app.expectText('Last week'),
  );

  await app.expectText('2 weeks ago');
});
