import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {buildOpenWeek} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {assertFields} from '../support/apiClient.js';
import {describeApi} from '../support/suites.js';
import {
  getWeekPath,
  listMinutes,
  logTime,
  startTimer,
  stopTimer,
  submitWeek,
  toIndiaInstant,
} from '../support/time.js';
import {createHourlyProject} from '../support/timeBilling.js';

const THIS_SUNDAY = '2027-01-10';
const NEXT_MONDAY = '2027-01-11';
const REFUSAL = {status: 422, code: 'week_in_future'};

describeApi('a future week', server => {
  let team, admin, member, project;

  beforeEach(async () => {
    team = await createHourlyProject(server);
    ({admin, member, project} = team);
  });

  /** Stores an entry in next week, as version 1.0.0 allowed. */
  async function storeFutureEntry(status) {
    const entry = await logTime(member, project);
    const week = {
      ...buildOpenWeek(entry.memberId, NEXT_MONDAY),
      orgId: entry.orgId,
      status,
    };
    await server.parts.store.runTransaction(async store => {
      await store.timesheetWeeks.save(week);
      await store.timeEntries.update({
        ...entry,
        date: NEXT_MONDAY,
        weekId: week.id,
      });
    });
    return entry;
  }

  it('begins after the coming Sunday', async () => {
    assertFields(await logTime(member, project, {date: THIS_SUNDAY}), {
      date: THIS_SUNDAY,
    });
  });

  it('takes no new entry', () =>
    assert.rejects(logTime(member, project, {date: NEXT_MONDAY}), REFUSAL));

  it('takes no moved entry', async () => {
    const {id} = await logTime(member, project);

    await assert.rejects(
      member.patch(`/time-entries/${id}`, {date: '2099-01-05'}),
      REFUSAL,
    );
  });

  it('takes no timer', () =>
    assert.rejects(
      startTimer(member, project, toIndiaInstant('00:00', NEXT_MONDAY)),
      REFUSAL,
    ));

  it('returns the minutes of a stop that reach into it', async () => {
    const timer = await startTimer(
      member,
      project,
      toIndiaInstant('23:00', THIS_SUNDAY),
    );

    const {leftovers} = await stopTimer(
      member,
      timer,
      toIndiaInstant('02:00', NEXT_MONDAY),
    );

    assert.deepEqual(_.map(leftovers, 'problem.code'), ['week_in_future']);
    assert.deepEqual(await listMinutes(member), [60]);
  });

  it('cannot be submitted', () =>
    assert.rejects(submitWeek(member, NEXT_MONDAY), REFUSAL));

  it('cannot be approved', async () => {
    await storeFutureEntry('submitted');

    await assert.rejects(
      admin.post(`${getWeekPath(member, NEXT_MONDAY)}/approve`),
      REFUSAL,
    );
  });

  it('is not billed', async () => {
    await storeFutureEntry('approved');

    await assert.rejects(team.billTime({to: '2099-12-31'}), {
      code: 'no_hours_to_bill',
    });
  });

  it('is not counted as ready to bill', async () => {
    await storeFutureEntry('approved');

    assert.equal(await team.readUnbilledMinutes(), 0);
    assertFields(await admin.get('/unbilled-time'), {minutes: 0});
  });

  it('lets a stored entry move to a past date', async () => {
    const {id} = await storeFutureEntry('open');

    await member.patch(`/time-entries/${id}`, {date: '2027-01-05'});

    assert.deepEqual(await listMinutes(member, '?date=2027-01-05'), [60]);
  });
});
