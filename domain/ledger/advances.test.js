import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import _ from 'lodash';
import {
  calculatePercentage,
  fromPaise,
  subtractMoney,
  sumMoney,
  ZERO,
} from '../money.js';
import {
  calculateAdvance,
  proposeAdvanceTds,
  subtractAdvanceUses,
  takeFromAdvance,
} from './advances.js';

const TAX_TREATMENTS = ['intra_state', 'inter_state', 'none'];

describe('calculateAdvance', () => {
  const calculateTax = taxTreatment =>
    _.at(
      calculateAdvance({
        cash: '20000.00',
        tds: ZERO,
        gstRate: '18',
        taxTreatment,
      }),
      ['taxable', 'cgst', 'igst'],
    );

  it('rounds each half on its own within the state', () => {
    assert.deepEqual(calculateTax('intra_state'), [
      '16949.16',
      '1525.42',
      ZERO,
    ]);
  });

  it('rounds IGST once', () => {
    assert.deepEqual(calculateTax('inter_state'), [
      '16949.15',
      ZERO,
      '3050.85',
    ]);
  });
});

describe('takeFromAdvance', () => {
  it('leaves nothing of any figure after the last use', () => {
    const property = fc.property(
      fc.array(fc.integer({min: 100, max: 1e8}).map(fromPaise), {minLength: 1}),
      fc.constantFrom(0, 2, 10),
      fc.constantFrom('0', '5', '18', '40'),
      fc.constantFrom(...TAX_TREATMENTS),
      (amounts, tdsPercent, gstRate, taxTreatment) => {
        const tds = calculatePercentage(sumMoney(amounts), tdsPercent);
        const cash = subtractMoney(sumMoney(amounts), tds);
        let left = calculateAdvance({cash, tds, gstRate, taxTreatment});
        for (const amount of amounts) {
          left = subtractAdvanceUses(left, [
            {advanceUse: takeFromAdvance(left, amount)},
          ]);
        }

        assert.deepEqual(_.uniq(Object.values(left)), [ZERO]);
      },
    );

    fc.assert(property, {seed: 2027, numRuns: 300});
  });
});

describe('proposeAdvanceTds', () => {
  it('finds the deduction from the cash that arrived', () => {
    assert.equal(
      proposeAdvanceTds({cash: '108000.00', gstRate: '18', tdsRate: '10'}),
      '10000.00',
    );
  });
});
