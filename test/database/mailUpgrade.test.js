import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import _ from 'lodash';
import {signIn} from '../support/accounts.js';
import {runSql} from '../support/database.js';
import {waitForMailStatus} from '../support/messages.js';
import {runMailJob} from '../support/reminders.js';
import {startUpgradedServer} from '../support/upgrade.js';

// Leaves the fixture's mails unsent: its invoice mail failed, and the others wait.
const UNSENT_MAIL_SQL = `
  UPDATE mails SET status = CASE WHEN subject LIKE 'Invoice %' THEN 'failed' ELSE 'waiting' END;
  UPDATE reminders SET is_dispatched = false;
  UPDATE users SET password_hash = NULL WHERE email = 'member68@firm.example'`;

describe('mail that release 1.0.0 left unsent', () => {
  let server;

  before(async () => {
    server = await startUpgradedServer('024', UNSENT_MAIL_SQL);
  });

  after(() => server?.stop());

  for (const kind of ['invitation', 'deletion_receipt', 'reminder']) {
    it(`is sent by its job, for kind=${kind}`, async () => {
      const [mail] = await runSql(
        server,
        'SELECT * FROM mails WHERE kind = $1 ORDER BY id',
        [kind],
      );

      await runMailJob(server, {orgId: mail.org_id, mailId: mail.id});

      const {text} = _.find(server.mailbox.messages, {to: mail.recipient});
      assert.equal(text.split('\n')[0], mail.text.split('\n')[0]);
    });
  }

  it('can be retried if it had failed', async () => {
    const admin = await signIn(server, {email: 'owner2@firm.example'});
    const [mail] = (await admin.get('/mails/undelivered')).items;

    await admin.post(`/mails/${mail.id}/retry`);

    await waitForMailStatus(admin, mail, 'sent');
    const message = _.find(server.mailbox.messages, {subject: mail.subject});
    assert.equal(message.attachments.length, 1);
  });
});
