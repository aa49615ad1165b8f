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
import {createInvoice} from '../support/billing.js';
import {readPdf} from '../support/pdf.js';
import {describeApi} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

const buildMail = fields => ({
  recipient: generateEmail('client'),
  subject: 'Invoice',
  text: 'Attached',
  html: '<p>Attached</p>',
  ...fields,
});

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

  it("attaches a document's PDF", async () => {
    const {id} = await createInvoice(admin);
    const mail = buildMail({documentIds: [id]});
    await runAsAdmin(context => queueMail(context, mail));

    const {attachments} = await waitForMail(mail.recipient);

    assert.match(
      (await readPdf(attachments[0].content)).text,
      /INV\/26-27\/0001/,
    );
  });

  it('sends nothing from a transaction that rolled back', async () => {
    const mail = buildMail();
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
