import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {assertFields} from '../support/apiClient.js';
import {createApprovedExpense, createExpense} from '../support/expenses.js';
import {PDF_BYTES, uploadAttachment} from '../support/media.js';
import {waitForEmailStatus} from '../support/messages.js';
import {countOutcomes} from '../support/outcomes.js';
import {describeApi} from '../support/suites.js';
import {createHourlyProject, logApprovedTime} from '../support/timeBilling.js';

describeApi('billing expenses', server => {
  let team, taxi;

  const readValue = async () =>
    (await team.manager.get('/unbilled-time')).value;
  const issueExpenses = async () =>
    team.manager.post(`/invoices/${(await team.billTime()).id}/issue`);

  beforeEach(async () => {
    team = await createHourlyProject(server, {billingType: 'fixed'});
    const bill = await uploadAttachment(team.member, PDF_BYTES, 'Taxi.pdf');
    taxi = await createApprovedExpense(team, {
      date: '2027-01-04',
      attachments: [bill],
    });
    await createApprovedExpense(team, {description: 'Printing', amount: 300});
  });

  it('bills only approved, billable expenses', async () => {
    await createApprovedExpense(team, {billable: false});
    await createExpense(team.member, team.project);

    assertFields(await team.manager.get('/unbilled-time'), {
      expenseCount: 2,
      value: '1500.00',
    });
    assert.deepEqual(_.map((await team.billTime()).lines, 'taxable'), [
      '1200.00',
      '300.00',
    ]);
  });

  it('offers none on a project that is not billed', async () => {
    await team.updateProject({billingType: 'none'});

    assert.equal(await readValue(), '0.00');
    await assert.rejects(team.billTime(), {code: 'no_hours_to_bill'});
  });

  it('can bill hours without them', async () => {
    await team.updateProject({billingType: 'hourly'});
    await logApprovedTime(team, team.member, [{minutes: 20}]);

    assert.equal(
      (await team.billTime({includeExpenses: false})).subtotal,
      '500.00',
    );
  });

  it('gives them to one of several simultaneous requests', async () => {
    const outcomes = await countOutcomes(
      [team.manager, team.admin, team.manager, team.admin].map(api =>
        team.billTime({}, api),
      ),
    );

    assert.deepEqual(outcomes, {ok: 1, no_hours_to_bill: 3});
  });

  it('refuses every change of a billed expense', async () => {
    await team.billTime();
    const path = `/expenses/${taxi.id}`;

    const outcomes = await countOutcomes([
      team.admin.patch(path, {amount: 1}),
      team.admin.post(`${path}/reject`, {reason: 'Too late'}),
      team.admin.delete(path),
    ]);

    assert.deepEqual(outcomes, {expense_billed: 3});
  });

  it('refuses an expense on two lines', async () => {
    const {id, lines} = await team.billTime();

    await assert.rejects(
      team.manager.patch(`/documents/${id}`, {lines: [...lines, lines[0]]}),
      {code: 'expense_line_unknown'},
    );
  });

  it('frees only the expense of a removed line', async () => {
    const {id, lines} = await team.billTime();

    await team.manager.patch(`/documents/${id}`, {lines: [lines[0]]});

    assert.equal(await readValue(), '300.00');
  });

  it('frees only what a deleted draft held', async () => {
    const {id} = await team.billTime({to: '2027-01-04'});
    await team.billTime();

    await team.manager.delete(`/documents/${id}`);

    assert.equal(await readValue(), '1200.00');
  });

  it('frees them when the invoice is cancelled', async () => {
    await team.manager.post(`/invoices/${(await issueExpenses()).id}/cancel`);

    assert.equal(await readValue(), '1500.00');
  });

  it('moves them to the draft of Cancel and edit', async () => {
    const draft = await team.manager.post(
      `/invoices/${(await issueExpenses()).id}/revise`,
    );

    assertFields(await team.manager.get(`/expenses/${taxi.id}`), {
      invoiceId: draft.id,
    });
  });

  it('frees none when a duplicate is deleted', async () => {
    const copy = await team.manager.post(
      `/documents/${(await issueExpenses()).id}/duplicate`,
    );

    await team.manager.delete(`/documents/${copy.id}`);

    assert.equal(await readValue(), '0.00');
  });

  it('tells a member that their expense is billed, but not on which invoice', async () => {
    await issueExpenses();

    const expense = await team.member.get(`/expenses/${taxi.id}`);

    assert.deepEqual(
      _.pick(expense, ['billed', 'invoiceId', 'invoiceNumber']),
      {billed: true},
    );
  });

  it("attaches the bill to the invoice's mail", async testContext => {
    const {id} = await issueExpenses();
    const {mock} = testContext.mock.method(server.mailbox, 'sendMail');
    const to = 'accounts@kaveri.example';

    const comment = await team.manager.post(`/documents/${id}/email`, {to});
    await waitForEmailStatus(team.manager, comment, 'sent');

    const {attachments} = _.find(_.map(mock.calls, 'arguments.0'), {to});
    assert.deepEqual(attachments.slice(1), [
      {
        filename: 'Taxi.pdf',
        contentType: 'application/pdf',
        content: PDF_BYTES,
      },
    ]);
  });
});
