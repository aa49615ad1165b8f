import _ from 'lodash';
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
  await app.page
    .getByRole('status')
    .getByText('assigned you “Pick fonts”')
    .click();

  await app.expectText('Two at most');
});

test('opening a notification shows its comment and marks it read', async ({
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
  await addComment(admin, task, 'Any news?');
  // The live connection never opens, because opening it also refetches the count.
  await app.page.routeWebSocket(/socket\.io/, _.noop);
  await app.signIn(assignee);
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
