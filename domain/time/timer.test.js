import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import _ from 'lodash';
import {sumMinutes} from './entries.js';
import {needsConfirmation, splitTimer} from './timer.js';

const START = '2027-01-03T21:00:00+05:30';

const addSeconds = (instant, seconds) =>
  new Date(Date.parse(instant) + seconds * 1000).toISOString();

const splitAfter = (timerStartedAt, seconds) =>
  splitTimer(
    {id: 'timer', memberId: 'member', timerStartedAt},
    addSeconds(timerStartedAt, seconds),
  );

const toDays = entries => entries.map(({date, minutes}) => [date, minutes]);

describe('splitTimer', () => {
  it("splits at India's midnight", () => {
    assert.deepEqual(toDays(splitAfter(START, 6 * 3600)), [
      ['2027-01-03', 180],
      ['2027-01-04', 180],
    ]);
  });

  for (const [seconds, expected] of [
    [-600, 1],
    [5, 1],
    [89, 1],
    [90, 2],
  ]) {
    it(`rounds ${seconds} seconds to ${expected} min`, () => {
      assert.equal(sumMinutes(splitAfter(START, seconds)), expected);
    });
  }

  it('makes no entry for a few seconds before midnight', () => {
    assert.deepEqual(toDays(splitAfter('2027-01-03T23:59:50+05:30', 600)), [
      ['2027-01-04', 10],
    ]);
  });

  it('makes no entry for the next day when stopped at midnight', () => {
    assert.deepEqual(toDays(splitAfter(START, 3 * 3600)), [
      ['2027-01-03', 180],
    ]);
  });

  it('counts at most 31 days', () => {
    assert.equal(sumMinutes(splitAfter(START, 400 * 86400)), 31 * 1440);
  });

  it('divides any run into valid entries that add up to its rounded length', () => {
    const property = fc.property(
      fc.integer({min: 0, max: 86400}),
      fc.integer({min: 30, max: 4 * 86400}),
      (startOffset, seconds) => {
        const entries = splitAfter(addSeconds(START, startOffset), seconds);

        assert.equal(sumMinutes(entries), Math.round(seconds / 60));
        assert.ok(entries.every(({minutes}) => _.inRange(minutes, 1, 1441)));
        assert.equal(_.uniqBy(entries, 'id').length, entries.length);
      },
    );
    fc.assert(property, {seed: 1, numRuns: 1000});
  });
});

describe('needsConfirmation', () => {
  for (const [seconds, expected] of [
    [12 * 3600, false],
    [12 * 3600 + 1, true],
  ]) {
    it(`is ${expected} after ${seconds} seconds`, () => {
      assert.equal(
        needsConfirmation({timerStartedAt: START}, addSeconds(START, seconds)),
        expected,
      );
    });
  }
});
