import {createAdmin} from '../support/accounts.js';
import {createClient} from '../support/billing.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseDate,
  chooseMenuAction,
  confirmIssue,
  expectAlert,
  listDocuments,
  readSharedPdf,
  startInvoice,
  typeLine,
} from './support/invoiceSteps.js';

let admin;

test.beforeEach(async ({app, server}) => {
  admin = await createAdmin(server, {
    termsDays: 15,
    defaultTerms: 'Pay by NEFT.',
  });
  await startInvoice(app, admin, await createClient(admin));
});

async function saveDraft(app) {
  await app.tapButton('Save draft');
  await app.expectText('Draft saved');
  return (await listDocuments(admin))[0];
}

test('a catalogue item fills in a line', async ({app}) => {
  const lineFields = {
    unit: 'month',
    unitPrice: '500.00',
    hsnSac: '998315',
    gstRate: '5',
  };
  const item = await admin.post('/items', {
    name: 'Hosting',
    kind: 'service',
    ...lineFields,
  });

  await app.tapButton('From catalogue');
  await app.tapText('Hosting');

  expect((await saveDraft(app)).lines).toMatchObject([
    {itemId: item.id, description: 'Hosting', ...lineFields},
  ]);
});

test('a client is created without losing the lines', async ({app}) => {
  await typeLine(app);

  await app.tapButton('Client: Kaveri Organics');
  await app.tapButton('New client');
  await app.fillField('Client name', 'Pune Motors');
  await app.chooseOption('State', 'Maharashtra');
  await app.tapButton('Save client');

  expect(await saveDraft(app)).toMatchObject({
    clientName: 'Pune Motors',
    igst: '360.00',
  });
});

test('a line is moved', async ({app}) => {
  await typeLine(app, {description: 'Build'});
  await typeLine(app, {description: 'Design'});

  await app.tapButton('Move up');

  expect((await saveDraft(app)).lines).toMatchObject([
    {description: 'Design'},
    {description: 'Build'},
  ]);
});

test('a line is removed', async ({app}) => {
  await typeLine(app, {description: 'Build'});
  await typeLine(app, {description: 'Design'});

  await app.tapText('Build');
  await app.tapButton('Remove line');
  await app.tapButton('Remove');

  expect((await saveDraft(app)).lines).toMatchObject([{description: 'Design'}]);
});

test('a new invoice has the default terms', async ({app}) => {
  await expect(app.getField('Terms and notes')).toHaveValue('Pay by NEFT.');
});

test('the due date follows the invoice date', async ({app}) => {
  await chooseDate(app, 'Invoice date', '2 January 2027');

  await expect(app.getButton('Due date: 17 Jan 2027')).toBeVisible();
});

test('a chosen due date survives a change of invoice date', async ({app}) => {
  await chooseDate(app, 'Due date', '31 January 2027');
  await chooseDate(app, 'Invoice date', '2 January 2027');

  await expect(app.getButton('Due date: 31 Jan 2027')).toBeVisible();
});

test('an invoice without lines is rejected', async ({app}) => {
  await app.tapButton('Issue');

  await expectAlert(app, 'Add at least one line.');
});

test('Done reports an invalid line and keeps its text', async ({app}) => {
  await typeLine(app, {price: '12,5'});

  await app.tapButton('Done');

  await expectAlert(app, 'Enter an amount like 1,250.50.');
  await expect(app.getField('Price')).toHaveValue('12,5');
});

test('an invalid line stays open while another is added', async ({app}) => {
  await typeLine(app, {qty: '0'});

  await app.tapButton('New line');
  await app.tapButton('Save draft');

  await expectAlert(app, 'Enter a quantity above zero.');
  await expect(app.getField('Quantity').first()).toHaveValue('0');
});

for (const [unit, message] of [
  ['Rupees', 'The discount cannot be more than the lines add up to.'],
  ['Percent', 'A percentage can be at most 100.'],
]) {
  test(`too large a discount in ${unit} is rejected`, async ({app}) => {
    await typeLine(app);

    await app.tapText(unit);
    await app.fillField('Discount', '2001');
    await app.tapButton('Save draft');

    await expectAlert(app, message);
  });
}

test('leaving with changes asks first', async ({app}) => {
  await typeLine(app);

  await app.tapButton('Back');
  await app.tapButton('Keep editing');

  await expect(app.getField('Description')).toHaveValue('Consulting');
});

test('Share includes the lines that were not saved yet', async ({app}) => {
  await typeLine(app, {description: 'Site survey'});

  await chooseMenuAction(app, 'Share');

  expect((await readSharedPdf(app)).text).toContain('Site survey');
});

test('Preview returns to the editor, which issues the same draft', async ({
  app,
  page,
}) => {
  await typeLine(app);
  await chooseMenuAction(app, 'Preview');
  await expect(page.frameLocator('iframe').locator('canvas')).toBeVisible();

  await app.tapButton('Back');
  await confirmIssue(app);

  await app.expectText('Issued');
  expect(await listDocuments(admin)).toMatchObject([{status: 'issued'}]);
});
