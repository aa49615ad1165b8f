import {timeEntryListing} from '@kaambahi/domain/listings/timeEntries';
import {isTimerRunning} from '@kaambahi/domain/time/entries';
import {getTimerFields} from '@kaambahi/domain/time/timer';
import {addWeeks, getWeekId, getWeekStart} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {createQuery} from '../cache/queries';
import {createQueuedResource} from '../queue/queuedResource';
import {projects} from './projectsSlice';
import {selectMember} from './sessionSlice';
import {tasks} from './tasksSlice';

const OFFLINE_WEEK_COUNT = 5;

export const getFirstOfflineDate = today =>
  addWeeks(getWeekStart(today), -OFFLINE_WEEK_COUNT);

/** A finished task may have left the device, but earlier entries still carry its names. */
export function selectActivityNames(state, {projectId, taskId}) {
  const project = projects.selectEntities(state)[projectId];
  const task = tasks.selectEntities(state)[taskId];
  const similarEntry = _.find(timeEntries.selectEntities(state), {
    projectId,
    taskId,
  });
  return {
    projectName: project?.name ?? similarEntry?.projectName ?? null,
    taskTitle: task?.title ?? similarEntry?.taskTitle ?? null,
  };
}

function buildUnsentRecord(fields, state) {
  const memberId = selectMember(state).id;
  const entry = {
    taskId: null,
    note: null,
    billable: true,
    timerStartedAt: null,
    ...fields,
    ...(fields.timerStartedAt && getTimerFields(fields.timerStartedAt)),
  };
  return {
    ...entry,
    ...selectActivityNames(state, entry),
    memberId,
    weekId: getWeekId(memberId, entry.date),
  };
}

export const timeEntries = createQueuedResource({
  name: 'timeEntries',
  listing: timeEntryListing,
  cacheLimit: 500,
  dependsOn: ['projects', 'tasks'],
  getWorkingSetFilters: (member, today) => [
    {memberId: member.id, running: true},
    {memberId: member.id, from: getFirstOfflineDate(today)},
  ],
  buildUnsentRecord,
  // A timer whose start is refused keeps running, so that its stop can keep the hours.
  isShownWhenRefused: isTimerRunning,
});

export const projectTimeSummary = createQuery({
  name: 'projectTimeSummary',
  dependsOn: ['timeEntries', 'projects'],
  request: (services, projectId) => services.timeEntries.getSummary(projectId),
});
