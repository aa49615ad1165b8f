import {createAdmin} from '../support/accounts.js';
import {
  buildLine,
  createClient,
  createDraft,
  createInvoice,
  createItem,
} from '../support/billing.js';
import {createRule} from '../support/recurring.js';
import {createBillableProject} from '../support/timeBilling.js';
import {expect, test} from './support/fixtures.js';
import {
  chooseMenuAction,
  expectAlert,
  listDocuments,
  openInvoice,
  startInvoice,
  typeLine,
} from './support/invoiceSteps.js';

const CODE_LABEL = 'HSN or SAC code';
const UNCODED_LINE = buildLine({hsnSac: null});

async function addCode(app, code) {
  await app.fillField(CODE_LABEL, code);
  await app.tapDialogButton('Add code');
}

async function issueWithCode(app, code) {
  await app.tapButton('Issue');
  await addCode(app, code);
  await app.tapButton('Issue invoice');
  await expect(app.getButton('Record payment')).toBeVisible();
}

test('Issue in the editor asks for a missing code', async ({app, server}) => {
  const admin = await createAdmin(server);
  await startInvoice(app, admin, await createClient(admin));
  await typeLine(app, {hsnSac: null});

  await issueWithCode(app, '9983 14');

  expect(await listDocuments(admin)).toMatchObject([
    {status: 'issued', lines: [{hsnSac: '998314'}]},
  ]);
});

test('one code at Issue fills every line of billed hours', async ({
  app,
  server,
}) => {
  const team = await createBillableProject(server);
  await openInvoice(app, team.manager, await team.billTime());

  await issueWithCode(app, '998314');

  const [invoice] = await listDocuments(team.manager);
  expect(invoice.lines).toMatchObject([
    {hsnSac: '998314', minutes: 20},
    {hsnSac: '998314', minutes: 90},
  ]);
});

test('Issue proposes the code of the other lines', async ({app, server}) => {
  const admin = await createAdmin(server);
  const draft = await createDraft(admin, {
    lines: [buildLine({hsnSac: '998391'}), UNCODED_LINE],
  });
  await openInvoice(app, admin, draft);

  await app.tapButton('Issue');

  await expect(app.getField(CODE_LABEL)).toHaveValue('998391');
});

test('a code of five digits is refused at Issue', async ({app, server}) => {
  const admin = await createAdmin(server);
  await openInvoice(
    app,
    admin,
    await createDraft(admin, {lines: [UNCODED_LINE]}),
  );
  await app.tapButton('Issue');

  await addCode(app, '99831');

  await expectAlert(app, 'Enter 4, 6 or 8 digits');
  await app.expectAccessible();
});

test('automatic issue asks for a missing code when the bill is set up', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await openInvoice(
    app,
    admin,
    await createInvoice(admin, {lines: [UNCODED_LINE]}),
  );
  await chooseMenuAction(app, 'Make recurring');
  await app.tapText('Issue automatically');

  await app.tapButton('Start recurring bill');
  await addCode(app, '998314');

  await app.expectText('No invoice has been made yet.');
  const {
    items: [rule],
  } = await admin.get('/recurring-rules');
  expect(rule.template.lines).toMatchObject([{hsnSac: '998314'}]);
});

test("a catalogue line's code is saved to its item", async ({app, server}) => {
  const admin = await createAdmin(server);
  const item = await createItem(admin, {hsnSac: null});
  await startInvoice(app, admin, await createClient(admin));
  await app.page.getByRole('button', {name: /catalogue/i}).click();
  await app.tapText(item.name);

  await issueWithCode(app, '998314');

  expect(await admin.get(`/items/${item.id}`)).toMatchObject({
    hsnSac: '998314',
  });
});

test('a new line of an automatically issued bill needs a code', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  const rule = await createRule(admin, {autoIssue: true});
  await app.signIn(admin);
  await app.openMenuEntry('Recurring bills');
  await app.tapText(rule.clientName);
  await app.page.getByRole('button', {name: /lines/i}).click();
  await typeLine(app, {description: 'Support', hsnSac: null});

  await app.tapButton('Save');
  await addCode(app, '998313');

  await expect
    .poll(() => admin.get(`/recurring-rules/${rule.id}`))
    .toMatchObject({
      template: {lines: [{hsnSac: '998311'}, {hsnSac: '998313'}]},
    });
});
