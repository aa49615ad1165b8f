import {addMember} from '../support/accounts.js';
import {createClient, createDraft} from '../support/billing.js';
import {createProjectTeam} from '../support/projectTeam.js';
import {openProject} from './support/boardSteps.js';
import {expect, test} from './support/fixtures.js';
import {dropNextResponse, expectAlert} from './support/invoiceSteps.js';

let team;

const readProject = () => team.admin.get(`/projects/${team.project.id}`);

test.beforeEach(async ({app, server}) => {
  team = await createProjectTeam(server, {hourlyRate: 1500});
  await openProject(app, team.manager);
});

async function untickMember(app, name) {
  await app.tapTab('Overview');
  await app.tapButton('Edit project');
  await app.page.getByRole('button', {name: /^Members:/}).click();
  await app.page.getByRole('checkbox', {name}).click();
  await app.tapDialogButton('Done');
}

test('saving keeps a member whom an admin added meanwhile', async ({
  app,
  server,
}) => {
  const {member} = await addMember(server, team.admin, 'member');
  await untickMember(app, 'Meera Nair');
  await team.updateProject({memberIds: [...team.project.memberIds, member.id]});

  await app.tapButton('Save project');
  await app.saveWithChange(member.name);

  await app.expectText('Project saved');
  expect((await readProject()).memberIds).toEqual([
    team.manager.member.id,
    member.id,
  ]);
});

test('a PO number is offered only for a client who needs one', async ({
  app,
}) => {
  await createClient(team.admin, {name: 'Asha Trust'});
  await createClient(team.admin, {name: 'Deccan Motors', poRequired: true});
  await app.tapTab('Overview');
  await app.tapButton('Edit project');

  await app.chooseOption('Client', 'Deccan Motors');
  await expect(app.getButton('Add PO number')).toBeVisible();

  await app.chooseOption('Client', 'Asha Trust');
  await expect(app.getButton('Client: Asha Trust')).toBeVisible();
  await expect(app.getText('Add PO number')).toBeHidden();
});

test('saving rates keeps a rate that was set meanwhile', async ({app}) => {
  const managerId = team.manager.member.id;
  await app.tapTab('Billing');
  await app.tapButton('Edit rates');
  await app.fillField('Meera Nair', '900');
  await team.updateProject({memberRates: {[managerId]: 2000}});

  await app.tapButton('Save rates');
  await app.saveWithChange('Rate for Vikram Shetty₹2,000.00');

  await expect
    .poll(async () => (await readProject()).memberRates)
    .toEqual({[managerId]: '2000.00', [team.memberId]: '900.00'});
});

test('an edit after a lost response updates the same new project', async ({
  app,
}) => {
  await app.tapButton('Back');
  await app.tapButton('New project');
  await app.fillField('Project name', 'Brochure');
  await dropNextResponse(app, 'POST', '**/projects');
  await app.tapButton('Save project');
  await expectAlert(app, 'The server did not answer.');

  await app.fillField('Project name', 'Brochure 2027');
  await app.tapButton('Save project');

  await expect
    .poll(async () => (await team.admin.get('/projects?q=Brochure')).items)
    .toMatchObject([{name: 'Brochure 2027'}]);
});

test('a manager is asked before removing themselves', async ({app}) => {
  await untickMember(app, 'Vikram Shetty');

  await app.tapButton('Save project');
  await app.expectText('Remove yourself from this project?');
  await app.tapDialogButton('Remove me');

  await app.expectText('Project saved');
  expect((await readProject()).memberIds).toEqual([team.memberId]);
});

test('restoring a completed project leaves it completed', async ({app}) => {
  await app.tapTab('Overview');
  await team.updateProject({status: 'completed'});
  await team.updateProject({status: 'archived'});

  await app.tapButton('Restore');

  await app.expectText('Project restored');
  expect((await readProject()).status).toBe('completed');
});

test("changing the client first names the project's draft", async ({app}) => {
  const {admin, client, project} = team;
  await createDraft(admin, {clientId: client.id, projectId: project.id});
  await createClient(admin, {name: 'Marina Clinics'});
  await app.tapTab('Overview');
  await app.tapButton('Edit project');
  await app.chooseOption('Client', 'Marina Clinics');

  await app.tapButton('Save project');
  await app.expectText('7 Jan 2027 (₹2,360.00)');
  await app.tapDialogButton('Change client');

  await app.expectText('Project saved');
});
