import assert from 'node:assert/strict';
import {it} from 'node:test';
import {buildSeries} from './series.js';

const buildInvoice = (number, status = 'issued') => ({
  type: 'invoice',
  status,
  number,
});

const listRanges = numbers =>
  buildSeries(numbers.map(number => buildInvoice(number))).map(
    ({from, to}) => `${from} ${to}`,
  );

it('orders sequences as numbers past 9999', () => {
  assert.deepEqual(
    listRanges(['INV/26-27/10000', 'INV/26-27/9999', 'INV/26-27/10001']),
    ['INV/26-27/9999 INV/26-27/10001'],
  );
});

it('starts a series at a new prefix', () => {
  assert.deepEqual(listRanges(['INV/26-27/0007', 'TS/26-27/0008']), [
    'INV/26-27/0007 INV/26-27/0007',
    'TS/26-27/0008 TS/26-27/0008',
  ]);
});

it('skips a number that is dated in another period', () => {
  assert.deepEqual(
    listRanges(['INV/2026/0001', 'INV/2026/0002', 'INV/2026/0004']),
    ['INV/2026/0001 INV/2026/0002', 'INV/2026/0004 INV/2026/0004'],
  );
});

it('counts cancelled documents within their series', () => {
  const [{count, cancelledCount}] = buildSeries([
    buildInvoice('INV/2026/0001', 'cancelled'),
    buildInvoice('INV/2026/0002'),
  ]);

  assert.deepEqual([count, cancelledCount], [2, 1]);
});
