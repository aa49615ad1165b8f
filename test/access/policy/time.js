import {START_TIME} from '../../support/server.js';
import {logTime, startTimer, submitWeek} from '../../support/time.js';
import {
  ADMIN_RECORD,
  FINANCE,
  FINANCE_RECORD,
  PROJECT_RECORD,
  STAFF,
  TIME_RECORD,
} from './outcomes.js';
import {REASON, withNoInput, withRecord} from './samples.js';

const OWNER = {...TIME_RECORD, projectManager: 403, admin: 403};
const APPROVERS = {...FINANCE_RECORD, otherManager: 404};

const logTimeInNewWeek = ({projectMember, project, takeUnusedDate}) =>
  logTime(projectMember, project, {date: takeUnusedDate()});

const withNewEntry = body => async company => ({
  params: {id: (await logTimeInNewWeek(company)).id},
  body,
});

const withSubmittedWeek = body => async company => {
  const {date} = await logTimeInNewWeek(company);
  const {id} = await submitWeek(company.projectMember, date);
  return {params: {id}, body};
};

async function createReopeningSample(company) {
  const sample = await withSubmittedWeek(REASON)(company);
  await company.admin.post(`/timesheet-weeks/${sample.params.id}/approve`);
  return sample;
}

const createEntrySample = ({project, takeUnusedDate}) => ({
  body: {projectId: project.id, date: takeUnusedDate(), minutes: 30},
});

const createStopSample = async ({projectMember, project}) => ({
  params: {id: (await startTimer(projectMember, project, START_TIME)).id},
});

async function createReminderSample({projectMember, project, takeUnusedDate}) {
  const date = takeUnusedDate();
  await logTime(projectMember, project, {date});
  return {body: {date}};
}

export const TIME_POLICY = {
  'GET /time-entries': [STAFF, withNoInput],
  'GET /time-entries/summary': [
    PROJECT_RECORD,
    ({project}) => ({query: {projectId: project.id}}),
  ],
  'POST /time-entries': [PROJECT_RECORD, createEntrySample],
  'GET /time-entries/:id': [TIME_RECORD, withRecord('entry')],
  'PATCH /time-entries/:id': [OWNER, withNewEntry({minutes: 45})],
  'DELETE /time-entries/:id': [OWNER, withNewEntry()],
  'POST /time-entries/:id/stop': [OWNER, createStopSample],

  'GET /timesheet-weeks': [STAFF, withNoInput],
  'GET /timesheet-weeks/unsubmitted': [FINANCE, withNoInput],
  'POST /timesheet-weeks/reminders': [FINANCE, createReminderSample],
  'GET /timesheet-weeks/:id': [
    TIME_RECORD,
    ({entry}) => ({params: {id: entry.weekId}}),
  ],
  'POST /timesheet-weeks/:id/submit': [
    OWNER,
    async company => ({params: {id: (await logTimeInNewWeek(company)).weekId}}),
  ],
  'POST /timesheet-weeks/:id/approve': [APPROVERS, withSubmittedWeek()],
  'POST /timesheet-weeks/:id/reject': [APPROVERS, withSubmittedWeek(REASON)],
  'POST /timesheet-weeks/:id/reopen': [ADMIN_RECORD, createReopeningSample],
};
