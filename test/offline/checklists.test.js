import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {queueActions} from '~redux/queue/queueActions';
import {checklistActions, selectChecklist} from '~redux/slices/checklistItems';
import {taskActions, tasks} from '~redux/slices/tasksSlice';
import {addChecklistItem, createProject, createTask} from '../support/work.js';
import {describeOffline} from './support/offlineSuite.js';

describeOffline('a checklist edited offline', fixture => {
  let admin, device, task, first, second;

  beforeEach(async () => {
    ({admin, device} = fixture);
    task = await createTask(admin, {projectId: fixture.project.id});
    first = await addChecklistItem(admin, task, {title: 'First'});
    second = await addChecklistItem(admin, task, {title: 'Second'});
    device.setOnline(true);
    await device.refreshCache();
    device.setOnline(false);
  });

  const tickItem = ({id}) =>
    device.dispatch(checklistActions.updateItem(id, {done: true}));
  const listOnDevice = field =>
    _.map(
      device.select(state => selectChecklist(state, task.id)),
      field,
    );
  const listOnServer = async (field, {id} = task) =>
    _.map((await admin.get(`/tasks/${id}`)).checklist, field);

  /** Returns a new task with one item, both refused because their project was archived. */
  async function queueRefusedTask() {
    const projectId = fixture.project.id;
    const newTask = await device.dispatch(
      taskActions.createTask({projectId, title: 'Sitemap', status: 'todo'}),
    );
    await tickItem(
      await device.dispatch(checklistActions.addItem(newTask.id, 'Draft')),
    );
    await admin.patch(`/projects/${projectId}`, {status: 'archived'});
    await device.sendQueue();
    return newTask;
  }

  it('shows a tick after a restart', async () => {
    await tickItem(first);
    await device.restartApp();
    device.setOnline(true);
    await device.refreshCache();

    assert.deepEqual(listOnDevice('done'), [true, false]);
  });

  it("keeps a colleague's tick of another item", async () => {
    await tickItem(first);
    await admin.patch(`/checklist-items/${second.id}`, {done: true});
    await device.sendQueue();

    assert.deepEqual(await listOnServer('done'), [true, true]);
  });

  it('shows sent changes before the next sync', async () => {
    await device.dispatch(checklistActions.deleteItem(first.id));
    await device.dispatch(checklistActions.addItem(task.id, 'Third'));
    await device.sendQueue();

    assert.deepEqual(listOnDevice('title'), ['Second', 'Third']);
  });

  it('accepts a task in a response that release 1.0.0 stored', () => {
    device.dispatch(tasks.actions.recordReceived(_.omit(task, 'checklist')));

    assert.deepEqual(listOnDevice('title'), []);
  });

  it('moves an item', async () => {
    await device.dispatch(checklistActions.moveItem(second, 0));
    await device.sendQueue();

    assert.deepEqual(await listOnServer('title'), ['Second', 'First']);
  });

  it('saves a new title as a new item if a colleague deleted the old one', async () => {
    await device.dispatch(
      checklistActions.updateItem(first.id, {title: 'Renamed'}),
    );
    await admin.delete(`/checklist-items/${first.id}`);
    await device.sendQueue();

    await device.dispatch(
      queueActions.saveOperationAsNew(device.getRefused()[0].key, {}),
    );
    await device.sendQueue();

    assert.deepEqual(await listOnServer('title'), ['Renamed', 'Second']);
  });

  it('follows its refused task to another project', async () => {
    const newTask = await queueRefusedTask();
    const {id: projectId} = await createProject(admin, {
      memberIds: [fixture.staff.member.id],
    });

    await device.dispatch(
      queueActions.editOperation(device.getRefused()[0].key, {projectId}),
    );
    await device.sendQueue();

    assert.deepEqual(await listOnServer('done', newTask), [true]);
  });

  it('is discarded with its refused task', async () => {
    await queueRefusedTask();

    await device.dispatch(
      queueActions.discardOperation(device.getRefused()[0].key),
    );

    assert.deepEqual(device.getRefused(), []);
  });
});
