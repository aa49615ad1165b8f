import {createAdmin} from '../support/accounts.js';
import {createClient, createDraft} from '../support/billing.js';
import {expect, test} from './support/fixtures.js';
import {
  confirmIssue,
  expectAmountRow,
  listDocuments,
  openInvoice,
  startInvoice,
  typeLine,
} from './support/invoiceSteps.js';

test('acceptance 2: a client in the same state pays CGST and SGST', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server, {stateCode: '29'});
  await startInvoice(app, admin, await createClient(admin, {stateCode: '29'}));

  await typeLine(app, {qty: '2', price: '1,000'});
  await app.chooseOption('GST rate', '18%');

  await expectAmountRow(app, 'Taxable value', '₹2,000.00');
  await expectAmountRow(app, 'CGST 9%', '₹180.00');
  await expectAmountRow(app, 'SGST 9%', '₹180.00');
  await expectAmountRow(app, 'Total', '₹2,360.00');
  await app.expectAccessible();
});

test('acceptance 3: a client in another state pays IGST', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server, {stateCode: '29'});
  await createClient(admin, {name: 'Pune Motors', stateCode: '27'});
  await startInvoice(app, admin, await createClient(admin, {stateCode: '29'}));
  await typeLine(app);

  await app.chooseOption('Client', 'Pune Motors');

  await expectAmountRow(app, 'IGST 18%', '₹360.00');
  await expect(app.getText(/\b(CGST|SGST)/)).toHaveCount(0);
});

test('a chosen place of supply survives a change of client', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await createClient(admin, {name: 'Pune Motors', stateCode: '27'});
  await openInvoice(app, admin, await createDraft(admin));
  await app.tapButton('Edit');

  await app.chooseOption('Place of supply', 'Karnataka');
  await app.chooseOption('Client', 'Pune Motors');
  await app.tapButton('Save draft');

  await app.expectText('Draft saved');
  expect(await listDocuments(admin)).toMatchObject([
    {clientName: 'Pune Motors', placeOfSupply: '29'},
  ]);
});

test("the open editor follows a correction of the client's state", async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const client = await createClient(admin);
  await startInvoice(app, admin, client);
  await typeLine(app);

  await admin.patch(`/clients/${client.id}`, {stateCode: '27'});

  await expectAmountRow(app, 'IGST 18%', '₹360.00');
});

test('the Issue confirmation repeats a GSTR-1 warning', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await startInvoice(app, admin, await createClient(admin));
  await typeLine(app, {hsnSac: null});

  await app.tapButton('Issue');
  await app.tapButton('Continue without a code');

  await expect(app.page.getByRole('dialog')).toContainText(
    'HSN or SAC is missing: line 1',
  );
});

test('a union territory charges UTGST', async ({app, server}) => {
  const admin = await createAdmin(server, {stateCode: '04'});
  await startInvoice(app, admin, await createClient(admin, {stateCode: '04'}));

  await typeLine(app);

  await expectAmountRow(app, 'UTGST 9%', '₹180.00');
});

test('an organisation without a GSTIN sees no tax', async ({app, server}) => {
  const admin = await createAdmin(server, {gstin: null});
  await startInvoice(app, admin, await createClient(admin));

  await typeLine(app, {hsnSac: null});

  await expect(app.getText(/GST|HSN|Taxable|Place of supply/)).toHaveCount(0);
  await confirmIssue(app);
  await app.expectText('Issued');
  await expectAmountRow(app, 'Total', '₹2,000.00');
});

for (const [unit, typedValue] of [
  ['Rupees', '200'],
  ['Percent', '10'],
]) {
  test(`a discount in ${unit} is saved in rupees and lowers the tax`, async ({
    app,
    server,
  }) => {
    const admin = await createAdmin(server);
    await startInvoice(app, admin, await createClient(admin));
    await typeLine(app);

    await app.tapText(unit);
    await app.fillField('Discount', typedValue);
    await expectAmountRow(app, 'CGST 9%', '₹162.00');
    await app.tapButton('Save draft');

    await app.expectText('Draft saved');
    expect(await listDocuments(admin)).toMatchObject([
      {discount: '200.00', total: '2124.00'},
    ]);
  });
}
