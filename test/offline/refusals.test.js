import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {queueActions} from '~redux/queue/queueActions';
import {comments} from '~redux/slices/commentsSlice';
import {tasks} from '~redux/slices/tasksSlice';
import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {assertFields} from '../support/apiClient.js';
import {TODAY} from '../support/server.js';
import {createStatusFault} from './support/faultyProxy.js';
import {describeOffline} from './support/offlineSuite.js';

const {retryOperation, editOperation, discardOperation} = queueActions;

describeOffline('refused operations', fixture => {
  const summariseRefused = () =>
    fixture.device
      .getRefused()
      .map(({method, record, problem}) => [
        method,
        record.minutes,
        problem.code,
      ]);

  async function refuseEntry() {
    await fixture.queueEntry({note: 'Site visit'});
    await fixture.lockWeek();
    await fixture.device.sendQueue();
    return fixture.device.getRefused()[0];
  }

  async function refuseTaskWithDependents() {
    const {device, project} = fixture;
    const {id} = await device.dispatch(
      tasks.queueCreate({projectId: project.id, title: 'Survey'}),
    );
    await device.dispatch(
      comments.queueCreate({parentType: 'task', parentId: id, body: 'Done'}),
    );
    await fixture.queueEntry({taskId: id});
    await fixture.queueEntry({minutes: 15});
    device.proxy.injectFaults('/tasks', createStatusFault(422));
    await device.sendQueue();
    return device.getRefused()[0];
  }

  const startTimer = () =>
    fixture.device.dispatch(
      timeEntries.queueCreate({
        projectId: fixture.project.id,
        timerStartedAt: `${TODAY}T04:00:00.000Z`,
      }),
    );

  const stopTimer = ({id}) =>
    fixture.device.dispatch(
      timeEntries.queueAction({
        method: 'stop',
        recordId: id,
        fields: {stoppedAt: `${TODAY}T05:30:00.000Z`},
        results: [{...fixture.entryFields, id}],
      }),
    );

  it('keeps what was typed and the reason across a restart', async () => {
    await refuseEntry();

    await fixture.device.restartApp();

    const [{record, problem}] = fixture.device.getRefused();
    assert.deepEqual(
      [record.note, problem.code],
      ['Site visit', 'week_locked'],
    );
  });

  it('does not count a refused entry among the records', async () => {
    await refuseEntry();

    assert.deepEqual(fixture.device.select(timeEntries.selectEntities), {});
  });

  it('retries under the same key', async () => {
    const {device} = fixture;
    const {key} = await refuseEntry();
    await fixture.unlockWeek();

    await device.dispatch(retryOperation(key));
    await device.sendQueue();

    assertFields(_.last(device.proxy.deliveries), {key, status: 201});
  });

  it('sends an edit under a new key', async () => {
    const {device, staff} = fixture;
    const {key, recordId} = await refuseEntry();

    await device.dispatch(editOperation(key, {date: '2026-12-30'}));
    await device.sendQueue();

    assert.notEqual(_.last(device.proxy.deliveries).key, key);
    assertFields(await staff.get(`/time-entries/${recordId}`), {
      date: '2026-12-30',
      note: 'Site visit',
    });
  });

  it('merges later changes into a refused create', async () => {
    const {id} = await fixture.queueEntry();
    await fixture.device.dispatch(timeEntries.queueUpdate(id, {minutes: 120}));
    await fixture.lockWeek();

    await fixture.device.sendQueue();

    assert.deepEqual(summariseRefused(), [['create', 120, 'week_locked']]);
  });

  it('drops a refused create that the member has since removed', async () => {
    const {id} = await fixture.queueEntry();
    await fixture.device.dispatch(timeEntries.queueRemove(id));
    await fixture.lockWeek();

    await fixture.device.sendQueue();

    assert.deepEqual(summariseRefused(), []);
  });

  it("refuses a task's dependents with it, and sends the rest", async () => {
    await refuseTaskWithDependents();

    assert.deepEqual(_.map(fixture.device.getRefused(), 'resource'), [
      'tasks',
      'comments',
      'timeEntries',
    ]);
    assert.deepEqual(_.map(await fixture.listServerEntries(), 'minutes'), [15]);
  });

  it("retries a task's dependents with it", async () => {
    const {key} = await refuseTaskWithDependents();

    await fixture.device.dispatch(retryOperation(key));
    await fixture.device.sendQueue();

    assert.deepEqual(summariseRefused(), []);
    assert.equal(_.sumBy(await fixture.listServerEntries(), 'minutes'), 105);
  });

  it("keeps a discarded task's dependents", async () => {
    const {key} = await refuseTaskWithDependents();

    await fixture.device.dispatch(discardOperation(key));

    assert.deepEqual(_.map(fixture.device.getRefused(), 'resource'), [
      'comments',
      'timeEntries',
    ]);
  });

  it('turns a stopped timer whose start is refused into one entry', async () => {
    await stopTimer(await startTimer());
    fixture.device.proxy.injectFaults('/time-entries', createStatusFault(409));

    await fixture.device.sendQueue();

    assert.deepEqual(summariseRefused(), [['create', 90, 'status_409']]);
  });

  it('keeps a timer running after its start is refused, and then keeps its minutes', async () => {
    const {device} = fixture;
    const timer = await startTimer();
    device.proxy.injectFaults('/time-entries', createStatusFault(409));
    await device.sendQueue();
    assert.ok(device.select(timeEntries.selectEntities)[timer.id]);

    await stopTimer(timer);
    await device.sendQueue();

    assert.deepEqual(summariseRefused(), [['create', 90, 'status_409']]);
    assert.deepEqual(device.select(timeEntries.selectEntities), {});
  });

  it('keeps the minutes of a timer that was deleted on another device', async () => {
    const timer = await startTimer();
    await fixture.device.sendQueue();
    await fixture.staff.delete(`/time-entries/${timer.id}`);

    await stopTimer(timer);
    await fixture.device.sendQueue();

    assert.deepEqual(summariseRefused(), [['create', 90, 'not_found']]);
    assert.deepEqual(fixture.device.select(timeEntries.selectEntities), {});
  });

  it('keeps the minutes of a stop that a full day cannot take', async () => {
    await fixture.queueEntry({minutes: 1400});
    await stopTimer(await startTimer());

    await fixture.device.sendQueue();

    assert.deepEqual(
      _.map(fixture.device.getRefused(), 'record.minutes'),
      [50],
    );
    assert.equal(_.sumBy(await fixture.listServerEntries(), 'minutes'), 1440);
  });
});
