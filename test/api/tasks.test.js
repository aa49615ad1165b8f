import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {addMinutes} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError} from '../support/apiClient.js';
import {START_TIME, TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {createTask} from '../support/work.js';

const TAP_TIME = addMinutes(START_TIME, -600);

describeApi('tasks', server => {
  let admin;
  let task;

  beforeEach(async () => {
    admin = await createAdmin(server);
    task = await createTask(admin, {title: 'First', priority: 'high'});
  });

  const addTask = fields =>
    createTask(admin, {projectId: task.projectId, ...fields});
  const updateTask = changes => admin.patch(`/tasks/${task.id}`, changes);
  const setProjectStatus = status =>
    admin.patch(`/projects/${task.projectId}`, {status});
  const listTitles = async (query = '') =>
    _.map((await admin.get(`/tasks?${query}`)).items, 'title');

  it('changes only the fields that are sent', async () => {
    await updateTask({dueDate: TODAY});

    assert.deepEqual(await admin.get(`/tasks/${task.id}`), {
      ...task,
      dueDate: TODAY,
    });
  });

  for (const [field, value] of Object.entries({
    title: ' ',
    status: 'blocked',
    priority: 'urgent',
    dueDate: '2027-02-30',
    order: 1e16,
  })) {
    it(`rejects ${field}="${value}"`, () =>
      assertFieldError(updateTask({[field]: value}), field));
  }

  it('adds a task to the end of its column', async () => {
    await updateTask({order: 40});

    assert.equal((await addTask()).order, 41);
  });

  it('pages between orders that differ in the last bit', async () => {
    await updateTask({order: 1 + 2 * Number.EPSILON});
    await addTask({title: 'Earlier', order: 1 + Number.EPSILON});
    const {next} = await admin.get('/tasks?limit=1');

    assert.deepEqual(await listTitles(`after=${next}`), ['First']);
  });

  for (const [description, sent, expected] of [
    ['the time of the tap', TAP_TIME, TAP_TIME],
    ['the present when no time is sent', undefined, START_TIME],
    [
      "the present when the phone's clock is ahead",
      addMinutes(START_TIME, 5),
      START_TIME,
    ],
  ]) {
    it(`completes a task at ${description}`, async () => {
      assert.equal(
        (await updateTask({status: 'done', completedAt: sent})).completedAt,
        expected,
      );
    });
  }

  it('keeps the first time when a task is completed twice', async () => {
    await updateTask({status: 'done', completedAt: TAP_TIME});

    assert.equal((await updateTask({status: 'done'})).completedAt, TAP_TIME);
  });

  it('clears completedAt when a task is reopened', async () => {
    await updateTask({status: 'done'});

    assert.equal((await updateTask({status: 'review'})).completedAt, null);
  });

  it('does not list a done task as open', async () => {
    await addTask({status: 'done'});

    assert.deepEqual(await listTitles('open=true'), ['First']);
  });

  it("does not list a completed project's task as open", async () => {
    await setProjectStatus('completed');

    assert.deepEqual(await listTitles('open=true'), []);
  });

  it("locks an archived project's tasks", async () => {
    await setProjectStatus('archived');

    await assert.rejects(updateTask({status: 'done'}), {status: 409});
    await assert.rejects(addTask(), {status: 409});
  });

  it('deletes a task with no time', async () => {
    await admin.delete(`/tasks/${task.id}`);

    assert.deepEqual(await listTitles(), []);
  });

  it('refuses to delete a task with logged time', async () => {
    await admin.post('/time-entries', {
      projectId: task.projectId,
      taskId: task.id,
      date: TODAY,
      minutes: 30,
      billable: true,
    });

    await assert.rejects(admin.delete(`/tasks/${task.id}`), {
      code: 'task_has_time',
    });
  });
});
