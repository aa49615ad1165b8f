import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import {createSmtpMailer} from '../../server/mail/smtp.js';
import {generateEmail} from '../support/accounts.js';
import {runSql} from '../support/database.js';
import {UNKNOWN_MAILBOX} from '../support/smtpServer.js';
import {
  MAIL_FROM,
  skipRetryDelay,
  startServerWithSmtp,
} from '../support/smtpSetup.js';
import {waitUntil} from '../support/waitUntil.js';

describe('mail through pg-boss and SMTP', () => {
  let smtp;
  let server;
  let admin;

  before(async () => {
    ({smtp, server, admin} = await startServerWithSmtp());
  });

  after(async () => {
    await server.stop();
    await smtp.stop();
  });

  const inviteMember = (email = generateEmail('invitee')) =>
    admin.post('/members', {name: 'Meera', email, role: 'member'});

  const waitForFinalStatus = recipient =>
    waitUntil(async () => {
      const [mail] = await runSql(
        server,
        "SELECT status FROM mails WHERE recipient = $1 AND status <> 'waiting'",
        [recipient],
      );
      return mail?.status;
    });

  it('sends from MAIL_FROM', async () => {
    const {email} = await inviteMember();

    const {source} = await waitUntil(() => _.find(smtp.messages, {to: email}));

    assert.match(source, /^From: Accounts <accounts@firm\.example>/m);
  });

  it('delivers once after the SMTP server comes back', async () => {
    await smtp.stop();
    const {email} = await inviteMember();
    await skipRetryDelay(server);
    await smtp.start();

    assert.equal(await waitForFinalStatus(email), 'sent');
    assert.equal(_.filter(smtp.messages, {to: email}).length, 1);
  });

  it('marks a mail failed when its recipient is rejected', async () => {
    await inviteMember(UNKNOWN_MAILBOX);

    assert.equal(await waitForFinalStatus(UNKNOWN_MAILBOX), 'failed');
  });

  it('keeps a line break in a name from starting a header', async () => {
    await admin.patch('/organisation', {name: 'Studio\r\nX-Extra: 1'});
    const {email} = await inviteMember();

    const {source} = await waitUntil(() => _.find(smtp.messages, {to: email}));

    assert.doesNotMatch(source.split('\r\n\r\n')[0], /^X-Extra/m);
  });

  for (const query of [
    '',
    '?ignoreTLS=true',
    '?requireTLS=false&opportunisticTLS=true',
  ]) {
    it(`sends no password without TLS, with query="${query}"`, async () => {
      const smtpUrl = `smtp://user:secret@127.0.0.1:${smtp.port}${query}`;
      const mailer = createSmtpMailer({smtpUrl, mailFrom: MAIL_FROM});

      await assert.rejects(
        mailer.sendMail({to: 'a@firm.example', text: 'Hello'}),
        {code: 'ETLS'},
      );
      assert.deepEqual(smtp.logins, []);
    });
  }
});
