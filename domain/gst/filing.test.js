import assert from 'node:assert/strict';
import {it} from 'node:test';
import {getDuePeriod} from './filing.js';
import {isIff} from './periods.js';

it("gives a monthly filer December's return on 11 January", () => {
  assert.deepEqual(getDuePeriod('2027-01-11', 'monthly').months, ['2026-12']);
});

it('gives a monthly filer no return from the 12th', () => {
  assert.equal(getDuePeriod('2027-01-12', 'monthly'), null);
});

it("gives a quarterly filer the quarter's return on 13 January", () => {
  assert.deepEqual(getDuePeriod('2027-01-13', 'quarterly').months, [
    '2026-10',
    '2026-11',
    '2026-12',
  ]);
});

it("gives a quarterly filer January's IFF in February", () => {
  assert.ok(isIff(getDuePeriod('2027-02-01', 'quarterly')));
});

it('gives a quarterly filer no return from the 14th', () => {
  assert.equal(getDuePeriod('2027-01-14', 'quarterly'), null);
});
