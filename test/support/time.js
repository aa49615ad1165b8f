import {getWeekId} from '@kaambahi/domain/time/weeks';
import {addMember, createAdmin} from './accounts.js';
import {TODAY} from './server.js';
import {createProject, createTask} from './work.js';

/** Creates a company with one project, which `manager` runs and in which `member` has a task. */
export async function createTimeTeam(server) {
  const admin = await createAdmin(server);
  const manager = await addMember(server, admin, 'manager');
  const member = await addMember(server, admin, 'member');
  const project = await createProject(manager, {memberIds: [member.member.id]});
  const task = await createTask(manager, {
    projectId: project.id,
    assigneeId: member.member.id,
  });
  return {admin, manager, member, project, task};
}

export const logTime = (api, project, fields = {}) =>
  api.post('/time-entries', {
    projectId: project.id,
    date: TODAY,
    minutes: 60,
    ...fields,
  });

export const toIndiaInstant = (time, date = TODAY) =>
  `${date}T${time}:00+05:30`;

export const startTimer = (api, project, timerStartedAt) =>
  api.post('/time-entries', {projectId: project.id, timerStartedAt});

/** Sends the body that the app sends. */
export const stopTimer = (api, {id, timerStartedAt}, stoppedAt) =>
  api.post(`/time-entries/${id}/stop`, {stoppedAt, timerStartedAt});

export const getWeekPath = (api, date = TODAY) =>
  `/timesheet-weeks/${getWeekId(api.member.id, date)}`;

export const submitWeek = (api, date) =>
  api.post(`${getWeekPath(api, date)}/submit`);

export const readWeekStatus = async (api, date) =>
  (await api.get(getWeekPath(api, date))).status;

/** Lists the minutes of the entries that `api` sees, newest first. A running timer has null. */
export async function listMinutes(api, query = '') {
  const {items} = await api.get(`/time-entries${query}`);
  return items.map(entry => entry.minutes);
}
