import {generateGstin} from '../support/accounts.js';
import {expect, test} from './support/fixtures.js';
import {confirmIssue, typeLine} from './support/invoiceSteps.js';
import {startSetup} from './support/setup.js';

// A picker is a button named "Label: value".
const FIELD_SELECTOR =
  'input, textarea, [role=radiogroup], [role=switch], button[aria-label*=": "]';

const SPECIALIST_TERMS = /\b(exports?|e-invoices?|IRN|LUT|SEZ|Tally)\b/i;

const expectNoSpecialistTerms = page =>
  expect(page.getByText(SPECIALIST_TERMS).filter({visible: true})).toHaveText(
    [],
  );

async function expectFieldCount(container, fieldCount) {
  await expect(
    container.locator(FIELD_SELECTOR).filter({visible: true}),
  ).toHaveCount(fieldCount);
  await expectNoSpecialistTerms(container);
}

test('a domestic studio reaches its first payment in few fields and taps', async ({
  app,
  page,
  server,
}) => {
  await startSetup(app, server);
  await app.fillField('GSTIN', generateGstin('29'));
  await expectFieldCount(page, 9);

  const tapCount = await app.countTaps(async () => {
    await app.tapButton('Save and continue');
    await app.expectText('Import your records');
    await expectNoSpecialistTerms(page);

    await app.openMenuEntry('Clients');
    await app.tapButton('Add a client');
    await app.fillField('Client name', 'Kaveri Organics');
    await app.fillField('GSTIN', generateGstin('27'));
    await expectFieldCount(page, 7);
    await app.tapButton('Save client');

    await app.expectText('Client saved');
    await app.tapButton('New invoice');
    await typeLine(app);
    await expectFieldCount(page, 14);
    await confirmIssue(app);

    await app.expectText('INV/26-27/0001');
    await app.tapButton('Record payment');
    await expectFieldCount(page.getByRole('dialog'), 4);
    await app.tapButton('Save payment');
    await app.expectText('Paid');
  });

  expect(tapCount).toBe(11);
});
