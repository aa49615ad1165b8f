import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import _ from 'lodash';
import {runDailyJob} from '../../server/jobs/daily.js';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError} from '../support/apiClient.js';
import {buildLine, createClient} from '../support/billing.js';
import {listUnreadNotifications} from '../support/messages.js';
import {
  createRule,
  createRuleFromDraft,
  listRuns,
} from '../support/recurring.js';
import {listReceivedMails} from '../support/reminders.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const DESCRIPTION = 'Fee for {month}, and ads in {previous month}';

describeApi('a retainer’s runs', server => {
  let admin;

  before(async () => {
    admin = await createAdmin(server);
  });

  async function createRetainer(startDate = TODAY) {
    const email = `${_.uniqueId('accounts')}@client.example`;
    const client = await createClient(admin, {email});
    const rule = await createRuleFromDraft(
      admin,
      {clientId: client.id, lines: [buildLine({description: DESCRIPTION})]},
      {startDate, autoIssue: true, autoEmail: true},
    );
    return {client, rule};
  }

  it('name their own months', async () => {
    const {rule} = await createRetainer('2026-12-01');

    await runDailyJob(server.parts);

    assert.deepEqual(
      _.map(await listRuns(admin, rule), 'lines.0.description'),
      [
        'Fee for December 2026, and ads in November 2026',
        'Fee for January 2027, and ads in December 2026',
      ],
    );
  });

  it('are mailed once', async () => {
    const {client, rule} = await createRetainer();

    await Promise.all([runDailyJob(server.parts), runDailyJob(server.parts)]);

    const [{number, seller}] = await listRuns(admin, rule);
    assert.deepEqual(
      _.map(await listReceivedMails(server, admin, client), 'subject'),
      [`Invoice ${number} from ${seller.name}`],
    );
  });

  it('stay drafts, with a notification, once the client has no address', async () => {
    const {client, rule} = await createRetainer();
    await admin.patch(`/clients/${client.id}`, {email: null});

    await runDailyJob(server.parts);

    assert.deepEqual(_.map(await listRuns(admin, rule), 'status'), ['draft']);
    assert.ok(
      _.some(await listUnreadNotifications(admin), {recordId: rule.id}),
    );
  });

  it('keep the month tokens when a corrected run changes the rule', async () => {
    const {rule} = await createRetainer();
    await runDailyJob(server.parts);
    const [run] = await listRuns(admin, rule);
    const {id, lines} = await admin.post(`/invoices/${run.id}/revise`);
    await admin.patch(`/documents/${id}`, {lines: [{...lines[0], qty: 3}]});

    await admin.post(`/invoices/${id}/issue`, {updateRecurring: true});

    const {template} = await admin.get(`/recurring-rules/${rule.id}`);
    assert.deepEqual(_.at(template.lines[0], ['description', 'qty']), [
      DESCRIPTION,
      '3',
    ]);
  });

  it('cannot be mailed without being issued', () =>
    assertFieldError(createRule(admin, {autoEmail: true}), 'autoEmail'));

  it('cannot be mailed to a client without an address', () =>
    assert.rejects(createRule(admin, {autoIssue: true, autoEmail: true}), {
      code: 'client_email_missing',
    }));
});
