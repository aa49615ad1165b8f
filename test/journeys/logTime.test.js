import {addMember, createAdmin} from '../support/accounts.js';
import {createTimeTeam, logTime} from '../support/time.js';
import {createProject, createTask} from '../support/work.js';
import {expect, test} from './support/fixtures.js';
import {abortReads, hasRead} from './support/reads.js';

const SUMMARY_PATH = '/time-entries/summary';

async function openTimeTabOffline(app, project) {
  await app.setOffline(true);
  await app.tapText(project.name);
  await app.tapTab('Time');
}

test('Log time preselects the only project', async ({app, server}) => {
  const {member, project} = await createTimeTeam(server);
  await app.signIn(member);

  await app.tapButton('Log time');

  await expect(app.getButton(`Project: ${project.name}`)).toBeVisible();
});

test('Log time without a project leads an admin to create one', async ({
  app,
  server,
}) => {
  await app.signIn(await createAdmin(server));

  await app.tapButton('Log time');
  await app.tapDialogButton('New project');

  await expect(app.getField('Hourly rate')).toBeVisible();
});

test('Log time without a project tells a member whom to ask', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await app.signIn(await addMember(server, admin, 'member'));

  await app.tapButton('Log time');

  await app.expectText(
    'Time is logged on a project. Ask a manager to add you to one.',
  );
});

test("an unopened project's time summary is available offline", async ({
  app,
  page,
  server,
}) => {
  const {manager, member, project} = await createTimeTeam(server);
  await logTime(member, project, {minutes: 95});
  const summaryRequest = page.waitForEvent('requestfinished', request =>
    hasRead(request, SUMMARY_PATH),
  );
  await app.signIn(manager);
  await summaryRequest;
  await app.openMenuEntry('Projects');

  await openTimeTabOffline(app, project);

  await app.expectText(`${member.member.name}1h 35m`);
});

test('a project without a cached summary shows its total offline', async ({
  app,
  page,
  server,
}) => {
  const {manager, member, project} = await createTimeTeam(server);
  await logTime(member, project, {minutes: 95});
  await abortReads(page, SUMMARY_PATH);
  await app.signIn(manager);
  await app.openMenuEntry('Projects');
  await app.expectText(project.name);

  await openTimeTabOffline(app, project);

  await app.expectText('Total1h 35m');
});

test('Recent work tells same-named tasks apart by project', async ({
  app,
  server,
}) => {
  const {manager, member, project, task} = await createTimeTeam(server);
  const otherProject = await createProject(manager, {
    name: 'Store',
    memberIds: [member.member.id],
  });
  const otherTask = await createTask(manager, {projectId: otherProject.id});
  await logTime(member, otherProject, {taskId: otherTask.id});
  await logTime(member, project, {taskId: task.id});
  await app.signIn(member);
  await app.tapButton('Log time');

  await app.tapFilter(`${task.title} · Store`);

  await expect(app.getButton('Project: Store')).toBeVisible();
});
