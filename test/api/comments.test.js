import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createClient} from '../support/billing.js';
import {
  addComment,
  addNote,
  createProjectTeam,
  listComments,
  sendMessage,
} from '../support/messages.js';
import {START_TIME} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {createTask} from '../support/work.js';

describeApi('comments', server => {
  let admin, assignee, client, project, task;

  beforeEach(async () => {
    ({admin, assignee, client, project, task} =
      await createProjectTeam(server));
  });

  it('records the author and the time, whatever the body claims', async () => {
    const {id} = await assignee.post('/comments', {
      parentType: 'task',
      parentId: task.id,
      body: ' Done ',
      authorId: admin.member.id,
      kind: 'email_logged',
    });

    assertFields(await admin.get(`/comments/${id}`), {
      authorId: assignee.member.id,
      kind: 'note',
      body: 'Done',
      createdAt: START_TIME,
      editedAt: null,
    });
  });

  const addDatedComment = writtenAt =>
    assignee.post('/comments', {
      parentType: 'task',
      parentId: task.id,
      body: 'Done',
      writtenAt,
    });

  it('dates a comment when it was written', async () => {
    const writtenAt = '2027-01-05T04:00:00.000Z';

    assertFields(await addDatedComment(writtenAt), {createdAt: writtenAt});
  });

  it('dates no comment in the future', async () => {
    assertFields(await addDatedComment('2027-02-01T00:00:00.000Z'), {
      createdAt: START_TIME,
    });
  });

  it('pages one thread, newest first', async () => {
    await addNote(admin, client);
    for (const body of ['First', 'Second', 'Third']) {
      await addComment(admin, task, body);
    }
    const path = `/comments?parentType=task&parentId=${task.id}&limit=2`;

    const firstPage = await assignee.get(path);
    const lastPage = await assignee.get(`${path}&after=${firstPage.next}`);

    assert.deepEqual(_.map(firstPage.items, 'body'), ['Third', 'Second']);
    assert.deepEqual(_.map(lastPage.items, 'body'), ['First']);
  });

  it('refuses a blank or oversized body', async () => {
    await assertFieldError(addComment(admin, task, ' \n'), 'body');
    await assertFieldError(addComment(admin, task, 'a'.repeat(10_001)), 'body');
  });

  it('marks an edited comment', async () => {
    const {id} = await addComment(assignee, task);

    await assignee.patch(`/comments/${id}`, {body: 'Corrected'});

    assertFields(await admin.get(`/comments/${id}`), {
      body: 'Corrected',
      editedAt: START_TIME,
    });
  });

  it('lets the author delete a note', async () => {
    const {id} = await addNote(assignee, client);

    await assignee.delete(`/comments/${id}`);

    assert.deepEqual(await listComments(admin), []);
  });

  it("refuses an admin's change to another member's comment", async () => {
    const {id} = await addComment(assignee, task);
    const expected = {code: 'comment_not_own'};

    await assert.rejects(
      admin.patch(`/comments/${id}`, {body: 'Mine'}),
      expected,
    );
    await assert.rejects(admin.delete(`/comments/${id}`), expected);
  });

  it("deletes a task's comments with the task", async () => {
    await addComment(assignee, task);

    await admin.delete(`/tasks/${task.id}`);

    assert.deepEqual(await listComments(admin), []);
  });

  it("lists for a member only their projects' threads", async () => {
    const comment = await addComment(admin, task);
    const note = await addNote(admin, client);
    await addComment(admin, await createTask(admin));
    await addNote(admin, await createClient(admin));

    assert.deepEqual(await listComments(assignee), [note, comment]);
  });

  it('answers 404 to a member outside the project', async () => {
    const outsider = await addMember(server, admin, 'member');
    const {id} = await addComment(admin, task);

    await assert.rejects(addComment(outsider, task), {status: 404});
    await assert.rejects(addNote(outsider, client), {status: 404});
    await assert.rejects(outsider.get(`/comments/${id}`), {status: 404});
    await assert.rejects(
      listComments(outsider, {parentType: 'task', parentId: task.id}),
      {status: 404},
    );
  });

  it('refuses an edit by an author who left the project', async () => {
    const {id} = await addComment(assignee, task);
    await admin.patch(`/projects/${project.id}`, {
      memberIds: [admin.member.id],
    });

    await assert.rejects(assignee.patch(`/comments/${id}`, {body: 'Late'}), {
      status: 404,
    });
  });

  it('hides logged e-mails from members', async () => {
    const {id} = await sendMessage(admin, client);

    assert.deepEqual(await listComments(assignee), []);
    assert.deepEqual(await listComments(assignee, {kind: 'email_logged'}), []);
    await assert.rejects(assignee.get(`/comments/${id}`), {status: 404});
  });

  it('hides threads from another organisation', async () => {
    const stranger = await createAdmin(server);
    await addNote(admin, client);

    assert.deepEqual(await listComments(stranger, {parentId: client.id}), []);
    await assert.rejects(addNote(stranger, client), {status: 404});
  });
});
