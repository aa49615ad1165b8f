import assert from 'node:assert/strict';
import {it} from 'node:test';
import {getPresetRanges, listMonths} from './dateRanges.js';

it('starts every current preset on the first day of a financial year', () => {
  assert.deepEqual(getPresetRanges('2027-04-01', 4), {
    thisMonth: {from: '2027-04-01', to: '2027-04-30'},
    lastMonth: {from: '2027-03-01', to: '2027-03-31'},
    thisQuarter: {from: '2027-04-01', to: '2027-06-30'},
    lastQuarter: {from: '2027-01-01', to: '2027-03-31'},
    thisYear: {from: '2027-04-01', to: '2028-03-31'},
    lastYear: {from: '2026-04-01', to: '2027-03-31'},
  });
});

it('finds a leap February from 31 March', () => {
  assert.deepEqual(getPresetRanges('2028-03-31', 4).lastMonth, {
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

it('counts quarters from fyStartMonth', () => {
  assert.deepEqual(getPresetRanges('2027-01-07', 2).thisQuarter, {
    from: '2026-11-01',
    to: '2027-01-31',
  });
});

it('lists partly covered months', () => {
  assert.deepEqual(listMonths({from: '2026-12-31', to: '2027-02-01'}), [
    '2026-12',
    '2027-01',
    '2027-02',
  ]);
});
