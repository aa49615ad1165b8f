import {
  createBillableProject,
  logApprovedTime,
} from '../support/timeBilling.js';
import {createProject} from '../support/work.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseDate,
  listDocuments,
  openInvoice,
  readSharedPdf,
} from './support/invoiceSteps.js';

let team;

test.beforeEach(async ({server}) => {
  team = await createBillableProject(server);
});

async function openProject(app, account) {
  await app.signIn(account);
  await app.openMenuEntry('Projects');
  await app.tapText(team.project.name);
}

test('bills a period by person, starting from Home', async ({app}) => {
  await app.signIn(team.manager);
  await app.tapText('₹2,750.00 before tax');
  await app.tapText(team.project.name);
  await app.tapFilter('By person');
  await chooseDate(app, 'Hours up to', '5 January 2027');
  await app.expectText('1h 20m in all.');
  await app.expectAccessible();
  await app.tapButton('Create draft');

  await app.expectText('Draft created');
  expect(await listDocuments(team.manager)).toMatchObject([
    {lines: [{minutes: 80, taxable: '2000.00'}]},
  ]);
});

test('Home leads to every project with hours to bill', async ({app}) => {
  const entries = [];
  for (const name of ['Driver app', 'Clinic brand', 'Student portal']) {
    const {id} = await createProject(team.manager, {
      name,
      clientId: team.client.id,
      hourlyRate: 4000,
    });
    entries.push({projectId: id, date: '2026-12-28'});
  }
  await logApprovedTime(team, team.manager, entries);
  await app.signIn(team.manager);
  await app.tapText('₹14,750.00 before tax');

  await app.expectText('₹2,750.00');
  await app.expectAccessible();
});

test('a billed entry in a reopened week says why it is locked', async ({
  app,
}) => {
  await team.billTime();
  await team.reopenWeek();
  await app.signIn(team.member);
  await app.openMenuEntry('Timesheet');
  await app.tapButton('Audit, Monday, 4 Jan: 20m');

  await app.expectText('This time is billed');
});

test('editing a billed line keeps its hours reserved', async ({app}) => {
  await openInvoice(app, team.manager, await team.billTime());
  await app.tapButton('Edit');
  await app.tapText('20m × ₹1,500.00');
  await app.fillField('Rate per hour', '3000');
  await app.tapButton('Save draft');

  await app.expectText('Draft saved');
  expect(await listDocuments(team.manager)).toMatchObject([
    {subtotal: '3250.00'},
  ]);
  expect(await team.readUnbilledMinutes()).toBe(0);
});

test('removing a billed line in the editor releases its hours', async ({
  app,
}) => {
  await openInvoice(app, team.manager, await team.billTime());
  await app.tapButton('Edit');
  await app.tapText('20m × ₹1,500.00');
  await app.tapButton('Remove line');
  await app.tapDialogButton('Remove');
  await app.tapButton('Save draft');

  await expect.poll(team.readUnbilledMinutes).toBe(20);
});

test('an invoice that was opened shares its timesheet page offline', async ({
  app,
}) => {
  await openInvoice(app, team.manager, await team.issueTime({timesheet: true}));
  await app.expectText('Meera Nair, Vikram Shetty');
  await app.setOffline(true);
  await app.tapButton('Share');

  expect((await readSharedPdf(app)).pages[1]).toContain(
    '4 Jan 2027 Meera Nair Audit 20 min',
  );
});

test('a project without a rate says so, and leads to its rates', async ({
  app,
}) => {
  await team.updateProject({hourlyRate: null});
  await openProject(app, team.manager);
  await app.tapTab('Billing');
  await app.tapButton('Set a rate');
  await app.fillField('Project rate', '1,200');
  await app.fillField('Vikram Shetty', '3000');
  await app.expectAccessible();
  await app.tapButton('Save rates');

  await app.expectText('₹3,100.00');
});

test("an admin sees the project's margin", async ({app}) => {
  await team.admin.patch(`/members/${team.memberId}`, {hourlyCost: 600});
  await team.issueTime();
  await openProject(app, team.admin);
  await app.tapTab('Billing');

  await app.expectText('₹1,950.00');
  await app.expectAccessible();
});

test("a member's screen and device hold no rate or value", async ({
  app,
  page,
}) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await team.updateProject({memberRates: {[team.memberId]: 1777}});
  await openProject(app, team.member);
  await app.tapTab('Time');
  await expect.poll(readStorage).toContain('projectTimeSummary');

  await expect(page.getByRole('tab', {name: 'Billing'})).toHaveCount(0);
  await expect(page.getByText('₹')).toHaveCount(0);
  expect(await readStorage()).not.toMatch(
    /hourlyRate|memberRates|1500\.00|1777\.00|unbilled/i,
  );
});
