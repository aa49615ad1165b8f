import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import {simpleParser} from 'mailparser';
import {generateEmail} from '../support/accounts.js';
import {createClient, createInvoice} from '../support/billing.js';
import {sendMessage, waitForEmailStatus} from '../support/messages.js';
import {readPdf} from '../support/pdf.js';
import {UNKNOWN_MAILBOX} from '../support/smtpServer.js';
import {skipRetryDelay, startServerWithSmtp} from '../support/smtpSetup.js';

describe('e-mail to clients through pg-boss and SMTP', () => {
  let smtp, server, admin, client;

  before(async () => {
    ({smtp, server, admin} = await startServerWithSmtp());
    client = await createClient(admin);
  });

  after(async () => {
    await server.stop();
    await smtp.stop();
  });

  const readMails = to =>
    Promise.all(
      _.filter(smtp.messages, {to}).map(({source}) => simpleParser(source)),
    );

  it('keeps an invoice waiting while SMTP is down, then delivers it once', async () => {
    const to = generateEmail('client');
    const invoice = await createInvoice(admin);
    await smtp.stop();
    const comment = await admin.post(`/documents/${invoice.id}/email`, {to});
    await skipRetryDelay(server);
    const {email} = await admin.get(`/comments/${comment.id}`);
    await smtp.start();
    await waitForEmailStatus(admin, comment, 'sent');

    const mails = await readMails(to);

    assert.equal(email.status, 'waiting');
    assert.deepEqual(_.map(mails, 'replyTo.text'), [admin.email]);
    assert.ok(
      (await readPdf(mails[0].attachments[0].content)).text.includes(
        invoice.number,
      ),
    );
  });

  it('fails after the last attempt, and a retry delivers it', async () => {
    const to = generateEmail('client');
    await smtp.stop();
    const comment = await sendMessage(admin, client, {to});
    await skipRetryDelay(server, {retryLimit: 1});
    await waitForEmailStatus(admin, comment, 'failed');
    await smtp.start();

    await admin.post(`/comments/${comment.id}/retry`);

    await waitForEmailStatus(admin, comment, 'sent');
    assert.deepEqual(_.map(await readMails(to), 'subject'), ['Next steps']);
  });

  it('fails a waiting e-mail once its invoice is cancelled', async () => {
    const to = generateEmail('client');
    const {id} = await createInvoice(admin);
    await smtp.stop();
    const comment = await admin.post(`/documents/${id}/email`, {to});

    await admin.post(`/invoices/${id}/cancel`);

    await waitForEmailStatus(admin, comment, 'failed').finally(smtp.start);
    const {items} = await admin.get(`/documents/${id}/history`);
    assert.equal(items.at(-1).action, 'email_failed');
  });

  it('accepts one of ten simultaneous retries', async () => {
    const to = generateEmail('client');
    const comment = await sendMessage(admin, client, {to: UNKNOWN_MAILBOX});
    await waitForEmailStatus(admin, comment, 'failed');

    const responses = await Promise.all(
      _.times(10, () =>
        admin.send('POST', `/comments/${comment.id}/retry`, {to}),
      ),
    );

    assert.deepEqual(_.countBy(responses, 'status'), {200: 1, 409: 9});
  });

  for (const [subject, expected] of [
    ['नमस्ते\r\nBcc: other@firm.example', 'नमस्ते Bcc: other@firm.example'],
    ['=?UTF-8?B?SGk=?=', '= ?UTF-8?B?SGk= ?='],
  ]) {
    it(`delivers subject=${JSON.stringify(subject)} as text`, async () => {
      const to = generateEmail('client');
      await waitForEmailStatus(
        admin,
        await sendMessage(admin, client, {to, subject}),
        'sent',
      );

      assert.deepEqual(_.map(await readMails(to), 'subject'), [expected]);
    });
  }
});
