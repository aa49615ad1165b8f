import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  fitReportedAllocations,
  splitReportedTransfer,
} from './reportedTransfers.js';

const buildInvoice = (id, subtotal, total, fields) => ({
  id,
  subtotal,
  total,
  balance: total,
  amountTds: '0.00',
  ...fields,
});

const FIRST = buildInvoice(1, '1000.00', '1180.00');
const SECOND = buildInvoice(2, '3000.00', '3540.00');

const splitTransfer = (invoices, amount, tds) =>
  splitReportedTransfer(invoices, {amount, tds}).map(
    share => `${share.amount} + ${share.tds}`,
  );

describe('splitReportedTransfer', () => {
  it('shares TDS by taxable value, not by total', () => {
    const untaxed = buildInvoice(2, '1000.00', '1000.00');

    assert.deepEqual(splitTransfer([FIRST, untaxed], '1980.00', '200.00'), [
      '1080.00 + 100.00',
      '900.00 + 100.00',
    ]);
  });

  it('gives no TDS to an invoice that has borne its own', () => {
    const partPaid = {...FIRST, balance: '580.00', amountTds: '100.00'};

    assert.deepEqual(splitTransfer([partPaid, SECOND], '3820.00', '300.00'), [
      '580.00 + 0.00',
      '3240.00 + 300.00',
    ]);
  });

  it('leaves a shortfall on the newest invoice', () => {
    assert.deepEqual(splitTransfer([FIRST, SECOND], '2700.00', '250.00'), [
      '1080.00 + 100.00',
      '1620.00 + 150.00',
    ]);
  });

  it('shares an amount that is below the oldest balance', () => {
    assert.deepEqual(splitTransfer([FIRST, SECOND], '1000.00', '0.00'), [
      '250.00 + 0.00',
      '750.00 + 0.00',
    ]);
  });

  it('refuses more than the balances, counting TDS', () => {
    assert.throws(() => splitTransfer([FIRST, SECOND], '4720.00', '0.01'), {
      code: 'report_exceeds_invoices',
    });
  });

  it('refuses an amount that cannot reach every invoice', () => {
    assert.throws(() => splitTransfer([FIRST, SECOND], '0.01', '0.00'), {
      code: 'report_below_invoices',
    });
  });
});

describe('fitReportedAllocations', () => {
  it('drops a settled invoice and reduces a part-paid one', () => {
    const allocations = splitReportedTransfer([FIRST, SECOND], {
      amount: '4320.00',
      tds: '400.00',
    });

    assert.deepEqual(
      fitReportedAllocations({allocations}, [{...SECOND, balance: '1300.00'}]),
      [{invoiceId: 2, amount: '1000.00', tds: '300.00'}],
    );
  });
});
