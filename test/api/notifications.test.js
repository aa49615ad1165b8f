import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {
  createContext,
  runInTransaction,
} from '../../server/operations/context.js';
import {notifyMembers} from '../../server/operations/notifications.js';
import {addMember, signIn} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {addComment, createProjectTeam} from '../support/messages.js';
import {describeApi} from '../support/suites.js';

const listNotifications = async api => (await api.get('/notifications')).items;
const countUnread = async api =>
  (await api.get('/notifications/counts')).unread;

describeApi('notifications', server => {
  let admin, assignee, project, task;

  beforeEach(async () => {
    ({admin, assignee, project, task} = await createProjectTeam(server));
  });

  it("tells a task's assignee about a comment", async () => {
    await addComment(admin, task);

    const [notification] = await listNotifications(assignee);

    assertFields(notification, {
      kind: 'task_commented',
      recordId: task.id,
      actorId: admin.member.id,
      params: {title: task.title},
      read: false,
    });
  });

  it('does not tell the actor', async () => {
    await addComment(assignee, task);

    assert.equal(await countUnread(assignee), 0);
  });

  it('tells each earlier author about a reply once', async () => {
    await addComment(assignee, task);
    await addComment(admin, task);
    await addComment(assignee, task);

    assert.equal(await countUnread(assignee), 1);
    assert.equal(await countUnread(admin), 1);
  });

  it('does not tell an author who left the project', async () => {
    await addComment(assignee, task);
    await admin.patch(`/projects/${project.id}`, {
      memberIds: [admin.member.id],
    });

    await addComment(admin, task);

    assert.equal(await countUnread(assignee), 0);
  });

  it('stores nothing for an inactive member', async () => {
    const memberPath = `/members/${assignee.member.id}`;
    await admin.patch(memberPath, {active: false});
    await addComment(admin, task);
    await admin.patch(memberPath, {active: true});

    assert.equal(await countUnread(await signIn(server, assignee)), 0);
  });

  it('hides payment notifications from a demoted manager', async () => {
    const manager = await addMember(server, admin, 'manager');
    const {id, orgId} = manager.member;
    await runInTransaction(createContext(server.parts, {orgId}), context =>
      notifyMembers(context, {
        memberIds: [id],
        kind: 'payment_reported',
        recordId: 'invoice',
      }),
    );
    assert.equal(await countUnread(manager), 1);

    await admin.patch(`/members/${id}`, {role: 'member'});

    assert.equal(await countUnread(manager), 0);
    assert.deepEqual(await listNotifications(manager), []);
  });

  it('pages without gaps or repeats', async () => {
    await Promise.all(_.times(3, () => addComment(admin, task)));

    const firstPage = await assignee.get('/notifications?limit=2');
    const lastPage = await assignee.get(
      `/notifications?after=${firstPage.next}`,
    );

    assert.deepEqual(
      [...firstPage.items, ...lastPage.items],
      await listNotifications(assignee),
    );
    assert.equal(lastPage.items.length, 1);
  });

  it('marks one read', async () => {
    await addComment(admin, task);
    await addComment(admin, task);
    const [{id}] = await listNotifications(assignee);

    await assignee.post(`/notifications/${id}/read`);

    assert.deepEqual(_.map(await listNotifications(assignee), 'read'), [
      true,
      false,
    ]);
  });

  it("marks all of only the caller's read", async () => {
    await addComment(admin, task);
    await addComment(assignee, task);

    assert.deepEqual(await assignee.post('/notifications/read'), {unread: 0});
    assert.equal(await countUnread(admin), 1);
  });

  it("answers 404 for another member's notification", async () => {
    await addComment(admin, task);
    const [{id}] = await listNotifications(assignee);

    await assert.rejects(admin.post(`/notifications/${id}/read`), {
      status: 404,
    });
  });
});
