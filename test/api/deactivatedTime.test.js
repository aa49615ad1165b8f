import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {assertFields} from '../support/apiClient.js';
import {describeApi} from '../support/suites.js';
import {
  createTimeTeam,
  getWeekPath,
  listMinutes,
  logTime,
  startTimer,
  toIndiaInstant,
} from '../support/time.js';

// The server's clock stands at 12:00 in India.
describeApi("a deactivated member's time", server => {
  let admin, manager, member, project;

  beforeEach(async () => {
    ({admin, manager, member, project} = await createTimeTeam(server));
  });

  const deactivateMember = () =>
    admin.patch(`/members/${member.member.id}`, {active: false});
  const submitMemberWeek = api => api.post(`${getWeekPath(member)}/submit`);
  const getFirstEntry = async () => (await admin.get('/time-entries')).items[0];

  it('stops their timer', async () => {
    await startTimer(member, project, toIndiaInstant('10:30'));

    await deactivateMember();

    assertFields(await getFirstEntry(), {minutes: 90, billable: true});
  });

  it('stops the timer of a member who requests deletion', async () => {
    await startTimer(member, project, toIndiaInstant('10:30'));

    await member.post('/deletion-requests', {});

    assert.deepEqual(await listMinutes(admin), [90]);
  });

  it('keeps 12 non-billable hours of a longer timer', async () => {
    await startTimer(member, project, toIndiaInstant('09:00', '2027-01-04'));

    await deactivateMember();

    assertFields(await getFirstEntry(), {
      date: '2027-01-04',
      minutes: 720,
      billable: false,
    });
  });

  it('leaves the timer running when only the role changes', async () => {
    await startTimer(member, project, toIndiaInstant('10:30'));

    await admin.patch(`/members/${member.member.id}`, {role: 'manager'});

    assert.deepEqual(await listMinutes(admin), [null]);
  });

  it('lets an admin submit their week', async () => {
    await logTime(member, project);
    await deactivateMember();

    assertFields(await submitMemberWeek(admin), {status: 'submitted'});
  });

  it('does not let a manager submit their week', async () => {
    await logTime(member, project);
    await deactivateMember();

    await assert.rejects(submitMemberWeek(manager), {code: 'week_not_own'});
  });

  it("does not let an admin submit an active member's week", async () => {
    await logTime(member, project);

    await assert.rejects(submitMemberWeek(admin), {code: 'week_not_own'});
  });
});
