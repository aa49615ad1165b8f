import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {formatUnitQuantity} from './quantities.js';

describe('formatUnitQuantity', () => {
  for (const [qty, unit, expected] of [
    ['1', 'month', '1 month'],
    ['1.5', 'hour', '1.5 hours'],
    ['2.500', 'kg', '2.5 kg'],
    ['3', null, '3'],
  ]) {
    it(`formats ${expected}`, () =>
      assert.equal(formatUnitQuantity({qty, unit}), expected));
  }
});
