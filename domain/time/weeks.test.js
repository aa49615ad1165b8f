import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import _ from 'lodash';
import {addDays} from '../calendar.js';
import {formatWeek} from './formats.js';
import {getIsoWeek, getWeekId, getWeekStart, parseWeekId} from './weeks.js';

const MEMBER_ID = '01940000-0000-7000-8000-000000000001';

describe('ISO weeks', () => {
  const examples = [
    ['2027-01-01', '2026-W53'],
    ['2027-01-03', '2026-W53'],
    ['2027-01-04', '2027-W01'],
    ['2025-12-29', '2026-W01'],
    ['2028-01-02', '2027-W52'],
  ];
  for (const [date, expected] of examples) {
    it(`puts ${date} in ${expected}`, () => {
      assert.equal(getIsoWeek(date), expected);
    });
  }

  it('parses the week id of every date in a 28-year calendar cycle', () => {
    for (const dayIndex of _.range(28 * 366)) {
      const date = addDays('2000-01-01', dayIndex);
      assert.deepEqual(parseWeekId(getWeekId(MEMBER_ID, date)), {
        memberId: MEMBER_ID,
        startDate: getWeekStart(date),
      });
    }
  });

  for (const label of ['2027-W53', '2027-W00', '2027-W1']) {
    it(`finds no week ${label}`, () => {
      assert.equal(parseWeekId(`${MEMBER_ID}_${label}`), null);
    });
  }

  it('names both months of a week that spans two', () => {
    assert.equal(formatWeek('2027-01-01'), '28 Dec – 3 Jan 2027');
  });
});
