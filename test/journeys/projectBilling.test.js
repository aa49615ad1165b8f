import {createExpense} from '../support/expenses.js';
import {PNG_BYTES} from '../support/media.js';
import {createAcceptedQuote, createStagedQuote} from '../support/quotes.js';
import {createBillableProject} from '../support/timeBilling.js';
import {attachFile} from './support/attachmentSteps.js';
import {watchFirstRender} from './support/firstRender.js';
import {expect, test} from './support/fixtures.js';

const PHOTO = {name: 'Taxi.png', mimeType: 'image/png', buffer: PNG_BYTES};

let team;

test.beforeEach(async ({server}) => {
  team = await createBillableProject(server);
});

const readProject = () => team.admin.get(`/projects/${team.project.id}`);

async function openOverview(app, account) {
  await app.signIn(account);
  await app.openMenuEntry('Projects');
  await app.tapText(team.project.name);
  await app.tapTab('Overview');
}

test('a member records an expense with a photo of its bill', async ({app}) => {
  await openOverview(app, team.member);
  await app.tapText('Expenses');
  await app.getButton('Add expense').first().click();
  await app.fillField('Amount', '1,200');
  await app.fillField('What it was for', 'Taxi to the farm');
  await attachFile(app, 'Take a photo', PHOTO);
  await app.getButton(`Open ${PHOTO.name}`).waitFor();
  await app.expectAccessible();
  await app.tapButton('Save expense');

  await app.expectText('Waiting');
  expect((await team.manager.get('/expenses')).items).toMatchObject([
    {amount: '1200.00', billable: true, attachments: [{name: PHOTO.name}]},
  ]);
});

test("a manager approves and bills a fixed-price project's expense from Home", async ({
  app,
}) => {
  await team.updateProject({billingType: 'fixed'});
  await createExpense(team.member, team.project);
  await app.signIn(team.manager);

  await app.tapText('1 expense to approve');
  await app.tapButton('Approve');
  await app.tapText('1 expense to bill');
  await app.tapText(team.project.name);
  await app.tapButton('Create draft');

  await app.expectText('₹1,416.00');
  await app.expectText('Billed');
});

test("a fixed price that becomes a retainer shows this month's use and excess", async ({
  app,
}) => {
  await team.updateProject({billingType: 'fixed'});
  await openOverview(app, team.manager);
  await app.tapButton('Edit project');
  await app.chooseOption('Billed as', 'Retainer');
  await app.fillField('Included each month', '1');
  await app.tapButton('Save project');
  await app.tapTab('Billing');

  await app.expectText('1h 50m of 1h used');
  await app.expectText('₹1,250.00');
  expect(await readProject()).toMatchObject({billableFrom: '2027-01-01'});
});

test('an hourly project that becomes fixed price names its unbilled hours first', async ({
  app,
}) => {
  await openOverview(app, team.manager);
  await app.tapButton('Edit project');
  await app.chooseOption('Billed as', 'Fixed price');
  await app.tapButton('Save project');

  await expect(app.page.getByRole('dialog')).toContainText('1h 50m');
  await app.tapDialogButton('Change billing');
  await expect.poll(readProject).toMatchObject({billingType: 'fixed'});
});

test('converting a staged proposal to an hourly project warns of billing twice', async ({
  app,
}) => {
  await createStagedQuote(team.admin, {clientId: team.client.id});
  const expectShownTogether = await watchFirstRender(app.page, 'Preview');
  await app.signIn(team.manager);
  await app.openMenuEntry('Proposals');
  await app.tapText(team.client.name);
  await app.expectText('Remaining');
  await expectShownTogether(['Remaining', 'Details']);
  await app.tapButton('Convert to project');

  await app.chooseOption('Billed as', 'Hourly');

  await app.expectText(/hours will be billed on top of them/);
});

test('invoicing a whole proposal offers to make its hourly project fixed price', async ({
  app,
}) => {
  await createAcceptedQuote(team.admin, {
    clientId: team.client.id,
    projectId: team.project.id,
  });
  await app.signIn(team.manager);
  await app.openMenuEntry('Proposals');
  await app.tapText(team.client.name);
  await app.expectText(team.project.name);

  await app.tapButton('Convert to invoice');
  await app.tapDialogButton('Make fixed price');

  await app.expectText('Draft invoice created');
  expect(await readProject()).toMatchObject({billingType: 'fixed'});
});
