import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {proposeFullPayment} from '@kaambahi/domain/ledger/tds';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {
  applyReceipt,
  fetchReceipt,
  issueFeeInvoice,
  recordAdvance,
  recordExcess,
  refundReceipt,
  unapplyPayment,
  voidPayment,
  voidReceipt,
} from '../support/advances.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {
  createClient,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {createUnusedCredit, voidAdjustment} from '../support/creditNotes.js';
import {getBalance} from '../support/paymentLinks.js';
import {fetchStatement} from '../support/receipts.js';
import {getReport} from '../support/reports.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('money on account', server => {
  let admin;
  let client;

  beforeEach(async () => {
    admin = await createAdmin(server);
    client = await createClient(admin, {tdsRate: 10});
  });

  const fetchUnapplied = async receipt =>
    (await fetchReceipt(admin, receipt)).unapplied;

  it('works the tax of an advance out of its cash and TDS', async () => {
    const {voucher, unapplied} = await recordAdvance(admin, client);

    assertFields(voucher, {
      taxable: '100000.00',
      cgst: '9000.00',
      sgst: '9000.00',
      igst: '0.00',
    });
    assert.equal(unapplied, '118000.00');
  });

  it('numbers advances, but not excess money', async () => {
    const receipts = [
      await recordAdvance(admin, client),
      await recordExcess(admin, client),
      await recordAdvance(admin, client),
    ];

    assert.deepEqual(_.map(receipts, 'voucherNumber'), [
      'RV/26-27/0001',
      null,
      'RV/26-27/0002',
    ]);
  });

  it('charges no tax on an advance without a GSTIN', async () => {
    const owner = await createAdmin(server, {gstin: null});

    const {voucher} = await recordAdvance(owner, await createClient(owner));

    assertFields(voucher, {taxable: '118000.00', cgst: '0.00', igst: '0.00'});
  });

  it('takes another prefix when invoices are numbered RV', async () => {
    await admin.patch('/organisation', {invoicePrefix: 'RV'});

    assert.equal(
      (await recordAdvance(admin, client)).voucherNumber,
      'RV2/26-27/0001',
    );
  });

  it('refuses the prefix of its vouchers for invoices', async () => {
    await recordAdvance(admin, client);

    await assertFieldError(
      admin.patch('/organisation', {invoicePrefix: 'RV'}),
      'invoicePrefix',
    );
  });

  it('asks what unallocated money is, and names the amount', async () => {
    await assert.rejects(recordExcess(admin, client, {onAccount: undefined}), {
      status: 422,
      fields: {
        onAccount:
          '₹5,000.00 is not for any invoice. Say whether it is an advance or excess money.',
      },
    });
  });

  it('refuses allocations above the amount', async () => {
    const {id} = await issueFeeInvoice(admin, client, 10_000);

    await assertFieldError(
      recordExcess(admin, client, {
        allocations: [{invoiceId: id, amount: 5001}],
      }),
      'amount',
    );
  });

  it('refuses TDS on excess money', () =>
    assertFieldError(
      recordExcess(admin, client, {onAccount: {kind: 'excess', tds: 1}}),
      'onAccount.tds',
    ));

  it('refuses more TDS than the value of an advance, and names what fits', () =>
    assert.rejects(
      recordAdvance(admin, client, {amount: 1800, onAccount: {tds: 108_000}}),
      {
        fields: {
          'onAccount.tds':
            'TDS cannot be more than the taxable value. Up to ₹10,000.00 fits.',
        },
      },
    ));

  it('refuses an advance at a rate that GSTR-1 does not accept', () =>
    assert.rejects(recordAdvance(admin, client, {onAccount: {gstRate: 9}}), {
      code: 'advance_rate_unlawful',
    }));

  it('keeps what the invoices leave of an overpayment', async () => {
    const {id} = await issueFeeInvoice(admin, client, 1000);

    const receipt = await recordExcess(admin, client, {
      allocations: [{invoiceId: id, amount: 1180}],
    });

    assert.equal(receipt.unapplied, '3820.00');
  });

  it('splits an applied amount into cash and TDS, on the date of the receipt', async () => {
    const advance = await recordAdvance(admin, client);
    const invoice = await issueFeeInvoice(admin, client, 30_000);

    assertFields(await applyReceipt(admin, advance, invoice, 35_400), {
      amount: '32400.00',
      tds: '3000.00',
      date: '2026-11-10',
    });
  });

  it('proposes only the TDS that the advance did not bring', async () => {
    const advance = await recordAdvance(admin, client);
    await applyReceipt(
      admin,
      advance,
      await issueFeeInvoice(admin, client, 30_000),
      35_400,
    );
    await applyReceipt(
      admin,
      advance,
      await issueFeeInvoice(admin, client, 200_000),
      82_600,
    );

    const {items} = await admin.get(`/clients/${client.id}/open-invoices`);

    assert.deepEqual(proposeFullPayment(items[0], '10'), {
      amount: '140400.00',
      tds: '13000.00',
    });
  });

  it('names what is left when more is applied', async () => {
    const invoice = await issueFeeInvoice(admin, client, 10_000);

    await assert.rejects(
      applyReceipt(admin, await recordExcess(admin, client), invoice, 5001),
      {
        fields: {
          amount: 'This is more than the ₹5,000.00 left of this receipt.',
        },
      },
    );
  });

  it('refuses to apply more than the balance', async () => {
    const invoice = await issueFeeInvoice(admin, client, 1000);

    await assertFieldError(
      applyReceipt(admin, await recordAdvance(admin, client), invoice, 1181),
      'amount',
    );
  });

  it('refuses to apply it to another client’s invoice', async () => {
    await assertFieldError(
      applyReceipt(
        admin,
        await recordExcess(admin, client),
        await createInvoice(admin),
        1,
      ),
      'invoiceId',
    );
  });

  it('refunds only the cash of an advance', async () => {
    await assert.rejects(
      refundReceipt(admin, await recordAdvance(admin, client), 108_001),
      {
        fields: {amount: 'Up to ₹1,08,000.00 of this receipt can be refunded.'},
      },
    );
  });

  it('numbers the refund of an advance, but not of excess money', async () => {
    const refunds = [
      await refundReceipt(admin, await recordAdvance(admin, client), 100),
      await refundReceipt(admin, await recordExcess(admin, client), 100),
    ];

    assert.deepEqual(_.map(refunds, 'voucherNumber'), ['RF/26-27/0001', null]);
  });

  it('applies the TDS that a refund of all the cash leaves', async () => {
    const advance = await recordAdvance(admin, client);
    await refundReceipt(admin, advance, 108_000);

    assertFields(
      await applyReceipt(
        admin,
        advance,
        await issueFeeInvoice(admin, client, 50_000),
        10_000,
      ),
      {
        amount: '0.00',
        tds: '10000.00',
      },
    );
  });

  it('refuses a refund dated before its receipt', async () => {
    await assertFieldError(
      refundReceipt(admin, await recordAdvance(admin, client), 1, '2026-11-09'),
      'date',
    );
  });

  it('keeps a history of who recorded and refunded it', async () => {
    const advance = await recordAdvance(admin, client);
    await refundReceipt(admin, advance, 100);

    const {items} = await admin.get(`/receipts/${advance.id}/history`);

    assert.deepEqual(_.map(items, 'action'), [
      'advance_recorded',
      'refund_recorded',
    ]);
  });

  it('takes an undone refund back', async () => {
    const advance = await recordAdvance(admin, client);

    await voidAdjustment(admin, await refundReceipt(admin, advance, 5000));

    assert.equal(await fetchUnapplied(advance), '118000.00');
  });

  it('returns an unapplied payment to its advance', async () => {
    const advance = await recordAdvance(admin, client);
    const invoice = await issueFeeInvoice(admin, client, 30_000);

    await unapplyPayment(
      admin,
      await applyReceipt(admin, advance, invoice, 35_400),
    );

    assert.equal(await fetchUnapplied(advance), '118000.00');
    assert.equal(await getBalance(admin, invoice), '35400.00');
  });

  it('makes excess of any other unapplied payment, without its TDS', async () => {
    const invoice = await issueFeeInvoice(admin, client, 100_000);
    const payment = await recordPayment(admin, invoice, {
      amount: 108_000,
      tds: 10_000,
    });

    await unapplyPayment(admin, payment);

    assert.equal(await fetchUnapplied({id: payment.receiptId}), '108000.00');
  });

  it('cancels an invoice once its payment is unapplied', async () => {
    const invoice = await createInvoice(admin);
    await unapplyPayment(admin, await recordPayment(admin, invoice));

    assertFields(await admin.post(`/invoices/${invoice.id}/cancel`), {
      status: 'cancelled',
    });
  });

  it('refuses to void part of a voucher', async () => {
    const invoice = await issueFeeInvoice(admin, client, 1000);
    const payment = await applyReceipt(
      admin,
      await recordAdvance(admin, client),
      invoice,
      1180,
    );

    await assert.rejects(voidPayment(admin, payment), {
      code: 'payment_from_advance',
    });
  });

  it('reopens the invoices of a voided advance', async () => {
    const advance = await recordAdvance(admin, client);
    const invoice = await issueFeeInvoice(admin, client, 1000);
    await applyReceipt(admin, advance, invoice, 1180);

    await voidReceipt(admin, advance);

    assertFields(await admin.get(`/clients/${client.id}`), {
      balanceDue: '1180.00',
      unappliedAmount: '0.00',
    });
  });

  it('refuses to void a refunded receipt', async () => {
    const receipt = await recordExcess(admin, client);
    await refundReceipt(admin, receipt, 1);

    await assert.rejects(voidReceipt(admin, receipt), {
      code: 'receipt_has_refunds',
    });
  });

  it('settles an invoice from credit and then from money, in one step', async () => {
    await createUnusedCredit(admin, {clientId: client.id});
    await recordExcess(admin, client);
    const invoice = await issueFeeInvoice(admin, client, 5000);

    await admin.post(`/invoices/${invoice.id}/apply-account`);

    assertFields(await admin.get(`/clients/${client.id}`), {
      balanceDue: '0.00',
      creditOwed: '0.00',
      unappliedAmount: '1460.00',
    });
  });

  it('states an advance once, however it is applied', async () => {
    const advance = await recordAdvance(admin, client);
    await applyReceipt(
      admin,
      advance,
      await issueFeeInvoice(admin, client, 30_000),
      35_400,
    );

    const {entries} = await fetchStatement(admin, client.id);

    assert.deepEqual(
      entries.map(({kind, balance}) => [kind, balance]),
      [
        ['payment', '-108000.00'],
        ['tds', '-118000.00'],
        ['invoice', '-82600.00'],
      ],
    );
  });

  it('counts an advance as collected, and not as revenue', async () => {
    await recordAdvance(admin, client, {date: TODAY});

    assertFields(await admin.get('/receivables'), {
      collectedThisMonth: '108000.00',
      unapplied: '118000.00',
    });
    assert.equal((await getReport(admin, 'revenue')).totals.revenue, '0.00');
  });

  it('reports the TDS of an advance once, in the quarter of its receipt', async () => {
    const advance = await recordAdvance(admin, client);
    await applyReceipt(
      admin,
      advance,
      await issueFeeInvoice(admin, client, 30_000),
      35_400,
    );

    const {quarters} = await getReport(admin, 'tds');

    assert.deepEqual(
      quarters.map(({quarter, tds}) => [quarter, tds]),
      [[3, '10000.00']],
    );
  });

  it('lists the receipts that have money left', async () => {
    await recordPayment(admin, await createInvoice(admin));
    const {id} = await recordExcess(admin, client);

    assert.deepEqual(
      _.map((await admin.get('/receipts?unapplied=true')).items, 'id'),
      [id],
    );
  });

  it('finds a receipt by the number of an invoice that it paid', async () => {
    await recordExcess(admin, client);
    const {receiptId} = await recordPayment(admin, await createInvoice(admin));

    assert.deepEqual(
      _.map((await admin.get('/receipts?q=inv/26')).items, 'id'),
      [receiptId],
    );
  });
});
