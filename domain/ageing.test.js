import assert from 'node:assert/strict';
import {it} from 'node:test';
import {getBucketDueRange} from './ageing.js';

const EXPECTED_RANGES = {
  notDue: {dueFrom: '2027-01-07', dueTo: undefined},
  days0to30: {dueFrom: '2026-12-08', dueTo: '2027-01-06'},
  days31to60: {dueFrom: '2026-11-08', dueTo: '2026-12-07'},
  days61to90: {dueFrom: '2026-10-09', dueTo: '2026-11-07'},
  over90: {dueFrom: undefined, dueTo: '2026-10-08'},
};

for (const [bucket, range] of Object.entries(EXPECTED_RANGES)) {
  it(`gives the due dates of ${bucket}`, () => {
    assert.deepEqual(getBucketDueRange(bucket, '2027-01-07'), range);
  });
}
