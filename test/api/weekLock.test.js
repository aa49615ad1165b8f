import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {START_TIME, TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {
  createTimeTeam,
  getWeekPath,
  listMinutes,
  logTime,
  startTimer,
  submitWeek,
} from '../support/time.js';

const OPEN_WEEK_DATE = '2026-12-30';

describeApi('a locked week', server => {
  let admin, member, project, entry;

  beforeEach(async () => {
    ({admin, member, project} = await createTimeTeam(server));
    entry = await logTime(member, project);
    await submitWeek(member);
  });

  const editEntry = (changes, {id} = entry) =>
    member.patch(`/time-entries/${id}`, changes);
  const decideWeek = decision =>
    admin.post(`${getWeekPath(member)}/${decision}`, {reason: 'Check Monday'});

  const writes = {
    'a new entry': () => logTime(member, project),
    'a new timer': () => startTimer(member, project, START_TIME),
    'an edit': () => editEntry({note: 'Call'}),
    'a deletion': () => member.delete(`/time-entries/${entry.id}`),
    'a move out': () => editEntry({date: OPEN_WEEK_DATE}),
    'a move in': async () =>
      editEntry(
        {date: TODAY},
        await logTime(member, project, {date: OPEN_WEEK_DATE}),
      ),
    'a second submission': () => submitWeek(member),
  };
  for (const [name, sendWrite] of Object.entries(writes)) {
    it(`rejects ${name}`, () =>
      assert.rejects(sendWrite, {status: 409, code: 'week_locked'}));
  }

  it('stays locked once approved', async () => {
    await decideWeek('approve');

    await assert.rejects(editEntry({minutes: 5}), {
      detail: 'This week is approved, so its time is locked.',
    });
  });

  it('opens again when rejected', async () => {
    await decideWeek('reject');
    await editEntry({minutes: 5});

    assert.deepEqual(await listMinutes(member), [5]);
  });

  it('opens again when reopened', async () => {
    await decideWeek('approve');
    await decideWeek('reopen');
    await editEntry({minutes: 5});

    assert.deepEqual(await listMinutes(member), [5]);
  });
});
