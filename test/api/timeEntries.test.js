import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {describeApi} from '../support/suites.js';
import {createTimeTeam, listMinutes, logTime} from '../support/time.js';
import {createProject, createTask} from '../support/work.js';

describeApi('time entries', server => {
  let admin, manager, member, project, task;

  beforeEach(async () => {
    ({admin, manager, member, project, task} = await createTimeTeam(server));
  });

  it("totals a task's time for a manager who is not on its project", async () => {
    await logTime(member, project, {taskId: task.id, minutes: 180});
    await logTime(member, project);
    const outsider = await addMember(server, admin, 'manager');

    assertFields(
      await outsider.get(
        `/time-entries/summary?projectId=${project.id}&taskId=${task.id}`,
      ),
      {minutes: 180},
    );
  });

  it('derives the ISO week from the date', async () => {
    const entry = await logTime(member, project, {
      date: '2027-01-01',
      weekId: 'ignored',
    });

    assert.equal(entry.weekId, `${member.member.id}_2026-W53`);
  });

  it('names the project and the task', async () => {
    const {id} = await logTime(member, project, {taskId: task.id});

    assertFields(await member.get(`/time-entries/${id}`), {
      projectName: project.name,
      taskTitle: task.title,
    });
  });

  for (const minutes of [0, 1441, 1.5, null]) {
    it(`rejects minutes=${minutes}`, () =>
      assertFieldError(logTime(member, project, {minutes}), 'minutes'));
  }

  it('rejects a day over 1,440 minutes, and says what it has', async () => {
    await logTime(member, project, {minutes: 1400});

    await assert.rejects(logTime(member, project, {minutes: 41}), {
      status: 422,
      detail:
        'A day holds at most 24 hours, and 7 Jan 2027 already has 23h 20m.',
    });
  });

  it('does not count an edited entry against itself', async () => {
    const {id} = await logTime(member, project, {minutes: 1400});
    await member.patch(`/time-entries/${id}`, {minutes: 1440});

    assert.deepEqual(await listMinutes(member), [1440]);
  });

  it('rejects a move to a full day', async () => {
    await logTime(member, project, {date: '2027-01-05', minutes: 1440});
    const {id} = await logTime(member, project);

    await assert.rejects(
      member.patch(`/time-entries/${id}`, {date: '2027-01-05'}),
      {code: 'day_limit_exceeded'},
    );
  });

  it('changes only the fields that an edit sends', async () => {
    const entry = await logTime(member, project, {
      taskId: task.id,
      note: 'Call',
      billable: false,
    });
    await member.patch(`/time-entries/${entry.id}`, {minutes: 5});

    assert.deepEqual(await member.get(`/time-entries/${entry.id}`), {
      ...entry,
      minutes: 5,
    });
  });

  it('deletes an entry', async () => {
    const {id} = await logTime(member, project);
    await member.delete(`/time-entries/${id}`);

    assert.deepEqual(await listMinutes(member), []);
  });

  it("rejects another project's task", async () => {
    const otherTask = await createTask(admin);

    await assertFieldError(
      logTime(member, project, {taskId: otherTask.id}),
      'taskId',
    );
  });

  it('rejects an archived project', async () => {
    await manager.patch(`/projects/${project.id}`, {status: 'archived'});

    await assert.rejects(logTime(member, project), {
      code: 'time_project_archived',
    });
  });

  it('hides a project that the member is not on', async () => {
    await assert.rejects(logTime(member, await createProject(admin)), {
      status: 404,
    });
  });

  it("lists a member's own time, a manager's projects, and everything for an admin", async () => {
    await logTime(member, project, {minutes: 1});
    await logTime(manager, project, {minutes: 2});
    await logTime(admin, await createProject(admin), {minutes: 3});

    assert.deepEqual(await listMinutes(member), [1]);
    assert.deepEqual(await listMinutes(manager), [2, 1]);
    assert.deepEqual(await listMinutes(admin), [3, 2, 1]);
  });

  it('hides an entry from colleagues, other managers and other companies', async () => {
    const {id} = await logTime(member, project);
    const outsiders = [
      await addMember(server, admin, 'member'),
      await addMember(server, admin, 'manager'),
      await createAdmin(server),
    ];

    for (const outsider of outsiders) {
      await assert.rejects(outsider.get(`/time-entries/${id}`), {status: 404});
    }
  });

  it("does not let an admin edit someone else's time", async () => {
    const {id} = await logTime(member, project);

    await assert.rejects(admin.patch(`/time-entries/${id}`, {minutes: 5}), {
      status: 403,
    });
  });

  it('pages a date range, newest first', async () => {
    for (const day of [1, 2, 3, 4]) {
      await logTime(member, project, {date: `2027-01-0${day}`, minutes: day});
    }
    const query = '?from=2027-01-02&limit=2';
    const {next} = await member.get(`/time-entries${query}`);

    assert.deepEqual(await listMinutes(member, `${query}&after=${next}`), [2]);
  });

  it("shows a member the project's totals beside only their own share", async () => {
    await logTime(member, project, {minutes: 30, billable: false});
    await logTime(manager, project, {minutes: 60});
    const summary = await member.get(
      `/time-entries/summary?projectId=${project.id}`,
    );

    assertFields(summary, {minutes: 90, billableMinutes: 60});
    assert.deepEqual(_.map(summary.members, 'memberId'), [member.member.id]);
  });
});
