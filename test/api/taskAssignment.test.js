import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {assertFieldError} from '../support/apiClient.js';
import {createProjectTeam} from '../support/projectTeam.js';
import {describeApi} from '../support/suites.js';

describeApi('task assignment', server => {
  let team;

  beforeEach(async () => {
    team = await createProjectTeam(server);
  });

  const assignTask = fields =>
    team.addTask({assigneeId: team.memberId, ...fields});
  const removeMember = () =>
    team.updateProject({memberIds: [team.manager.member.id]});
  const getAssigneeId = async ({id}) =>
    (await team.manager.get(`/tasks/${id}`)).assigneeId;

  it('rejects an assignee who is not on the project', () =>
    assertFieldError(
      assignTask({assigneeId: team.admin.member.id}),
      'assigneeId',
    ));

  it('rejects a deactivated assignee', async () => {
    await team.admin.patch(`/members/${team.memberId}`, {active: false});

    await assertFieldError(assignTask(), 'assigneeId');
  });

  it('notifies the assignee once', async () => {
    const {id} = await assignTask();
    await team.manager.patch(`/tasks/${id}`, {
      assigneeId: team.memberId,
      priority: 'high',
    });

    const {items} = await team.member.get('/notifications');
    assert.deepEqual(_.map(items, 'kind'), ['task_assigned']);
  });

  it("unassigns only a removed member's unfinished tasks", async () => {
    const openTask = await assignTask();
    const doneTask = await assignTask({status: 'done'});
    await removeMember();

    assert.equal(await getAssigneeId(openTask), null);
    assert.equal(await getAssigneeId(doneTask), team.memberId);
  });

  it("unassigns a removed member's task when it is reopened", async () => {
    const task = await assignTask({status: 'done'});
    await removeMember();
    await team.manager.patch(`/tasks/${task.id}`, {status: 'todo'});

    assert.equal(await getAssigneeId(task), null);
  });
});
