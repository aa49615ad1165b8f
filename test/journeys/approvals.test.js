import {
  createTimeTeam,
  getWeekPath,
  logTime,
  readWeekStatus,
  submitWeek,
} from '../support/time.js';
import {createProject} from '../support/work.js';
import {expect, test} from './support/fixtures.js';

let admin, manager, member, project, task;

async function submitWeekOf(date) {
  await logTime(member, project, {taskId: task.id, date});
  await submitWeek(member, date);
}

test.beforeEach(async ({app, server}) => {
  ({admin, manager, member, project, task} = await createTimeTeam(server));
  await submitWeekOf('2027-01-07');
  await app.signIn(manager);
});

test('approves a week from Home in two taps', async ({app}) => {
  await app.tapText('1 week to approve');
  await app.expectText(task.title);
  await app.expectAccessible();
  await app.tapButton('Approve');

  await app.expectText('Week approved');
  expect(await readWeekStatus(member)).toBe('approved');
});

test('rejects a week with a reason', async ({app}) => {
  await app.tapText('1 week to approve');
  await app.tapButton('Reject');
  await app.fillField('Reason', 'Monday is missing');
  await app.tapDialogButton('Reject week');

  await app.expectText('Week rejected');
  expect(await member.get(getWeekPath(member))).toMatchObject({
    status: 'rejected',
    reason: 'Monday is missing',
  });
});

test('approves only the selected weeks', async ({app, page}) => {
  await submitWeekOf('2026-12-30');
  await submitWeekOf('2026-12-23');
  await app.openMenuEntry('Approvals');

  await page.getByRole('checkbox', {name: '28 Dec'}).click();
  await page.getByRole('checkbox', {name: '27 Dec'}).click();
  await app.expectAccessible();
  await app.tapButton('Approve 2 weeks');

  await app.expectText('2 weeks approved');
  const {items} = await member.get('/timesheet-weeks');
  expect(items.map(week => week.status)).toEqual([
    'submitted',
    'approved',
    'approved',
  ]);
});

test('opens last week of someone who has not submitted it', async ({app}) => {
  await logTime(member, project, {date: '2026-12-30'});
  await app.openMenuEntry('Approvals');

  await app.tapFilter('Not submitted');
  await app.tapText('Logged, not submitted');

  await app.expectText('1h billable');
});

test('lists a week that waits for another approver under Approved', async ({
  app,
}) => {
  const otherProject = await createProject(admin, {
    memberIds: [member.member.id],
  });
  await logTime(member, otherProject, {date: '2026-12-30'});
  await submitWeekOf('2026-12-30');
  await manager.post(`${getWeekPath(member, '2026-12-30')}/approve`);
  await app.openMenuEntry('Approvals');

  await app.tapFilter('Approved');

  await app.expectText('Waiting for others');
});

test('shows why a resubmitted week was rejected', async ({app}) => {
  await manager.post(`${getWeekPath(member)}/reject`, {
    reason: 'Monday is missing',
  });
  await submitWeek(member);

  await app.tapText('1 week to approve');

  await app.expectText('Monday is missing');
});

test('reminds everyone who has not submitted in one tap', async ({app}) => {
  await logTime(member, project, {date: '2026-12-30'});
  await logTime(manager, project, {date: '2026-12-30'});
  await app.openMenuEntry('Approvals');
  await app.tapFilter('Not submitted');

  await app.tapButton('Remind everyone');

  await app.expectText('Reminded today');
  await expect(app.getButton('Remind Test member')).toBeDisabled();
});
