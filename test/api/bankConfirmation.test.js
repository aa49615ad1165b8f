import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {
  confirmLine,
  importDeposit,
  listLines,
  listPayments,
  UTR,
} from '../support/bank.js';
import {createInvoice, recordPayment} from '../support/billing.js';
import {
  createLink,
  getBalance,
  listWaitingReports,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('confirming deposits', server => {
  let admin;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    invoice = await createInvoice(admin);
  });

  const allocateByHand = (amount, fields) => ({
    allocations: [{invoiceId: invoice.id, amount}],
    ...fields,
  });
  const voidPayment = ({id}) =>
    admin.post(`/payments/${id}/void`, {reason: 'Wrong client'});

  it('records the payment with the date and UTR of the deposit', async () => {
    const line = await confirmLine(admin, await importDeposit(admin));

    assert.equal(line.status, 'confirmed');
    assertFields((await listPayments(admin))[0], {
      invoiceId: invoice.id,
      amount: '2360.00',
      date: TODAY,
      method: 'bank',
      reference: UTR,
    });
  });

  it('refuses a second confirmation', async () => {
    const line = await importDeposit(admin, {amount: '1000'});
    await confirmLine(admin, line);

    await assert.rejects(confirmLine(admin, line), {
      status: 409,
      code: 'bank_line_resolved',
    });
    assert.equal(await getBalance(admin, invoice), '1360.00');
  });

  it('links a recorded payment instead of paying again', async () => {
    const payment = await recordPayment(admin, invoice, {amount: 1000});

    const line = await confirmLine(
      admin,
      await importDeposit(admin, {amount: '1000'}),
    );

    assert.deepEqual(_.map(line.payments, 'id'), [payment.id]);
    assert.equal(await getBalance(admin, invoice), '1360.00');
  });

  it('links a payment with the same UTR even when allocated by hand', async () => {
    await recordPayment(admin, invoice, {
      amount: 1000,
      reference: `UTR ${UTR}`,
    });

    await confirmLine(
      admin,
      await importDeposit(admin, {amount: '1000'}),
      allocateByHand(1000),
    );

    assert.equal(await getBalance(admin, invoice), '1360.00');
  });

  it('links a payment to one deposit only', async () => {
    await recordPayment(admin, invoice);
    const first = await importDeposit(admin);
    await confirmLine(admin, first);
    const second = await importDeposit(admin, {narration: 'KAVERI ORGANICS'});

    await assert.rejects(confirmLine(admin, second, first.suggestions[0]), {
      code: 'suggestion_stale',
    });
  });

  it('refuses a suggestion whose invoice has changed', async () => {
    const line = await importDeposit(admin, {amount: '1000'});
    await recordPayment(admin, invoice, {amount: 1000});

    await assert.rejects(confirmLine(admin, line), {
      status: 409,
      code: 'suggestion_stale',
    });
  });

  it('refuses allocations that do not add up to the deposit', async () => {
    const line = await importDeposit(admin);

    await assertFieldError(
      confirmLine(admin, line, allocateByHand(2000)),
      'allocations',
    );
  });

  it('refuses an invoice of another client', async () => {
    const {clientId} = await createInvoice(admin);
    const line = await importDeposit(admin);

    await assert.rejects(
      confirmLine(admin, line, allocateByHand(2360, {clientId})),
      {code: 'invoice_of_other_client'},
    );
  });

  it('keeps the excess of an overpayment open', async () => {
    const line = await confirmLine(
      admin,
      await importDeposit(admin, {amount: '3000'}),
    );

    assertFields(line, {status: 'open', unmatchedAmount: '640.00'});
  });

  it('settles a report with its reference, so that it cannot be paid again', async () => {
    await submitReport(await createLink(admin, invoice), {reference: UTR});
    const [report] = await listWaitingReports(admin);

    await confirmLine(admin, await importDeposit(admin, {amount: '1000'}));

    await assert.rejects(admin.post(`/payment-reports/${report.id}/confirm`), {
      code: 'payment_report_resolved',
    });
  });

  it('leaves an equal report with another reference waiting', async () => {
    await submitReport(await createLink(admin, invoice), {
      reference: 'HDFCN27007123465',
    });

    await confirmLine(admin, await importDeposit(admin, {amount: '1000'}));

    assert.equal((await listWaitingReports(admin)).length, 1);
  });

  it('settles an equal report when the deposit has no reference', async () => {
    await submitReport(await createLink(admin, invoice), {reference: UTR});

    await confirmLine(
      admin,
      await importDeposit(admin, {
        amount: '1000',
        narration: 'KAVERI ORGANICS',
      }),
    );

    assert.deepEqual(await listWaitingReports(admin), []);
  });

  it('settles a report whose deposit was allocated to another invoice', async () => {
    const other = await createInvoice(admin, {clientId: invoice.clientId});
    await submitReport(await createLink(admin, other), {reference: UTR});

    await confirmLine(
      admin,
      await importDeposit(admin, {amount: '1000'}),
      allocateByHand(1000),
    );

    assert.deepEqual(await listWaitingReports(admin), []);
  });

  it('leaves the report of another instalment waiting', async () => {
    await submitReport(await createLink(admin, invoice), {amount: '500'});

    await confirmLine(admin, await importDeposit(admin, {amount: '1000'}));

    assert.equal((await listWaitingReports(admin)).length, 1);
  });

  it('reopens a deposit whose payment is voided', async () => {
    const {payments} = await confirmLine(admin, await importDeposit(admin));

    await voidPayment(payments[0]);

    assertFields((await listLines(admin))[0], {
      status: 'open',
      unmatchedAmount: '2360.00',
      payments: [],
    });
  });

  it('pays only the voided part of a deposit again', async () => {
    await createInvoice(admin, {clientId: invoice.clientId});
    const {payments} = await confirmLine(
      admin,
      await importDeposit(admin, {amount: '4720'}),
    );
    await voidPayment(payments[0]);

    const line = await confirmLine(admin, (await listLines(admin))[0]);

    assert.deepEqual(_.map(line.payments, 'amount'), ['2360.00', '2360.00']);
  });

  it('refuses to confirm an ignored deposit', async () => {
    const line = await importDeposit(admin);

    await admin.post(`/bank-lines/${line.id}/ignore`);

    await assert.rejects(confirmLine(admin, line), {
      code: 'bank_line_resolved',
    });
  });

  it('restores an ignored deposit with its suggestions', async () => {
    const line = await importDeposit(admin);
    await admin.post(`/bank-lines/${line.id}/ignore`);

    assert.deepEqual(await admin.post(`/bank-lines/${line.id}/restore`), line);
  });

  it('refuses to restore a confirmed deposit', async () => {
    const {id} = await confirmLine(admin, await importDeposit(admin));

    await assert.rejects(admin.post(`/bank-lines/${id}/restore`), {
      code: 'bank_line_resolved',
    });
  });

  it('counts deposits by status', async () => {
    await confirmLine(admin, await importDeposit(admin));
    await importDeposit(admin, {amount: '75'});

    assert.deepEqual(await admin.get('/bank-lines/counts'), {
      open: 1,
      confirmed: 1,
      ignored: 0,
      openAmount: '75.00',
    });
  });

  it('hides a deposit from another organisation', async () => {
    const line = await importDeposit(admin);

    await assert.rejects(confirmLine(await createAdmin(server), line), {
      status: 404,
    });
  });
});
