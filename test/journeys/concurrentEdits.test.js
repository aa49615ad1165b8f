import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {buildLine, createClient, createDraft} from '../support/billing.js';
import {createExpense} from '../support/expenses.js';
import {createBillableProject} from '../support/timeBilling.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseMenuAction,
  confirmIssue,
  listDocuments,
  openInvoice,
  startInvoice,
  typeLine,
} from './support/invoiceSteps.js';

test.describe('a draft that someone else changes', () => {
  let admin, draft;

  const changeDraft = changes => admin.patch(`/documents/${draft.id}`, changes);

  test.beforeEach(async ({app, server}) => {
    admin = await createAdmin(server);
    draft = await createDraft(admin);
    await openInvoice(app, admin, draft);
    await app.tapButton('Edit');
    await app.tapText('Consulting');
  });

  test('is issued with both edits, after the user has seen theirs', async ({
    app,
  }) => {
    const client = await createClient(admin, {name: 'Malnad Coffee'});
    await changeDraft({
      clientId: client.id,
      lines: [buildLine(), buildLine({description: 'Hosting', qty: 1})],
    });
    await app.fillField('Description', 'Strategy');

    await confirmIssue(app);
    await expect(app.page.getByRole('dialog')).toContainText(
      /Malnad Coffee.*Hosting/,
    );
    await app.tapDialogButton('Review');
    await confirmIssue(app);

    await app.expectText('INV/26-27/0001');
    const [invoice] = await listDocuments(admin);
    expect([
      invoice.clientName,
      ..._.map(invoice.lines, 'description'),
    ]).toEqual(['Malnad Coffee', 'Strategy', 'Hosting']);
  });

  test('asks about a collision, and keeps the rest of both edits', async ({
    app,
  }) => {
    await changeDraft({lines: [buildLine({qty: 5})], terms: 'Pay by NEFT.'});
    await app.fillField('Quantity', '3');
    await app.fillField('Price', '900');

    await app.tapButton('Save draft');
    await app.page.getByRole('radio', {name: 'Theirs'}).click();
    await app.expectAccessible();
    await app.tapDialogButton('Save');

    await app.expectText('Draft invoice');
    expect(await listDocuments(admin)).toMatchObject([
      {terms: 'Pay by NEFT.', lines: [{qty: '5', unitPrice: '900.00'}]},
    ]);
  });

  test('is kept as a new draft once they have issued it', async ({app}) => {
    await admin.post(`/invoices/${draft.id}/issue`);
    await app.fillField('Quantity', '3');

    await app.tapButton('Save draft');
    await app.tapDialogButton('Save as new');

    await app.expectText('Draft invoice');
    expect(await listDocuments(admin)).toMatchObject([
      {status: 'draft', total: '3540.00'},
      {status: 'issued', total: '2360.00'},
    ]);
  });
});

test('a draft that changed unseen is deleted only on the second attempt', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const draft = await createDraft(admin);
  await openInvoice(app, admin, draft);
  await chooseMenuAction(app, 'Delete draft');
  await app.getButton('Delete').waitFor();
  await admin.patch(`/documents/${draft.id}`, {
    lines: [buildLine({description: 'Hosting'})],
  });

  await app.tapDialogButton('Delete');
  await app.expectText('Not deleted');
  await app.tapDialogButton('OK');
  await app.expectText('Hosting');
  await chooseMenuAction(app, 'Delete draft');
  await app.tapDialogButton('Delete');

  await expect.poll(() => listDocuments(admin)).toEqual([]);
});

test('an expense that changed unseen is not deleted', async ({app, server}) => {
  const {admin, member, project} = await createBillableProject(server);
  const {id} = await createExpense(member, project);
  await app.signIn(admin);
  await app.tapText('1 expense to approve');
  await app.tapText('Taxi to the site');
  await app.tapButton('Delete expense');
  await app.getButton('Delete').waitFor();
  await member.patch(`/expenses/${id}`, {description: 'Flight to Pune'});

  await app.tapDialogButton('Delete');

  await app.expectText('Not deleted');
  await app.tapDialogButton('OK');
  await app.expectText('Flight to Pune');
});

test("the editor warns when its client's currency changes under unsaved prices", async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const client = await admin.post('/clients', {
    name: 'Harbour Analytics',
    gstCategory: 'overseas',
    country: 'US',
    currency: 'INR',
  });
  await startInvoice(app, admin, client);
  await typeLine(app);

  await admin.patch(`/clients/${client.id}`, {currency: 'USD'});

  await app.expectText('These prices are now in USD');
});
