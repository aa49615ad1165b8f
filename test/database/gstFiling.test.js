import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {createDraft, createInvoice} from '../support/billing.js';
import {
  DATE,
  getSummary,
  issueCreditNote,
  markFiled,
  MONTH,
} from '../support/gstReturns.js';
import {countOutcomes} from '../support/outcomes.js';
import {describePostgres} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

describePostgres('filing under concurrent writes', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const waitForBlockedCount = expectedCount =>
    waitUntil(async () => {
      const {rowCount} = await server.parts.store.connection.query(
        `SELECT 1 FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rowCount === expectedCount;
    });

  /** Holds a lock until each request has blocked in turn, then counts their outcomes. */
  async function runBlocked(takeLock, requestSenders) {
    const requests = [];
    await server.parts.store.runTransaction(async store => {
      await takeLock(store, admin.member.orgId);
      for (const sendRequest of requestSenders) {
        const request = sendRequest();
        // countOutcomes reads the rejection, which can arrive before the commit returns.
        request.catch(_.noop);
        requests.push(request);
        await waitForBlockedCount(requests.length);
      }
    });
    return countOutcomes(requests);
  }

  it('waits for an issue that has passed its check, and then sees it', async () => {
    await createInvoice(admin, {date: DATE});
    const draft = await createDraft(admin, {date: DATE});
    const {revision} = await getSummary(admin);

    const outcomes = await runBlocked(
      (store, orgId) =>
        store.connection.query(
          'SELECT 1 FROM document_counters WHERE org_id = $1 FOR UPDATE',
          [orgId],
        ),
      [
        () => admin.post(`/invoices/${draft.id}/issue`),
        () => markFiled(admin, {month: MONTH, expectedRevision: revision}),
      ],
    );

    assert.deepEqual(outcomes, {ok: 1, return_changed: 1});
  });

  it('refuses the writes that arrive before a filing commits', async () => {
    const invoice = await createInvoice(admin, {date: DATE});
    const note = await issueCreditNote(
      admin,
      await createInvoice(admin, {date: DATE}),
    );
    const draft = await createDraft(admin, {date: DATE});

    const outcomes = await runBlocked(
      async (store, orgId) => {
        await store.organisations.lock(orgId);
        await store.gstReturns.insertFiledMonths(orgId, [MONTH], 'monthly');
      },
      [
        () => admin.post(`/invoices/${draft.id}/issue`),
        () => admin.post(`/invoices/${invoice.id}/cancel`),
        () => issueCreditNote(admin, invoice),
        () => admin.post(`/credit-notes/${note.id}/cancel`),
      ],
    );

    assert.deepEqual(outcomes, {period_filed: 4});
  });

  it('accepts one of five simultaneous filings', async () => {
    const outcomes = await countOutcomes(_.times(5, () => markFiled(admin)));

    assert.deepEqual(outcomes, {ok: 1, period_already_filed: 4});
  });
});
