import assert from 'node:assert/strict';
import {it} from 'node:test';
import {getDueMonth, getReturnDueDate} from './filing.js';
import {getMonthPeriod} from './periods.js';

const DECEMBER = getMonthPeriod('2026-12');

it('makes a monthly return due on the 11th', () => {
  assert.equal(getReturnDueDate(DECEMBER), '2027-01-11');
});

it('makes a quarterly return due on the 13th', () => {
  assert.equal(
    getReturnDueDate({...DECEMBER, isQuarterly: true}),
    '2027-01-13',
  );
});

it('gives December as the due month on 13 January', () => {
  assert.deepEqual(getDueMonth('2027-01-13'), DECEMBER);
});

it('gives no due month from the 14th', () => {
  assert.equal(getDueMonth('2027-01-14'), null);
});
