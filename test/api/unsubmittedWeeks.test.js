import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {
  createTimeTeam,
  getWeekPath,
  logTime,
  submitWeek,
} from '../support/time.js';
import {createProject} from '../support/work.js';

const LAST_SUNDAY = '2027-01-03';

describeApi('unsubmitted weeks', server => {
  let admin, manager, member, project;

  beforeEach(async () => {
    ({admin, manager, member, project} = await createTimeTeam(server));
  });

  async function listMemberIds(date) {
    const {items} = await admin.get(
      `/timesheet-weeks/unsubmitted?date=${date}`,
    );
    return _.map(items, 'memberId');
  }

  it('lists everyone from the week in which they joined', async () => {
    assert.equal((await listMemberIds(TODAY)).length, 3);
  });

  it('lists nobody for a week before they joined', async () => {
    assert.deepEqual(await listMemberIds(LAST_SUNDAY), []);
  });

  it('lists a member who logged time before they joined', async () => {
    await logTime(member, project, {date: LAST_SUNDAY});

    assert.deepEqual(await listMemberIds(LAST_SUNDAY), [member.member.id]);
  });

  it("lets a manager open an empty week of their project's member", async () => {
    assertFields(await manager.get(getWeekPath(member)), {
      minutes: 0,
      canApprove: false,
    });
  });

  it('hides that week from a manager who shares no project', async () => {
    const outsider = await addMember(server, admin, 'manager');

    await assert.rejects(outsider.get(getWeekPath(member)), {status: 404});
  });

  it("hides the manager's week from the member", () =>
    assert.rejects(member.get(getWeekPath(manager)), {status: 404}));

  it('hides the reason from a manager who approves none of its time', async () => {
    await logTime(
      member,
      await createProject(admin, {memberIds: [member.member.id]}),
    );
    await submitWeek(member);
    await admin.post(`${getWeekPath(member)}/reject`, {reason: 'Too long'});

    assertFields(await manager.get(getWeekPath(member)), {
      status: 'rejected',
      reason: null,
    });
  });
});
