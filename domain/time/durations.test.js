import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import _ from 'lodash';
import {
  formatCompactDuration,
  formatDuration,
  formatStopwatch,
  parseDuration,
} from './durations.js';

describe('parseDuration', () => {
  const examples = [
    ['1:30', 90],
    ['1.5', 90],
    ['90m', 90],
    ['1h 30m', 90],
    ['1h30', 90],
    [' 1 Hr  30 mins ', 90],
    ['1.5 hours', 90],
    [':45', 45],
    ['.25', 15],
    ['8', 480],
    ['0.33', 20],
  ];
  for (const [text, expected] of examples) {
    it(`parses "${text}" as ${expected} minutes`, () => {
      assert.equal(parseDuration(text), expected);
    });
  }

  for (const text of [
    '',
    'soon',
    '-1',
    '1:75',
    '1:3',
    '1,5',
    '1e2',
    '9-5',
    '1.5m',
  ]) {
    it(`rejects "${text}"`, () => {
      assert.equal(parseDuration(text), null);
    });
  }

  it('parses every formatted duration of a day back to its minutes', () => {
    for (const minutes of _.range(1, 1441)) {
      assert.equal(parseDuration(formatDuration(minutes)), minutes);
      assert.equal(parseDuration(formatCompactDuration(minutes)), minutes);
    }
  });
});

describe('duration formats', () => {
  it('omits a unit that is zero', () => {
    assert.deepEqual([0, 45, 90, 120].map(formatDuration), [
      '0h',
      '45m',
      '1h 30m',
      '2h',
    ]);
  });

  it('keeps counting stopwatch hours past a day', () => {
    assert.equal(formatStopwatch(25 * 3600 + 67), '25:01:07');
  });
});
