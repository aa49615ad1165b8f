import {runDailyJob} from '../../server/jobs/daily.js';
import {createAdmin} from '../support/accounts.js';
import {createClient, createInvoice} from '../support/billing.js';
import {createRule} from '../support/recurring.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseDate,
  chooseMenuAction,
  confirmIssue,
  listDocuments,
  openInvoice,
  startInvoice,
  typeLine,
} from './support/invoiceSteps.js';

async function openRule(app, account, {clientName}) {
  await app.signIn(account);
  await app.openMenuEntry('Recurring bills');
  await app.tapText(clientName);
}

test('acceptance 7: a monthly bill from 31 January makes a draft dated 28 February', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await openInvoice(
    app,
    admin,
    await createInvoice(admin, {date: '2026-12-20'}),
  );
  await chooseMenuAction(app, 'Make recurring');
  await chooseDate(app, 'Start date', '31 January 2027');
  await app.expectAccessible();
  await app.tapButton('Start recurring bill');
  await app.expectText('No invoice has been made yet.');

  await runDailyJob({
    ...server.parts,
    clock: {getTime: () => new Date('2027-02-28T06:30:00Z')},
  });

  await expect(
    app.page.getByRole('button', {name: /Draft invoice.*28 Feb 2027/}),
  ).toBeVisible();
  await app.expectAccessible();
});

test('the editor saves the invoice and proposes a start one period later', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await startInvoice(app, admin, await createClient(admin));
  await typeLine(app);

  await chooseMenuAction(app, 'Make recurring');
  await app.chooseOption('Repeats', 'Quarterly');
  await app.tapFilter('By count');
  await app.fillField('Invoices to make', '2');
  await app.tapButton('Start recurring bill');

  await app.expectText('Every quarter');
  const [draft] = await listDocuments(admin);
  expect((await admin.get('/recurring-rules')).items).toMatchObject([
    {templateDocId: draft.id, startDate: '2027-04-07', remainingCount: 2},
  ]);
});

test('a start in the past says how many runs it will make', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const {number} = await createInvoice(admin, {date: '2026-10-01'});
  await app.signIn(admin);
  await app.openMenuEntry('Recurring bills');
  await app.expectAccessible();

  await app.getButton('New recurring bill').first().click();
  await app.page.getByRole('radio', {name: number}).click();

  await expect(app.page.getByText('3 runs are already due.')).toBeVisible();
});

test('the list of invoices to repeat marks a cancelled one', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await admin.post(`/invoices/${(await createInvoice(admin)).id}/cancel`);
  await app.signIn(admin);
  await app.openMenuEntry('Recurring bills');

  await app.getButton('New recurring bill').first().click();

  await app.expectText('INV/26-27/0001 · Cancelled · ₹2,360.00');
});

test('Cancel and edit passes a new line to the recurring bill', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const invoice = await createInvoice(admin);
  await createRule(admin, {templateDocId: invoice.id});
  await openInvoice(app, admin, invoice);

  await chooseMenuAction(app, 'Cancel and edit');
  await app.expectText('Kaveri Organics (₹2,360.00)');
  await app.tapDialogButton('Cancel and edit');
  await typeLine(app, {description: 'Support'});
  await confirmIssue(app);
  await app.tapText('Issue, and change the recurring bill');
  await app.tapText('Monthly · Active');

  await app.expectText('Every month');
  await app.expectText('₹4,720.00');
});

test('a rule is paused, then ended', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openRule(app, admin, await createRule(admin));

  await app.tapButton('Pause');
  await app.expectText('Paused');
  await app.tapButton('End');
  await app.tapDialogButton('End it');

  await app.expectText('Ended');
  await expect(app.getButton('Resume')).toBeHidden();
});

test("a rule's schedule is edited", async ({app, server}) => {
  const admin = await createAdmin(server);
  await openRule(app, admin, await createRule(admin));

  await app.tapButton('Dates');
  await app.chooseOption('Repeats', 'Weekly');
  await app.tapButton('Save');

  await app.expectText('Every week');
  await app.expectText('7 Feb 2027');
});

test('Resume asks whether to make a run that was missed', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await openRule(
    app,
    admin,
    await createRule(admin, {startDate: '2027-01-05', active: false}),
  );

  await app.tapButton('Resume');
  await app.tapText('Make it');

  await app.expectText('Will be made tonight');
});

test('moving the day asks before it bills a month again', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const rule = await createRule(admin, {startDate: '2027-01-05'});
  await runDailyJob(server.parts);
  await openRule(app, admin, rule);

  await app.tapButton('Dates');
  await chooseDate(app, 'Start date', '15 January 2027');
  await app.tapButton('Save');
  await app.tapText('Bill again on 15 Jan 2027');

  await app.expectText('In 8 days');
});

test("a line added to a rule raises each run's total", async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await openRule(app, admin, await createRule(admin));

  await app.tapButton('Lines');
  await typeLine(app, {description: 'Support'});
  await app.tapButton('Save');

  await app.expectText('Every month');
  await app.expectText('₹4,720.00');
});
