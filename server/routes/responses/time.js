import {WEEK_STATUSES} from '@kaambahi/domain/time/weeks';
import {z} from 'zod';
import {problemSchema} from '../../http/openApiResponses.js';
import {RECORD_SHAPE} from './common.js';
import {
  date,
  defineResponse,
  flag,
  id,
  integer,
  text,
  timestamp,
} from './values.js';

const MINUTES_SHAPE = {minutes: integer, billableMinutes: integer};

const ENTERED_SHAPE = {
  projectId: id,
  taskId: id.nullable(),
  date,
  minutes: integer.nullable(),
  note: text.nullable(),
  billable: flag,
};

const WEEK_SHAPE = {
  id: text,
  memberId: id,
  memberName: text,
  startDate: date,
  status: z.enum(WEEK_STATUSES),
};

export const timeEntryResponse = defineResponse('TimeEntry', {
  ...RECORD_SHAPE,
  ...ENTERED_SHAPE,
  memberId: id,
  projectName: text,
  taskTitle: text.nullable(),
  weekId: text,
  billed: flag,
  timerStartedAt: timestamp.nullable(),
  autoStopped: flag,
});

const rejectedEntries = z.array(
  z.object({
    fields: z.object({id: id.optional(), ...ENTERED_SHAPE}),
    problem: problemSchema.omit({type: true, title: true}),
  }),
);

export const stoppedTimerResponse = defineResponse('StoppedTimer', {
  items: z.array(timeEntryResponse),
  leftovers: rejectedEntries,
});

export const createdEntryResponse = z
  .union([
    timeEntryResponse.extend({leftovers: rejectedEntries.optional()}),
    stoppedTimerResponse,
  ])
  .meta({
    id: 'CreatedTimeEntry',
    description:
      'A timer that started before the running one is stopped at once.',
  });

export const timeSummaryResponse = defineResponse('TimeSummary', {
  ...MINUTES_SHAPE,
  members: z.array(z.object({memberId: id, ...MINUTES_SHAPE})),
});

export const weekResponse = defineResponse('TimesheetWeek', {
  ...WEEK_SHAPE,
  ...MINUTES_SHAPE,
  orgId: id,
  projects: z.array(z.object({id, name: text, ...MINUTES_SHAPE})),
  approvedProjectIds: z.array(id),
  approverId: id.nullable(),
  approverName: text.nullable(),
  reason: text.nullable(),
  previousReason: text.nullable(),
  canApprove: flag,
});

export const unsubmittedWeekResponse = defineResponse('UnsubmittedWeek', {
  ...WEEK_SHAPE,
  minutes: integer,
  remindedAt: timestamp.nullable(),
});

export const remindedMembersResponse = defineResponse('RemindedMembers', {
  memberIds: z.array(id),
});
