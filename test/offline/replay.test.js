import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {comments} from '~redux/slices/commentsSlice';
import {tasks} from '~redux/slices/tasksSlice';
import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {assertFields} from '../support/apiClient.js';
import {waitUntil} from '../support/waitUntil.js';
import {createStatusFault, FAULTS} from './support/faultyProxy.js';
import {describeOffline} from './support/offlineSuite.js';

const TRANSIENT_FAULTS = {
  ..._.omit(FAULTS, ['none', 'duplicateRequest']),
  ...Object.fromEntries(
    [408, 429, 502, 503, 504].map(status => [
      status,
      createStatusFault(status),
    ]),
  ),
};

describeOffline('queue replay', fixture => {
  async function sendWithFault(fault, attemptCount) {
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      fixture.device.proxy.injectFaults('/time-entries', fault);
      await fixture.device.sendQueue();
    }
  }

  function dropWrites() {
    fixture.device.proxy.chooseFault = ({url}) =>
      url === '/batch' ? FAULTS.none : FAULTS.lostRequest;
    fixture.device.setOnline(true);
  }

  it('sends edits in the order they were saved', async () => {
    const {device} = fixture;
    const {id} = await fixture.queueEntry();
    await device.dispatch(timeEntries.queueUpdate(id, {minutes: 30}));
    await device.dispatch(timeEntries.queueUpdate(id, {minutes: 45}));

    await device.sendQueue();

    const [entry] = await fixture.listServerEntries();
    assert.equal(entry.minutes, 45);
    assert.deepEqual(device.select(timeEntries.selectEntities), {[id]: entry});
  });

  for (const [name, fault] of Object.entries(TRANSIENT_FAULTS)) {
    it(`retries without limit after ${name}, and applies the edit once`, async () => {
      await fixture.queueEntry();

      await sendWithFault(fault, 7);
      assert.equal(fixture.device.getUnsent().length, 1);
      await fixture.device.sendQueue();

      assert.equal((await fixture.listServerEntries()).length, 1);
      assert.deepEqual(fixture.device.getRefused(), []);
    });
  }

  it('retries by itself when the backoff ends', async () => {
    await fixture.queueEntry();

    await sendWithFault(FAULTS.lostRequest, 1);
    await waitUntil(() => fixture.device.getUnsent().length === 0);

    assert.equal((await fixture.listServerEntries()).length, 1);
  });

  it('refuses an edit at its fifth 500, and sends the next', async () => {
    const {device} = fixture;
    await fixture.queueEntry({note: 'first'});
    await fixture.queueEntry({note: 'second'});

    await sendWithFault(createStatusFault(500), 4);
    assert.equal(device.getUnsent().length, 2);
    await sendWithFault(createStatusFault(500), 1);

    assert.deepEqual(_.map(device.getRefused(), 'record.note'), ['first']);
    assert.deepEqual(_.map(await fixture.listServerEntries(), 'note'), [
      'second',
    ]);
  });

  it('counts the removal of a deleted record as done', async () => {
    const {device, staff} = fixture;
    const {id} = await fixture.queueEntry();
    await device.sendQueue();
    await staff.delete(`/time-entries/${id}`);

    await device.dispatch(timeEntries.queueRemove(id));
    await device.sendQueue();

    assert.deepEqual([...device.getUnsent(), ...device.getRefused()], []);
  });

  it('lays an unsent field over a refreshed record', async () => {
    const {device, staff} = fixture;
    const {id} = await fixture.queueEntry();
    await device.sendQueue();
    dropWrites();
    await device.dispatch(timeEntries.queueUpdate(id, {minutes: 30}));
    await staff.patch(`/time-entries/${id}`, {note: 'From the tablet'});

    await device.refreshCache();

    assertFields(device.select(timeEntries.selectEntities)[id], {
      minutes: 30,
      note: 'From the tablet',
      isUnsent: true,
    });
  });

  it('loads an unsent task and its comments without a 404', async () => {
    const {device, project} = fixture;
    dropWrites();
    const {id} = await device.dispatch(
      tasks.queueCreate({projectId: project.id, title: 'Survey'}),
    );

    const task = await device.dispatch(tasks.fetchRecord(id));
    const position = await device.dispatch(
      comments.fetchPage({parentType: 'task', parentId: id}),
    );

    assert.deepEqual([task.title, position.next], ['Survey', null]);
  });
});
