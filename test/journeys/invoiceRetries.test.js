import {createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseDate,
  confirmIssue,
  dropNextResponse,
  expectAlert,
  listDocuments,
  startInvoice,
  typeLine,
} from './support/invoiceSteps.js';

let admin;

test.beforeEach(async ({app, server}) => {
  admin = await createAdmin(server);
  await startInvoice(app, admin, await createClient(admin));
  await typeLine(app);
});

async function expectOneInvoice(app, total) {
  await app.expectText('INV/26-27/0001');
  expect(await listDocuments(admin)).toMatchObject([{status: 'issued', total}]);
}

test('Issue says "Connect to issue" offline, and works after reconnecting', async ({
  app,
}) => {
  await app.setOffline(true);
  await app.tapButton('Issue');
  await app.expectText('Connect to issue');

  await app.setOffline(false);
  await confirmIssue(app);

  await expectOneInvoice(app, '2360.00');
});

test('a saved draft says "Connect to issue" offline', async ({app}) => {
  await app.tapButton('Save draft');
  await app.expectText('Draft invoice');
  await app.setOffline(true);

  await app.tapButton('Issue');

  await app.expectText('Connect to issue');
});

test('a rejected Issue keeps one draft for the next attempt', async ({app}) => {
  await chooseDate(app, 'Invoice date', '20 January 2027');
  await confirmIssue(app);
  await expectAlert(app, 'This is dated 20 Jan 2027.');
  expect(await listDocuments(admin)).toMatchObject([{status: 'draft'}]);

  await chooseDate(app, 'Invoice date', '7 January 2027');
  await confirmIssue(app);

  await expectOneInvoice(app, '2360.00');
});

for (const urlPattern of ['**/documents', '**/issue']) {
  test(`a retry after a lost response to ${urlPattern} issues once`, async ({
    app,
  }) => {
    await dropNextResponse(app, 'POST', urlPattern);
    await confirmIssue(app);
    await expectAlert(app, 'may already be saved');

    await confirmIssue(app);

    await expectOneInvoice(app, '2360.00');
  });
}

test('an edit after a lost response updates the same draft', async ({app}) => {
  await dropNextResponse(app, 'POST', '**/documents');
  await confirmIssue(app);
  await expectAlert(app, 'may already be saved');

  await app.fillField('Quantity', '3');
  await confirmIssue(app);

  await expectOneInvoice(app, '3540.00');
});

test('an unconfirmed edit can be reverted', async ({app}) => {
  await app.tapButton('Save draft');
  await app.tapButton('Edit');
  await dropNextResponse(app, 'PATCH', '**/documents/*');
  await app.fillField('Discount', '500');
  await app.tapButton('Save draft');
  await expectAlert(app, 'The server did not answer.');

  await app.fillField('Discount', '');
  await confirmIssue(app);

  await expectOneInvoice(app, '2360.00');
});
