import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {
  calculatePercentage,
  isGreater,
  isPositive,
  minMoney,
  roundMoney,
  sumMoneyBy,
  ZERO,
} from '../money.js';
import {calculateBalanceAfter, spreadAmount} from './allocator.js';

const buildInvoices = subtotals =>
  subtotals.map((subtotal, id) => ({
    id,
    subtotal: roundMoney(subtotal),
    amountTds: ZERO,
    balance: calculatePercentage(subtotal, 118),
  }));

const INVOICES = buildInvoices([100_000, 200_000, 50_000]);

const listShares = (receivedAmount, tdsRate) =>
  spreadAmount(receivedAmount, INVOICES, tdsRate).map(({amount, tds}) => [
    amount,
    tds,
  ]);

describe('spreadAmount', () => {
  it('fills the invoices in order', () => {
    assert.deepEqual(listShares('120000.00', null), [
      ['118000.00', '0.00'],
      ['2000.00', '0.00'],
    ]);
  });

  it('allows for TDS on each invoice', () => {
    assert.deepEqual(listShares('378000.00', '10'), [
      ['108000.00', '10000.00'],
      ['216000.00', '20000.00'],
      ['54000.00', '5000.00'],
    ]);
  });

  it('proposes no TDS when whole invoices arrived without a deduction', () => {
    assert.deepEqual(listShares('118000.00', '10'), [['118000.00', '0.00']]);
  });

  for (const [rounding, amount, tds] of [
    ['each invoice', '48129.00', '4458.00'],
    ['the total', '48130.00', '4457.00'],
  ]) {
    it(`settles whole invoices when TDS is rounded on ${rounding}`, () => {
      const invoices = buildInvoices([12_345, 23_455, 8765, 5000]).map(
        invoice => ({
          ...invoice,
          balance: roundMoney(Math.round(invoice.balance)),
        }),
      );

      const allocations = spreadAmount(amount, invoices, '10');

      assert.equal(sumMoneyBy(allocations, 'tds'), tds);
      assert.deepEqual(
        allocations.map((allocation, index) =>
          calculateBalanceAfter(invoices[index], allocation),
        ),
        [ZERO, ZERO, ZERO],
      );
    });
  }

  it('allocates all that fits, and overpays no invoice', () => {
    const money = fc
      .integer({min: 1, max: 50_000_000})
      .map(paise => roundMoney(paise / 100));
    const property = fc.property(
      fc.array(money, {maxLength: 8}).map(buildInvoices),
      money,
      fc.constantFrom(null, '0', '0.1', '2', '10', '100'),
      (invoices, amount, tdsRate) => {
        const allocations = spreadAmount(amount, invoices, tdsRate);

        assert.equal(
          sumMoneyBy(allocations, 'amount'),
          minMoney(amount, sumMoneyBy(invoices, 'balance')),
        );
        allocations.forEach((allocation, index) => {
          const balance = calculateBalanceAfter(invoices[index], allocation);
          assert.ok(isPositive(allocation.amount) && !isGreater(ZERO, balance));
        });
      },
    );
    fc.assert(property, {seed: 2027, numRuns: 500});
  });
});
