import {createAdmin} from '../support/accounts.js';
import {expect, test} from './support/fixtures.js';

const ITEM = {
  name: 'Design',
  kind: 'service',
  unit: 'hour',
  unitPrice: '2200',
  gstRate: '12',
};

async function openItems(app, admin) {
  await app.signIn(admin);
  await app.openMenuEntry('Items');
}

test('a new item appears in the list', async ({app, server}) => {
  await openItems(app, await createAdmin(server));
  await app.tapButton('Add an item');
  await app.tapText('Product');
  await app.fillField('Item name', 'Kiosk');
  await app.fillField('Price', '1,18,000.5');
  await app.fillField('Unit', 'piece');
  await app.chooseOption('GST rate', '5%');
  await app.fillField('HSN code', '8471');

  await app.tapButton('Save item');

  await app.expectText('₹1,18,000.50');
  await app.expectText('HSN 8471 · GST 5%');
  await app.expectText('per piece');
});

test('invalid item fields show errors and keep their text', async ({
  app,
  page,
  server,
}) => {
  await openItems(app, await createAdmin(server));
  await app.tapButton('New item');
  await app.fillField('Price', '10.999');

  await app.tapButton('Save item');

  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name.',
    'Use at most 2 decimal places.',
    'Enter a unit.',
  ]);
  await expect(app.getField('Price')).toHaveValue('10.999');
  await app.expectAccessible();
});

test('an edit keeps a GST rate that the organisation has removed', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await admin.post('/items', ITEM);
  await admin.patch('/organisation', {taxRates: ['5', '18']});
  await openItems(app, admin);
  await app.tapText(ITEM.name);
  await expect(app.getButton('GST rate: 12%')).toBeVisible();

  await app.fillField('Price', '2500');
  await app.tapButton('Save item');

  await app.expectText('₹2,500.00');
  await app.expectText('Service · GST 12%');
});

test('a deactivated item moves to the Inactive filter', async ({
  app,
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  await admin.post('/items', ITEM);
  await openItems(app, admin);
  await app.tapText(ITEM.name);

  await page.getByRole('switch', {name: 'Active'}).click();
  await app.tapButton('Save item');

  await expect(app.getButton('Add an item')).toBeVisible();
  await app.tapFilter('Inactive');
  await app.expectText(ITEM.name);
});
