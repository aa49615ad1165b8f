import {addMember} from '../support/accounts.js';
import {createClient, createInvoice} from '../support/billing.js';
import {createProjectTeam} from '../support/projectTeam.js';
import {TODAY} from '../support/server.js';
import {logTime} from '../support/time.js';
import {getCard, openProject} from './support/boardSteps.js';
import {expect, test} from './support/fixtures.js';

let team;

test.beforeEach(async ({server}) => {
  team = await createProjectTeam(server, {budgetHours: 1});
});

test("acceptance 10: a member's menu has no Invoices, Receivables or Revenue", async ({
  app,
  page,
}) => {
  await app.signIn(team.member);

  await app.tapButton('Open menu');

  await expect(app.getButton('Projects')).toBeVisible();
  await expect(page.getByText(/invoice|receivable|revenue/i)).toHaveCount(0);
});

test("a member sees only their projects' clients, without money", async ({
  app,
  page,
}) => {
  await createInvoice(team.admin, {clientId: team.client.id});
  await createClient(team.admin, {name: 'Marina Health'});
  await app.signIn(team.member);
  await app.openMenuEntry('Clients');

  await app.tapText('Kaveri Organics');

  await app.expectText('GSTIN');
  await expect(page.getByText(/₹|nothing due|Marina/i)).toHaveCount(0);
  await expect(
    page.getByRole('button', {name: /edit|archive|invoice/i}),
  ).toHaveCount(0);
});

test('a manager creates a project for a client and a member', async ({
  app,
  page,
}) => {
  await app.signIn(team.manager);
  await app.openMenuEntry('Projects');
  await app.expectText('Website redesign');
  await app.expectAccessible();
  await app.tapButton('New project');
  await app.fillField('Project name', 'Driver app');
  await app.chooseOption('Client', 'Kaveri Organics');
  await page.getByRole('button', {name: /^Members:/}).click();
  await page.getByRole('checkbox', {name: 'Meera Nair'}).click();
  await app.tapDialogButton('Done');
  await app.fillField('Budget', '37.5');
  await app.expectAccessible();

  await app.tapButton('Save project');

  await app.expectText('This project has no tasks yet.');
  expect((await team.member.get('/projects?q=driver')).items).toMatchObject([
    {clientName: 'Kaveri Organics', budgetHours: '37.5'},
  ]);
});

test('the overview shows hours over the budget', async ({app}) => {
  await team.member.post('/time-entries', {
    projectId: team.project.id,
    date: TODAY,
    minutes: 90,
    billable: true,
  });
  await openProject(app, team.manager);

  await app.tapTab('Overview');

  await app.expectText('30m over the 1h budget');
  await app.expectAccessible();
});

test('archiving a project stops new tasks', async ({app}) => {
  await openProject(app, team.manager);
  await app.tapTab('Overview');
  await expect(app.getButton('New task')).toBeVisible();

  await app.tapButton('Archive project');
  await app.tapDialogButton('Archive');

  await expect(app.getButton('Restore')).toBeVisible();
  await expect(app.getButton('New task')).toBeHidden();
});

test('a task added offline reaches the server with every field', async ({
  app,
  page,
}) => {
  await openProject(app, team.manager);
  await app.tapButton('Add a task');
  await app.chooseOption('Assignee', 'Meera Nair');
  await app.setOffline(true);
  await app.fillField('Title', 'Checkout');
  await app.fillField('Description', 'Offer UPI first.');
  await page.getByRole('button', {name: /^Due date:/}).click();
  await app.tapButton('8 January 2027');
  await app.tapDialogButton('Done');
  await app.tapFilter('High');
  await app.expectAccessible();
  await app.tapButton('Save task');
  await expect(getCard(page, 'Checkout')).toHaveAccessibleName(
    'Checkout, Meera Nair, Due tomorrow, High priority, Not sent',
  );

  await app.setOffline(false);

  await expect
    .poll(async () => (await team.member.get('/tasks')).items)
    .toMatchObject([
      {
        title: 'Checkout',
        description: 'Offer UPI first.',
        assigneeId: team.memberId,
        dueDate: '2027-01-08',
        priority: 'high',
      },
    ]);
});

test('a task leaves Home when it is done', async ({app}) => {
  await team.addTask({assigneeId: team.memberId});
  await app.signIn(team.member);
  await app.tapText('Draw wireframes');
  await app.expectText('Move to');
  await app.expectAccessible();

  await app.tapButton('Move to');
  await app.tapDialogButton('Done');
  await app.tapButton('Back');

  await app.expectText('No open tasks are assigned to you.');
});

test('My tasks lists the most urgent first', async ({app}) => {
  for (const [title, dueDate] of [
    ['Page A', null],
    ['Page B', TODAY],
    ['Page C', '2027-01-04'],
  ]) {
    await team.addTask({title, dueDate, assigneeId: team.memberId});
  }
  await app.signIn(team.member);

  await app.tapButton('See all (3)');

  await app.expectText('Soonest due first');
  await expect(app.getText(/^Page .$/)).toHaveText([
    'Page C',
    'Page B',
    'Page A',
  ]);
  await app.expectAccessible();
});

test("a manager who is not on the project sees a task's total time", async ({
  app,
  server,
}) => {
  const task = await team.addTask();
  await logTime(team.member, team.project, {taskId: task.id, minutes: 180});
  await openProject(app, await addMember(server, team.admin, 'manager'));

  await getCard(app.page, task.title).click();

  await app.expectText('Time · 3h');
});
