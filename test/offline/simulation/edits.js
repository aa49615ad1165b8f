import {addMinutes} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {timeActions} from '~redux/actions/timeActions';
import {checklistItems} from '~redux/slices/checklistItems';
import {comments} from '~redux/slices/commentsSlice';
import {tasks} from '~redux/slices/tasksSlice';
import {timeEntries} from '~redux/slices/timeEntriesSlice';

/*
 * Each edit saves something on `device` and returns `{resource, method, recordId}`,
 * or nothing when it has no record to act on. It writes the unique `marker` into
 * the record's text, so that the edit can be traced.
 */

// The last day of 2026-W53 and the first of 2027-W01.
const DATES = ['2027-01-03', '2027-01-04'];
// 21:00 in India on the first date, so that a long timer crosses both midnight and the week.
export const TIMER_START = '2027-01-03T15:30:00.000Z';

export const TEXT_FIELDS = {
  tasks: 'title',
  checklistItems: 'title',
  comments: 'body',
  timeEntries: 'note',
};

const listRecords = (device, resource) =>
  _.sortBy(device.select(resource.selectEntities), TEXT_FIELDS[resource.name]);

const pickTask = ({device, random, project}) =>
  random.pickItem(
    _.filter(listRecords(device, tasks), {projectId: project.id}),
  );

// Timers are not billable here, and are never edited, so that their minutes must add up.
const pickEntry = ({device, random}) =>
  random.pickItem(_.filter(listRecords(device, timeEntries), 'billable'));

async function createRecord({device, marker}, resource, fields) {
  const {id} = await device.dispatch(
    resource.queueCreate({...fields, [TEXT_FIELDS[resource.name]]: marker}),
  );
  return {resource: resource.name, method: 'create', recordId: id};
}

async function updateRecord({device, marker}, resource, record) {
  if (!record) {
    return undefined;
  }
  await device.dispatch(
    resource.queueUpdate(record.id, {[TEXT_FIELDS[resource.name]]: marker}),
  );
  return {resource: resource.name, method: 'update', recordId: record.id};
}

const createTask = step =>
  createRecord(step, tasks, {projectId: step.project.id});

const updateTask = step => updateRecord(step, tasks, pickTask(step));

function createComment(step) {
  const task = pickTask(step);
  return (
    task &&
    createRecord(step, comments, {parentType: 'task', parentId: task.id})
  );
}

function createItem(step) {
  const task = pickTask(step);
  return task && createRecord(step, checklistItems, {taskId: task.id});
}

const updateItem = step =>
  updateRecord(
    step,
    checklistItems,
    step.random.pickItem(listRecords(step.device, checklistItems)),
  );

const createEntry = step =>
  createRecord(step, timeEntries, {
    projectId: step.project.id,
    taskId: pickTask(step)?.id ?? null,
    date: step.random.pickItem(DATES),
    minutes: step.random.pickItem([15, 90, 480, 700]),
    billable: true,
  });

const updateEntry = step => updateRecord(step, timeEntries, pickEntry(step));

async function removeEntry(step) {
  const entry = pickEntry(step);
  if (!entry) {
    return undefined;
  }
  await step.device.dispatch(timeEntries.queueRemove(entry.id));
  return {resource: 'timeEntries', method: 'remove', recordId: entry.id};
}

export const findTimer = device =>
  _.find(listRecords(device, timeEntries), 'timerStartedAt');

export const buildStopEdit = (timer, random) => ({
  resource: 'timeEntries',
  method: 'stop',
  recordId: timer.id,
  marker: timer.note,
  minutes: random.pickItem([45, 360]),
});

export async function stopTimer({device, random}) {
  const timer = findTimer(device);
  const edit = buildStopEdit(timer, random);
  await device.dispatch(
    timeActions.stopTimer(
      timer,
      addMinutes(timer.timerStartedAt, edit.minutes),
    ),
  );
  return edit;
}

export async function startTimer(step) {
  const edit = await createRecord(step, timeEntries, {
    projectId: step.project.id,
    timerStartedAt: TIMER_START,
    billable: false,
  });
  return {...edit, method: 'start'};
}

// A cleared cache hides the running timer, and another start would end it early.
export function canStartTimer(savedEdits) {
  const counts = _.countBy(savedEdits, 'method');
  return counts.start === counts.stop;
}

function toggleTimer(step) {
  if (!step.usesTimer) {
    return undefined;
  }
  if (findTimer(step.device)) {
    return stopTimer(step);
  }
  return canStartTimer(step.savedEdits) ? startTimer(step) : undefined;
}

export const EDITS = [
  createTask,
  updateTask,
  createItem,
  createItem,
  updateItem,
  createComment,
  createEntry,
  createEntry,
  updateEntry,
  updateEntry,
  removeEntry,
  toggleTimer,
  toggleTimer,
];
