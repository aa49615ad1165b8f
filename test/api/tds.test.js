import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {buildLine, createClient, recordPayment} from '../support/billing.js';
import {
  createLink,
  fetchPage,
  getBalance,
  listWaitingReports,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {createLakhInvoice} from '../support/receipts.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const FULL_PAYMENT = {amount: '1,08,000', tds: '10,000'};

describeApi('payments with TDS', server => {
  let admin;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    const client = await createClient(admin, {tdsRate: '10%'});
    invoice = await createLakhInvoice(admin, {clientId: client.id});
  });

  it('settles the invoice', async () => {
    await recordPayment(admin, invoice, FULL_PAYMENT);

    assertFields(await admin.get(`/documents/${invoice.id}`), {
      status: 'paid',
      balance: '0.00',
    });
  });

  it('counts only the money as collected', async () => {
    await recordPayment(admin, invoice, FULL_PAYMENT);

    assertFields(await admin.get('/receivables'), {
      collectedThisMonth: '108000.00',
    });
  });

  it('records no TDS unless the request names it', async () => {
    await recordPayment(admin, invoice, {amount: 108_000});

    assert.equal(await getBalance(admin, invoice), '10000.00');
  });

  it('puts the TDS back on the balance when voided', async () => {
    const {id} = await recordPayment(admin, invoice, FULL_PAYMENT);

    await admin.post(`/payments/${id}/void`, {reason: 'Bounced'});

    assert.equal(await getBalance(admin, invoice), '118000.00');
  });

  it('rejects TDS beyond the balance, and names what fits', async () => {
    await assert.rejects(
      recordPayment(admin, invoice, {amount: 108_000, tds: 11_800}),
      ({status, fields}) => status === 422 && fields.tds.includes('₹10,000.00'),
    );
  });

  it('rejects TDS beyond the taxable value, as when the two amounts are swapped', async () => {
    await assert.rejects(
      recordPayment(admin, invoice, {amount: 10_000, tds: 108_000}),
      {code: 'tds_exceeds_taxable', params: {maxTds: '₹1,00,000.00'}},
    );
  });

  it('rejects TDS without any money', async () => {
    await assertFieldError(
      recordPayment(admin, invoice, {amount: 0, tds: 10_000}),
      'amount',
    );
  });

  it('takes TDS when a reported payment is confirmed', async () => {
    await submitReport(await createLink(admin, invoice), {amount: 108_000});
    const [{id}] = await listWaitingReports(admin);

    await admin.post(`/payment-reports/${id}/confirm`, {tds: 10_000});

    assert.equal(await getBalance(admin, invoice), '0.00');
  });

  it('shows the TDS on the payment page', async () => {
    const {url} = await createLink(admin, invoice);
    await recordPayment(admin, invoice, FULL_PAYMENT);

    assert.match((await fetchPage(url)).html, /TDS deducted.*₹10,000\.00/);
  });

  it('tells the app how much of an open invoice’s taxable value was credited', async () => {
    await admin.post(`/invoices/${invoice.id}/credit-notes`, {
      date: TODAY,
      reason: 'Overcharged',
      lines: [buildLine({qty: 1, unitPrice: 2000})],
    });

    const {items} = await admin.get(
      `/clients/${invoice.clientId}/open-invoices`,
    );

    assert.equal(items[0].creditedTaxable, '2000.00');
  });

  it('hides the usual rate and the credit owed from a member', async () => {
    const member = await addMember(server, admin, 'member');
    const {clientId} = invoice;
    await admin.post('/projects', {
      name: 'Website',
      clientId,
      memberIds: [member.member.id],
      startDate: TODAY,
    });

    const {tdsRate, creditOwed} = await member.get(`/clients/${clientId}`);

    assert.deepEqual([tdsRate, creditOwed], [undefined, undefined]);
  });
});
