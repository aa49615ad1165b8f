import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {assertFields} from '../support/apiClient.js';
import {describeApi} from '../support/suites.js';
import {
  createTimeTeam,
  listMinutes,
  logTime,
  startTimer,
  stopTimer,
  submitWeek,
  toIndiaInstant,
} from '../support/time.js';

const summariseLeftovers = ({leftovers}) =>
  leftovers.map(({fields, problem}) => [
    fields.date,
    fields.minutes,
    problem.code,
  ]);

describeApi('timer', server => {
  let member, project;

  beforeEach(async () => {
    ({member, project} = await createTimeTeam(server));
  });

  const startAt = (time, date) =>
    startTimer(member, project, toIndiaInstant(time, date));
  const stopAt = (timer, time, date) =>
    stopTimer(member, timer, toIndiaInstant(time, date));

  it("is an entry on India's date, with no minutes", async () => {
    assertFields(await startAt('01:00'), {
      date: '2027-01-07',
      minutes: null,
      timerStartedAt: '2027-01-06T19:30:00.000Z',
    });
  });

  it('stops at the time of the tap, not of the request', async () => {
    await stopAt(await startAt('09:00'), '10:30');

    assert.deepEqual(await listMinutes(member), [90]);
  });

  it('splits at midnight, across ISO years', async () => {
    const {items} = await stopAt(
      await startAt('21:00', '2027-01-03'),
      '03:00',
      '2027-01-04',
    );

    assert.deepEqual(
      items.map(({weekId, minutes}) => [weekId.slice(-8), minutes]),
      [
        ['2026-W53', 180],
        ['2027-W01', 180],
      ],
    );
  });

  it('answers a second stop with the entries of the first', async () => {
    const timer = await startAt('21:00', '2027-01-06');
    const firstStop = await stopAt(timer, '03:00');

    assert.deepEqual(await stopAt(timer, '02:00'), firstStop);
  });

  it('stops when another starts', async () => {
    await startAt('09:00');
    await startAt('09:45');

    assert.deepEqual(await listMinutes(member), [null, 45]);
  });

  it('keeps running when an earlier start arrives late', async () => {
    await startAt('11:00');
    await startAt('09:00');

    assert.deepEqual(await listMinutes(member), [120, null]);
  });

  it('takes an earlier stop that arrives after an automatic stop', async () => {
    const timer = await startAt('23:00', '2027-01-06');
    await startAt('02:00');
    await stopAt(timer, '23:30', '2027-01-06');

    assert.deepEqual(await listMinutes(member), [null, 30]);
  });

  it('ignores a later stop that arrives after an automatic stop', async () => {
    const timer = await startAt('09:00');
    await startAt('10:00');
    await stopAt(timer, '11:00');

    assert.deepEqual(await listMinutes(member), [null, 60]);
  });

  it('keeps an edit that was made after an automatic stop', async () => {
    const timer = await startAt('09:00');
    await startAt('11:00');
    await member.patch(`/time-entries/${timer.id}`, {minutes: 100});
    await stopAt(timer, '10:00');

    assert.deepEqual(await listMinutes(member), [null, 100]);
  });

  it('returns the minutes that a full day cannot take', async () => {
    await logTime(member, project, {minutes: 1400});
    const result = await stopAt(await startAt('09:00'), '10:00');

    assert.deepEqual(summariseLeftovers(result), [
      ['2027-01-07', 20, 'day_limit_exceeded'],
    ]);
    assert.deepEqual(await listMinutes(member), [40, 1400]);
  });

  it('ends even when no minute fits', async () => {
    await logTime(member, project, {minutes: 1440});
    await stopAt(await startAt('09:00'), '10:00');

    assert.deepEqual(await listMinutes(member), [1440]);
  });

  it('returns the minutes that a locked week cannot take', async () => {
    await submitWeek(member, '2027-01-04');
    const result = await stopAt(
      await startAt('21:00', '2027-01-03'),
      '03:00',
      '2027-01-04',
    );

    assert.deepEqual(summariseLeftovers(result), [
      ['2027-01-04', 180, 'week_locked'],
    ]);
  });

  it('returns the leftovers of the timer that a start stopped', async () => {
    await logTime(member, project, {minutes: 1400});
    await startAt('09:00');

    assert.deepEqual(summariseLeftovers(await startAt('10:00')), [
      ['2027-01-07', 20, 'day_limit_exceeded'],
    ]);
  });

  it('does not save more than 12 hours on an automatic stop', async () => {
    await startAt('08:00', '2027-01-06');
    const result = await startAt('21:00', '2027-01-06');

    assert.deepEqual(summariseLeftovers(result), [
      ['2027-01-06', 780, 'timer_unconfirmed'],
    ]);
    assert.deepEqual(await listMinutes(member), [null]);
  });

  it('rejects a duration while it runs', async () => {
    const {id} = await startAt('09:00');

    await assert.rejects(member.patch(`/time-entries/${id}`, {minutes: 5}), {
      code: 'timer_running',
    });
  });

  it('blocks the submission of its week', async () => {
    await startAt('09:00');

    await assert.rejects(submitWeek(member), {code: 'week_has_running_timer'});
  });

  it('does not block the submission of an earlier week', async () => {
    await startAt('09:00');

    assertFields(await submitWeek(member, '2027-01-01'), {status: 'submitted'});
  });
});
