import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {
  createContext,
  runInTransaction,
} from '../../server/operations/context.js';
import {queueMail} from '../../server/operations/mail/queue.js';
import {createAdmin, generateEmail} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {describeApi} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

describeApi('mail queue', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const waitForMail = to =>
    waitUntil(() => _.find(server.mailbox.messages, {to}));

  const runAsAdmin = work =>
    runInTransaction(createContext(server.parts, {member: admin.member}), work);

  async function receiveInvitation(name) {
    const {email} = await admin.post('/members', {
      name,
      email: generateEmail('invitee'),
      role: 'member',
    });
    return waitForMail(email);
  }

  it('sends an invitation whose replies go to the admin', async () => {
    assertFields(await receiveInvitation('Meera'), {
      subject: 'Join Test Studio LLP on Kaambahi',
      replyTo: admin.email,
    });
  });

  it('escapes names in HTML', async () => {
    assert.match(
      (await receiveInvitation('<b>Meera</b>')).html,
      /&lt;b&gt;Meera/,
    );
  });

  it('sends nothing from a transaction that rolled back', async () => {
    const mail = {kind: 'test', recipient: generateEmail('admin')};
    const transaction = runAsAdmin(async context => {
      await queueMail(context, mail);
      throw new Error('Rolled back');
    });
    await assert.rejects(transaction, /Rolled back/);
    // The queue runs in order, so this mail follows any earlier one.
    await receiveInvitation('Meera');

    assert.deepEqual(
      _.filter(server.mailbox.messages, {to: mail.recipient}),
      [],
    );
  });
});
