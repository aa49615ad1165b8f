import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {US_CLIENT} from '../support/abroad.js';
import {assertFields} from '../support/apiClient.js';
import {createClient} from '../support/billing.js';
import {createApprovedExpense} from '../support/expenses.js';
import {describeApi} from '../support/suites.js';
import {createHourlyProject, logApprovedTime} from '../support/timeBilling.js';

describeApi('a project for a client abroad', server => {
  let team;

  beforeEach(async () => {
    team = await createHourlyProject(server);
    const {id: clientId} = await createClient(team.admin, US_CLIENT);
    await team.updateProject({clientId, hourlyRate: 50});
    await logApprovedTime(team, team.member, [{minutes: 120}]);
  });

  it('bills its time in the client’s currency', async () => {
    assertFields(await team.billTime(), {
      currency: 'USD',
      total: '100.00',
      exchangeRate: null,
    });
  });

  it('converts an expense at the given rate', async () => {
    await createApprovedExpense(team, {amount: 1200});

    assertFields(await team.billTime({exchangeRate: 80}), {total: '115.00'});
  });

  it('converts an expense again when the rate is corrected', async () => {
    await createApprovedExpense(team, {amount: 1200});
    const {id} = await team.billTime({exchangeRate: 8});

    const draft = await team.admin.patch(`/documents/${id}`, {
      exchangeRate: 80,
    });

    assertFields(draft, {total: '115.00'});
  });

  it('converts an expense again when its lines are sent with the new rate', async () => {
    await createApprovedExpense(team, {amount: 1200});
    const {id, lines} = await team.billTime({exchangeRate: 8});

    const draft = await team.admin.patch(`/documents/${id}`, {
      lines,
      exchangeRate: 80,
    });

    assertFields(draft, {total: '115.00'});
  });

  it('refuses to clear the rate of a draft that bills an expense', async () => {
    await createApprovedExpense(team, {amount: 1200});
    const {id} = await team.billTime({exchangeRate: 8});

    await assert.rejects(
      team.admin.patch(`/documents/${id}`, {exchangeRate: null}),
      {code: 'exchange_rate_required'},
    );
  });

  it('keeps an expense’s edited price when the rate is corrected', async () => {
    await createApprovedExpense(team, {amount: 1200});
    const {id, lines} = await team.billTime({exchangeRate: 8});
    await team.admin.patch(`/documents/${id}`, {
      lines: [{...lines[1], unitPrice: 20}],
    });

    const draft = await team.admin.patch(`/documents/${id}`, {
      exchangeRate: 80,
    });

    assertFields(draft, {total: '20.00'});
  });

  it('does not bill an expense without a rate', async () => {
    await createApprovedExpense(team);

    await assert.rejects(team.billTime(), {code: 'exchange_rate_required'});
  });

  it('does not use a member’s rupee billing rate', async () => {
    await team.admin.patch(`/members/${team.memberId}`, {billingRate: 900});
    await team.updateProject({hourlyRate: null});

    assertFields(await team.manager.get('/unbilled-time'), {projects: []});
    await assert.rejects(team.billTime(), {code: 'project_rate_missing'});
  });

  it('keeps its client from changing currency while a draft bills its hours', async () => {
    const {clientId} = await team.billTime();
    await team.updateProject({hourlyRate: null});

    await assert.rejects(
      team.admin.patch(`/clients/${clientId}`, {currency: 'INR'}),
      {
        code: 'client_draft_in_other_currency',
      },
    );
  });

  it('does not carry billed hours to a client in another currency', async () => {
    const {id} = await team.billTime();
    const {id: clientId} = await createClient(team.admin);
    await team.updateProject({clientId, hourlyRate: 4000});

    await assert.rejects(team.admin.patch(`/documents/${id}`, {clientId}), {
      code: 'catalogue_price_in_other_currency',
    });
  });

  it('is named when its hours go to another client, whatever their currency', async () => {
    const {id} = await team.billTime();
    const {id: clientId} = await createClient(team.admin);

    await assert.rejects(team.admin.patch(`/documents/${id}`, {clientId}), {
      code: 'time_line_client_changed',
    });
  });

  it('keeps its client from changing currency while it has rates', async () => {
    const {clientId} = await team.admin.get(`/projects/${team.project.id}`);

    await assert.rejects(
      team.admin.patch(`/clients/${clientId}`, {currency: 'EUR'}),
      {code: 'client_rates_in_other_currency'},
    );
  });

  it('keeps its client from changing currency while it is archived with a member’s rate', async () => {
    const {clientId} = await team.updateProject({
      status: 'archived',
      hourlyRate: null,
      memberRates: {[team.memberId]: 60},
    });

    await assert.rejects(
      team.admin.patch(`/clients/${clientId}`, {currency: 'EUR'}),
      {code: 'client_rates_in_other_currency'},
    );
  });

  it('does not take its rates to a client with another currency', () =>
    assert.rejects(team.updateProject({clientId: team.client.id}), {
      code: 'project_rates_in_other_currency',
    }));
});
