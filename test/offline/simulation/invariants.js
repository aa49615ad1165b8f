import assert from 'node:assert/strict';
import _ from 'lodash';
import {checklistItems} from '~redux/slices/checklistItems';
import {comments} from '~redux/slices/commentsSlice';
import {tasks} from '~redux/slices/tasksSlice';
import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {TEXT_FIELDS} from './edits.js';
import {assertTicksAreKept} from './ticks.js';

async function fetchRecords(api) {
  const listItems = async path => (await api.get(`${path}?limit=200`)).items;
  const taskRecords = await listItems('/tasks');
  return {
    tasks: taskRecords,
    checklistItems: taskRecords.flatMap(({id: taskId, checklist}) =>
      checklist.map(item => ({...item, taskId})),
    ),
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

const listRefusedBodies = device =>
  device.getRefused().map(({fields}) => JSON.stringify(fields));

/** A device's later edit to a record replaces one that was refused. */
function isSuperseded(edit, savedEdits) {
  const {device, recordId} = edit;
  const lastEdit = _.findLast(
    savedEdits,
    other => other.recordId === recordId && other.device === device,
  );
  return (
    lastEdit !== edit &&
    device.proxy.deliveries.some(
      ({status, url, body}) =>
        status > 401 &&
        (url.endsWith(recordId) || body?.includes(`"id":"${recordId}"`)),
    )
  );
}

function assertTextEditIsKept(edit, {savedEdits, appliedWrites, records}) {
  const {marker, device, resource} = edit;
  const outcomeCount = [
    ..._.map(appliedWrites, 'body'),
    ...listRefusedBodies(device),
  ].filter(body => body?.includes(marker)).length;
  assert.ok(
    outcomeCount === 1 ||
      (outcomeCount === 0 && isSuperseded(edit, savedEdits)),
    `${resource} ${edit.method} ${marker} has outcomeCount=${outcomeCount}`,
  );
  assert.ok(
    _.filter(records[resource], {[TEXT_FIELDS[resource]]: marker}).length <= 1,
  );
}

function assertRemovalIsKept(edit, {savedEdits, records}) {
  const {device, resource, recordId} = edit;
  assert.ok(
    !_.some(records[resource], {id: recordId}) ||
      _.some(device.getRefused(), {method: 'remove', recordId}) ||
      isSuperseded(edit, savedEdits),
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

/** An edit that is applied, or could be retried, after a device's later edit would reverse that one. */
function assertEditsKeepTheirOrder(device, {savedEdits, appliedWrites}) {
  const bodies = [
    ..._.map(appliedWrites, 'body'),
    // Reversed, because the member may retry them in any order.
    ...listRefusedBodies(device).reverse(),
  ];
  const updates = savedEdits.filter(
    edit => edit.device === device && edit.method === 'update',
  );
  _.forEach(_.groupBy(updates, 'recordId'), (edits, recordId) => {
    const positions = edits
      .map(({marker}) => bodies.findIndex(body => body?.includes(marker)))
      .filter(position => position >= 0);
    assert.deepEqual(
      positions,
      _.sortBy(positions),
      `An earlier edit follows a later one for recordId=${recordId}`,
    );
  });
}

async function assertDeviceMatchesServer({device, account}) {
  const records = await fetchRecords(account);
  assert.deepEqual(device.getUnsent(), []);
  for (const resource of [tasks, checklistItems, comments, timeEntries]) {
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
  assertTicksAreKept(simulation, outcome);
  assert.deepEqual(
    rejectedMarkers.filter(marker =>
      deliveries.some(({body}) => body?.includes(marker)),
    ),
    [],
    'A save that was reported as failed was sent',
  );
  for (const actor of actors) {
    assertEditsKeepTheirOrder(actor.device, outcome);
    await assertDeviceMatchesServer(actor);
  }
}
