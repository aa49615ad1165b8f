import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isDigestTime} from './digest.js';

const CASES = [
  ['Monday 08:59', '2027-01-04T08:59', false],
  ['Monday 09:00', '2027-01-04T09:00', true],
  ['Friday 11:59', '2027-01-08T11:59', true],
  ['Friday 12:00', '2027-01-08T12:00', false],
  ['Saturday 09:00', '2027-01-09T09:00', false],
  ['Sunday 09:00', '2027-01-10T09:00', false],
];

for (const [label, indiaTime, expected] of CASES) {
  test(`isDigestTime is ${expected} on ${label} in India`, () => {
    assert.equal(isDigestTime(`${indiaTime}:00+05:30`), expected);
  });
}
