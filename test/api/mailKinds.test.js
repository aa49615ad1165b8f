import assert from 'node:assert/strict';
import {readdir, readFile} from 'node:fs/promises';
import {describe, it} from 'node:test';
import {FAILURE_REASONS} from '@kaambahi/domain/emails';
import _ from 'lodash';
import {MAIL_KINDS} from '../../server/operations/mail/kinds/index.js';
import {mailPackLink} from '../support/accounting.js';
import {addMember, createAdmin, generateEmail} from '../support/accounts.js';
import {recordExcess} from '../support/advances.js';
import {createClient, createInvoice} from '../support/billing.js';
import {requestDeletion} from '../support/deletion.js';
import {runDigestJobOn} from '../support/digest.js';
import {
  listUnreadNotifications,
  rejectAllMail,
  sendMessage,
  waitForMailStatus,
  waitForUndeliveredMail,
} from '../support/messages.js';
import {createOverdueInvoice, sendReminder} from '../support/reminders.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';
import {createTask} from '../support/work.js';

const PROJECT_DIRECTORY = new URL('../../', import.meta.url);
const to = 'accounts@client.example';

async function withdrawDeletion({admin, leaver}) {
  const {id} = await requestDeletion(admin, leaver);
  await admin.delete(`/deletion-requests/${id}`);
}

/** For each kind, the request by which `admin`, one of two admins, causes such a mail. */
const REQUESTS = {
  document: async ({admin}) =>
    admin.post(`/documents/${(await createInvoice(admin)).id}/email`, {to}),
  async receipt({admin}) {
    const {id} = await recordExcess(admin, await createClient(admin));
    await admin.post(`/receipts/${id}/email`, {to});
  },
  message: async ({admin}) => sendMessage(admin, await createClient(admin)),
  async reminder({admin}) {
    const client = await createClient(admin);
    await createOverdueInvoice(admin, client);
    await sendReminder(admin, client, {to});
  },
  invitation: ({admin}) =>
    admin.post('/members', {
      name: 'Meera',
      email: generateEmail('invitee'),
      role: 'member',
    }),
  test: ({admin}) => admin.post('/mails/test'),
  week_reminder: ({admin, leaver}) =>
    admin.post('/timesheet-weeks/reminders', {
      date: TODAY,
      memberIds: [leaver.member.id],
    }),
  async digest({server, admin, leaver}) {
    await createTask(admin, {assigneeId: leaver.member.id});
    await runDigestJobOn(server, admin);
  },
  pack: ({admin}) => mailPackLink(admin),
  deletion_receipt: ({admin, leaver}) => requestDeletion(admin, leaver),
  deletion_alert: ({admin, leaver}) => requestDeletion(admin, leaver),
  withdrawal_receipt: withdrawDeletion,
  withdrawal_alert: withdrawDeletion,
  payment_details_alert: ({admin}) =>
    admin.patch('/organisation', {upiId: 'studio@examplebank'}),
};

const readProjectFile = path =>
  readFile(new URL(path, PROJECT_DIRECTORY), 'utf8');

async function findServerFiles(pattern) {
  const paths = await readdir(new URL('server', PROJECT_DIRECTORY), {
    recursive: true,
  });
  const matchingPaths = [];
  for (const path of paths.sort()) {
    const isSource = path.endsWith('.js') && !path.includes('node_modules');
    if (isSource && pattern.test(await readProjectFile(`server/${path}`))) {
      matchingPaths.push(path);
    }
  }
  return matchingPaths;
}

describe('mail kinds', () => {
  it('each have a request in this test', () => {
    assert.deepEqual(_.xor(Object.keys(MAIL_KINDS), Object.keys(REQUESTS)), []);
  });

  it('are the only way to the mailer, besides the sign-in code', async () => {
    assert.deepEqual(await findServerFiles(/\.sendMail\(|mails\.insert\(/), [
      'operations/accounts/codes.js',
      'operations/mail/delivery.js',
      'operations/mail/queue.js',
    ]);
  });

  it('fail only for reasons that the app can explain', async () => {
    const {failures} = JSON.parse(
      await readProjectFile('src/translations/en/emails.json'),
    );

    assert.deepEqual(Object.keys(failures), FAILURE_REASONS);
  });
});

describeApi('a refused mail', server => {
  /** Returns the admin who asked for a mail of `kind`, and the mail once it has failed. */
  async function failMail(testContext, kind) {
    const admin = await createAdmin(server);
    await addMember(server, admin, 'admin');
    const leaver = await addMember(server, admin, 'member');
    const mock = rejectAllMail(testContext, server, '550 5.1.1 No such user');
    await REQUESTS[kind]({server, admin, leaver});
    const mail = await waitForUndeliveredMail(admin, {kind});
    mock.restore();
    return {admin, mail};
  }

  for (const kind of Object.keys(MAIL_KINDS)) {
    it(`of kind=${kind} tells the person who asked, with the reason`, async testContext => {
      const {admin, mail} = await failMail(testContext, kind);

      const notifications = await listUnreadNotifications(admin);

      assert.deepEqual(
        _.filter(notifications, {recordId: mail.id}).map(notification => [
          notification.kind,
          notification.params.failureReason,
        ]),
        [['mail_failed', 'recipient_refused']],
      );
    });

    it(`of kind=${kind} is delivered by their retry`, async testContext => {
      const {admin, mail} = await failMail(testContext, kind);
      server.mailbox.messages.length = 0;

      await admin.post(`/mails/${mail.id}/retry`);

      await waitForMailStatus(admin, mail, 'sent');
      const fields = {to: mail.recipient, subject: mail.subject};
      assert.equal(_.filter(server.mailbox.messages, fields).length, 1);
    });
  }
});
