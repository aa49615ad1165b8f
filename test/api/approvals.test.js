import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {
  createTimeTeam,
  getWeekPath,
  logTime,
  submitWeek,
} from '../support/time.js';
import {createProject} from '../support/work.js';

const listField = async (api, path, fieldName) =>
  _.map((await api.get(path)).items, fieldName);

const listWaitingIds = api =>
  listField(api, '/timesheet-weeks?canApprove=true', 'id');

describeApi('approving a week that spans two managers', server => {
  let admin, manager, otherManager, member, project, week;

  beforeEach(async () => {
    ({admin, manager, member, project} = await createTimeTeam(server));
    otherManager = await addMember(server, admin, 'manager');
    const otherProject = await createProject(otherManager, {
      memberIds: [member.member.id],
    });
    await logTime(member, project, {minutes: 120});
    await logTime(member, otherProject, {minutes: 30, billable: false});
    week = await submitWeek(member);
  });

  const decideWeek = (api, decision, body, owner = member) =>
    api.post(`${getWeekPath(owner)}/${decision}`, body);

  it('totals the week', () => {
    assertFields(week, {
      startDate: '2027-01-04',
      minutes: 150,
      billableMinutes: 120,
    });
  });

  it("signs off only the manager's own project", async () => {
    assertFields(await decideWeek(manager, 'approve'), {
      status: 'submitted',
      approvedProjectIds: [project.id],
    });
  });

  it('is approved when every project is signed off', async () => {
    await decideWeek(manager, 'approve');

    assertFields(await decideWeek(otherManager, 'approve'), {
      status: 'approved',
      approverId: otherManager.member.id,
    });
  });

  it('lets an admin sign off every project', async () => {
    assertFields(await decideWeek(admin, 'approve'), {status: 'approved'});
  });

  it('waits only for those who have not signed off', async () => {
    await decideWeek(manager, 'approve');

    assert.deepEqual(
      await Promise.all(
        [member, manager, otherManager, admin].map(listWaitingIds),
      ),
      [[], [], [week.id], [week.id]],
    );
  });

  it('clears the sign-offs on a rejection', async () => {
    await decideWeek(manager, 'approve');
    await decideWeek(otherManager, 'reject', {reason: 'Too long'});

    assertFields(await member.get(getWeekPath(member)), {
      status: 'rejected',
      reason: 'Too long',
      approvedProjectIds: [],
    });
  });

  it('keeps the earlier reason when it is submitted again', async () => {
    await decideWeek(manager, 'reject', {reason: 'Too long'});
    await submitWeek(member);

    assertFields(await manager.get(getWeekPath(member)), {
      reason: null,
      previousReason: 'Too long',
    });
  });

  it('requires a reason for a rejection', () =>
    assertFieldError(decideWeek(manager, 'reject', {reason: ' '}), 'reason'));

  it('cannot approve a rejected week', async () => {
    await decideWeek(manager, 'reject', {reason: 'Too long'});

    await assert.rejects(decideWeek(admin, 'approve'), {
      code: 'week_not_submitted',
    });
  });

  it('cannot reject an approved week', async () => {
    await decideWeek(admin, 'approve');

    await assert.rejects(decideWeek(manager, 'reject', {reason: 'Late'}), {
      code: 'week_not_submitted',
    });
  });

  it('does not let a manager reopen it', async () => {
    await decideWeek(admin, 'approve');

    await assert.rejects(decideWeek(manager, 'reopen', {reason: 'Late'}), {
      status: 403,
    });
  });

  it('does not let a manager approve their own week', async () => {
    await logTime(manager, project);
    await submitWeek(manager);

    await assert.rejects(decideWeek(manager, 'approve', {}, manager), {
      code: 'own_week_approval',
    });
  });

  it('lets an admin approve their own week', async () => {
    await logTime(admin, project);
    await submitWeek(admin);

    assertFields(await decideWeek(admin, 'approve', {}, admin), {
      status: 'approved',
    });
  });

  it("does not let an admin submit someone else's week", () =>
    assert.rejects(decideWeek(admin, 'submit', {}, manager), {
      code: 'week_not_own',
    }));

  it('is hidden from a manager of neither project and from other companies', async () => {
    for (const outsider of [
      await addMember(server, admin, 'manager'),
      await createAdmin(server),
    ]) {
      await assert.rejects(decideWeek(outsider, 'approve'), {status: 404});
      assert.deepEqual(await listField(outsider, '/timesheet-weeks', 'id'), []);
    }
  });

  it('answers 404 for a week that the year does not have', () =>
    assert.rejects(
      member.get(`/timesheet-weeks/${member.member.id}_2027-W53`),
      {status: 404},
    ));

  it('pages weeks, newest first', async () => {
    const earlierWeek = await submitWeek(member, '2026-12-30');
    const {next} = await admin.get('/timesheet-weeks?limit=1');

    assert.deepEqual(
      await listField(admin, `/timesheet-weeks?after=${next}`, 'id'),
      [earlierWeek.id],
    );
  });

  it("lists who on the manager's projects has not submitted", async () => {
    assert.deepEqual(
      await listField(
        manager,
        `/timesheet-weeks/unsubmitted?date=${TODAY}`,
        'memberId',
      ),
      [manager.member.id],
    );
  });

  it('notifies the approvers of the submission', async () => {
    for (const approver of [admin, manager, otherManager]) {
      assert.deepEqual(await listField(approver, '/notifications', 'kind'), [
        'week_submitted',
      ]);
    }
  });

  it('notifies the member once, when the last project is signed off', async () => {
    await decideWeek(manager, 'approve');
    await decideWeek(otherManager, 'approve');

    assert.deepEqual(await listField(member, '/notifications', 'kind'), [
      'week_approved',
      'task_assigned',
    ]);
  });

  it('records who made each decision', async () => {
    await decideWeek(manager, 'approve');
    await decideWeek(admin, 'reject', {reason: 'Too long'});
    const history = await server.parts.store.history.listByRecord(
      week.orgId,
      week.id,
    );

    assert.deepEqual(
      history.map(({action, memberId}) => [action, memberId]),
      [
        ['week_submitted', member.member.id],
        ['week_approved', manager.member.id],
        ['week_rejected', admin.member.id],
      ],
    );
  });
});
