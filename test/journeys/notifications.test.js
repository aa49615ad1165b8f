import {addComment, createProjectTeam} from '../support/messages.js';
import {createTask} from '../support/work.js';
import {expect, test} from './support/fixtures.js';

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
  await app.tapText('Asha Rao assigned you “Pick fonts”');

  await app.expectText('Two at most');
});

test('opening a notification marks it read', async ({app, server}) => {
  const {admin, assignee, task} = await createProjectTeam(server);
  await addComment(admin, task, 'Any news?');
  await addComment(admin, task, 'The client is asking');
  await app.signIn(assignee);
  await app.tapButton('Notifications, 2 unread');

  await app.tapText(`Asha Rao commented on “${task.title}”`);

  await app.expectText('The client is asking');
  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();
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
  const socketPromise = app.page.waitForEvent('websocket');
  await app.signIn(assignee);
  await socketPromise;
  await addComment(admin, task, 'Any news?');
  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();
  const urls = [];
  app.page.on('request', request => urls.push(request.url()));

  await app.tapText(task.title);
  await app.expectText('Any news?');
  await app.tapButton('Back');
  await app.openMenuEntry('Clients');

  await expect(app.getButton('Notifications, 1 unread')).toBeVisible();
  expect(urls.filter(url => url.includes('/notifications/counts'))).toEqual([]);
});
