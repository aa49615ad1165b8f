import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {buildLine, createDraft, createInvoice} from '../support/billing.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseMenuAction,
  confirmIssue,
  listDocuments,
  openInvoice,
} from './support/invoiceSteps.js';

test('acceptance 4: issuing takes the next number and ends deletion', async ({
  app,
  server,
}) => {
  await app.setTime('2026-01-15T06:30:00.000Z');
  const admin = await createAdmin(server);
  await admin.patch('/organisation', {nextInvoiceSeq: {'25-26': 7}});
  const lastInvoice = await createInvoice(admin, {date: '2026-01-14'});
  expect(lastInvoice.number).toBe('INV/25-26/0007');
  const draft = await createDraft(admin, {date: '2026-01-15'});
  await openInvoice(app, admin, draft);

  await confirmIssue(app);

  await app.expectText('INV/25-26/0008');
  await app.tapButton('More actions');
  await app.expectText('Cancel invoice');
  await expect(app.getText('Delete draft')).toHaveCount(0);
  await expect(admin.delete(`/documents/${draft.id}`)).rejects.toMatchObject({
    code: 'document_not_draft',
  });
});

test('a draft is deleted', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createDraft(admin));

  await chooseMenuAction(app, 'Delete draft');
  await app.tapButton('Delete');

  await app.expectText('No invoices yet. Bill your first client.');
  expect(await listDocuments(admin)).toEqual([]);
});

test('an invoice is duplicated as a draft', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));

  await chooseMenuAction(app, 'Duplicate');
  await app.tapButton('Save draft');

  await app.expectText('Draft invoice');
  expect(await listDocuments(admin)).toMatchObject([
    {status: 'draft', total: '2360.00'},
    {status: 'issued'},
  ]);
});

test('a cancelled invoice keeps its number and shows the reason', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));

  await chooseMenuAction(app, 'Cancel invoice');
  await app.fillField('Reason', 'Order withdrawn');
  await app.tapButton('Cancel invoice');

  await app.expectText('Cancelled');
  await app.expectText('INV/26-27/0001');
  await app.expectText('Order withdrawn');
  await expect(app.getButton('Record payment')).toHaveCount(0);
});

test('"Cancel and edit" issues a corrected copy under a new number', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));

  await chooseMenuAction(app, 'Cancel and edit');
  await app.fillField('Reason', 'Discount missing');
  await app.tapButton('Cancel and edit');
  await app.fillField('Discount', '1000');
  await confirmIssue(app);

  await app.expectText('INV/26-27/0002');
  expect(await listDocuments(admin)).toMatchObject([
    {status: 'issued', total: '1180.00'},
    {status: 'cancelled', total: '2360.00'},
  ]);
});

test('the middle of a long invoice is shown on request', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const lines = _.times(60, index =>
    buildLine({description: `Part ${index + 1}`}),
  );
  await openInvoice(app, admin, await createInvoice(admin, {lines}));

  await app.tapButton('Show 40 more lines');

  await expect(app.getText(/^Part \d+$/)).toHaveText(
    _.map(lines, 'description'),
  );
});
