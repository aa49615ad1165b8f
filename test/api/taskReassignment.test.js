import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError} from '../support/apiClient.js';
import {requestDeletion} from '../support/deletion.js';
import {describeApi} from '../support/suites.js';
import {createTask} from '../support/work.js';

describeApi('task reassignment', server => {
  let admin;
  let leaver;
  let openTask;
  let path;

  beforeEach(async () => {
    admin = await createAdmin(server);
    leaver = await addMember(server, admin, 'member');
    openTask = await createTask(admin, {assigneeId: leaver.member.id});
    path = `/members/${leaver.member.id}/open-tasks`;
  });

  const reassignTasks = ({member}) =>
    admin.patch(path, {assigneeId: member.id});

  it('counts open tasks across projects', async () => {
    await createTask(admin, {assigneeId: leaver.member.id, status: 'review'});

    assert.deepEqual(await admin.get(path), {count: 2});
  });

  it("lets someone outside the project open a leaver's task", async () => {
    const successor = await addMember(server, admin, 'member');
    await requestDeletion(admin, leaver);

    await reassignTasks(successor);

    const {assigneeId} = await successor.get(`/tasks/${openTask.id}`);
    assert.equal(assigneeId, successor.member.id);
  });

  it('leaves finished tasks with their assignee', async () => {
    const {id} = await createTask(admin, {
      assigneeId: leaver.member.id,
      status: 'done',
    });

    assert.deepEqual(await reassignTasks(admin), {count: 1});
    assert.equal(
      (await admin.get(`/tasks/${id}`)).assigneeId,
      leaver.member.id,
    );
  });

  it('rejects the same member', () =>
    assertFieldError(reassignTasks(leaver), 'assigneeId'));

  it('rejects a member of another organisation', async () =>
    assertFieldError(reassignTasks(await createAdmin(server)), 'assigneeId'));
});
