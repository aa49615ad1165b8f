import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError} from '../support/apiClient.js';
import {createDraft, createInvoice, recordPayment} from '../support/billing.js';
import {describeApi} from '../support/suites.js';

describeApi('payments', server => {
  let admin;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server);
    invoice = await createInvoice(admin);
  });

  const getInvoiceState = async () =>
    _.pick(await admin.get(`/documents/${invoice.id}`), ['status', 'balance']);

  it('marks an invoice partially paid', async () => {
    await recordPayment(admin, invoice, {amount: 1000});

    assert.deepEqual(await getInvoiceState(), {
      status: 'partially_paid',
      balance: '1360.00',
    });
  });

  it('marks an invoice paid when no balance is left', async () => {
    await recordPayment(admin, invoice, {amount: '₹2,360'});

    assert.deepEqual(await getInvoiceState(), {
      status: 'paid',
      balance: '0.00',
    });
  });

  it('lowers the client balance', async () => {
    await recordPayment(admin, invoice, {amount: 1000});

    assert.equal(
      (await admin.get(`/clients/${invoice.clientId}`)).balanceDue,
      '1360.00',
    );
  });

  it('rejects more than the balance, and names the balance', async () => {
    await recordPayment(admin, invoice, {amount: 1000});

    await assert.rejects(recordPayment(admin, invoice, {amount: 1500}), {
      status: 422,
      code: 'payment_exceeds_balance',
      detail: /₹1,360\.00/,
    });
  });

  for (const amount of [0, -1, '10.005', '5323,54']) {
    it(`rejects amount=${amount}`, () =>
      assertFieldError(recordPayment(admin, invoice, {amount}), 'amount'));
  }

  it('rejects a future date', () =>
    assertFieldError(
      recordPayment(admin, invoice, {date: '2027-01-08'}),
      'date',
    ));

  it('rejects a draft', async () => {
    await assert.rejects(recordPayment(admin, await createDraft(admin)), {
      status: 409,
      code: 'invoice_not_issued',
    });
  });

  it('rejects a cancelled invoice', async () => {
    await admin.post(`/invoices/${invoice.id}/cancel`);

    await assert.rejects(recordPayment(admin, invoice), {
      status: 409,
      code: 'invoice_cancelled',
    });
  });

  it('restores the balance when a payment is voided', async () => {
    const payment = await recordPayment(admin, invoice);
    await admin.post(`/payments/${payment.id}/void`, {
      reason: 'Cheque bounced',
    });

    assert.deepEqual(await getInvoiceState(), {
      status: 'issued',
      balance: '2360.00',
    });
  });

  it('keeps a voided payment with its reason', async () => {
    const payment = await recordPayment(admin, invoice);
    await admin.post(`/payments/${payment.id}/void`, {
      reason: 'Cheque bounced',
    });

    const {items} = await admin.get(`/payments?invoiceId=${invoice.id}`);
    assert.deepEqual(_.map(items, 'voidReason'), ['Cheque bounced']);
  });

  it('voids a payment only once', async () => {
    const payment = await recordPayment(admin, invoice);
    const voidPayment = () =>
      admin.post(`/payments/${payment.id}/void`, {reason: 'Mistake'});
    await voidPayment();

    await assert.rejects(voidPayment, {
      status: 409,
      code: 'payment_already_voided',
    });
  });
});
