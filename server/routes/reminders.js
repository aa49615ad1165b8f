import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  reminderExclusionSchema,
  reminderQuerySchema,
  reminderScheduleChangesSchema,
  reminderSchema,
} from '@kaambahi/domain/schemas/reminders';
import {getComment} from '../operations/comments.js';
import {
  createReminderText,
  prepareReminder,
  previewReminder,
  remindClient,
} from '../operations/reminders/manual.js';
import {
  countRecipients,
  getSchedule,
  listRecipients,
  updateExclusion,
  updateSchedule,
} from '../operations/reminders/settings.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {commentResponse} from './responses/messages.js';
import {
  exclusionResponse,
  recipientCountsResponse,
  recipientResponse,
  reminderPreviewResponse,
  reminderScheduleResponse,
  reminderTextResponse,
} from './responses/receivables.js';
import {definePage} from './responses/values.js';

export const reminderRoutes = [
  {
    method: 'get',
    path: '/clients/:id/reminder-preview',
    roles: FINANCE_ROLES,
    query: reminderQuerySchema,
    run: previewReminder,
    response: reminderPreviewResponse,
  },
  {
    method: 'post',
    path: '/clients/:id/reminders',
    pathIdName: 'clientId',
    roles: FINANCE_ROLES,
    body: reminderSchema,
    prepareInput: prepareReminder,
    run: remindClient,
    response: commentResponse,
    getCreated: getComment,
    status: 201,
  },
  {
    method: 'post',
    path: '/clients/:id/reminder-text',
    roles: FINANCE_ROLES,
    body: reminderQuerySchema,
    prepareInput: prepareReminder,
    run: createReminderText,
    response: reminderTextResponse,
  },
  {
    method: 'get',
    path: '/reminder-schedule',
    roles: ADMIN_ROLES,
    run: getSchedule,
    response: reminderScheduleResponse,
  },
  {
    method: 'patch',
    path: '/reminder-schedule',
    roles: ADMIN_ROLES,
    body: reminderScheduleChangesSchema,
    run: updateSchedule,
    response: reminderScheduleResponse,
    getCurrent: getSchedule,
  },
  {
    method: 'get',
    path: '/reminder-schedule/clients',
    roles: ADMIN_ROLES,
    query: createListQuery({isDue: booleanParameter}),
    run: listRecipients,
    response: definePage(recipientResponse),
  },
  {
    method: 'get',
    path: '/reminder-schedule/clients/counts',
    roles: ADMIN_ROLES,
    run: countRecipients,
    response: recipientCountsResponse,
  },
  {
    method: 'patch',
    path: '/reminder-schedule/clients/:id',
    roles: ADMIN_ROLES,
    body: reminderExclusionSchema,
    run: updateExclusion,
    response: exclusionResponse,
  },
];
