import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin, generateGstin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {buildLine, createDraft} from '../support/billing.js';
import {
  createRule,
  listRunDates,
  listRuns,
  runDailyJobOn,
  updateRule,
} from '../support/recurring.js';
import {describeApi} from '../support/suites.js';

describeApi('recurring runs', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  async function runJobOn(date) {
    admin = await runDailyJobOn(server, admin, date);
  }

  // The next number, ABCDE/26-27/10000, has 17 characters.
  const exhaustNumbering = () =>
    admin.patch('/organisation', {
      invoicePrefix: 'ABCDE',
      nextInvoiceSeq: {'26-27': 10000},
    });

  it('runs on 31 January, 28 February and 31 March', async () => {
    const rule = await createRule(admin);

    await runJobOn('2027-02-28');
    await runJobOn('2027-04-29');

    assert.deepEqual(await listRunDates(admin, rule), [
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  it("makes a draft with the invoice's content and days to pay", async () => {
    const invoice = await createDraft(admin, {
      dueDate: '2027-01-17',
      discount: 100,
      terms: 'Retainer',
    });
    const rule = await createRule(admin, {templateDocId: invoice.id});

    await runJobOn('2027-01-31');

    const [run] = await listRuns(admin, rule);
    assertFields(run, {
      ..._.pick(invoice, ['clientId', 'lines', 'discount', 'terms', 'total']),
      status: 'draft',
      dueDate: '2027-02-10',
    });
  });

  it('runs after the original draft was deleted', async () => {
    const rule = await createRule(admin);
    await admin.delete(`/documents/${rule.templateDocId}`);

    await runJobOn('2027-01-31');

    assert.deepEqual(await listRunDates(admin, rule), ['2027-01-31']);
  });

  it('does not repeat a run whose draft was deleted', async () => {
    const rule = await createRule(admin);
    await runJobOn('2027-01-31');
    const [run] = await listRuns(admin, rule);
    await admin.delete(`/documents/${run.id}`);

    await runJobOn('2027-01-31');

    assert.deepEqual(await listRuns(admin, rule), []);
  });

  it('numbers the missed runs of all rules oldest first', async () => {
    const rule = await createRule(admin, {autoIssue: true});
    await createRule(admin, {autoIssue: true, startDate: '2027-02-10'});

    await runJobOn('2027-03-01');

    assert.deepEqual(_.map(await listRuns(admin, rule), 'number'), [
      'INV/26-27/0001',
      'INV/26-27/0003',
    ]);
  });

  for (const limit of [{endDate: '2027-02-28'}, {remainingCount: 2}]) {
    it(`stops at ${JSON.stringify(limit)}`, async () => {
      const rule = await createRule(admin, limit);

      await runJobOn('2027-04-30');

      assert.deepEqual(await listRunDates(admin, rule), [
        '2027-01-31',
        '2027-02-28',
      ]);
    });
  }

  it('skips the runs that fell within a pause', async () => {
    const rule = await createRule(admin);
    await updateRule(admin, rule, {active: false});
    await runJobOn('2027-03-10');

    await updateRule(admin, rule, {active: true});
    await runJobOn('2027-03-31');

    assert.deepEqual(await listRunDates(admin, rule), ['2027-03-31']);
  });

  it('applies a new price to later runs only', async () => {
    const rule = await createRule(admin);
    await runJobOn('2027-01-31');

    await updateRule(admin, rule, {
      template: {lines: [buildLine({unitPrice: 2000})]},
    });
    await runJobOn('2027-02-28');

    assert.deepEqual(_.map(await listRuns(admin, rule), 'total'), [
      '2360.00',
      '4720.00',
    ]);
  });

  it('charges IGST after the client moves to another state', async () => {
    const rule = await createRule(admin);
    await admin.patch(`/clients/${rule.clientId}`, {stateCode: '27'});

    await runJobOn('2027-01-31');

    const [run] = await listRuns(admin, rule);
    assertFields(run, {placeOfSupply: '27', igst: '360.00'});
  });

  it('keeps a draft, and uses no number, when auto-issue is refused', async () => {
    const rule = await createRule(admin, {autoIssue: true});
    await exhaustNumbering();

    await runJobOn('2027-01-31');

    assert.deepEqual(_.map(await listRuns(admin, rule), 'status'), ['draft']);
    assertFields(await admin.get('/organisation'), {
      nextInvoiceSeq: {'26-27': 10000},
    });
  });

  it('tells managers when auto-issue is refused', async () => {
    const account = await addMember(server, admin, 'manager');
    const rule = await createRule(admin, {autoIssue: true});
    await exhaustNumbering();

    const manager = await runDailyJobOn(server, account, '2027-01-31');

    const {items} = await manager.get('/notifications');
    assert.deepEqual(
      items.map(({kind, recordId}) => [kind, recordId]),
      [['recurring_run_failed', rule.id]],
    );
  });

  it("marks a refused run's notification read when its draft is deleted", async () => {
    const rule = await createRule(admin, {autoIssue: true});
    await exhaustNumbering();
    await runJobOn('2027-01-31');
    const [draft] = await listRuns(admin, rule);

    await admin.delete(`/documents/${draft.id}`);

    assert.deepEqual(await admin.get('/notifications/counts'), {unread: 0});
  });

  it('issues with the lines that were given when the rule was created', async () => {
    const rule = await createRule(admin, {
      autoIssue: true,
      template: {lines: [buildLine({hsnSac: '998391'})]},
    });

    await runJobOn('2027-01-31');

    const [run] = await listRuns(admin, rule);
    assert.equal(run.lines[0].hsnSac, '998391');
  });

  it('keeps one unread notification for a run that is refused daily', async () => {
    await admin.patch('/organisation', {gstin: null});
    await createRule(admin, {
      template: {lines: [buildLine({qty: 1, unitPrice: '9000000000'})]},
    });
    await admin.patch('/organisation', {gstin: generateGstin('29')});

    await runJobOn('2027-01-31');
    await runJobOn('2027-02-01');

    const {items} = await admin.get('/notifications');
    assert.deepEqual(_.map(items, 'read'), [false, true]);
  });

  it('runs the other rules when one is refused', async () => {
    await admin.patch('/organisation', {gstin: null});
    const oversizedRule = await createRule(admin, {startDate: '2027-01-20'});
    await updateRule(admin, oversizedRule, {
      template: {lines: [buildLine({qty: 1, unitPrice: '9000000000'})]},
    });
    // Tax takes that rule's total past the limit of a document.
    await admin.patch('/organisation', {gstin: generateGstin('29')});
    const rule = await createRule(admin);

    await runJobOn('2027-01-31');

    assert.deepEqual(await listRunDates(admin, oversizedRule), []);
    assert.deepEqual(await listRunDates(admin, rule), ['2027-01-31']);
  });
});
