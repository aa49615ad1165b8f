import _ from 'lodash';
import {LUT_SETTINGS, US_CLIENT, USD_RATE} from '../support/abroad.js';
import {createAdmin} from '../support/accounts.js';
import {createItem} from '../support/billing.js';
import {createApprovedExpense} from '../support/expenses.js';
import {createQuoteDraft, createStagedQuote} from '../support/quotes.js';
import {logApprovedTime} from '../support/timeBilling.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseMenuAction,
  confirmIssue,
  dropNextResponse,
  listDocuments,
} from './support/invoiceSteps.js';
import {
  createClientProject,
  startBillingLastMonth,
} from './support/toBillSteps.js';

const CACHED_QUOTE_COUNT = 30;

test('one refusal in To bill stops no other, and a PO number resolves it', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const project = await createClientProject(
    admin,
    'Deccan Motors',
    {},
    {poRequired: true, email: null},
  );
  await logApprovedTime({admin, project}, admin, [{date: '2026-12-15'}]);
  await logApprovedTime({admin, project}, admin, [{date: '2027-01-05'}]);
  await createStagedQuote(admin);
  await app.signIn(admin);

  await startBillingLastMonth(app, 2);
  await app.fillField('HSN or SAC code', '998314');
  await app.tapDialogButton('Add code');
  await app.tapDialogButton('Issue and e-mail');

  await app.expectText(
    '1 invoice issued. 1 is still a draft, with the reason below.',
  );
  await app.expectText(
    'Deccan Motors needs a PO number on every invoice. Add it first.',
  );
  await app.expectAccessible();
  await app.tapText('Deccan Motors');
  await chooseMenuAction(app, 'Add PO number');
  await app.fillField('PO number', 'DM-7781');
  await app.tapDialogButton('Save');
  await app.expectText('DM-7781');
  await confirmIssue(app);
  await app.expectText('INV/26-27/0002');
  expect(_.find(await listDocuments(admin), 'poNumber')).toMatchObject({
    subtotal: '2000.00',
    printedPoNumber: 'DM-7781',
  });
});

test('To bill settles lost responses, and issues each draft once', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await createItem(admin);
  const project = await createClientProject(admin, 'Deccan Motors');
  await logApprovedTime({admin, project}, admin, [{date: '2026-12-15'}]);
  await createStagedQuote(admin);
  await app.signIn(admin);
  await dropNextResponse(app, 'POST', '**/invoice');
  await dropNextResponse(app, 'POST', '**/issue');

  await startBillingLastMonth(app, 2);
  await app.tapDialogButton('Issue and e-mail');

  await app.expectText('2 invoices issued.');
  expect(_.filter(await listDocuments(admin), {type: 'invoice'})).toHaveLength(
    2,
  );
});

test('To bill names a project whose hours have no rate', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const project = await createClientProject(admin, 'Deccan Motors', {
    name: 'Dealer app',
    hourlyRate: null,
  });
  await logApprovedTime({admin, project}, admin, [{minutes: 90}]);
  await createStagedQuote(admin);
  await app.signIn(admin);

  await app.tapText('1 stage to bill');

  await app.expectText(
    'Dealer app is left out, because 1h 30m cannot be billed without a rate.',
  );
});

test('Home offers the stage of a proposal that is too old to be cached', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const {clientId} = await createStagedQuote(admin, {date: '2026-12-01'});
  await Promise.all(
    _.times(CACHED_QUOTE_COUNT, () => createQuoteDraft(admin, {clientId})),
  );

  await app.signIn(admin);

  await app.expectText('1 stage to bill');
});

test('a refused project in To bill opens the form that resolves it', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const project = await createClientProject(
    admin,
    US_CLIENT.name,
    {},
    US_CLIENT,
  );
  await createApprovedExpense({admin, member: admin, project});
  await app.signIn(admin);
  await app.tapText('1 expense to bill');
  await app.tapButton('Create 1 draft');

  await app.tapButton('Bill it by itself');

  await expect(app.getField(/^Exchange rate/)).toBeVisible();
});

test('To bill asks once for the exchange rate of two drafts', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server, LUT_SETTINGS);
  await createItem(admin);
  for (const date of ['2026-12-08', '2026-12-15']) {
    const project = await createClientProject(
      admin,
      US_CLIENT.name,
      {},
      US_CLIENT,
    );
    await logApprovedTime({admin, project}, admin, [{date}]);
  }
  await app.signIn(admin);

  await app.getText(/ before tax$/).click();
  await app.tapButton('Create 2 drafts');
  await app.tapButton('Issue and e-mail 2 invoices');
  await app.fillField('Rupees for 1 USD', USD_RATE);
  await app.tapDialogButton('Add rate');
  await app.tapDialogButton('Issue and e-mail');

  await app.expectText('2 invoices issued.');
  expect(_.map(await listDocuments(admin), 'exchangeRate')).toEqual([
    USD_RATE,
    USD_RATE,
  ]);
});
