import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {
  createClient,
  createDraft,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {createProject} from '../support/work.js';
import {expect, test} from './support/fixtures.js';
import {openInvoices} from './support/invoiceSteps.js';

const getNumbers = app => app.getText(/^INV\//);

test('a status chip counts and filters its invoices', async ({app, server}) => {
  const admin = await createAdmin(server);
  await createInvoice(admin, {date: '2026-12-01', dueDate: '2027-01-04'});
  await recordPayment(admin, await createInvoice(admin));
  await openInvoices(app, admin);
  await expect(getNumbers(app)).toHaveCount(2);

  await app.page.getByRole('radio', {name: /Overdue\W*1/}).click();

  await expect(getNumbers(app)).toHaveText(['INV/26-27/0001']);
  await app.expectText('3 days late');
  await app.expectAccessible();
});

test('a period narrows the list until the filters are cleared', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await createInvoice(admin, {date: '2026-12-31'});
  await createInvoice(admin, {date: '2027-01-01'});
  await openInvoices(app, admin);

  await app.tapButton('Any date');
  await app.tapFilter('Last month');
  await expect(getNumbers(app)).toHaveText(['INV/26-27/0001']);

  await app.tapButton('Last month');
  await app.tapFilter('Last financial year');
  await app.tapButton('Clear filters');
  await expect(getNumbers(app)).toHaveCount(2);
});

test('a completed project narrows the list to its invoices', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const {id: clientId} = await createClient(admin);
  const project = await createProject(admin, {
    clientId,
    name: 'Harvest campaign',
    status: 'completed',
  });
  await createInvoice(admin, {clientId, projectId: project.id});
  await createInvoice(admin, {clientId});
  await openInvoices(app, admin);

  await app.tapButton('Any project');
  await app.tapFilter('Harvest campaign');
  await expect(getNumbers(app)).toHaveText(['INV/26-27/0001']);

  await app.tapButton('Harvest campaign');
  await app.tapFilter('Any project');
  await expect(getNumbers(app)).toHaveCount(2);
});

for (const query of ['pune', '0002']) {
  test(`searching for "${query}" finds its invoice`, async ({app, server}) => {
    const admin = await createAdmin(server);
    const client = await createClient(admin, {name: 'Pune Motors'});
    await createInvoice(admin);
    await createInvoice(admin, {clientId: client.id});
    await openInvoices(app, admin);

    await app.page.getByRole('searchbox').fill(query);

    await expect(getNumbers(app)).toHaveText(['INV/26-27/0002']);
  });
}

test('scrolling loads older pages', async ({app, server}) => {
  const admin = await createAdmin(server);
  const {id: clientId} = await createClient(admin);
  await recordPayment(admin, await createInvoice(admin, {date: '2026-06-01'}));
  await Promise.all(_.times(110, () => createDraft(admin, {clientId})));
  await openInvoices(app, admin);
  await app.getText('Kaveri Organics').first().hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    expect(await getNumbers(app).allTextContents()).toEqual(['INV/26-27/0001']);
  }).toPass({intervals: [200]});
});

test('an invoice that falls due offline is listed as overdue', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await createInvoice(admin, {dueDate: '2027-01-08'});
  await createInvoice(admin);
  await openInvoices(app, admin);
  await expect(getNumbers(app)).toHaveCount(2);
  await app.setOffline(true);

  await app.setTime('2027-01-09T10:00:00+05:30');
  await app.tapFilter('Overdue');

  await expect(getNumbers(app)).toHaveText(['INV/26-27/0001']);
});
