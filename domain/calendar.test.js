import assert from 'node:assert/strict';
import process from 'node:process';
import {before, describe, it} from 'node:test';
import {
  addDays,
  countDaysBetween,
  getFinancialYear,
  getIndiaDate,
  getMonthRange,
} from './calendar.js';
import {formatDate, formatInstant} from './dateFormats.js';

for (const timeZone of ['UTC', 'America/Los_Angeles', 'Pacific/Auckland']) {
  describe(`calendar with TZ=${timeZone}`, () => {
    before(() => {
      process.env.TZ = timeZone;
    });

    it('changes the date at midnight in India', () => {
      assert.equal(getIndiaDate('2027-03-31T18:29:59.999Z'), '2027-03-31');
      assert.equal(getIndiaDate('2027-03-31T18:30:00.000Z'), '2027-04-01');
    });

    it('adds days across a leap day', () =>
      assert.equal(addDays('2028-02-28', 2), '2028-03-01'));

    it('counts whole days across daylight saving changes', () =>
      assert.equal(countDaysBetween('2027-03-01', '2027-05-01'), 61));

    it('finds the month after 31 January', () =>
      assert.deepEqual(getMonthRange('2027-01-31', 1), {
        from: '2027-02-01',
        to: '2027-02-28',
      }));

    for (const [date, fyStartMonth, expected] of [
      ['2027-03-31', 4, {from: '2026-04-01', to: '2027-03-31', label: '26-27'}],
      ['2027-04-01', 4, {from: '2027-04-01', to: '2028-03-31', label: '27-28'}],
      ['2026-12-31', 1, {from: '2026-01-01', to: '2026-12-31', label: '2026'}],
    ]) {
      it(`puts ${date} in financial year ${expected.label}`, () =>
        assert.deepEqual(getFinancialYear(date, fyStartMonth), expected));
    }

    it('formats a date', () =>
      assert.equal(formatDate('2027-01-07'), '7 Jan 2027'));

    it("formats an instant in India's time", () =>
      assert.equal(
        formatInstant('2027-01-07T19:00:00Z'),
        '8 Jan 2027, 12:30 am',
      ));
  });
}
