import {PROJECT_STATUSES} from '@kaambahi/domain/projects/status';
import {defineFields} from '../../http/fields/visibility.js';

const nestPaths = (parentName, paths) =>
  paths.replace(/\S+/g, `${parentName}.$&`);

const ATTACHMENT_PATHS = nestPaths('attachments', 'url name contentType size');

const CHECKLIST_ITEM_PATHS = 'id orgId taskId title done order';

const ENTRY_PATHS = `id orgId memberId projectId projectName taskId taskTitle weekId date minutes
  note billable billed timerStartedAt autoStopped`;

const defineReportFields = figurePaths =>
  defineFields({
    everyone: `from to ${nestPaths('totals', figurePaths)}
      ${nestPaths('members', `id name ${figurePaths}`)}
      ${nestPaths('projects', `id name ${figurePaths}`)}`,
  });

export const COMMENT_FIELDS = defineFields({
  // A note's `email` and `question` are null.
  everyone: `id orgId parentType parentId authorId kind body createdAt editedAt mailId email
    question ${ATTACHMENT_PATHS}`,
  finance: 'email.* question.*',
});

export const PROJECT_PATHS = {
  everyone: `id orgId name clientId clientName status memberIds budgetHours startDate endDate
    loggedMinutes`,
  finance: `version billingType includedHours billableFrom currency hourlyRate memberRates.*
    statusBeforeArchive poNumber`,
};

export const WORK_FIELDS_BY_PATH = {
  '/checklist-items': defineFields({everyone: CHECKLIST_ITEM_PATHS}),
  '/comments': COMMENT_FIELDS,
  '/expenses': defineFields({
    everyone: `id orgId version projectId projectName memberId memberName date amount description
      billable billed status approverId approverName reason canApprove canReject canEdit
      ${ATTACHMENT_PATHS}`,
    finance: 'invoiceId invoiceNumber',
  }),
  '/projects': defineFields(PROJECT_PATHS),
  '/projects/counts': defineFields({
    everyone: `open ${PROJECT_STATUSES.join(' ')}`,
  }),
  '/reports/hours': defineReportFields(
    'minutes billableMinutes nonBillableMinutes utilisation',
  ),
  '/reports/tasks': defineReportFields(
    'taskCount completedCount openCount onTimeCount lateCount completionRate onTimeRate',
  ),
  '/tasks': defineFields({
    everyone: `id orgId projectId projectName projectStatus title description assigneeId status
      priority dueDate completedAt order ${nestPaths('checklist', CHECKLIST_ITEM_PATHS)}`,
  }),
  // A write that ends a timer answers with `items` and `leftovers`.
  '/time-entries': defineFields({
    everyone: `${ENTRY_PATHS} ${nestPaths('items', ENTRY_PATHS)}
      ${nestPaths('leftovers.fields', ENTRY_PATHS)} leftovers.problem.*`,
  }),
  '/time-entries/summary': defineFields({
    everyone:
      'minutes billableMinutes members.memberId members.minutes members.billableMinutes',
  }),
  '/timesheet-weeks': defineFields({
    everyone: `id orgId memberId memberName startDate status approverId approverName reason
      previousReason approvedProjectIds canApprove minutes billableMinutes projects.id
      projects.name projects.minutes projects.billableMinutes`,
  }),
};
