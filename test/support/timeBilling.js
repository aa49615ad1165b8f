import {readPdf} from './pdf.js';
import {createProjectTeam} from './projectTeam.js';
import {getWeekPath, logTime, submitWeek} from './time.js';

/** Logs `entries`, which share one week, and has `admin` approve that week. */
export async function logApprovedTime({admin, project}, api, entries) {
  const savedEntries = [];
  for (const fields of entries) {
    savedEntries.push(await logTime(api, project, fields));
  }
  const {date} = savedEntries[0];
  await submitWeek(api, date);
  await admin.post(`${getWeekPath(api, date)}/approve`);
  return savedEntries;
}

/** Creates a client's project at ₹1,500 an hour, with no time on it. */
export async function createHourlyProject(server, projectFields = {}) {
  const team = await createProjectTeam(server, {
    hourlyRate: 1500,
    ...projectFields,
  });
  const path = `/projects/${team.project.id}`;
  return {
    ...team,
    billTime: (options, api = team.manager) =>
      api.post(`${path}/invoice`, options),
    readUnbilled: () => team.manager.get(`${path}/unbilled-time`),
    readUnbilledMinutes: async () =>
      (await team.manager.get(`${path}/unbilled-time`)).minutes,
    readMargin: () => team.admin.get(`${path}/margin`),
  };
}

/**
 * Creates that project with 110 approved minutes, worth ₹2,750: the member's 20
 * on Audit and 60 on Build, and the manager's 30 on Build.
 */
export async function createBillableProject(server) {
  const team = await createHourlyProject(server);
  const audit = await team.addTask({title: 'Audit'});
  const build = await team.addTask({title: 'Build'});
  const [auditEntry] = await logApprovedTime(team, team.member, [
    {taskId: audit.id, date: '2027-01-04', minutes: 20, note: 'Private note'},
    {taskId: build.id, date: '2027-01-05', minutes: 60},
  ]);
  await logApprovedTime(team, team.manager, [
    {taskId: build.id, date: '2027-01-06', minutes: 30},
  ]);
  return {
    ...team,
    audit,
    auditEntry,
    async issueTime(options) {
      const {id} = await team.billTime(options);
      return team.manager.post(`/invoices/${id}/issue`);
    },
    reopenWeek: () =>
      team.admin.post(`${getWeekPath(team.member)}/reopen`, {
        reason: 'Correction',
      }),
  };
}

export const readDocumentPdf = async (api, {id}) =>
  readPdf(await api.get(`/documents/${id}/pdf`));
