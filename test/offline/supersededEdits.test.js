import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {buildOperation} from '~redux/queue/operations';
import {commitQueueChange} from '~redux/queue/persistence';
import {queueActions} from '~redux/queue/queueActions';
import {taskActions} from '~redux/slices/tasksSlice';
import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {assertFields} from '../support/apiClient.js';
import {createTask} from '../support/work.js';
import {createStatusFault} from './support/faultyProxy.js';
import {describeOffline} from './support/offlineSuite.js';

describeOffline('a refused edit and a later one', fixture => {
  const listRefusedFields = () => _.map(fixture.device.getRefused(), 'fields');

  const queueUpdate = (id, fields) =>
    fixture.device.dispatch(timeEntries.queueUpdate(id, fields));

  async function createLockedEntry() {
    const {id} = await fixture.queueEntry();
    await fixture.device.sendQueue();
    fixture.device.setOnline(false);
    await fixture.lockWeek();
    return id;
  }

  it('saves the later value, whichever is retried first', async () => {
    const {device, staff} = fixture;
    const id = await createLockedEntry();
    await queueUpdate(id, {minutes: 300});
    await queueUpdate(id, {minutes: 180});
    await device.sendQueue();
    await fixture.unlockWeek();

    for (const {key} of device.getRefused().toReversed()) {
      await device.dispatch(queueActions.retryOperation(key));
    }
    await device.sendQueue();

    assertFields(await staff.get(`/time-entries/${id}`), {minutes: 180});
  });

  it("lists a record's refused edits as one", async () => {
    const id = await createLockedEntry();
    await queueUpdate(id, {minutes: 300, note: 'Site visit'});
    await queueUpdate(id, {minutes: 180});

    await fixture.device.sendQueue();

    assert.deepEqual(listRefusedFields(), [{minutes: 180, note: 'Site visit'}]);
  });

  it('keeps only the refused fields that the later edit leaves alone', async () => {
    const id = await createLockedEntry();
    await queueUpdate(id, {minutes: 300, note: 'Site visit'});
    await fixture.device.sendQueue();
    await fixture.unlockWeek();

    await queueUpdate(id, {minutes: 180});
    await fixture.device.sendQueue();

    assert.deepEqual(listRefusedFields(), [{note: 'Site visit'}]);
  });

  it('drops a refused edit when its record is deleted', async () => {
    const id = await createLockedEntry();
    await queueUpdate(id, {minutes: 300});
    await fixture.device.sendQueue();
    await fixture.unlockWeek();

    await fixture.device.dispatch(timeEntries.queueRemove(id));

    assert.deepEqual(fixture.device.getRefused(), []);
  });

  it('drops a refused deletion when its record is edited', async () => {
    const id = await createLockedEntry();
    await fixture.device.dispatch(timeEntries.queueRemove(id));
    await fixture.device.sendQueue();
    await fixture.unlockWeek();

    await queueUpdate(id, {minutes: 180});

    assert.deepEqual(fixture.device.getRefused(), []);
  });

  it('drops a refused move after a newer move', async () => {
    const {admin, device, project} = fixture;
    const {id} = await createTask(admin, {projectId: project.id});
    await device.dispatch(
      taskActions.updateTask(id, {status: 'done', order: 7}),
    );
    device.proxy.injectFaults(`/tasks/${id}`, createStatusFault(409));
    await device.sendQueue();
    assert.equal(device.getRefused().length, 1);

    await device.dispatch(taskActions.updateTask(id, {status: 'review'}));

    assert.deepEqual(device.getRefused(), []);
  });

  it('merges the refused edits that version 1.0.0 stored separately', async () => {
    const {device, staff} = fixture;
    const recordId = await createLockedEntry();
    const buildRefusedUpdate = minutes =>
      buildOperation(staff.member.id, {
        resource: 'timeEntries',
        method: 'update',
        recordId,
        fields: {minutes},
        record: {id: recordId, minutes},
        problem: {status: 409, code: 'week_locked'},
      });
    await device.dispatch(
      commitQueueChange(() => [300, 180].map(buildRefusedUpdate)),
    );

    await device.restartApp();

    assert.deepEqual(listRefusedFields(), [{minutes: 180}]);
  });
});
