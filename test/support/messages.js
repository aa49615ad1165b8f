import _ from 'lodash';
import {addMember, createAdmin} from './accounts.js';
import {createClient} from './billing.js';
import {UNKNOWN_MAILBOX} from './smtpServer.js';
import {waitUntil} from './waitUntil.js';
import {createProject, createTask} from './work.js';

/** Creates a client's project with one task, assigned to the project's one member. */
export async function createProjectTeam(server) {
  const admin = await createAdmin(server, {adminName: 'Asha Rao'});
  const assignee = await addMember(server, admin, 'member', {
    name: 'Meera Nair',
  });
  const client = await createClient(admin);
  const project = await createProject(admin, {
    clientId: client.id,
    memberIds: [assignee.member.id],
  });
  const task = await createTask(assignee, {
    projectId: project.id,
    assigneeId: assignee.member.id,
  });
  return {admin, assignee, client, project, task};
}

export const addComment = (api, task, body = 'Any news?') =>
  api.post('/comments', {parentType: 'task', parentId: task.id, body});

export const addAttachments = (api, task, attachments) =>
  api.post('/comments', {parentType: 'task', parentId: task.id, attachments});

export const addNote = (api, client, body = 'Call after 3 pm') =>
  api.post('/comments', {parentType: 'client', parentId: client.id, body});

export const sendMessage = (api, client, fields = {}) =>
  api.post(`/clients/${client.id}/email`, {
    to: 'lakshmi@firm.example',
    subject: 'Next steps',
    message: 'Shall we meet on Monday?',
    ...fields,
  });

export const listComments = async (api, filter = {}) =>
  (await api.get(`/comments?${new URLSearchParams(filter)}`)).items;

export const waitForEmailStatus = (api, {id}, status) =>
  waitUntil(
    async () => (await api.get(`/comments/${id}`)).email.status === status,
  );

/** Builds the error with which nodemailer reports the reply `response`. */
export const buildSmtpError = (response, command = 'RCPT TO') =>
  Object.assign(new Error(`Command failed: ${response}`), {
    command,
    response,
    responseCode: Number(response.slice(0, 3)),
  });

/** Makes the stand-in mailbox refuse UNKNOWN_MAILBOX. */
export function rejectUnknownMailbox({mailbox}) {
  const {sendMail} = mailbox;
  const error = buildSmtpError('550 No such user');
  mailbox.sendMail = message =>
    message.to === UNKNOWN_MAILBOX ? Promise.reject(error) : sendMail(message);
}

/** Makes the stand-in mailbox refuse every mail until the test ends, or the returned mock is restored. */
export const rejectAllMail = (testContext, {mailbox}, response) =>
  testContext.mock.method(mailbox, 'sendMail', () =>
    Promise.reject(buildSmtpError(response)),
  ).mock;

export const listUnreadNotifications = async api =>
  (await api.get('/notifications?read=false')).items;

/** Resolves with the first undelivered mail that has `fields`. */
export const waitForUndeliveredMail = (api, fields = {}) =>
  waitUntil(async () =>
    _.find((await api.get('/mails/undelivered')).items, fields),
  );

export const waitForMailStatus = (api, {id}, status) =>
  waitUntil(async () => (await api.get(`/mails/${id}`)).status === status);
