import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import _ from 'lodash';
import {allocateDiscount} from './discount.js';
import {calculateTotals} from './totals.js';

const calculateAtPrices = (unitPrices, taxTreatment = 'intra_state') =>
  calculateTotals({
    lines: unitPrices.map(unitPrice => ({qty: '1', unitPrice, gstRate: '18'})),
    discount: '0',
    taxTreatment,
  });

describe('calculateTotals', () => {
  it('rounds half a paisa of tax up', () =>
    assert.equal(calculateAtPrices(['5.75']).lines[0].tax, '1.04'));

  for (const [unitPrice, tax, half, roundOff, total] of [
    ['2000', '360.00', '180.00', '0.00', '2360.00'],
    ['62.51', '11.25', '5.63', '0.23', '74.00'],
    ['1005.50', '180.99', '90.50', '-0.50', '1186.00'],
  ]) {
    it(`totals ${unitPrice} at 18% within the state as ${total}`, () =>
      assert.deepEqual(
        _.at(calculateAtPrices([unitPrice]), [
          'lines[0].tax',
          'cgst',
          'sgst',
          'roundOff',
          'total',
        ]),
        [tax, half, half, roundOff, total],
      ));
  }

  it('halves the tax per rate, not per line', () =>
    assert.equal(calculateAtPrices(['62.51', '62.51']).cgst, '11.25'));

  it('charges only IGST between states', () =>
    assert.deepEqual(calculateAtPrices(['2000'], 'inter_state').taxSummary, [
      {
        gstRate: '18',
        taxable: '2000.00',
        cgst: '0.00',
        sgst: '0.00',
        igst: '360.00',
      },
    ]));

  it('charges no tax without a GSTIN', () =>
    assert.equal(calculateAtPrices(['2000'], 'none').total, '2000.00'));

  it('rounds half a rupee up', () =>
    assert.equal(calculateAtPrices(['100.50'], 'none').total, '101.00'));
});

describe('allocateDiscount', () => {
  it('gives a leftover paisa to the earliest of equal lines', () =>
    assert.deepEqual(allocateDiscount(['100', '100', '100'], '10'), [
      '3.34',
      '3.33',
      '3.33',
    ]));

  it('gives a leftover paisa to the largest remainder', () =>
    assert.deepEqual(allocateDiscount(['100', '200'], '1'), ['0.33', '0.67']));

  it('gives nothing to a free line', () =>
    assert.deepEqual(allocateDiscount(['0', '1', '1'], '0.01'), [
      '0.00',
      '0.01',
      '0.00',
    ]));
});
