import {ALL_ROLES} from '@kaambahi/domain/roles';
import {dateField, idField} from '@kaambahi/domain/schemas/fields';
import {
  timeEntryChangesSchema,
  timeEntrySchema,
  timerStopSchema,
} from '@kaambahi/domain/schemas/timeEntries';
import {weekIdField} from '@kaambahi/domain/schemas/timesheetWeeks';
import {z} from 'zod';
import {
  createTimeEntry,
  deleteTimeEntry,
  getTimeEntry,
  getTimeSummary,
  listTimeEntries,
  updateTimeEntry,
} from '../operations/time/entries.js';
import {stopTimer} from '../operations/time/timer.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {
  createdEntryResponse,
  stoppedTimerResponse,
  timeEntryResponse,
  timeSummaryResponse,
} from './responses/time.js';
import {definePage, noContent} from './responses/values.js';

const entryQuery = createListQuery({
  memberId: idField,
  projectId: idField,
  taskId: idField,
  weekId: weekIdField,
  date: dateField,
  from: dateField,
  to: dateField,
  billable: booleanParameter,
  running: booleanParameter,
});

const removalQuery = z.object({running: booleanParameter.optional()});

const summaryQuery = z.object({projectId: idField, taskId: idField.optional()});

export const timeEntryRoutes = [
  {
    method: 'get',
    path: '/time-entries',
    roles: ALL_ROLES,
    query: entryQuery,
    run: listTimeEntries,
    response: definePage(timeEntryResponse),
  },
  {
    method: 'post',
    path: '/time-entries',
    roles: ALL_ROLES,
    body: timeEntrySchema,
    run: createTimeEntry,
    response: createdEntryResponse,
    getCreated: getTimeEntry,
    status: 201,
  },
  {
    method: 'get',
    path: '/time-entries/summary',
    roles: ALL_ROLES,
    query: summaryQuery,
    run: getTimeSummary,
    response: timeSummaryResponse,
  },
  {
    method: 'get',
    path: '/time-entries/:id',
    roles: ALL_ROLES,
    run: getTimeEntry,
    response: timeEntryResponse,
  },
  {
    method: 'patch',
    path: '/time-entries/:id',
    roles: ALL_ROLES,
    body: timeEntryChangesSchema,
    run: updateTimeEntry,
    response: timeEntryResponse,
  },
  {
    method: 'delete',
    path: '/time-entries/:id',
    roles: ALL_ROLES,
    query: removalQuery,
    run: deleteTimeEntry,
    response: noContent,
  },
  {
    method: 'post',
    path: '/time-entries/:id/stop',
    roles: ALL_ROLES,
    body: timerStopSchema,
    run: stopTimer,
    response: stoppedTimerResponse,
  },
];
