import assert from 'node:assert/strict';
import {it} from 'node:test';
import {getDuePeriod} from './periods.js';

it("gives December's return on 11 January", () => {
  assert.deepEqual(getDuePeriod('2027-01-11').months, ['2026-12']);
});

it('gives no return from the 12th', () => {
  assert.equal(getDuePeriod('2027-01-12'), null);
});
