import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {recordExcess} from '../support/advances.js';
import {importDeposit} from '../support/bank.js';
import {createClient, createDraft} from '../support/billing.js';
import {BUYERS, DATE, issueInvoiceTo, MONTH} from '../support/gstReturns.js';
import {
  createLink,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {logTime, submitWeek} from '../support/time.js';
import {createHourlyProject, logApprovedTime} from '../support/timeBilling.js';

async function fetchCounts(api) {
  const {checks} = await api.get(`/accounting/checklist?month=${MONTH}`);
  return _.pickBy(_.mapValues(_.keyBy(checks, 'kind'), 'count'));
}

async function recordOpenBilling(api, date) {
  const invoice = await issueInvoiceTo(
    api,
    BUYERS.registered,
    [{hsnSac: null}],
    {date},
  );
  await submitReport(await createLink(api, invoice), {date});
  await createDraft(api, {date});
  await importDeposit(api, {date});
  await recordExcess(api, await createClient(api), {date});
}

describeApi('the month-end checklist', server => {
  it('expects no timesheets of a firm that logs no time', async () => {
    assert.deepEqual(
      await fetchCounts(await createAdmin(server, {gstin: null})),
      {},
    );
  });

  it("counts the month's open billing", async () => {
    const admin = await createAdmin(server, PAYMENT_DETAILS);
    await recordOpenBilling(admin, DATE);

    assert.deepEqual(await fetchCounts(admin), {
      drafts: 1,
      unsentInvoices: 1,
      deposits: 1,
      paymentReports: 1,
      unappliedMoney: 1,
      returnProblems: 1,
    });
  });

  it('counts nothing that is dated after the month', async () => {
    const admin = await createAdmin(server, PAYMENT_DETAILS);
    await recordOpenBilling(admin, TODAY);

    assert.deepEqual(await fetchCounts(admin), {});
  });

  it('counts weeks that are missing, unapproved or unbilled', async () => {
    const team = await createHourlyProject(server);
    await logApprovedTime(team, team.member, [{date: '2026-12-08'}]);
    await logTime(team.member, team.project, {date: DATE});
    await submitWeek(team.member, DATE);

    assert.deepEqual(await fetchCounts(team.admin), {
      missingWeeks: 2,
      unapprovedWeeks: 1,
      unbilledWork: 1,
    });
  });
});
