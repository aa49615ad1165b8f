import {createClient, createInvoice} from '../../support/billing.js';
import {
  addComment,
  rejectUnknownMailbox,
  sendMessage,
  waitForEmailStatus,
} from '../../support/messages.js';
import {createOverdueInvoice} from '../../support/reminders.js';
import {UNKNOWN_MAILBOX} from '../../support/smtpServer.js';
import {
  ADMIN,
  ADMIN_RECORD,
  FINANCE,
  FINANCE_RECORD,
  PERSONAL_RECORD,
  PROJECT_RECORD,
  STAFF,
} from './outcomes.js';
import {withBody, withNewRecord, withNoInput, withRecord} from './samples.js';

const ADDRESS = 'accounts@client.example';
const AUTHOR = {
  ...PROJECT_RECORD,
  otherManager: 403,
  projectManager: 403,
  admin: 403,
};

const withOwnComment =
  body =>
  async ({projectMember, task}) => ({
    params: {id: (await addComment(projectMember, task)).id},
    body,
  });

async function createFailedEmail({server, admin, client}) {
  rejectUnknownMailbox(server);
  const comment = await sendMessage(admin, client, {to: UNKNOWN_MAILBOX});
  await waitForEmailStatus(admin, comment, 'failed');
  return comment;
}

const withFailedEmail = (idField, body) => async company => ({
  params: {id: (await createFailedEmail(company))[idField]},
  body,
});

async function createNotificationSample({projectMember}) {
  const {items} = await projectMember.get('/notifications');
  return {params: {id: items.at(-1).id}};
}

async function createOverdueClient(admin) {
  const client = await createClient(admin, {email: ADDRESS});
  await createOverdueInvoice(admin, client);
  return client;
}

export const MESSAGE_POLICY = {
  'GET /comments': [STAFF, withNoInput],
  'POST /comments': [
    PROJECT_RECORD,
    ({task}) => ({body: {parentType: 'task', parentId: task.id, body: 'Done'}}),
  ],
  'GET /comments/:id': [PROJECT_RECORD, withRecord('comment')],
  'PATCH /comments/:id': [AUTHOR, withOwnComment({body: 'Edited'})],
  'DELETE /comments/:id': [AUTHOR, withOwnComment()],

  'POST /documents/:id/email': [
    FINANCE_RECORD,
    withNewRecord(createInvoice, {to: ADDRESS}),
  ],
  'POST /clients/:id/email': [
    FINANCE_RECORD,
    withRecord('client', {
      body: {to: ADDRESS, subject: 'Hello', message: 'Shall we meet?'},
    }),
  ],
  'POST /comments/:id/retry': [
    FINANCE_RECORD,
    withFailedEmail('id', {to: ADDRESS}),
  ],

  'GET /mails/undelivered': [FINANCE, withNoInput],
  'POST /mails/test': [ADMIN, withNoInput],
  'POST /mails/retry': [ADMIN, withNoInput],
  'GET /mails/:id': [
    FINANCE_RECORD,
    ({loggedEmail}) => ({params: {id: loggedEmail.mailId}}),
  ],
  'POST /mails/:id/retry': [
    FINANCE_RECORD,
    withFailedEmail('mailId', {to: ADDRESS}),
  ],
  'POST /mails/:id/withdraw': [FINANCE_RECORD, withFailedEmail('mailId')],

  'GET /notifications': [STAFF, withNoInput],
  'GET /notifications/counts': [STAFF, withNoInput],
  'POST /notifications/read': [STAFF, withNoInput],
  'POST /notifications/:id/read': [PERSONAL_RECORD, createNotificationSample],

  'GET /clients/:id/reminder-preview': [
    FINANCE_RECORD,
    withNewRecord(createOverdueClient),
  ],
  'POST /clients/:id/reminders': [
    FINANCE_RECORD,
    withNewRecord(createOverdueClient),
  ],
  'POST /clients/:id/reminder-text': [
    FINANCE_RECORD,
    withNewRecord(createOverdueClient),
  ],
  'GET /reminder-schedule': [ADMIN, withNoInput],
  'PATCH /reminder-schedule': [ADMIN, withBody({intervalDays: 10})],
  'GET /reminder-schedule/clients': [ADMIN, withNoInput],
  'GET /reminder-schedule/clients/counts': [ADMIN, withNoInput],
  'PATCH /reminder-schedule/clients/:id': [
    ADMIN_RECORD,
    withNewRecord(createClient, {isExcluded: true}),
  ],
};
