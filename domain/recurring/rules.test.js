import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {addDays, getMonthRange} from '../calendar.js';
import {ruleFormSchema, ruleSettingsSchema} from '../schemas/recurringRules.js';
import {applyRuleChanges, reviewRuleChanges} from './changes.js';
import {
  advanceRule,
  getRuleStatus,
  listDueRuns,
  listUpcomingRuns,
  startRule,
} from './rules.js';
import {
  calculateRunDate,
  findRunAfter,
  FREQUENCIES,
  proposeStartDate,
} from './schedule.js';

const buildRule = (settings, invoiceDate = '2027-01-07') =>
  startRule(
    ruleSettingsSchema.parse({
      frequency: 'monthly',
      startDate: '2027-01-31',
      ...settings,
    }),
    invoiceDate,
  );

describe('run dates', () => {
  for (const [frequency, ...expected] of [
    ['weekly', '2026-12-25', '2027-01-01', '2027-01-08'],
    ['monthly', '2027-01-31', '2027-02-28', '2027-03-31'],
    ['monthly', '2028-01-31', '2028-02-29', '2028-03-31'],
    ['monthly', '2027-04-30', '2027-05-30', '2027-06-30'],
    ['quarterly', '2027-11-30', '2028-02-29', '2028-05-30'],
    [
      'yearly',
      '2028-02-29',
      '2029-02-28',
      '2030-02-28',
      '2031-02-28',
      '2032-02-29',
    ],
  ]) {
    it(`runs ${frequency} from ${expected[0]}`, () => {
      const rule = buildRule({frequency, startDate: expected[0]});

      assert.deepEqual(listUpcomingRuns(rule, expected.length), expected);
    });
  }

  it('repeats a 31 January invoice on 28 February, then 31 March', () => {
    const startDate = proposeStartDate('2027-01-31', 'monthly');

    assert.deepEqual(
      listUpcomingRuns(buildRule({startDate}, '2027-01-31'), 2),
      ['2027-02-28', '2027-03-31'],
    );
  });

  it('counts the runs that a start in the past will make', () => {
    assert.equal(listDueRuns(buildRule(), '2027-03-31').length, 3);
  });

  it('finds the same next run as stepping from the start', () => {
    const dates = fc.nat(2000).map(dayCount => addDays('2026-01-01', dayCount));
    const property = fc.property(
      fc.constantFrom(...FREQUENCIES),
      dates,
      dates,
      (frequency, startDate, date) => {
        const rule = buildRule({frequency, startDate});
        let runIndex = 0;
        while (calculateRunDate(rule, runIndex) <= date) {
          runIndex += 1;
        }
        assert.equal(
          findRunAfter(rule, date),
          calculateRunDate(rule, runIndex),
        );
      },
    );

    fc.assert(property, {seed: 1, numRuns: 500});
  });
});

describe('applyRuleChanges', () => {
  it("resumes with today's run", () => {
    const rule = applyRuleChanges(
      buildRule({active: false}),
      {active: true},
      '2027-03-31',
    );

    assert.equal(rule.nextRunDate, '2027-03-31');
  });

  it("does not repeat today's run on resuming", () => {
    const paused = {...advanceRule(buildRule()), active: false};

    assert.equal(
      applyRuleChanges(paused, {active: true}, '2027-01-31').nextRunDate,
      '2027-02-28',
    );
  });

  it('makes no past run for an earlier start', () => {
    const rule = applyRuleChanges(
      buildRule(),
      {startDate: '2026-06-15'},
      '2027-01-07',
    );

    assert.equal(rule.nextRunDate, '2027-01-15');
  });

  it('keeps a missed run when the schedule is unchanged', () => {
    const rule = applyRuleChanges(buildRule(), {autoIssue: true}, '2027-02-02');

    assert.equal(rule.nextRunDate, '2027-01-31');
  });

  it('bills every month once, however often the day moves', () => {
    const moves = fc.array(
      fc.record({dayCount: fc.nat(45), day: fc.integer({min: 0, max: 30})}),
    );
    const property = fc.property(moves, steps => {
      let rule = advanceRule(buildRule());
      let today = rule.lastRunDate;
      for (const {dayCount, day} of steps) {
        today = addDays(today, dayCount);
        const startDate = addDays('2027-01-01', day);
        rule = applyRuleChanges(rule, {startDate}, today);
        assert.deepEqual(
          getMonthRange(rule.nextRunDate),
          getMonthRange(rule.lastRunDate, 1),
        );
        rule = listDueRuns(rule, today).reduce(advanceRule, rule);
      }
    });

    fc.assert(property, {seed: 1, numRuns: 200});
  });

  it('starts weekly runs when the billed month runs out', () => {
    const billed = advanceRule(buildRule({startDate: '2027-01-04'}));

    const rule = applyRuleChanges(billed, {frequency: 'weekly'}, '2027-01-07');

    assert.equal(rule.nextRunDate, '2027-02-01');
  });

  it('keeps a due run through two pauses', () => {
    const rule = [
      [false, '2027-02-01'],
      [true, '2027-03-10'],
      [false, '2027-03-10'],
      [true, '2027-04-10'],
    ].reduce(
      (current, [active, today]) => applyRuleChanges(current, {active}, today),
      buildRule(),
    );

    assert.deepEqual(listUpcomingRuns(rule, 2), ['2027-01-31', '2027-04-30']);
  });

  it('ends a rule that is resumed after its end date', () => {
    const paused = buildRule({active: false, endDate: '2027-02-28'});

    assert.equal(
      getRuleStatus(applyRuleChanges(paused, {active: true}, '2027-03-01')),
      'ended',
    );
  });
});

describe('reviewRuleChanges', () => {
  const dueRule = buildRule({startDate: '2027-01-09'});
  const reviewStart = (rule, startDate) =>
    reviewRuleChanges(rule, {startDate}, '2027-01-10');

  it('names the date that would bill a month again', () => {
    assert.deepEqual(reviewStart(advanceRule(dueRule), '2027-01-15'), {
      nextRunDate: '2027-02-15',
      repeatDate: '2027-01-15',
      skippedDates: [],
    });
  });

  it('names the due run that a later start skips', () => {
    assert.deepEqual(reviewStart(dueRule, '2027-02-15'), {
      nextRunDate: '2027-02-15',
      repeatDate: null,
      skippedDates: ['2027-01-09'],
    });
  });

  it('names nothing when a due run moves within its month', () => {
    assert.deepEqual(reviewStart(dueRule, '2027-01-15'), {
      nextRunDate: '2027-01-15',
      repeatDate: null,
      skippedDates: [],
    });
  });
});

describe('ruleFormSchema', () => {
  const values = {
    frequency: 'monthly',
    startDate: '2027-01-31',
    endDate: '2027-01-01',
    remainingCount: '',
  };

  it('ignores the limit that is not selected', () => {
    assert.equal(
      ruleFormSchema.parse({...values, ending: 'never'}).endDate,
      null,
    );
  });

  it('requires the limit that is selected', () => {
    const {error} = ruleFormSchema.safeParse({...values, ending: 'count'});

    assert.deepEqual(error.issues[0].path, ['remainingCount']);
  });
});
