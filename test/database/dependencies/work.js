import assert from 'node:assert/strict';
import {createDraft} from '../../support/billing.js';
import {createExpense} from '../../support/expenses.js';
import {createRuleFromDraft} from '../../support/recurring.js';
import {logTime, startTimer, toIndiaInstant} from '../../support/time.js';
import {
  expectNamed,
  expectRefusal,
  expectUpdate,
  explainReferences,
  listAsHistory,
} from './treatments.js';

const addTimer = ({manager, project}) =>
  startTimer(manager, project, toIndiaInstant('11:00'));

const addEntry = ({manager, project}) => logTime(manager, project);

const MEMBER_REFERENCES = {
  'tasks.assignee_id': expectNamed('openTasks', (team, {id}) =>
    team.addTask({assigneeId: id}),
  ),
  'projects.member_ids': expectNamed('managedProjects'),
  'timesheet_weeks.member_id': expectNamed('unsubmittedWeeks', addEntry),
  'time_entries.member_id': expectUpdate(addTimer, async ({admin}, dependent) =>
    assert.equal(
      (await admin.get(`/time-entries/${dependent.id}`)).minutes,
      60,
    ),
  ),
  ...listAsHistory(
    'billed_time.member_id',
    'comments.author_id',
    'deletion_requests.member_id',
    'deletion_requests.requester_id',
    'expenses.approver_id',
    'expenses.member_id',
    'history.member_id',
    'imports.member_id',
    'mails.sender_id',
    'notifications.actor_id',
    'notifications.member_id',
    'timesheet_weeks.approver_id',
  ),
  ...explainReferences('An inactive member gets no notification or digest.', [
    'notification_settings.member_id',
  ]),
};

export const WORK_ACTIONS = {
  'PATCH /projects/:id': {
    table: 'projects',
    name: 'archiveProject',
    createRecord: ({project}) => project,
    references: {
      'recurring_rules.template.projectId': expectNamed(
        'recurringRules',
        ({admin}, {id}) => createRuleFromDraft(admin, {projectId: id}),
      ),
      'documents.project_id': expectNamed('drafts', ({admin}, {id}) =>
        createDraft(admin, {projectId: id}),
      ),
      'expenses.project_id': expectNamed('openExpenses', ({member}, project) =>
        createExpense(member, project),
      ),
      'tasks.project_id': expectNamed('openTasks', team => team.addTask()),
      'time_entries.project_id': [
        expectNamed('unbilledTime', addEntry),
        expectNamed('timers', addTimer),
      ],
      ...listAsHistory(
        'erased_costs.project_id',
        'timesheet_weeks.approved_project_ids',
      ),
    },
  },
  'PATCH /members/:id': {
    table: 'members',
    name: 'deactivateMember',
    createRecord: ({manager}) => manager.member,
    body: {active: false},
    references: MEMBER_REFERENCES,
  },
  'DELETE /tasks/:id': {
    table: 'tasks',
    createRecord: team => team.addTask(),
    references: {
      'time_entries.task_id': expectRefusal(
        'task_has_time',
        ({member, project}, {id}) => logTime(member, project, {taskId: id}),
      ),
      ...explainReferences('The confirmation says that it is deleted too.', [
        'checklist_items.task_id',
        'comments.task_id',
      ]),
    },
  },
  'DELETE /time-entries/:id': {
    table: 'time_entries',
    references: explainReferences('A billed entry is frozen by a trigger.', [
      'billed_time.entry_id',
    ]),
  },
  'DELETE /checklist-items/:id': {table: 'checklist_items'},
  'DELETE /expenses/:id': {table: 'expenses'},
  'DELETE /comments/:id': {table: 'comments'},
  'DELETE /deletion-requests/:id': {table: 'deletion_requests'},
  'DELETE /auth/devices': {table: 'sessions'},
  'DELETE /auth/devices/:id': {table: 'sessions'},
  'POST /mails/:id/withdraw': {
    table: 'mails',
    references: explainReferences("It reads the mail's status.", [
      'comments.mail_id',
      'reminders.mail_id',
    ]),
  },
};
