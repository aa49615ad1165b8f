import assert from 'node:assert/strict';
import {it} from 'node:test';
import _ from 'lodash';
import {timeActions} from '~redux/actions/timeActions';
import {describeOffline} from './support/offlineSuite.js';

// Earlier than any clock that runs this test, because the device refuses a future week.
const DATE = '2025-01-07';

describeOffline('saving a timesheet cell', fixture => {
  const queueEntry = fields => fixture.queueEntry({date: DATE, ...fields});

  function saveCell(minutes) {
    const activity = {
      projectId: fixture.project.id,
      taskId: null,
      billable: true,
    };
    return fixture.device.dispatch(
      timeActions.saveCell({activity, date: DATE}, minutes),
    );
  }

  async function sendAndListEntries() {
    await fixture.device.sendQueue();
    const entries = await fixture.listServerEntries();
    return entries.map(entry => _.pick(entry, ['minutes', 'note']));
  }

  it('makes one entry, however often the cell is retyped', async () => {
    await saveCell(60);
    await saveCell(120);

    assert.deepEqual(await sendAndListEntries(), [{minutes: 120, note: null}]);
  });

  it("keeps the entry's note", async () => {
    await queueEntry({note: 'Survey'});
    await saveCell(30);

    assert.deepEqual(await sendAndListEntries(), [
      {minutes: 30, note: 'Survey'},
    ]);
  });

  it('deletes the entry for zero', async () => {
    await queueEntry();
    await saveCell(0);

    assert.deepEqual(await sendAndListEntries(), []);
  });

  it('refuses zero for an entry with a note', async () => {
    await queueEntry({note: 'Survey'});

    await assert.rejects(saveCell(0), {code: 'cell_has_note'});
  });

  it('refuses a cell with several entries', async () => {
    await queueEntry();
    await queueEntry();

    await assert.rejects(saveCell(60), {code: 'cell_has_entries'});
  });
});
