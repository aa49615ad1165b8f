import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createDraft, createInvoice, recordPayment} from '../support/billing.js';
import {
  createLink,
  getBalance,
  PAYMENT_DETAILS,
  settleLink,
} from '../support/paymentLinks.js';
import {describeApi} from '../support/suites.js';

describeApi('payment links', server => {
  let admin;
  let invoice;
  let link;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    invoice = await createInvoice(admin);
    link = await createLink(admin, invoice);
  });

  it('puts a token of at least 128 bits in the URL', () => {
    assert.match(link.url, /\/pay\/[\w-]{22,}$/);
  });

  it('returns the same link when asked again', async () => {
    assert.deepEqual(await createLink(admin, invoice), link);
  });

  it('refuses a draft', async () => {
    await assert.rejects(createLink(admin, await createDraft(admin)), {
      code: 'invoice_not_issued',
    });
  });

  it('refuses a paid invoice', async () => {
    await recordPayment(admin, invoice);

    await assert.rejects(createLink(admin, invoice), {
      code: 'invoice_has_no_balance',
    });
  });

  it('refuses an organisation with no UPI id or bank account', async () => {
    await admin.patch('/organisation', {upiId: null, bankAccountNumber: null});

    await assert.rejects(createLink(admin, invoice), {
      code: 'payment_details_missing',
    });
  });

  it('settles into a payment with the method link', async () => {
    assertFields(await settleLink(admin, link), {
      invoiceId: invoice.id,
      amount: '1000.00',
      method: 'link',
      gatewayLinkId: link.linkId,
    });
  });

  it('takes instalments under different references', async () => {
    await settleLink(admin, link);
    await settleLink(admin, link, {amount: 1360, reference: 'UTR1002'});

    assert.equal(await getBalance(admin, invoice), '0.00');
  });

  it('refuses a repeated reference, whatever its case and spacing', async () => {
    await settleLink(admin, link, {reference: 'UTR1001'});

    await assert.rejects(settleLink(admin, link, {reference: 'utr 1001'}), {
      status: 409,
      code: 'payment_reference_recorded',
    });
  });

  it('refuses the reference of a manually recorded payment', async () => {
    await recordPayment(admin, invoice, {amount: 1000, reference: 'UTR1001'});

    await assert.rejects(settleLink(admin, link, {reference: 'UTR1001'}), {
      code: 'payment_reference_recorded',
    });
  });

  it('accepts the reference of a voided payment', async () => {
    const payment = await settleLink(admin, link);
    await admin.post(`/payments/${payment.id}/void`, {reason: 'Wrong amount'});

    await settleLink(admin, link, {amount: 2000});

    assert.equal(await getBalance(admin, invoice), '360.00');
  });

  it('refuses more than the balance', () =>
    assertFieldError(settleLink(admin, link, {amount: '2360.01'}), 'amount'));

  it('hides the link from another organisation', async () => {
    await assert.rejects(settleLink(await createAdmin(server), link), {
      status: 404,
    });
  });
});
