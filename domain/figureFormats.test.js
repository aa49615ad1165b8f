import assert from 'node:assert/strict';
import {it} from 'node:test';
import {formatCompactRupees, formatRate} from './figureFormats.js';

for (const [amount, expected] of [
  [0, '₹0'],
  [12_500, '₹12.5K'],
  [99_999, '₹1L'],
  [-250_000, '−₹2.5L'],
  [12_345_678, '₹1.23Cr'],
]) {
  it(`abbreviates ${amount} as ${expected}`, () => {
    assert.equal(formatCompactRupees(amount), expected);
  });
}

for (const [rate, expected] of [
  [0.6667, '66.7%'],
  [23 / 80, '28.8%'],
  [0, '0%'],
  [null, '–'],
]) {
  it(`formats the rate ${rate} as ${expected}`, () => {
    assert.equal(formatRate(rate), expected);
  });
}
