import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {formatRupees, roundMoney} from './money.js';

describe('roundMoney', () => {
  for (const [value, expected] of [
    ['1.005', '1.01'],
    ['1.025', '1.03'],
    ['1.0049', '1.00'],
    ['-0.001', '0.00'],
  ]) {
    it(`rounds ${value} to ${expected}`, () =>
      assert.equal(roundMoney(value), expected));
  }
});

describe('formatRupees', () => {
  for (const [amount, expected] of [
    ['0', '₹0.00'],
    ['999.5', '₹999.50'],
    ['999.995', '₹1,000.00'],
    ['118000', '₹1,18,000.00'],
    ['10000000000', '₹10,00,00,00,000.00'],
    ['-0.5', '−₹0.50'],
  ]) {
    it(`formats ${amount} as ${expected}`, () =>
      assert.equal(formatRupees(amount), expected));
  }
});
