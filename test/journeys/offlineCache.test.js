import {addMember, createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {addComment} from '../support/messages.js';
import {createTask} from '../support/work.js';
import {expect, test} from './support/fixtures.js';
import {waitUntilStored} from './support/storage.js';

async function openHome(app, server) {
  const admin = await createAdmin(server);
  const manager = await addMember(server, admin, 'manager');
  const task = await createTask(admin, {assigneeId: manager.member.id});
  await app.signIn(manager);
  await waitUntilStored(app.page, 'queries', {id: task.projectId});
  return {admin, task};
}

test("a colleague's comment reaches a phone that stays on Home", async ({
  app,
  page,
  server,
}) => {
  const {admin, task} = await openHome(app, server);

  const comment = await addComment(admin, task, 'The client called');
  await waitUntilStored(page, 'comments', comment);
  await app.setOffline(true);
  await app.tapText(task.title);

  await app.expectText('The client called');
});

test("a colleague's task and client reach a phone that stays on Home", async ({
  app,
  page,
  server,
}) => {
  const {admin, task} = await openHome(app, server);

  const client = await createClient(admin);
  const newTask = await createTask(admin, {
    projectId: task.projectId,
    title: 'Site visit',
  });
  await waitUntilStored(page, 'clients', client);
  await waitUntilStored(page, 'tasks', newTask);
  await app.setOffline(true);

  await app.openMenuEntry('Clients');
  await app.expectText(client.name);
  await app.tapButton('Back');
  await app.openMenuEntry('Projects');
  await app.tapText(task.projectName);
  await app.expectText('Site visit');
});

test('the app stays online when the device wrongly reports no link', async ({
  app,
  page,
  server,
}) => {
  const {admin, task} = await openHome(app, server);

  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', {value: false});
    window.dispatchEvent(new Event('offline'));
  });
  await admin.patch(`/tasks/${task.id}`, {title: 'Renamed'});

  await app.expectText('Renamed');
  await expect(app.getText('You are offline')).toHaveCount(0);
});
