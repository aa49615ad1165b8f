import {timeEntryListing} from '@kaambahi/domain/listings/timeEntries';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {
  assertEntryFits,
  assertUnbilled,
  assertWeekUnlocked,
  isTimerRunning,
} from '@kaambahi/domain/time/entries';
import {summariseShares} from '@kaambahi/domain/time/shares';
import {getTimerFields} from '@kaambahi/domain/time/timer';
import {fetchPage} from '../paging.js';
import {requireVisibleProject} from '../projects/access.js';
import {requireRecord} from '../records.js';
import {
  announceEntryChange,
  announceTimeChange,
  getViewerScope,
  requireActivity,
  requireOwnEntry,
  requireVisibleEntry,
} from './access.js';
import {buildEntry, loadDay} from './days.js';
import {startTimer} from './timer.js';

export const listTimeEntries = ({store, orgId, member}, query) =>
  fetchPage(timeEntryListing, query, filter =>
    store.timeEntries.list(orgId, {...filter, ...getViewerScope(member)}),
  );

export const getTimeEntry = async (context, {id}) =>
  requireVisibleEntry(
    context,
    await context.store.timeEntries.find(context.orgId, id),
  );

/** Totals the time on a project, or on one of its tasks. A member sees no other person's share. */
export async function getTimeSummary(context, {projectId, taskId}) {
  const {store, orgId, member} = context;
  await requireVisibleProject(context, projectId);
  if (taskId) {
    const task = await store.tasks.find(orgId, taskId);
    requireRecord(task?.projectId === projectId, 'time_task_mismatch');
  }
  const summary = summariseShares(
    await store.timeEntries.sumByMember(orgId, projectId, taskId),
  );
  return {
    ...summary,
    members: summary.members.filter(
      ({memberId}) => hasFinanceRole(member) || memberId === member.id,
    ),
  };
}

export async function createTimeEntry(context, fields) {
  const {store, member} = context;
  const {project, names} = await requireActivity(context, fields);
  const entry = buildEntry(context, {
    ...fields,
    ...names,
    ...(fields.timerStartedAt && getTimerFields(fields.timerStartedAt)),
  });

  await store.timeEntries.lockMember(member.id);
  const [, day] = await Promise.all([
    announceTimeChange(context, project),
    loadDay(context, entry),
  ]);
  assertEntryFits(entry, day);
  if (isTimerRunning(entry)) {
    return startTimer(context, entry);
  }
  await store.timeEntries.insert(entry);
  return entry;
}

async function lockEditableEntry(context, id) {
  const {store, orgId, member} = context;
  await store.timeEntries.lockMember(member.id);
  const entry = await requireOwnEntry(
    context,
    await store.timeEntries.find(orgId, id),
  );
  assertWeekUnlocked(await store.timesheetWeeks.findStatus(entry.weekId));
  assertUnbilled(entry);
  return entry;
}

export async function updateTimeEntry(context, {id, ...changes}) {
  const current = await lockEditableEntry(context, id);
  const entry = buildEntry(context, {...current, ...changes});
  const hasChanged = fieldName => entry[fieldName] !== current[fieldName];

  if (isTimerRunning(current) && ['date', 'minutes'].some(hasChanged)) {
    throw new Refusal('timer_running');
  }
  if (['projectId', 'taskId'].some(hasChanged)) {
    const {project, names} = await requireActivity(context, entry);
    Object.assign(entry, names);
    await announceTimeChange(context, project);
  }
  assertEntryFits(entry, await loadDay(context, entry));
  await context.store.timeEntries.update(entry);
  await announceEntryChange(context, current);
  return entry;
}

/** With `running`, deletes only a timer, so that a stale device cannot delete the entry that it became. */
export async function deleteTimeEntry(context, {id, running}) {
  const entry = await lockEditableEntry(context, id);
  if (running && !isTimerRunning(entry)) {
    throw new Refusal('timer_stopped');
  }
  await context.store.timeEntries.remove(entry);
  await announceEntryChange(context, entry);
}
