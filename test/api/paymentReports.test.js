import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {resetAttempts} from '../../server/operations/accounts/rateLimits.js';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createInvoice, recordPayment} from '../support/billing.js';
import {
  createLink,
  fetchPage,
  getBalance,
  listWaitingReports,
  PAYMENT_DETAILS,
  settleLink,
  submitReport,
} from '../support/paymentLinks.js';
import {describeApi} from '../support/suites.js';

describeApi('reported payments', server => {
  let admin;
  let invoice;
  let link;
  let reportPath;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    invoice = await createInvoice(admin);
    link = await createLink(admin, invoice);
    await submitReport(link, {amount: '₹ 1,000/-', reference: ' UTR1001 '});
    const [report] = await listWaitingReports(admin);
    reportPath = `/payment-reports/${report.id}`;
  });

  it('leaves the balance unchanged', async () => {
    assert.equal(await getBalance(admin, invoice), '2360.00');
  });

  it('shows the payer that the report is waiting', async () => {
    assert.match(
      (await fetchPage(link.url)).html,
      /waiting to be confirmed.*UTR1001/,
    );
  });

  it('notifies the finance team', async () => {
    const {items} = await admin.get('/notifications');

    assertFields(items[0], {
      kind: 'payment_reported',
      recordId: invoice.id,
      params: {number: invoice.number, amount: '1000.00', currency: 'INR'},
    });
  });

  it('keeps one report when the form is submitted twice', async () => {
    const {status} = await submitReport(link);

    assert.equal(status, 200);
    assert.equal((await listWaitingReports(admin)).length, 1);
  });

  it('refuses a waiting reference with another amount', async () => {
    const {html} = await submitReport(link, {amount: '500'});

    assert.match(html, /already reported, for ₹1,000\.00/);
  });

  it('refuses an eleventh waiting report', async () => {
    await Promise.all(
      _.times(9, index => submitReport(link, {reference: `UTR${index}`})),
    );
    await resetAttempts(server.parts.rateLimiters.linkPosts, link.linkId);

    const {html} = await submitReport(link, {reference: 'UTR1011'});

    assert.match(html, /10 payments are already waiting/);
  });

  it('pages oldest first', async () => {
    await submitReport(link, {reference: 'UTR1002'});

    const {next} = await admin.get('/payment-reports?limit=1');
    const {items} = await admin.get(`/payment-reports?after=${next}`);

    assert.deepEqual(_.map(items, 'reference'), ['UTR1002']);
  });

  it('records the payment on confirmation', async () => {
    const {paymentId} = await admin.post(`${reportPath}/confirm`);

    assertFields(await admin.get(`/payments/${paymentId}`), {
      amount: '1000.00',
      method: 'link',
      reference: 'UTR1001',
    });
  });

  it('confirms with a corrected amount', async () => {
    await admin.post(`${reportPath}/confirm`, {amount: 900});

    assert.equal(await getBalance(admin, invoice), '1460.00');
  });

  it('keeps the report waiting when confirmation is refused', async () => {
    await recordPayment(admin, invoice, {amount: 2000});

    await assert.rejects(admin.post(`${reportPath}/confirm`), {
      code: 'payment_exceeds_balance',
    });
    assert.equal((await admin.get(reportPath)).status, 'waiting');
  });

  it('confirms the report when its reference is settled directly', async () => {
    const payment = await settleLink(admin, link, {reference: 'utr1001'});

    assertFields(await admin.get(reportPath), {
      status: 'confirmed',
      paymentId: payment.id,
    });
  });

  it('refuses to confirm a dismissed report', async () => {
    await admin.post(`${reportPath}/dismiss`);

    await assert.rejects(admin.post(`${reportPath}/confirm`), {
      code: 'payment_report_resolved',
    });
  });

  it('lets the payer report a dismissed reference again', async () => {
    await admin.post(`${reportPath}/dismiss`);

    await submitReport(link, {amount: '500'});

    assert.deepEqual(_.map(await listWaitingReports(admin), 'amount'), [
      '500.00',
    ]);
  });

  it('hides the report from another organisation', async () => {
    const otherAdmin = await createAdmin(server);

    await assert.rejects(otherAdmin.post(`${reportPath}/dismiss`), {
      status: 404,
    });
  });
});
