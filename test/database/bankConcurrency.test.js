import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {
  buildStatement,
  confirmLine,
  createFeeInvoices,
  importDeposit,
  listLines,
  listPayments,
  sendStatement,
  UTR,
} from '../support/bank.js';
import {createClient, createInvoice} from '../support/billing.js';
import {
  createLink,
  listWaitingReports,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {describePostgres} from '../support/suites.js';

describePostgres('simultaneous bank requests', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
  });

  it('store a statement once', async () => {
    await Promise.all(
      _.times(8, () => sendStatement(admin, buildStatement([{}, {}]))),
    );

    assert.equal((await listLines(admin)).length, 2);
  });

  it('pay a deposit once, whichever invoices they choose', async () => {
    const invoices = await createFeeInvoices(
      admin,
      await createClient(admin),
      [2000, 2000, 2000, 2000],
    );
    const line = await importDeposit(admin, {amount: '100'});

    await Promise.allSettled(
      [...invoices, ...invoices].map(({id}) =>
        confirmLine(admin, line, {allocations: [{invoiceId: id, amount: 100}]}),
      ),
    );

    assert.equal((await listPayments(admin)).length, 1);
  });

  it('pay a deposit and its report once', async () => {
    await submitReport(await createLink(admin, await createInvoice(admin)), {
      reference: UTR,
    });
    const [report] = await listWaitingReports(admin);
    const line = await importDeposit(admin, {amount: '1000'});

    await Promise.allSettled([
      confirmLine(admin, line),
      admin.post(`/payment-reports/${report.id}/confirm`),
    ]);

    assert.equal((await listPayments(admin)).length, 1);
  });
});
