import {addMember} from '../support/accounts.js';
import {createTimeTeam} from '../support/time.js';
import {expect, test} from './support/fixtures.js';

test('a manager adds an assignee to the project without losing the task', async ({
  app,
  page,
  server,
}) => {
  const {admin, manager, project} = await createTimeTeam(server);
  const newcomer = await addMember(server, admin, 'member', {
    name: 'Arjun Rao',
  });
  await app.signIn(manager);
  await app.openMenuEntry('Projects');
  await app.tapText(project.name);
  await app.tapButton('New task');
  await app.fillField('Title', 'Label artwork');

  await page.getByRole('button', {name: /^Assignee/}).click();
  await app.tapButton('Add someone to the project');
  await page.getByRole('button', {name: /^Members/}).click();
  await page.getByRole('checkbox', {name: 'Arjun Rao'}).click();
  await app.tapDialogButton('Done');
  await app.tapButton('Save project');
  await app.chooseOption('Assignee', 'Arjun Rao');
  await app.tapButton('Save task');

  await expect
    .poll(() => manager.get(`/tasks?assigneeId=${newcomer.member.id}`))
    .toMatchObject({items: [{title: 'Label artwork'}]});
});
