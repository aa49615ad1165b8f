import assert from 'node:assert/strict';
import {after, before, beforeEach, describe, it} from 'node:test';
import {MEGABYTE} from '@kaambahi/domain/limits';
import _ from 'lodash';
import {addMember} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createInvoice} from '../support/billing.js';
import {requestDeletion, runErasure} from '../support/deletion.js';
import {PDF_BYTES, uploadAttachment} from '../support/media.js';
import {
  listUnreadNotifications,
  waitForEmailStatus,
  waitForMailStatus,
  waitForUndeliveredMail,
} from '../support/messages.js';
import {createSentQuote} from '../support/quotes.js';
import {
  createDebtor,
  createOverdueInvoice,
  enableSchedule,
  listReceivedMails,
  listThread,
  runReminderJobOn,
  sendReminder,
} from '../support/reminders.js';
import {TODAY} from '../support/server.js';
import {UNKNOWN_MAILBOX} from '../support/smtpServer.js';
import {startServerWithSmtp} from '../support/smtpSetup.js';
import {describeApi} from '../support/suites.js';

const CC_EMAILS = ['accounts@client.example', 'cfo@client.example'];

describeApi('the copies, subject and files of a mail', server => {
  let admin, client, invoice;

  beforeEach(async () => {
    ({admin, client, invoice} = await createDebtor(server));
    await admin.patch(`/clients/${client.id}`, {ccEmails: CC_EMAILS});
  });

  const emailDocument = ({id}, fields) =>
    admin.post(`/documents/${id}/email`, {to: client.email, ...fields});

  const receiveMail = async (api = admin) =>
    _.first(await listReceivedMails(server, api, client));

  it("copies an invoice to the client's further addresses", async () => {
    await emailDocument(invoice);

    assertFields(await receiveMail(), {cc: CC_EMAILS});
  });

  it('copies a proposal to nobody', async () => {
    await emailDocument(await createSentQuote(admin, {clientId: client.id}));

    assertFields(await receiveMail(), {cc: []});
  });

  it('copies only the given addresses, and never the recipient', async () => {
    await emailDocument(invoice, {cc: [client.email, 'ca@audit.example']});

    assertFields(await receiveMail(), {cc: ['ca@audit.example']});
  });

  it("sends the sender's subject and files with the PDF", async () => {
    const attachments = [await uploadAttachment(admin, PDF_BYTES, 'Order.pdf')];
    await sendReminder(admin, client, {subject: 'Order 4471', attachments});

    const mail = await receiveMail();

    assert.deepEqual(
      [mail.subject, ..._.map(mail.attachments, 'filename')],
      ['Order 4471', 'Invoice-INV-26-27-0001-Kaveri-Organics.pdf', 'Order.pdf'],
    );
  });

  it('refuses files of more than 15 MB in all', async () => {
    const bytes = Buffer.concat([
      PDF_BYTES,
      Buffer.alloc(8 * MEGABYTE, ' '),
      PDF_BYTES,
    ]);
    const attachments = [
      await uploadAttachment(admin, bytes),
      await uploadAttachment(admin, bytes),
    ];

    await assertFieldError(
      emailDocument(invoice, {attachments}),
      'attachments',
    );
  });

  it('keeps the account link from a reminder that is copied to an unsaved address', async () => {
    await createOverdueInvoice(admin, client);
    await sendReminder(admin, client, {cc: ['other@client.example']});

    assert.doesNotMatch((await receiveMail()).text, /pay\/account/);
  });

  it('copies a scheduled reminder', async () => {
    await enableSchedule(admin);

    const api = await runReminderJobOn(server, admin, TODAY);

    assertFields(await receiveMail(api), {cc: CC_EMAILS});
  });

  it('removes an erased member from the copies', async () => {
    const leaver = await addMember(server, admin, 'manager');
    const comment = await emailDocument(invoice, {
      cc: [leaver.email, ...CC_EMAILS],
    });
    await receiveMail();

    await runErasure(server, await requestDeletion(admin, leaver));

    assertFields(await admin.get(`/mails/${comment.mailId}`), {cc: CC_EMAILS});
  });
});

describe('a mail that the SMTP server refuses for one recipient', () => {
  const [acceptedAddress] = CC_EMAILS;
  let smtp, server, admin;

  before(async () => {
    ({smtp, server, admin} = await startServerWithSmtp());
  });

  after(() => Promise.all([server.stop(), smtp.stop()]));

  async function emailInvoice(
    fields = {to: acceptedAddress, cc: [UNKNOWN_MAILBOX]},
  ) {
    const invoice = await createInvoice(admin);
    const comment = await admin.post(`/documents/${invoice.id}/email`, fields);
    await waitForEmailStatus(admin, comment, 'sent');
    const {subject} = comment.email;
    return {
      invoice,
      failedMail: await waitForUndeliveredMail(admin, {subject}),
    };
  }

  it('tells the sender who did not get it', async () => {
    const {failedMail} = await emailInvoice();

    assertFields(
      _.find(await listUnreadNotifications(admin), {recordId: failedMail.id}),
      {
        kind: 'mail_failed',
        params: {
          recipient: UNKNOWN_MAILBOX,
          failureReason: 'recipient_refused',
        },
      },
    );
  });

  it('shows each outcome in the thread', async () => {
    const {invoice} = await emailInvoice();

    const thread = await listThread(admin, {id: invoice.clientId});

    assert.deepEqual(
      thread.map(({email}) => [email.status, email.to, ...email.cc]),
      [
        ['failed', UNKNOWN_MAILBOX],
        ['sent', acceptedAddress],
      ],
    );
  });

  it('sends a retry only to the corrected address', async () => {
    const {failedMail} = await emailInvoice();
    smtp.messages.length = 0;

    await admin.post(`/mails/${failedMail.id}/retry`, {
      to: 'cfo@client.example',
    });

    await waitForMailStatus(admin, failedMail, 'sent');
    assert.deepEqual(_.map(smtp.messages, 'to'), ['cfo@client.example']);
    assert.doesNotMatch(smtp.messages[0].source, /^Cc:/m);
  });

  it('leaves the invoice not sent if only a copy was accepted', async () => {
    const {invoice} = await emailInvoice({
      to: UNKNOWN_MAILBOX,
      cc: [acceptedAddress],
    });

    assertFields(await admin.get(`/documents/${invoice.id}`), {
      sendStatus: 'not_sent',
    });
  });
});
