import assert from 'node:assert/strict';
import _ from 'lodash';
import {comments} from '~redux/slices/commentsSlice';
import {tasks} from '~redux/slices/tasksSlice';
import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {TEXT_FIELDS} from './edits.js';

async function fetchRecords(api) {
  const listItems = async path => (await api.get(`${path}?limit=200`)).items;
  return {
    tasks: await listItems('/tasks'),
    comments: await listItems('/comments'),
    timeEntries: await listItems('/time-entries'),
  };
}

/** Returns the first successful delivery of each key. Later ones are answered from the stored response. */
const listAppliedWrites = deliveries =>
  _.uniqBy(
    deliveries.filter(({key, status}) => key && status < 300),
    'key',
  );

function assertTextEditIsKept(edit, {savedEdits, appliedWrites, records}) {
  const {marker, device, resource, recordId} = edit;
  const outcomeCount = [
    ..._.map(appliedWrites, 'body'),
    ...device.getRefused().map(({fields}) => JSON.stringify(fields)),
  ].filter(body => body?.includes(marker)).length;
  // A later edit is merged into a refused create, and replaces its text.
  const isSuperseded =
    _.findLast(
      savedEdits,
      other => other.recordId === recordId && other.device === device,
    ) !== edit &&
    device.proxy.deliveries.some(
      ({status, body}) => status > 401 && body?.includes(`"id":"${recordId}"`),
    );
  assert.ok(
    outcomeCount === 1 || (outcomeCount === 0 && isSuperseded),
    `${resource} ${edit.method} ${marker} has outcomeCount=${outcomeCount}`,
  );
  assert.ok(
    _.filter(records[resource], {[TEXT_FIELDS[resource]]: marker}).length <= 1,
  );
}

function assertRemovalIsKept({device, resource, recordId}, {records}) {
  assert.ok(
    !_.some(records[resource], {id: recordId}) ||
      _.some(device.getRefused(), {method: 'remove', recordId}),
    `The removal of recordId=${recordId} was lost`,
  );
}

function assertTimerMinutesAddUp({device, marker, minutes}, {records}) {
  const entries = [
    ...records.timeEntries,
    ..._.map(device.getRefused(), 'fields'),
  ];
  assert.equal(
    _.sumBy(_.filter(entries, {note: marker}), 'minutes'),
    minutes,
    `The minutes of timer ${marker} do not add up`,
  );
}

function assertEditIsKept(edit, outcome) {
  const {method, recordId} = edit;
  if (method === 'stop') {
    assertTimerMinutesAddUp(edit, outcome);
  } else if (method === 'remove') {
    assertRemovalIsKept(edit, outcome);
  } else if (!_.some(outcome.savedEdits, {method: 'stop', recordId})) {
    assertTextEditIsKept(edit, outcome);
  }
}

/** Replays the applied writes into a model, which the server's records must match. */
function assertServerMatchesWrites({savedEdits, appliedWrites, records}) {
  const timerMarkers = _.map(_.filter(savedEdits, {method: 'stop'}), 'marker');
  const omitTimers = texts =>
    _.omitBy(texts, text => timerMarkers.includes(text));
  const expectedTexts = {};
  for (const {method, url, body} of appliedWrites) {
    const edit = savedEdits.find(({marker}) => body?.includes(marker));
    if (method === 'DELETE') {
      delete expectedTexts[_.last(url.split('/'))];
    } else if (edit) {
      expectedTexts[edit.recordId] = edit.marker;
    }
  }
  const texts = Object.fromEntries(
    _.flatMap(records, (items, name) =>
      items.map(record => [record.id, record[TEXT_FIELDS[name]]]),
    ),
  );
  assert.deepEqual(omitTimers(texts), omitTimers(expectedTexts));
}

async function assertDeviceMatchesServer({device, account}) {
  const records = await fetchRecords(account);
  assert.deepEqual(device.getUnsent(), []);
  for (const resource of [tasks, comments, timeEntries]) {
    assert.deepEqual(
      device.select(resource.selectEntities),
      _.keyBy(records[resource.name], 'id'),
    );
  }
}

export async function assertInvariants(simulation) {
  const {admin, actors, savedEdits, rejectedMarkers, deliveries} = simulation;
  const outcome = {
    savedEdits,
    appliedWrites: listAppliedWrites(deliveries),
    records: await fetchRecords(admin),
  };

  savedEdits.forEach(edit => assertEditIsKept(edit, outcome));
  assertServerMatchesWrites(outcome);
  assert.deepEqual(
    rejectedMarkers.filter(marker =>
      deliveries.some(({body}) => body?.includes(marker)),
    ),
    [],
    'A save that was reported as failed was sent',
  );
  for (const actor of actors) {
    await assertDeviceMatchesServer(actor);
  }
}
