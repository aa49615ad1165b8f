import {
  createTimeTeam,
  getWeekPath,
  listMinutes,
  logTime,
  readWeekStatus,
  submitWeek,
} from '../support/time.js';
import {expect, test} from './support/fixtures.js';

let manager, member, project, task;

test.beforeEach(async ({app, server}) => {
  ({manager, member, project, task} = await createTimeTeam(server));
  await app.signIn(member);
});

const getCell = (app, day, duration) =>
  app.getButton(`${task.title}, ${day}: ${duration}`);

const readLoggedMinutes = async () =>
  (await member.get(`/projects/${project.id}`)).loggedMinutes;

async function goOfflineOnceCached(app) {
  await app.page.waitForFunction(
    ids =>
      Object.entries(ids).every(([name, id]) =>
        localStorage.getItem(`persist:${name}`)?.includes(id),
      ),
    {projects: project.id, tasks: task.id},
  );
  await app.setOffline(true);
}

async function logTimeFromHome(app, duration) {
  await app.tapButton('Log time');
  await app.fillField('Duration', duration);
  await app.chooseOption('Project', project.name);
  await app.chooseOption('Task', task.title);
  await app.tapButton('Save time');
}

test('acceptance 8: a submitted week is locked until it is rejected', async ({
  app,
}) => {
  await logTime(member, project, {taskId: task.id});
  await submitWeek(member);
  await app.openMenuEntry('Timesheet');
  await app.expectText('Submitted');
  await getCell(app, 'Thursday, 7 Jan', '1h').click();
  await app.expectText('This week is locked');
  await app.tapDialogButton('OK');

  await manager.post(`${getWeekPath(member)}/reject`, {
    reason: 'The call took longer',
  });
  await app.expectText('Rejected by Test manager');
  await app.expectText('The call took longer');
  await getCell(app, 'Thursday, 7 Jan', '1h').click();
  await app.tapButton('Details');
  await app.fillField('Duration', '1:30');
  await app.expectAccessible();
  await app.tapButton('Save time');

  await expect.poll(() => listMinutes(member)).toEqual([90]);
});

test('acceptance 9: time logged offline reaches the server on reconnect', async ({
  app,
}) => {
  await goOfflineOnceCached(app);
  await logTimeFromHome(app, '90m');
  await app.expectText('Not sent');
  expect(await readLoggedMinutes()).toBe(0);

  await app.setOffline(false);

  await expect.poll(readLoggedMinutes).toBe(90);
  await expect(app.getText('Not sent')).toHaveCount(0);
});

test('acceptance 9: time logged offline survives a restart', async ({
  app,
  page,
}) => {
  await goOfflineOnceCached(app);
  await logTimeFromHome(app, '1.5');
  await app.expectText('1h 30m logged');

  await page.reload();
  await app.openMenuEntry('Timesheet');
  await expect(getCell(app, 'Thursday, 7 Jan', '1h 30m')).toBeVisible();
  await app.expectText(project.name);
  await app.setOffline(false);

  await expect.poll(readLoggedMinutes).toBe(90);
});

test('refuses a day over 24 hours while offline', async ({app}) => {
  await logTime(member, project, {minutes: 1400});
  await app.expectText('23h 20m');
  await goOfflineOnceCached(app);

  await logTimeFromHome(app, '1');

  await app.expectText(
    'A day holds at most 24 hours, and 7 Jan 2027 already has 23h 20m.',
  );
});

test('logs repeat work from Home in three taps', async ({app}) => {
  await logTime(member, project, {taskId: task.id, date: '2027-01-05'});

  const tapCount = await app.countTaps(async () => {
    await app.tapButton(`Log time on ${task.title}`);
    await app.tapFilter('30m');
    await app.tapButton('Save time');
  });

  expect(tapCount).toBe(3);
  await expect
    .poll(() => listMinutes(member, `?taskId=${task.id}`))
    .toEqual([30, 60]);
});

test('deletes one of two entries in a cell', async ({app, page}) => {
  await logTime(member, project, {taskId: task.id, minutes: 20});
  await logTime(member, project, {
    taskId: task.id,
    minutes: 40,
    note: 'Logged twice',
  });
  await app.openMenuEntry('Timesheet');

  await getCell(app, 'Thursday, 7 Jan', '1h').click();
  await page.getByRole('button', {name: 'Logged twice'}).click();
  await app.tapButton('Delete');
  await app.tapButton('Delete entry');

  await expect.poll(() => listMinutes(member)).toEqual([20]);
});

test('submits the open week from Home in two taps', async ({app}) => {
  await logTime(member, project);

  await app.tapButton('Submit week');
  await app.tapDialogButton('Submit');

  await app.expectText('1h this week, submitted');
  expect(await readWeekStatus(member)).toBe('submitted');
});

test('does not show a week that is not on the phone as empty', async ({
  app,
  page,
}) => {
  await logTime(member, project, {date: '2026-11-03'});
  await goOfflineOnceCached(app);
  await app.openMenuEntry('Timesheet');

  await app.tapText('This week');
  await page.getByRole('radio', {name: '2 – 8 Nov 2026'}).click();

  await app.expectText(
    'You are offline, and this is not saved on your phone yet.',
  );
});

test("a project's hours include time that is not sent yet", async ({app}) => {
  await logTime(manager, project, {minutes: 120});
  await app.openMenuEntry('Projects');
  await app.tapText(project.name);
  await app.tapTab('Time');
  await app.expectText('Total2h');
  await goOfflineOnceCached(app);

  await app.tapButton('Log time');
  await app.fillField('Duration', '90m');
  await app.tapButton('Save time');

  await app.expectText('Total3h 30m');
  await app.tapTab('Overview');
  await app.expectText('Hours logged3h 30m');
});

test('a cell is 44 points wide on a 320-point phone', async ({app, page}) => {
  await logTime(member, project, {taskId: task.id, date: '2027-01-04'});
  await page.setViewportSize({width: 320, height: 640});
  await app.openMenuEntry('Timesheet');

  const cell = getCell(app, 'Monday, 4 Jan', '1h');

  await expect(cell).toBeInViewport({ratio: 1});
  expect((await cell.boundingBox()).width).toBeGreaterThanOrEqual(44);
});

test('Home leads to an old week that was rejected', async ({app}) => {
  const date = '2026-12-07';
  await logTime(member, project, {date, minutes: 135});
  await submitWeek(member, date);
  await manager.post(`${getWeekPath(member, date)}/reject`, {
    reason: 'Too short',
  });

  await app.tapText('7 – 13 Dec 2026 was rejected');

  await app.expectText('2h 15m');
});

test('a rejected week is submitted after its time is removed', async ({
  app,
}) => {
  const {id} = await logTime(member, project);
  await submitWeek(member);
  await manager.post(`${getWeekPath(member)}/reject`, {
    reason: 'You were on leave',
  });
  await member.delete(`/time-entries/${id}`);
  await app.openMenuEntry('Timesheet');
  await app.expectText('No time logged in this week.');

  await app.tapButton('Submit week');
  await app.tapDialogButton('Submit');

  await expect.poll(() => readWeekStatus(member)).toBe('submitted');
});

test('an approved entry that is opened from its task says why it is locked', async ({
  app,
}) => {
  await logTime(member, project, {taskId: task.id, date: '2026-10-05'});
  await submitWeek(member, '2026-10-05');
  await manager.post(`${getWeekPath(member, '2026-10-05')}/approve`);
  await app.tapText(task.title);

  await app.tapText('5 Oct 2026');

  await app.expectText('This week is locked');
});
