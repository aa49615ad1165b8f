import {
  createExportInvoice,
  LUT_SETTINGS,
  REMITTANCE,
} from '../support/abroad.js';
import {recordPayment} from '../support/billing.js';
import {creditAmount} from '../support/creditNotes.js';
import {createApprovedExpense} from '../support/expenses.js';
import {createHourlyProject, logApprovedTime} from '../support/timeBilling.js';
import {expect, test} from './support/fixtures.js';
import {listDocuments} from './support/invoiceSteps.js';
import {openCreditNotes} from './support/navigationSteps.js';

const MISTYPED_RATE = '8.8400';

let team;
let invoice;

test.beforeEach(async ({server}) => {
  team = await createHourlyProject(server);
  await team.admin.patch('/organisation', LUT_SETTINGS);
  invoice = await createExportInvoice(team.admin);
  await team.updateProject({clientId: invoice.clientId, hourlyRate: 50});
  await logApprovedTime(team, team.member, [{minutes: 120}]);
});

async function rejectRate(app, exchangeRate = MISTYPED_RATE) {
  await app.expectText(`Is 1 USD = ₹${exchangeRate} right?`);
  await app.tapDialogButton('Correct it');
}

const expectDraftKept = async ({id}) =>
  expect(await team.admin.get(`/documents/${id}`)).toMatchObject({
    status: 'draft',
  });

test('Bill time queries an unusual rate', async ({app}) => {
  await app.signIn(team.admin);
  await app.tapText('$100.00 before tax');
  await app.tapText(team.project.name);
  await app.page.getByRole('textbox', {name: 'Exchange rate'}).fill('8.84');

  await app.tapButton('Create draft');
  await rejectRate(app);

  expect(await listDocuments(team.admin)).toHaveLength(1);
});

test('Review drafts queries an unusual rate', async ({app}) => {
  const draft = await team.billTime({exchangeRate: MISTYPED_RATE});
  await logApprovedTime(team, team.manager, [{minutes: 60}]);
  await app.signIn(team.admin);
  await app.tapText('$50.00 before tax');
  await app.tapButton('Review drafts');
  await app.tapButton('Select all');

  await app.tapButton('Issue and e-mail 1 invoice');
  await rejectRate(app);

  await expectDraftKept(draft);
});

test('correcting a rate in the editor converts its expenses again', async ({
  app,
}) => {
  await createApprovedExpense(team, {amount: 1326});
  const draft = await team.billTime({exchangeRate: MISTYPED_RATE});
  await app.signIn(team.admin);
  await app.tapText(draft.clientName);
  await app.tapButton('Edit');
  const rateField = app.page.getByRole('textbox', {name: 'Exchange rate'});

  await rateField.clear();
  await rateField.pressSequentially('88.4', {delay: 50});

  await app.expectText('$115.00');
});

test('a paid proforma queries its unusual rate', async ({app}) => {
  const draft = await team.billTime({exchangeRate: MISTYPED_RATE});
  await app.signIn(team.admin);
  await app.tapText(draft.clientName);
  await app.tapButton('Proforma');
  await app.tapText('Money received');
  await app.fillField('Rupees received', '8840');

  await app.tapButton('Issue and record payment');
  await rejectRate(app);

  await expectDraftKept(draft);
});

test('a refund queries dollars that were typed as rupees', async ({app}) => {
  await recordPayment(team.admin, invoice, REMITTANCE);
  const note = await creditAmount(team.admin, invoice, 500);
  await app.signIn(team.admin);
  await openCreditNotes(app);
  await app.tapText(note.number);
  await app.tapButton('Refund');
  await app.fillField('Rupees paid', '500');

  await app.tapButton('Save refund');
  await rejectRate(app, '1.0000');
  await app.fillField('Rupees paid', '45000');
  await app.tapButton('Save refund');

  await app.expectText('Bank · Exchange loss ₹783.75');
});
