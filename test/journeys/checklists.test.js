import _ from 'lodash';
import {createProjectTeam} from '../support/messages.js';
import {addChecklistItem} from '../support/work.js';
import {expect, test} from './support/fixtures.js';

test('a checklist is written and ticked offline', async ({
  app,
  page,
  server,
}) => {
  const {admin, assignee, task} = await createProjectTeam(server);
  await app.signIn(assignee);
  await app.tapText(task.title);
  await app.tapButton('Add a checklist');
  await app.setOffline(true);

  for (const name of ['Home page', 'Contact page']) {
    await page.keyboard.type(`${name}\n`);
    await expect(page.getByRole('checkbox', {name})).toBeVisible();
  }
  await app.tapDialogButton('Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('checkbox', {name: 'Home page'}).click();
  await app.expectText('1 of 2 done');
  await app.expectAccessible();
  await app.setOffline(false);

  await expect
    .poll(async () =>
      _.map((await admin.get(`/tasks/${task.id}`)).checklist, 'done'),
    )
    .toEqual([true, false]);
});

test("a new project starts with an earlier one's cards, unticked", async ({
  app,
  page,
  server,
}) => {
  const {admin, project, task} = await createProjectTeam(server);
  await addChecklistItem(admin, task, {done: true});
  await app.signIn(admin);
  await app.openMenuEntry('Projects');
  await app.tapButton('New project');

  await app.fillField('Project name', 'Second website');
  await app.chooseOption('Start from', project.name);
  await expect(app.getButton(`Start from: ${project.name}`)).toBeVisible();
  await app.tapButton('Save project');

  await expect(
    page.getByRole('button', {name: `${task.title}, Meera Nair, 0 of 1 done`}),
  ).toBeVisible();
});
