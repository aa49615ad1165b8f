import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {
  fetchReceipt,
  recordExcess,
  unapplyPayment,
  voidPayment,
} from '../support/advances.js';
import {assertFields} from '../support/apiClient.js';
import {confirmLine, importDeposit, OTHER_UTR, UTR} from '../support/bank.js';
import {createClient, recordPayment} from '../support/billing.js';
import {
  createLink,
  getBalance,
  listWaitingReports,
  PAYMENT_DETAILS,
  submitReport,
} from '../support/paymentLinks.js';
import {buildReceipt, createLakhInvoices} from '../support/receipts.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('one transfer, once', server => {
  let admin;
  let client;
  let invoice;
  let otherInvoice;

  // Two invoices of ₹1,18,000.
  beforeEach(async () => {
    admin = await createAdmin(server, PAYMENT_DETAILS);
    client = await createClient(admin);
    [invoice, otherInvoice] = await createLakhInvoices(admin, client, [
      TODAY,
      TODAY,
    ]);
  });

  const payHalf = (paidInvoice, reference = UTR) =>
    recordPayment(admin, paidInvoice, {amount: 59_000, reference});

  async function reportHalf(reportedInvoice, reference = UTR) {
    await submitReport(await createLink(admin, reportedInvoice), {
      amount: '59000',
      reference,
    });
    return _.last(await listWaitingReports(admin));
  }

  const confirmReport = ({id}, fields) =>
    admin.post(`/payment-reports/${id}/confirm`, fields);

  const confirmHalfDeposit = async () =>
    confirmLine(admin, await importDeposit(admin, {amount: '59000'}), {
      allocations: [{invoiceId: invoice.id, amount: 59_000}],
    });

  const listWaitingReferences = async () =>
    _.map(await listWaitingReports(admin), 'reference');

  for (const [name, recordHalf] of Object.entries({
    typed: () => payHalf(invoice),
    reported: async () => confirmReport(await reportHalf(invoice)),
    deposited: confirmHalfDeposit,
  })) {
    it(`refuses a ${name} reference again on the same invoice`, async () => {
      await recordHalf();

      await assert.rejects(payHalf(invoice), {
        status: 409,
        code: 'payment_reference_recorded',
      });
    });
  }

  for (const reference of ['hdfcn 27007-123456', `UTR No: ${UTR}`]) {
    it(`recognises the spelling "${reference}"`, async () => {
      await payHalf(invoice);

      await assert.rejects(payHalf(invoice, reference), {status: 409});
    });
  }

  it('refuses a receipt that is saved twice', async () => {
    const receipt = {
      ...buildReceipt([invoice], [{amount: 59_000, tds: 0}]),
      reference: UTR,
    };
    await admin.post('/receipts', receipt);

    await assert.rejects(admin.post('/receipts', receipt), {status: 409});
  });

  it('accepts another part of a typed transfer for another invoice', async () => {
    await payHalf(invoice);

    assertFields(await payHalf(otherInvoice), {amount: '59000.00'});
  });

  it('refuses another part of a deposit', async () => {
    await confirmHalfDeposit();

    await assert.rejects(payHalf(otherInvoice), {code: 'transfer_recorded'});
  });

  it('names the receipt that has some of the transfer left', async () => {
    const {id} = await recordExcess(admin, client, {reference: UTR});

    const {params} = await payHalf(invoice).catch(_.identity);

    assertFields(params, {receiptId: id, unapplied: '₹5,000.00'});
  });

  it('refuses the reference of a payment that was unapplied', async () => {
    await unapplyPayment(admin, await payHalf(invoice));

    await assert.rejects(payHalf(otherInvoice), {
      code: 'transfer_partly_applied',
    });
  });

  it('refuses the reference of a deposit that was linked to a payment without one', async () => {
    await payHalf(invoice, null);
    await confirmLine(admin, await importDeposit(admin, {amount: '59000'}));

    await assert.rejects(payHalf(invoice), {
      code: 'payment_reference_recorded',
    });
  });

  it('refuses a deposit that is given the reference of a much earlier payment', async () => {
    await recordPayment(admin, invoice, {date: '2026-09-01', reference: UTR});
    const line = await importDeposit(admin, {narration: 'BY TRANSFER'});

    await assert.rejects(
      confirmLine(admin, line, {
        reference: UTR,
        allocations: [{invoiceId: otherInvoice.id, amount: line.amount}],
      }),
      {code: 'transfer_recorded'},
    );
  });

  it('lets a voided share be recorded again', async () => {
    const {items} = await admin.post('/receipts', {
      ...buildReceipt([invoice, otherInvoice]),
      reference: UTR,
    });
    await voidPayment(admin, items[0]);

    assertFields(await payHalf(invoice), {amount: '59000.00'});
  });

  it('lowers a receipt by a voided share', async () => {
    const receipt = await admin.post(
      '/receipts',
      buildReceipt([invoice, otherInvoice]),
    );

    await voidPayment(admin, receipt.items[0]);

    assertFields(await fetchReceipt(admin, receipt), {
      amount: '108000.00',
      unapplied: '0.00',
    });
  });

  it('accepts an invoice’s number as the reference of each instalment', async () => {
    await payHalf(invoice, invoice.number);
    await payHalf(invoice, invoice.number.toLowerCase());

    assert.equal(await getBalance(admin, invoice), '0.00');
  });

  it('accepts a reference of five digits twice', async () => {
    await payHalf(invoice, 'Slip 12345');
    await payHalf(invoice, 'Slip 12345');

    assert.equal(await getBalance(admin, invoice), '0.00');
  });

  it('accepts another client’s reference', async () => {
    await recordExcess(admin, await createClient(admin), {reference: UTR});

    assertFields(await payHalf(invoice), {reference: UTR});
  });

  it('settles a waiting report when its money is typed in', async () => {
    const report = await reportHalf(invoice);

    const {id} = await payHalf(invoice);

    assertFields(await admin.get(`/payment-reports/${report.id}`), {
      status: 'confirmed',
      paymentId: id,
    });
  });

  it('keeps an equal report with another reference waiting', async () => {
    const first = await reportHalf(invoice);
    await reportHalf(invoice, OTHER_UTR);
    await confirmReport(first);

    await confirmLine(admin, await importDeposit(admin, {amount: '59000'}));

    assert.deepEqual(await listWaitingReferences(), [OTHER_UTR]);
  });

  it('keeps the report of another invoice’s part of the transfer waiting', async () => {
    const first = await reportHalf(invoice);
    await reportHalf(otherInvoice);

    await confirmReport(first);

    assert.deepEqual(await listWaitingReferences(), [UTR]);
  });

  it('settles a waiting report when its deposit is linked', async () => {
    const {receiptId} = await payHalf(invoice, null);
    await reportHalf(invoice);

    await confirmLine(admin, await importDeposit(admin, {amount: '59000'}), {
      clientId: client.id,
      receiptIds: [receiptId],
    });

    assert.deepEqual(await listWaitingReferences(), []);
  });

  it('keeps reported money on account when its invoice is already paid', async () => {
    const report = await reportHalf(invoice);
    await recordPayment(admin, invoice);

    const {receiptId} = await confirmReport(report, {
      onAccount: {kind: 'excess'},
    });

    assertFields(await fetchReceipt(admin, {id: receiptId}), {
      method: 'link',
      unapplied: '59000.00',
    });
  });

  it('refuses a report dated before its invoice', async () => {
    const {html} = await submitReport(await createLink(admin, invoice), {
      date: '2026-01-07',
    });

    assert.match(html, /is dated 7 Jan 2027\. Choose that day or a later one/);
  });
});
