import {ADMIN_ROLES, ALL_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {dateField, idField} from '@kaambahi/domain/schemas/fields';
import {memberIdsField} from '@kaambahi/domain/schemas/projects';
import {
  weekIdField,
  weekReasonSchema,
} from '@kaambahi/domain/schemas/timesheetWeeks';
import {WEEK_STATUSES} from '@kaambahi/domain/time/weeks';
import {z} from 'zod';
import {
  approveWeek,
  rejectWeek,
  reopenWeek,
  submitWeek,
} from '../operations/time/approvals.js';
import {remindUnsubmitted} from '../operations/time/reminders.js';
import {
  getWeek,
  listUnsubmittedWeeks,
  listWeeks,
} from '../operations/time/weeks.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {
  remindedMembersResponse,
  unsubmittedWeekResponse,
  weekResponse,
} from './responses/time.js';
import {definePage} from './responses/values.js';

const params = z.object({id: weekIdField});

const weekQuery = createListQuery({
  memberId: idField,
  status: z.enum(WEEK_STATUSES, 'Choose a status.'),
  from: dateField,
  to: dateField,
  canApprove: booleanParameter.refine(Boolean, 'Use true, or leave this out.'),
});

export const timesheetWeekRoutes = [
  {
    method: 'get',
    path: '/timesheet-weeks',
    roles: ALL_ROLES,
    query: weekQuery,
    run: listWeeks,
    response: definePage(weekResponse),
  },
  {
    method: 'get',
    path: '/timesheet-weeks/unsubmitted',
    roles: FINANCE_ROLES,
    query: z.object({date: dateField.optional()}),
    run: listUnsubmittedWeeks,
    response: definePage(unsubmittedWeekResponse),
  },
  {
    method: 'post',
    path: '/timesheet-weeks/reminders',
    roles: FINANCE_ROLES,
    body: z.object({date: dateField, memberIds: memberIdsField.optional()}),
    run: remindUnsubmitted,
    response: remindedMembersResponse,
  },
  {
    method: 'get',
    path: '/timesheet-weeks/:id',
    roles: ALL_ROLES,
    params,
    run: getWeek,
    response: weekResponse,
  },
  {
    method: 'post',
    path: '/timesheet-weeks/:id/submit',
    roles: ALL_ROLES,
    params,
    run: submitWeek,
    response: weekResponse,
  },
  {
    method: 'post',
    path: '/timesheet-weeks/:id/approve',
    roles: FINANCE_ROLES,
    params,
    run: approveWeek,
    response: weekResponse,
  },
  {
    method: 'post',
    path: '/timesheet-weeks/:id/reject',
    roles: FINANCE_ROLES,
    params,
    body: weekReasonSchema,
    run: rejectWeek,
    response: weekResponse,
  },
  {
    method: 'post',
    path: '/timesheet-weeks/:id/reopen',
    roles: ADMIN_ROLES,
    params,
    body: weekReasonSchema,
    run: reopenWeek,
    response: weekResponse,
  },
];
