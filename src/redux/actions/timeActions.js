import {getIndiaDate} from '@kaambahi/domain/calendar';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import {assertSubmittable} from '@kaambahi/domain/time/approval';
import {
  assertAcceptsTime,
  assertEntryFits,
  assertUnbilled,
  assertWeekUnlocked,
  ENTRY_FIELDS,
  getAvailableMinutes,
  isTimerRunning,
  sumMinutes,
} from '@kaambahi/domain/time/entries';
import {isTypeable} from '@kaambahi/domain/time/grid';
import {getTimerFields, splitTimer} from '@kaambahi/domain/time/timer';
import {
  buildOpenWeek,
  getWeekId,
  getWeekStart,
  isInFutureWeek,
} from '@kaambahi/domain/time/weeks';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {ApiError} from '~services/http/ApiError';
import {selectRefusedOperations} from '../queue/queueSlice';
import {projects} from '../slices/projectsSlice';
import {selectMember} from '../slices/sessionSlice';
import {selectIsOnline} from '../slices/syncSlice';
import {selectActivityNames, timeEntries} from '../slices/timeEntriesSlice';
import {timesheetWeeks} from '../slices/timesheetWeeksSlice';

const selectEntry = (state, id) => timeEntries.selectEntities(state)[id];

export const selectOwnEntries = createSelector(
  [timeEntries.selectEntities, selectMember],
  (entities, member) => _.filter(entities, {memberId: member?.id}),
);

export const selectRunningTimer = createSelector([selectOwnEntries], entries =>
  _.maxBy(entries.filter(isTimerRunning), 'timerStartedAt'),
);

function selectOwnWeek(state, date) {
  const memberId = selectMember(state).id;
  const cachedWeek =
    timesheetWeeks.selectEntities(state)[getWeekId(memberId, date)];
  return cachedWeek ?? buildOpenWeek(memberId, date);
}

const selectDay = (state, {id, date}) => ({
  week: selectOwnWeek(state, date),
  isFutureWeek: isInFutureWeek(date, getIndiaDate(new Date())),
  loggedMinutes: sumMinutes(
    selectOwnEntries(state).filter(
      other => other.date === date && other.id !== id,
    ),
  ),
});

// These apply the server's rules to the cache, so that a bad entry is refused offline too.
const checkDay = (state, entry) =>
  assertEntryFits(entry, selectDay(state, entry));

function checkProject(state, projectId) {
  const project = projects.selectEntities(state)[projectId];
  if (project) {
    assertAcceptsTime(project);
  }
}

const createEntry = fields => async (dispatch, getState) => {
  checkProject(getState(), fields.projectId);
  checkDay(
    getState(),
    fields.timerStartedAt ? getTimerFields(fields.timerStartedAt) : fields,
  );
  return dispatch(timeEntries.queueCreate(fields));
};

const updateEntry = (openedEntry, changes) => async (dispatch, getState) => {
  const state = getState();
  const current = selectEntry(state, openedEntry.id) ?? openedEntry;
  const entry = {...current, ...changes};
  assertWeekUnlocked(selectOwnWeek(state, current.date));
  assertUnbilled(current);
  checkProject(state, changes.projectId);
  checkDay(state, entry);
  return dispatch(
    timeEntries.queueUpdate(entry.id, changes, {
      ...selectActivityNames(state, entry),
      weekId: getWeekId(entry.memberId, entry.date),
    }),
  );
};

const deleteEntry = entry => async (dispatch, getState) => {
  assertWeekUnlocked(selectOwnWeek(getState(), entry.date));
  assertUnbilled(entry);
  await dispatch(timeEntries.queueRemove(entry.id, entry));
};

/** Gives the timesheet cell of `activity` and `date` a total of `minutes`. Resolves with its entry, if it has one. */
const saveCell =
  ({activity, date}, minutes) =>
  async (dispatch, getState) => {
    const {projectId, taskId, billable} = activity;
    const entries = _.filter(selectOwnEntries(getState()), {
      projectId,
      taskId,
      date,
    });
    const [entry] = entries;
    if (!isTypeable({entries})) {
      throw new Refusal('cell_has_entries');
    }
    if (minutes > 0) {
      return dispatch(
        entry
          ? updateEntry(entry, pickChanges(entry, {minutes}))
          : createEntry({projectId, taskId, billable, date, minutes}),
      );
    }
    if (entry?.note) {
      throw new Refusal('cell_has_note');
    }
    return entry && dispatch(deleteEntry(entry));
  };

/**
 * Never refused here, because the server returns the minutes that do not fit.
 * Resolves with the `acceptedMinutes` and `refusedMinutes` that the cache predicts.
 */
const stopTimer = (timer, stoppedAt) => async (dispatch, getState) => {
  const entries = splitTimer(timer, stoppedAt);
  const acceptedMinutes = _.sumBy(entries, entry =>
    Math.min(entry.minutes, getAvailableMinutes(selectDay(getState(), entry))),
  );
  await dispatch(
    timeEntries.queueAction({
      method: 'stop',
      recordId: timer.id,
      fields: {stoppedAt, timerStartedAt: timer.timerStartedAt},
      results: entries.map(entry => _.pick(entry, ['id', ...ENTRY_FIELDS])),
    }),
  );
  return {
    acceptedMinutes,
    refusedMinutes: sumMinutes(entries) - acceptedMinutes,
  };
};

// Refused edits count too, because the lock would stop them from being corrected.
const selectUnsentEntries = state => [
  ...timeEntries.selectAffectedRecords(state),
  ..._.filter(selectRefusedOperations(state), {resource: timeEntries.name}).map(
    operation => operation.record,
  ),
];

const checkSubmission = week => (dispatch, getState) => {
  const state = getState();
  if (!selectIsOnline(state)) {
    throw new ApiError({code: 'offline'});
  }
  assertSubmittable(week, selectRunningTimer(state));
  const isInWeek = ({date}) => date && getWeekStart(date) === week.startDate;
  if (selectUnsentEntries(state).some(isInWeek)) {
    throw new Refusal('week_has_unsent_edits');
  }
};

const submitWeek = id =>
  timesheetWeeks.saveRecord(service => service.submit(id));

export const timeActions = {
  createEntry,
  updateEntry,
  deleteEntry,
  saveCell,
  stopTimer,
  checkSubmission,
  submitWeek,
};
