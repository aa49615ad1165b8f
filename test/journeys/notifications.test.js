import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {addComment, createProjectTeam} from '../support/messages.js';
import {createRule, runDailyJobOn} from '../support/recurring.js';
import {
  createTimeTeam,
  getWeekPath,
  logTime,
  submitWeek,
} from '../support/time.js';
import {createTask} from '../support/work.js';
import {expect, test} from './support/fixtures.js';
import {listReads} from './support/reads.js';

const WEEK_START = '2026-12-21';

async function submitOldWeek(server) {
  const {admin, member, project} = await createTimeTeam(server);
  await logTime(member, project, {date: WEEK_START});
  await submitWeek(member, WEEK_START);
  return {admin, member, weekPath: getWeekPath(member, WEEK_START)};
}

async function openNotification(app, account, text) {
  await app.signIn(account);
  await app.page.getByRole('button', {name: /^Notifications/}).click();
  await app.page.getByRole('button', {name: text}).click();
}

test('a notification arrives as a toast that opens its task', async ({
  app,
  server,
}) => {
  const {admin, assignee, project, task} = await createProjectTeam(server);
  await addComment(admin, task);
  await app.signIn(assignee);
  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();

  await createTask(admin, {
    projectId: project.id,
    assigneeId: assignee.member.id,
    title: 'Pick fonts',
    description: 'Two at most',
  });
  await app.page
    .getByRole('status')
    .filter({hasText: 'assigned you “Pick fonts”'})
    .getByRole('button', {name: 'Open'})
    .click();

  await app.expectText('Two at most');
});

test('opening a notification shows its comment and marks its thread read', async ({
  app,
  server,
}) => {
  const {admin, assignee, task} = await createProjectTeam(server);
  await addComment(admin, task, 'Any news?');
  await addComment(admin, task, 'The client is asking');
  await app.page.setViewportSize({width: 320, height: 480});
  await app.signIn(assignee);
  await app.tapButton('Notifications, 2 unread');

  await app.tapText(`Asha Rao commented on “${task.title}”`);

  await expect(app.getText('The client is asking')).toBeInViewport();
  await expect(app.getButton('Notifications')).toBeVisible();
});

test('marking all as read clears the bell', async ({app, server}) => {
  const {admin, assignee, task} = await createProjectTeam(server);
  await addComment(admin, task);
  await app.signIn(assignee);
  await app.tapButton('Notifications, 1 unread');
  await app.expectAccessible();

  await app.tapButton('Mark all as read');
  await app.expectText('You are up to date');
  await app.tapButton('Back');

  await expect(app.getButton('Notifications')).toBeVisible();
});

test('the bell sends no request when a screen opens', async ({app, server}) => {
  const {admin, assignee, task} = await createProjectTeam(server);
  await addComment(admin, task, 'Any news?');
  // The live connection never opens, because opening it also refetches the count.
  await app.page.routeWebSocket(/socket\.io/, _.noop);
  await app.signIn(assignee);
  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();
  const reads = [];
  app.page.on('request', request => reads.push(...listReads(request)));

  await app.openMenuEntry('Projects');
  await app.tapButton('Back');
  await app.openMenuEntry('Clients');

  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();
  expect(_.filter(reads, {path: '/notifications/counts'})).toEqual([]);
});

test('a rejection opens its week', async ({app, server}) => {
  const {admin, member, weekPath} = await submitOldWeek(server);
  await admin.post(`${weekPath}/reject`, {reason: 'Tuesday is missing'});

  await openNotification(app, member, 'rejected your week');

  await app.expectText('21 – 27 Dec 2026');
  await app.expectText('Tuesday is missing');
});

test('a reopening opens its week', async ({app, server}) => {
  const {admin, member, weekPath} = await submitOldWeek(server);
  await admin.post(`${weekPath}/approve`);
  await admin.post(`${weekPath}/reopen`, {reason: 'Wrong project'});

  await openNotification(app, member, 'reopened your week');

  await app.expectText('21 – 27 Dec 2026');
  await app.expectText('Wrong project');
});

test('a refused auto-issue opens its draft', async ({app, server}) => {
  const admin = await createAdmin(server);
  await createRule(admin, {autoIssue: true});
  // The next number would pass 16 characters.
  await admin.patch('/organisation', {
    invoicePrefix: 'ABCDE',
    nextInvoiceSeq: {'26-27': 10000},
  });
  await runDailyJobOn(server, admin, '2027-01-31');
  await app.setTime(server.clock.getTime());

  await openNotification(app, admin, 'needs a look');

  await expect(app.getButton('Issue')).toBeVisible();
});

test('opening a task from Home reads its notifications', async ({
  app,
  server,
}) => {
  const {admin, assignee, task} = await createProjectTeam(server);
  await addComment(admin, task);
  await app.signIn(assignee);

  await app.tapText(task.title);

  await expect
    .poll(() => assignee.get('/notifications/counts'))
    .toEqual({unread: 0});
});

async function openNotificationSettings(app, server) {
  const {assignee} = await createProjectTeam(server);
  await app.signIn(assignee);
  await app.openMenuEntry('Settings');
  await app.tapText('Choose what reaches you');
  await app.expectText('Morning digest');
  return assignee;
}

test("Profile's switches save the digest and a kind", async ({
  app,
  page,
  server,
}) => {
  const member = await openNotificationSettings(app, server);

  await page.getByRole('switch', {name: 'Morning digest'}).click();
  await page.getByRole('switch', {name: 'My week is approved'}).click();

  await expect
    .poll(() => member.get('/profile/notifications'))
    .toMatchObject({
      digestEnabled: false,
      kinds: {week_approved: false, week_rejected: true},
    });
});

test('a notification switch that cannot be saved moves back', async ({
  app,
  page,
  server,
}) => {
  await openNotificationSettings(app, server);
  await app.setOffline(true);
  const digestSwitch = page.getByRole('switch', {name: 'Morning digest'});

  await digestSwitch.click();

  await expect(
    page.getByRole('status').filter({hasText: /connect/i}),
  ).toBeVisible();
  await expect(digestSwitch).toBeChecked();
});
