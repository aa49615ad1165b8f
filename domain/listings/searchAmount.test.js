import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseSearchAmount} from './searchAmount.js';

for (const text of [
  '48380',
  '48,380',
  '₹48,380',
  '₹ 48,380.00',
  'Rs. 48380/-',
  '48380 INR',
  '$48,380',
  'S$48,380',
  'aed 48,380',
]) {
  test(`${text} searches for an amount`, () => {
    assert.equal(parseSearchAmount(text), '48380.00');
  });
}

for (const text of [
  undefined,
  'Kaveri',
  'INV/26-27/0042',
  '0042',
  '0',
  '0.001',
  '-5',
  '702612345678',
]) {
  test(`${text} searches for no amount`, () => {
    assert.equal(parseSearchAmount(text), null);
  });
}
