import _ from 'lodash';
import {runDailyJob} from '../../server/jobs/daily.js';
import {createAdmin, signIn} from '../support/accounts.js';
import {buildLine, createDraft, createItem} from '../support/billing.js';
import {billStage, convertQuote, createStagedQuote} from '../support/quotes.js';
import {logApprovedTime} from '../support/timeBilling.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseMenuAction,
  confirmIssue,
  listDocuments,
  openInvoice,
  readSharedPdf,
  typeLine,
} from './support/invoiceSteps.js';
import {
  createClientProject,
  createNamedClient,
  startBillingLastMonth,
} from './support/toBillSteps.js';

const MAX_TAP_COUNT = 6;

// A day of work in each month of the quarter, and the day on which that month is billed.
const MONTHS = [
  {workDate: '2027-01-12', billingDate: '2027-02-01'},
  {workDate: '2027-02-09', billingDate: '2027-03-01'},
  {workDate: '2027-03-09', billingDate: '2027-04-01'},
];

async function sellInStages(app) {
  await app.openMenuEntry('Proposals');
  await app.getButton('New proposal').first().click();
  await app.chooseOption('Client', 'Marina Health');
  await app.fillField('Title', 'Patient app');
  await typeLine(app, {qty: '1', price: '100000.01'});
  await app.tapButton('Bill in stages');
  await app.fillField('Share 1', '30');
  await app.fillField('Share 2', '40');
  await app.tapButton('Mark sent');
  await app.expectText('The stages add up to 70%. Make them 100%.');
  await app.tapButton('Add stage');
  await app.fillField('Stage 3', 'After launch');
  await app.tapButton('Mark sent');
  await app.tapDialogButton('Mark as sent');
  await app.tapButton('Mark accepted');
  await app.tapDialogButton('Mark accepted');
  await app.tapButton('Convert to project');
  await app.tapButton('Create project');
  await app.tapTab('Billing');
  await app.expectText('30% · ₹30,000.01');
}

async function repeatFee(app) {
  await app.openMenuEntry('Invoices');
  await app.tapText('Filter Coffee');
  await chooseMenuAction(app, 'Make recurring');
  await app.tapText('Issue automatically');
  await app.tapText('E-mail automatically');
  await app.tapButton('Start recurring bill');
  await app.expectText('Issued and e-mailed');
}

test('a quarter with a project of each kind is billed in six taps a month', async ({
  app,
  server,
}) => {
  test.slow();
  let admin = await createAdmin(server);
  await createItem(admin);
  await createNamedClient(admin, 'Marina Health');
  const hourly = await createClientProject(admin, 'Sahyadri Logistics', {
    name: 'Driver app',
  });
  const retainer = await createClientProject(admin, 'Filter Coffee', {
    name: 'Social media',
    billingType: 'retainer',
    includedHours: 2,
  });
  const unbilled = await createClientProject(admin, 'Asha Trust', {
    name: 'Donation page',
    billingType: 'none',
  });
  const fee = await createDraft(admin, {
    clientId: retainer.clientId,
    projectId: retainer.id,
    date: '2027-01-01',
    lines: [buildLine({description: 'Retainer for January', qty: 30})],
  });
  await admin.post(`/invoices/${fee.id}/issue`);

  await app.signIn(admin);
  await sellInStages(app);
  await app.openApp();
  await repeatFee(app);

  for (const {workDate, billingDate} of MONTHS) {
    await app.setTime(`${billingDate}T06:30:00.000Z`);
    admin = await signIn(server, admin);
    await logApprovedTime(
      {admin, project: hourly},
      admin,
      [hourly, retainer, unbilled].map(({id: projectId}) => ({
        projectId,
        date: workDate,
        minutes: 210,
      })),
    );
    await runDailyJob(server.parts);
    await app.openApp();

    const tapCount = await app.countTaps(async () => {
      await startBillingLastMonth(app, 3);
      await app.tapDialogButton('Issue and e-mail');
    });

    await app.expectText('3 invoices issued.');
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  }

  const invoices = _.sortBy(
    _.filter(await listDocuments(admin), {type: 'invoice', status: 'issued'}),
    ['date', 'number'],
  );
  expect(
    _.mapValues(_.groupBy(invoices, 'clientName'), group =>
      group.map(({subtotal}) => Number(subtotal)),
    ),
  ).toEqual({
    'Marina Health': [30000, 40000, 30000.01],
    'Sahyadri Logistics': [7000, 7000, 7000],
    'Filter Coffee': [30000, 30000, 3000, 30000, 3000, 30000, 3000],
  });
  expect(
    _.map(_.filter(invoices, 'recurringId'), 'lines.0.description'),
  ).toEqual(
    ['February', 'March', 'April'].map(name => `Retainer for ${name} 2027`),
  );
  // January's fee was issued before the rule began.
  await expect
    .poll(() =>
      server.mailbox.messages.filter(({to}) => to.endsWith('@quarter.example')),
    )
    .toHaveLength(invoices.length - 1);
});

test('a stage goes out as a proforma, and its money issues it', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const draft = await billStage(admin, await createStagedQuote(admin), 0);
  await openInvoice(app, admin, draft);

  await app.tapButton('Proforma');
  await app.tapText('Share proforma');
  expect((await readSharedPdf(app)).text).toContain('NOT A TAX INVOICE');
  await app.tapButton('Proforma');
  await app.tapText('Money received');
  await app.tapButton('Issue and record payment');

  await app.expectText('INV/26-27/0001 issued, and ₹35,400.00 recorded');
  await app.expectText('Paid');
});

test('an invoice past the contract asks first', async ({app, server}) => {
  const admin = await createAdmin(server);
  const quote = await createStagedQuote(admin);
  const project = await convertQuote(admin, quote, 'project');
  const draft = await createDraft(admin, {
    clientId: quote.clientId,
    projectId: project.id,
    lines: [buildLine({qty: 110})],
  });
  await openInvoice(app, admin, draft);

  await confirmIssue(app);
  await app.expectText('Bill more than the contract?');
  await app.tapDialogButton('Issue anyway');

  await app.expectText('INV/26-27/0001');
});
