import {addMember, createAdmin} from '../support/accounts.js';
import {createInvoice, recordPayment} from '../support/billing.js';
import {TODAY} from '../support/server.js';
import {createTask} from '../support/work.js';
import {expect, test} from './support/fixtures.js';

async function openReports(app, api) {
  await app.signIn(api);
  await app.openMenuEntry('Reports');
}

/** Bills ₹1,500 in December and ₹2,000 in January. */
async function openBilledReports(app, server) {
  const admin = await createAdmin(server);
  await createInvoice(admin, {date: '2026-12-15', discount: 500});
  await createInvoice(admin);
  await openReports(app, admin);
  await app.expectText('₹3,500.00');
  return admin;
}

async function applyCustomEndDate(app, month, dayName) {
  await app.chooseOption('Period', 'Custom dates');
  await app.tapButton('End date: 31 Mar 2027');
  await app.fillField('Month', month);
  await app.tapButton(dayName);
  await app.tapButton('Done');
  await app.tapButton('Apply');
}

test('a preset applies to every report', async ({app, server}) => {
  await openBilledReports(app, server);
  await app.expectAccessible();

  await app.chooseOption('Period', 'Last month');
  await app.tapTab('Tax');

  await app.expectText('₹270.00');
});

test('a custom range is exported through the share sheet', async ({
  app,
  server,
}) => {
  await openBilledReports(app, server);

  await applyCustomEndDate(app, '2026-12', '31 December 2026');
  await app.tapButton('Export CSV');

  const {name, type, base64} = await app.readLastShared();
  expect(name).toBe('revenue-report-2026-04-01-to-2026-12-31.csv');
  expect(type).toBe('text/csv');
  expect(Buffer.from(base64, 'base64').toString()).toMatch(
    /^\uFEFFMonth,.*\r\nTotal,1,1500\.00,1770\.00$/s,
  );
});

test('a reversed range is explained', async ({app, server}) => {
  await openReports(app, await createAdmin(server));

  await applyCustomEndDate(app, '2026-03', '31 March 2026');

  await app.expectText(
    'The end date is before the start date. Choose a later one.',
  );
});

test('revenue follows an invoice issued on another device', async ({
  app,
  server,
}) => {
  const admin = await openBilledReports(app, server);

  await createInvoice(admin);

  await app.expectText('₹5,500.00');
});

test('a report opened earlier is readable offline', async ({app, server}) => {
  await openBilledReports(app, server);
  await app.tapButton('Back');

  await app.setOffline(true);
  await app.openMenuEntry('Reports');

  await app.expectText('₹3,500.00');
});

test('a member sees only their own hours and tasks', async ({app, server}) => {
  const admin = await createAdmin(server);
  const meera = await addMember(server, admin, 'member');
  const {projectId} = await createTask(admin, {assigneeId: meera.member.id});
  const entry = {projectId, date: TODAY, minutes: 90};
  await meera.post('/time-entries', {...entry, minutes: 60, billable: true});
  await meera.post('/time-entries', {...entry, minutes: 50, billable: false});
  await admin.post('/time-entries', {...entry, billable: false});

  await openReports(app, meera);

  await expect(app.page.getByRole('tab')).toHaveText(['Hours', 'Tasks']);
  await expect(
    app.page.getByRole('img', {name: 'Utilisation: 54.5%'}),
  ).toBeVisible();
  await app.expectAccessible();
});

test('a client in the TDS report opens their statement for that quarter', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const date = '2025-11-10';
  const invoice = await createInvoice(admin, {date});
  await recordPayment(admin, invoice, {date, amount: 2160, tds: 200});
  await openReports(app, admin);
  await app.tapTab('TDS');
  await app.chooseOption('Period', 'Last financial year');

  await app.tapText(invoice.clientName);

  await app.expectText('1 Oct 2025 – 31 Dec 2025');
});
