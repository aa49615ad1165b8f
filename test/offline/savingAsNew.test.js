import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {queueActions} from '~redux/queue/queueActions';
import {selectCanSaveAsNew} from '~redux/queue/savingAsNew';
import {commentActions} from '~redux/slices/commentsSlice';
import {taskActions} from '~redux/slices/tasksSlice';
import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {assertFields} from '../support/apiClient.js';
import {logTime} from '../support/time.js';
import {createProject, createTask} from '../support/work.js';
import {describeOffline} from './support/offlineSuite.js';

describeOffline('a change whose record or project is gone', fixture => {
  async function cacheRecord(request) {
    const record = await request;
    fixture.device.setOnline(true);
    await fixture.device.refreshCache();
    fixture.device.setOnline(false);
    return record;
  }

  const cacheEntry = () =>
    cacheRecord(logTime(fixture.staff, fixture.project, {note: 'Survey'}));

  const cacheTask = () =>
    cacheRecord(createTask(fixture.admin, {projectId: fixture.project.id}));

  const queueComment = task =>
    fixture.device.dispatch(
      commentActions.createComment({
        parentType: 'task',
        parentId: task.id,
        body: 'Started',
      }),
    );

  /** Returns another project, which stays open. */
  async function archiveProject() {
    const {admin, project, staff} = fixture;
    await admin.patch(`/projects/${project.id}`, {status: 'archived'});
    return createProject(admin, {memberIds: [staff.member.id]});
  }

  async function sendAndCheckOffer() {
    const {device} = fixture;
    await device.sendQueue();
    return device.select(state =>
      selectCanSaveAsNew(state, device.getRefused()[0]),
    );
  }

  /** Sends the queue, applies `action` to the first refused operation, and sends again. */
  async function resolveFirstRefusal(action, changes) {
    const {device} = fixture;
    await device.sendQueue();
    await device.dispatch(action(device.getRefused()[0].key, changes));
    await device.sendQueue();
    assert.deepEqual(device.getRefused(), []);
  }

  it('offers to save an edit to a deleted entry as new', async () => {
    const {id} = await cacheEntry();
    await fixture.device.dispatch(timeEntries.queueUpdate(id, {minutes: 45}));
    await fixture.staff.delete(`/time-entries/${id}`);

    assert.equal(await sendAndCheckOffer(), true);
  });

  it('does not offer that for an entry that still exists', async () => {
    const {id} = await cacheEntry();
    const {id: projectId} = await createProject(fixture.admin);
    await fixture.device.dispatch(timeEntries.queueUpdate(id, {projectId}));

    assert.equal(await sendAndCheckOffer(), false);
  });

  it('saves the whole edited entry as new', async () => {
    const {id} = await cacheEntry();
    await fixture.device.dispatch(timeEntries.queueUpdate(id, {minutes: 45}));
    await fixture.staff.delete(`/time-entries/${id}`);

    await resolveFirstRefusal(queueActions.saveOperationAsNew, {});

    const [entry] = await fixture.listServerEntries();
    assertFields(entry, {minutes: 45, note: 'Survey'});
  });

  it('saves a deleted task as new, with its unsent comment', async () => {
    const {admin, device} = fixture;
    const task = await cacheTask();
    await device.dispatch(taskActions.updateTask(task.id, {title: 'Sitemap'}));
    await queueComment(task);
    await admin.delete(`/tasks/${task.id}`);

    await resolveFirstRefusal(queueActions.saveOperationAsNew, {});

    const [{parentId}] = (await admin.get('/comments')).items;
    assertFields(await admin.get(`/tasks/${parentId}`), {title: 'Sitemap'});
  });

  it("copies an archived project's edited task to another project", async () => {
    const {admin, device} = fixture;
    const task = await cacheTask();
    await device.dispatch(taskActions.updateTask(task.id, {title: 'Sitemap'}));
    const {id: projectId} = await archiveProject();
    assert.equal(await sendAndCheckOffer(), true);

    await resolveFirstRefusal(queueActions.saveOperationAsNew, {projectId});

    const {items} = await admin.get(`/tasks?projectId=${projectId}`);
    assert.deepEqual(_.map(items, 'title'), ['Sitemap']);
  });

  it('moves a new task off an archived project, with its time', async () => {
    const {device, project} = fixture;
    const task = await device.dispatch(
      taskActions.createTask({projectId: project.id, title: 'Sitemap'}),
    );
    await fixture.queueEntry({taskId: task.id});
    const {id: projectId} = await archiveProject();

    await resolveFirstRefusal(queueActions.editOperation, {projectId});

    const [entry] = await fixture.listServerEntries();
    assertFields(entry, {projectId, taskId: task.id});
  });

  it("keeps a deleted task's title with its refused comment", async () => {
    const task = await cacheTask();
    await queueComment(task);
    await fixture.admin.delete(`/tasks/${task.id}`);

    await fixture.device.sendQueue();

    assertFields(fixture.device.getRefused()[0].record, {
      parentName: task.title,
    });
  });
});
