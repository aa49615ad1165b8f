import assert from 'node:assert/strict';
import {it} from 'node:test';
import {MAX_NOTE_LENGTH} from '@kaambahi/domain/limits';
import _ from 'lodash';
import {sessionActions} from '~redux/actions/sessionActions';
import {queueActions} from '~redux/queue/queueActions';
import {failAsFullDisk, failForKeys} from './support/androidStorage.js';
import {describeOffline} from './support/offlineSuite.js';

const INDEX_KEY = 'queue:index';
const truncate = json => json.slice(0, -10);

describeOffline('queue recovery', fixture => {
  const getUnsentNotes = () => _.map(fixture.device.getUnsent(), 'fields.note');
  const recoverQueue = () =>
    fixture.device.dispatch(queueActions.recoverQueue());

  function getLastPageKey() {
    const {slots} = JSON.parse(fixture.device.storage.rows.get(INDEX_KEY));
    return `queue:page:${_.last(slots)}`;
  }

  async function queueNotes(notes) {
    for (const note of notes) {
      await fixture.queueEntry({note});
    }
  }

  /** Returns the damaged value. */
  async function damageRow(key, transform) {
    const {device} = fixture;
    const value = transform(device.storage.rows.get(key));
    device.killApp();
    device.storage.rows.set(key, value);
    await device.launchApp();
    return value;
  }

  it('sends the whole operations of a truncated page', async () => {
    await queueNotes(['{"key":"first"}', 'second', 'truncated']);
    await damageRow(getLastPageKey(), truncate);

    await recoverQueue();
    await fixture.device.sendQueue();

    const notes = _.map(await fixture.listServerEntries(), 'note');
    assert.deepEqual(notes.sort(), ['second', '{"key":"first"}']);
  });

  it('keeps the damaged page through later saves and restarts', async () => {
    const {device} = fixture;
    await queueNotes(['truncated']);
    const key = getLastPageKey();
    const damagedValue = await damageRow(key, truncate);

    await recoverQueue();
    await queueNotes(['later']);
    await device.restartApp();
    await queueNotes(['last']);

    assert.deepEqual(getUnsentNotes(), ['later', 'last']);
    assert.equal(device.storage.rows.get(key), damagedValue);
  });

  it('removes the damaged page at sign-out', async () => {
    await queueNotes(['private note']);
    await damageRow(getLastPageKey(), truncate);
    await recoverQueue();
    assert.ok(fixture.device.storage.containsText('private note'));

    await fixture.device.dispatch(sessionActions.signOut());

    assert.ok(!fixture.device.storage.containsText('private note'));
  });

  it('keeps a queue that was not recovered through a sign-out', async () => {
    await queueNotes(['first', 'truncated']);
    const key = getLastPageKey();
    const damagedValue = await damageRow(key, truncate);

    await fixture.device.dispatch(sessionActions.signOut());

    assert.equal(fixture.device.storage.rows.get(key), damagedValue);
  });

  it('keeps every operation when only the index is damaged', async () => {
    await queueNotes(['first', 'second']);
    await damageRow(INDEX_KEY, truncate);

    await recoverQueue();
    await fixture.device.restartApp();

    assert.deepEqual(getUnsentNotes(), ['first', 'second']);
  });

  it('keeps the other pages when every read of one page fails', async () => {
    const {device} = fixture;
    const notes = ['a', 'b'].map(letter => letter.repeat(MAX_NOTE_LENGTH));
    await queueNotes(notes);
    device.storage.beforeRead = failForKeys(getLastPageKey());
    await device.restartApp();

    await recoverQueue();
    await device.restartApp();

    assert.deepEqual(getUnsentNotes(), [notes[0]]);
  });

  it('treats a page that is not an array as a failed read', async () => {
    await queueNotes(['saved']);
    await damageRow(getLastPageKey(), () => '{}');

    await assert.rejects(fixture.queueEntry(), {code: 'storage_read_failed'});
  });

  for (const [description, hooks] of Object.entries({
    'every read of the queue fails': {beforeRead: failForKeys('queue:')},
    'the disk is full': {
      beforeRead: failForKeys('queue:page'),
      beforeWrite: failAsFullDisk,
    },
  })) {
    it(`leaves the queue as it is while ${description}`, async () => {
      const {device} = fixture;
      await queueNotes(['saved']);
      Object.assign(device.storage, hooks);
      await device.restartApp();

      await assert.rejects(recoverQueue(), {code: 'queue_recovery_failed'});
      Object.assign(device.storage, {beforeRead: null, beforeWrite: null});
      await device.restartApp();

      assert.deepEqual(getUnsentNotes(), ['saved']);
    });
  }

  it('refuses a queue in a newer format', async () => {
    await damageRow(INDEX_KEY, () => JSON.stringify({version: 2}));

    await assert.rejects(recoverQueue(), {code: 'queue_format_unknown'});
  });
});
