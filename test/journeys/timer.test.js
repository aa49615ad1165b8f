import {
  createTimeTeam,
  listMinutes,
  logTime,
  startTimer,
  toIndiaInstant,
} from '../support/time.js';
import {expect, test} from './support/fixtures.js';

let member, project, task;

test.beforeEach(async ({app, page, server}) => {
  await page.clock.setFixedTime(toIndiaInstant('12:00'));
  ({member, project, task} = await createTimeTeam(server));
  await app.signIn(member);
});

test('starts from Home in one tap, and keeps running across a restart', async ({
  app,
  page,
}) => {
  await app.tapButton(`Start timer on ${task.title}`);
  await expect(page.getByRole('timer')).toBeVisible();

  await page.clock.setFixedTime(toIndiaInstant('13:30'));
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText('1:30:00');
  await app.expectAccessible();
  await app.openMenuEntry('Projects');
  await app.tapButton('Stop timer');

  await expect.poll(() => listMinutes(member)).toEqual([90]);
});

test('asks for the time worked after 12 hours', async ({app}) => {
  await startTimer(member, project, toIndiaInstant('17:00', '2027-01-06'));

  await app.tapButton('Stop timer');
  await expect(app.getField('Time worked')).toHaveValue('19h');
  await app.fillField('Time worked', '45');
  await app.tapDialogButton('Save time');
  await app.expectText('Enter at most 19h, the time that the timer ran.');
  await app.fillField('Time worked', '45m');
  await app.tapDialogButton('Save time');

  await expect
    .poll(() => listMinutes(member, '?date=2027-01-06'))
    .toEqual([45]);
});

test('stops the running timer when another starts', async ({app, page}) => {
  await startTimer(member, project, toIndiaInstant('11:15'));
  await expect(page.getByRole('timer')).toBeVisible();

  await app.tapButton(`Start timer on ${task.title}`);

  await expect.poll(() => listMinutes(member, '?running=false')).toEqual([45]);
  await expect
    .poll(() => listMinutes(member, `?taskId=${task.id}`))
    .toEqual([null]);
});

test('sends the minutes that a full day cannot take to Needs attention', async ({
  app,
}) => {
  await logTime(member, project, {minutes: 1400});
  await startTimer(member, project, toIndiaInstant('11:00'));

  await app.tapButton('Stop timer');
  await app.tapText('1 change needs attention');
  await app.tapButton('Edit');
  await expect(app.getField('Duration')).toHaveValue('20m');
  await app.tapButton('Date: 7 Jan 2027');
  await app.tapButton('6 January 2027');
  await app.tapButton('Done');
  await app.tapButton('Save time');

  await expect.poll(() => listMinutes(member)).toEqual([40, 1400, 20]);
});

test('does not report a stop on a full day as logged', async ({app}) => {
  await logTime(member, project, {minutes: 1440});
  await startTimer(member, project, toIndiaInstant('11:00'));
  await app.expectText('24h');

  await app.tapButton('Stop timer');

  await app.expectText(
    'Timer stopped. Its 1h could not be logged, and needs your attention.',
  );
});

test('does not submit a week whose time needs attention', async ({app}) => {
  await logTime(member, project, {minutes: 1440});
  await startTimer(member, project, toIndiaInstant('11:00'));
  await app.tapButton('Stop timer');
  await app.expectText('1 change needs attention');

  await app.tapButton('Submit week');

  await app.expectText(
    'Some changes to this week have not been sent. Send or discard them first.',
  );
});
