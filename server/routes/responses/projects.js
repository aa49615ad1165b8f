import {EXPENSE_STATUSES} from '@kaambahi/domain/expenses/approval';
import {BILLING_TYPES} from '@kaambahi/domain/projects/billingTypes';
import {
  PROJECT_STATUSES,
  TASK_PRIORITIES,
  TASK_STATUSES,
} from '@kaambahi/domain/projects/status';
import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {z} from 'zod';
import {restrictToRoles} from '../../http/fields/visibility.js';
import {attachmentResponse, RECORD_SHAPE} from './common.js';
import {
  buildUniformShape,
  currency,
  date,
  decimal,
  defineResponse,
  flag,
  id,
  integer,
  money,
  text,
  timestamp,
} from './values.js';

const projectStatus = z.enum(PROJECT_STATUSES);

export const projectResponse = defineResponse('Project', {
  ...RECORD_SHAPE,
  name: text,
  clientId: id.nullable(),
  clientName: text.nullable(),
  status: projectStatus,
  memberIds: z.array(id),
  budgetHours: decimal.nullable(),
  startDate: date,
  endDate: date.nullable(),
  loggedMinutes: integer,
  ...restrictToRoles(FINANCE_ROLES, {
    version: integer,
    billingType: z.enum(BILLING_TYPES),
    includedHours: decimal.nullable(),
    billableFrom: date.nullable(),
    currency,
    hourlyRate: money.nullable(),
    memberRates: z.record(id, money),
    statusBeforeArchive: projectStatus.nullable(),
    poNumber: text.nullable(),
  }),
});

export const projectCountsResponse = defineResponse('ProjectCounts', {
  open: integer,
  ...buildUniformShape(PROJECT_STATUSES, integer),
});

export const checklistItemResponse = defineResponse('ChecklistItem', {
  ...RECORD_SHAPE,
  taskId: id,
  title: text,
  done: flag,
  order: z.number(),
});

export const taskResponse = defineResponse('Task', {
  ...RECORD_SHAPE,
  projectId: id,
  projectName: text,
  projectStatus,
  title: text,
  description: text,
  assigneeId: id.nullable(),
  status: z.enum(TASK_STATUSES),
  priority: z.enum(TASK_PRIORITIES),
  dueDate: date.nullable(),
  completedAt: timestamp.nullable(),
  order: z.number(),
  checklist: z.array(checklistItemResponse.omit({orgId: true, taskId: true})),
});

export const deletedTaskResponse = defineResponse('DeletedTask', {id});

export const expenseResponse = defineResponse('Expense', {
  ...RECORD_SHAPE,
  version: integer,
  projectId: id,
  projectName: text,
  memberId: id,
  memberName: text,
  date,
  amount: money,
  description: text,
  attachments: z.array(attachmentResponse),
  billable: flag,
  billed: flag,
  status: z.enum(EXPENSE_STATUSES),
  approverId: id.nullable(),
  approverName: text.nullable(),
  reason: text.nullable(),
  canApprove: flag,
  canReject: flag,
  canEdit: flag,
  ...restrictToRoles(FINANCE_ROLES, {
    invoiceId: id.nullable(),
    invoiceNumber: text.nullable(),
  }),
});
