import {generateGstin} from '../support/accounts.js';
import {expect, test} from './support/fixtures.js';
import {startSetup} from './support/setup.js';

test('acceptance 1: setup in state 29 leads to an empty Home', async ({
  app,
  server,
}) => {
  const owner = await startSetup(app, server);

  await app.tapButton('Save and continue');

  await app.expectText('No open tasks are assigned to you.');
  await app.expectText('No time logged today.');
  await app.expectText('No invoices are overdue.');
  await app.expectAccessible();
  expect(await owner.get('/organisation')).toMatchObject({
    stateCode: '29',
    fyStartMonth: 4,
  });
});

test('setup saves its optional fields', async ({app, server}) => {
  const owner = await startSetup(app, server);
  const gstin = generateGstin('29');
  const fields = [
    ['GSTIN', 'gstin', gstin],
    ['Invoice prefix', 'invoicePrefix', 'TS'],
    ['Proposal prefix', 'quotePrefix', 'TQ'],
    ['Payment terms', 'termsDays', 15],
    ['UPI ID', 'upiId', 'tarang@okhdfcbank'],
    ['Bank name', 'bankName', 'HDFC Bank'],
    ['Account holder', 'bankAccountName', 'Tarang Studio'],
    ['Account number', 'bankAccountNumber', '00123456789'],
    ['IFSC', 'bankIfsc', 'HDFC0001234'],
    ['E-mail', 'email', 'accounts@tarang.example'],
    ['Phone', 'phone', '+919845012345'],
    ['Terms and conditions', 'defaultTerms', 'Pay by bank transfer.'],
    ['Authorised signatory', 'signatoryName', 'A. Rao'],
  ];
  await app.tapText('Bank and UPI');
  await app.tapText('Contact and terms');
  await app.fillField('Your name', 'Asha Rao');
  await app.chooseOption('Financial year starts in', 'January');
  for (const [label, , value] of fields) {
    await app.fillField(label, String(value));
  }
  await app.expectAccessible();

  await app.tapButton('Save and continue');

  await app.expectText('Hello, Asha Rao');
  expect(await owner.get('/organisation')).toMatchObject({
    ...Object.fromEntries(fields.map(([, name, value]) => [name, value])),
    fyStartMonth: 1,
  });
});

test('an error in a collapsed group is scrolled into view', async ({
  app,
  server,
}) => {
  await startSetup(app, server);
  await app.tapText('Bank and UPI');
  await app.fillField('Account number', '00123456789');
  await app.tapText('Bank and UPI');

  await app.tapButton('Save and continue');

  await expect(
    app.getText('Clients need the IFSC to pay into this account.'),
  ).toBeInViewport();
  await expect(app.getField('IFSC')).toBeInViewport();
});

test('setup finishes when resubmitted after a lost connection', async ({
  app,
  page,
  server,
}) => {
  await startSetup(app, server);
  await page.route('**/api/batch', route => route.abort(), {times: 1});
  await app.tapButton('Save and continue');
  await expect(page.getByRole('alert')).toContainText('did not answer');

  await app.tapButton('Save and continue');
  await app.expectText('Your organisation is already set up');
  await app.tapDialogButton('OK');

  await app.expectText('My tasks');
});
