import {runDailyJob} from '../../server/jobs/daily.js';
import {addMember, createAdmin} from '../support/accounts.js';
import {createInvoice, recordPayment} from '../support/billing.js';
import {createRule} from '../support/recurring.js';
import {TODAY} from '../support/server.js';
import {createTimeTeam, logTime, submitWeek} from '../support/time.js';
import {createBillableProject} from '../support/timeBilling.js';
import {expect, test} from './support/fixtures.js';

const OVERDUE_DATES = {date: '2026-11-01', dueDate: '2026-12-01'};

test('Home lists only overdue invoices', async ({app, server}) => {
  const admin = await createAdmin(server);
  const overdueInvoice = await createInvoice(admin, OVERDUE_DATES);
  const currentInvoice = await createInvoice(admin);

  await app.signIn(admin);

  await app.expectText(overdueInvoice.number);
  await expect(app.getText(currentInvoice.number)).toBeHidden();
});

test('an invoice paid on another device leaves Home', async ({app, server}) => {
  const admin = await createAdmin(server);
  const invoice = await createInvoice(admin, OVERDUE_DATES);
  await app.signIn(admin);
  await app.expectText(invoice.number);

  await recordPayment(admin, invoice);

  await app.expectText('No invoices are overdue.');
});

test('a member sees no billing on Home or in the menu', async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  await app.signIn(await addMember(server, admin, 'member'));

  await app.tapButton('Open menu');

  await expect(app.getButton('Sign out')).toBeVisible();
  await expect(page.getByText(/invoices|items/i)).toHaveCount(0);
});

test('See all opens the Overdue filter', async ({app, page, server}) => {
  const admin = await createAdmin(server);
  await createInvoice(admin, OVERDUE_DATES);
  await app.signIn(admin);

  await app.tapButton('See all');

  await expect(page.getByRole('radio', {name: /^Overdue/})).toBeChecked();
});

test('Home counts down the weeks to approve', async ({app, server}) => {
  const {manager, member, project} = await createTimeTeam(server);
  for (const date of ['2026-12-21', '2026-12-28']) {
    await logTime(member, project, {date});
    await submitWeek(member, date);
  }
  await app.signIn(manager);

  await app.tapText('2 weeks to approve');
  await app.tapButton('Approve');

  await app.expectText('1 week to approve');
});

test('approved hours without a rate lead to the rate, and then to billing', async ({
  app,
  server,
}) => {
  const team = await createBillableProject(server);
  await team.updateProject({hourlyRate: null});
  await app.signIn(team.manager);

  await app.tapText('Set a rate to bill 1h 50m');
  await app.fillField('Project rate', '1200');
  await app.tapButton('Save rates');

  await app.expectText('₹2,200.00 before tax');
});

test("a new admin's Home leads to Import", async ({app, server}) => {
  await app.signIn(await createAdmin(server));

  await app.tapText('Import your records');

  await expect(app.getButton('Choose a file')).toBeVisible();
});

test('a setup step leaves Home once it is taken', async ({app, server}) => {
  const admin = await createAdmin(server);
  await app.signIn(admin);
  await app.expectText('Invite your team');

  await addMember(server, admin, 'member');

  await expect(app.getText('Invite your team')).toBeHidden();
});

test('Hide removes the setup steps', async ({app, server}) => {
  await app.signIn(await createAdmin(server));

  await app.tapButton('Hide');

  await expect(app.getText('Get started')).toBeHidden();
});

test('a part-paid overdue invoice shows its balance and its delay', async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  const invoice = await createInvoice(admin, OVERDUE_DATES);
  await recordPayment(admin, invoice, {amount: 1000});

  await app.signIn(admin);

  await expect(page.getByRole('button', {name: invoice.number})).toContainText(
    /₹1,360\.00.*37 days late/,
  );
});

test("Home leads to a recurring bill's draft", async ({app, server}) => {
  const admin = await createAdmin(server);
  const invoice = await createInvoice(admin);
  await createRule(admin, {templateDocId: invoice.id, startDate: TODAY});
  await runDailyJob(server.parts);
  await app.signIn(admin);

  await app.tapText('1 draft invoice to issue');

  await expect(app.getButton('Issue')).toBeVisible();
});

test("Home leads an admin to a leaver's unsubmitted hours", async ({
  app,
  server,
}) => {
  const {admin, member, project} = await createTimeTeam(server);
  await logTime(member, project, {date: '2026-11-02'});
  await admin.patch(`/members/${member.member.id}`, {active: false});
  await app.signIn(admin);

  await app.tapText('1h never submitted');

  await expect(app.getButton('Submit on their behalf')).toBeVisible();
});

test('an old week that was never submitted stays on Home', async ({
  app,
  server,
}) => {
  const {member, project} = await createTimeTeam(server);
  await logTime(member, project, {date: '2026-11-02'});
  await app.signIn(member);

  await app.tapText('2 – 8 Nov 2026 is not submitted');

  await expect(app.getButton('Submit week')).toBeVisible();
});

test('the longest overdue invoice comes first', async ({app, page, server}) => {
  const admin = await createAdmin(server);
  const oldest = await createInvoice(admin, OVERDUE_DATES);
  await createInvoice(admin, {date: '2026-12-01', dueDate: '2026-12-31'});

  await app.signIn(admin);

  await expect(
    page.getByRole('button', {name: /days late/}).first(),
  ).toContainText(oldest.number);
});
