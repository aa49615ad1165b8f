import assert from 'node:assert/strict';
import {it} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {MAX_NOTE_LENGTH} from '@kaambahi/domain/limits';
import _ from 'lodash';
import {selectIsQueueLoaded} from '~redux/queue/queueSlice';
import {projects} from '~redux/slices/projectsSlice';
import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {failAsFullDisk, failForKeys} from './support/androidStorage.js';
import {describeOffline} from './support/offlineSuite.js';

const KILOBYTE = 1024;
// redux-persist gives up on a read after five seconds by default.
const SLOW_READ_MS = 5200;

describeOffline('queue storage', fixture => {
  const getUnsentNotes = () => _.map(fixture.device.getUnsent(), 'fields.note');

  async function queueNotes(notes) {
    for (const note of notes) {
      await fixture.queueEntry({note});
    }
  }

  it('keeps an edit when the app is killed as soon as the save resolves', async () => {
    const {id} = await fixture.queueEntry();

    await fixture.device.restartApp();

    const entry = fixture.device.select(timeEntries.selectEntities)[id];
    assert.deepEqual([entry.minutes, entry.isUnsent], [90, true]);
  });

  it('rejects a save on a full disk, and does not show it', async () => {
    const {device} = fixture;
    device.storage.beforeWrite = failAsFullDisk;

    await assert.rejects(fixture.queueEntry(), {code: 'storage_write_failed'});

    assert.deepEqual(device.select(timeEntries.selectEntities), {});
  });

  it('never sends an edit whose slow write fails', async () => {
    const {device} = fixture;
    device.setOnline(true);
    device.storage.beforeWrite = () => sleep(100).then(failAsFullDisk);

    await assert.rejects(fixture.queueEntry());
    await device.sendQueue();

    assert.deepEqual(await fixture.listServerEntries(), []);
  });

  it('sends stored edits while the disk is full, and once only', async () => {
    const {device} = fixture;
    await queueNotes(['first', 'second']);
    device.storage.beforeWrite = failAsFullDisk;

    await device.sendQueue();
    await device.restartApp();
    await device.sendQueue();

    assert.equal((await fixture.listServerEntries()).length, 2);
    assert.deepEqual([...device.getUnsent(), ...device.getRefused()], []);
  });

  it('keeps earlier edits when the app is killed between two rows of a write', async () => {
    const {device} = fixture;
    await queueNotes(['saved']);
    await new Promise(resolve => {
      device.storage.beforeWrite = key =>
        key.startsWith('queue:page') && resolve(device.killApp());
      fixture.queueEntry({note: 'interrupted'});
    });
    device.storage.beforeWrite = null;

    await device.launchApp();
    await queueNotes(['later']);

    assert.deepEqual(getUnsentNotes(), ['saved', 'later']);
    assert.equal(device.storage.containsText('interrupted'), false);
  });

  for (const keyPrefix of ['queue:index', 'queue:page']) {
    it(`writes nothing after a failed read of ${keyPrefix}`, async () => {
      const {device} = fixture;
      await queueNotes(['saved']);
      device.storage.beforeRead = failForKeys(keyPrefix);
      await device.restartApp();

      await assert.rejects(fixture.queueEntry(), {code: 'storage_read_failed'});
      await sleep(50);
      device.storage.beforeRead = null;
      await device.restartApp();

      assert.deepEqual(getUnsentNotes(), ['saved']);
    });
  }

  it('repeats a failed read at the next save', async () => {
    const {device} = fixture;
    await queueNotes(['saved']);
    device.storage.beforeRead = failForKeys('queue:');
    await device.restartApp();
    device.storage.beforeRead = null;

    await queueNotes(['later']);
    await device.restartApp();

    assert.deepEqual(getUnsentNotes(), ['saved', 'later']);
  });

  it('restores the session and the cache after a launch on which every read failed', async () => {
    const {device, project} = fixture;
    await queueNotes(['saved']);
    device.storage.beforeRead = failForKeys('');
    await assert.rejects(device.restartApp());
    device.storage.beforeRead = null;

    await device.launchApp();

    assert.deepEqual(getUnsentNotes(), ['saved']);
    assert.ok(device.select(projects.selectEntities)[project.id]);
  });

  it('waits for slow reads of the queue and the cache', async () => {
    const {device, project} = fixture;
    await queueNotes(['saved']);
    const delay = sleep(SLOW_READ_MS);
    device.storage.beforeRead = key => !key.includes('session') && delay;

    await device.restartApp();

    assert.deepEqual(getUnsentNotes(), ['saved']);
    assert.ok(device.select(projects.selectEntities)[project.id]);
  });

  it('does not overwrite a queue in a newer format', async () => {
    const {device} = fixture;
    const index = JSON.stringify({version: 2});
    device.killApp();
    device.storage.rows.set('queue:index', index);
    await device.launchApp();

    await assert.rejects(fixture.queueEntry(), {code: 'storage_read_failed'});

    assert.equal(device.select(selectIsQueueLoaded), false);
    assert.equal(device.storage.rows.get('queue:index'), index);
  });

  for (const [description, notes] of Object.entries({
    '2,000 operations': _.times(2000, String),
    'the longest Devanagari notes': _.times(100, () =>
      'क'.repeat(MAX_NOTE_LENGTH),
    ),
    'the longest escaped notes': _.times(20, () =>
      '\u0001'.repeat(MAX_NOTE_LENGTH),
    ),
  })) {
    it(`stores ${description} in order, in rows under 512 KB`, async () => {
      await queueNotes(notes);

      await fixture.device.restartApp();

      assert.deepEqual(getUnsentNotes(), notes);
      assert.ok(fixture.device.storage.maxRowBytes < 512 * KILOBYTE);
    });
  }

  it('caches sent notes that are all quotation marks in a row under 512 KB', async () => {
    const {device} = fixture;
    const note = '"'.repeat(MAX_NOTE_LENGTH);
    await Promise.all(
      _.times(20, () => fixture.queueEntry({note, minutes: 1})),
    );

    await device.sendQueue();

    assert.equal((await fixture.listServerEntries()).length, 20);
    assert.ok(device.storage.maxRowBytes < 512 * KILOBYTE);
  });

  it('writes under 40 KB for a save behind 1,000 operations', async () => {
    await queueNotes(_.times(1000, String));
    let writtenBytes = 0;
    fixture.device.storage.beforeWrite = (key, value) => {
      writtenBytes += Buffer.byteLength(value);
    };

    await fixture.queueEntry();

    assert.ok(writtenBytes < 40 * KILOBYTE, `writtenBytes=${writtenBytes}`);
  });
});
