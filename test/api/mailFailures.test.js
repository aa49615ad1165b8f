import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {runReminderJob} from '../../server/jobs/daily.js';
import {addMember, createAdmin, generateEmail} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createClient, createInvoice} from '../support/billing.js';
import {requestDeletion, runErasure} from '../support/deletion.js';
import {
  listUnreadNotifications,
  rejectAllMail,
  sendMessage,
  waitForEmailStatus,
  waitForMailStatus,
  waitForUndeliveredMail,
} from '../support/messages.js';
import {runDailyJobOn} from '../support/recurring.js';
import {
  createOverdueInvoice,
  enableSchedule,
  runMailJob,
  suspendMailJobs,
} from '../support/reminders.js';
import {describeApi} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

const NO_SUCH_USER = '550 5.1.1 No such user';
const RELAY_DENIED = '554 5.7.1 <lakshmi@firm.example>: Relay access denied';

const listUnreadKinds = async api =>
  _.map(await listUnreadNotifications(api), 'kind');

describeApi('mail that fails', server => {
  let admin, client;

  beforeEach(async () => {
    admin = await createAdmin(server);
    client = await createClient(admin);
  });

  const listUndelivered = async (api = admin) =>
    (await api.get('/mails/undelivered')).items;

  const inviteMember = () =>
    admin.post('/members', {
      name: 'Meera',
      email: generateEmail('invitee'),
      role: 'member',
    });

  /** Returns a logged e-mail whose one attempt was refused. Its job runs again only through `runMailJob`. */
  async function delayMessage(testContext) {
    const suspension = suspendMailJobs(testContext, server).mock;
    const rejection = rejectAllMail(testContext, server, RELAY_DENIED);
    const comment = await sendMessage(admin, client, {
      to: generateEmail('client'),
    });
    await assert.rejects(runMailJob(server, comment), /settings_refused/);
    return {comment, path: `/mails/${comment.mailId}`, suspension, rejection};
  }

  const countReceived = ({email}) =>
    _.filter(server.mailbox.messages, {to: email.to}).length;

  async function queueScheduledReminders(testContext, clientCount) {
    for (const email of _.times(clientCount, () => generateEmail('client'))) {
      await createOverdueInvoice(admin, await createClient(admin, {email}));
    }
    await enableSchedule(admin);
    testContext.after(() =>
      admin.patch('/reminder-schedule', {enabled: false}),
    );
    await runReminderJob(server.parts);
    await waitUntil(
      async () => (await listUndelivered()).length === clientCount,
    );
  }

  it('keeps waiting, with the reply, when our own settings are refused', async testContext => {
    const {path} = await delayMessage(testContext);

    assertFields(await admin.get(path), {
      status: 'waiting',
      failureReason: 'settings_refused',
      failureDetail: `Command failed: ${RELAY_DENIED}`,
    });
  });

  it('logs the reply without its addresses', async testContext => {
    const {mock} = testContext.mock.method(server.parts.logger, 'warn');

    await delayMessage(testContext);

    assert.match(
      mock.calls[0].arguments[0],
      /554 5\.7\.1 <\[address\]>: Relay access denied/,
    );
  });

  it('reports a delay once, however many attempts fail', async testContext => {
    const {comment} = await delayMessage(testContext);

    await assert.rejects(runMailJob(server, comment));

    assert.deepEqual(await listUnreadKinds(admin), ['mail_delayed']);
  });

  it('marks that report read when a later attempt succeeds', async testContext => {
    const {comment, rejection} = await delayMessage(testContext);
    rejection.restore();

    await runMailJob(server, comment);

    assert.deepEqual(await listUnreadKinds(admin), []);
  });

  it('is not sent by its earlier job after a retry', async testContext => {
    const {comment, path, rejection} = await delayMessage(testContext);
    rejection.restore();
    await admin.post(`${path}/retry`);

    await runMailJob(server, comment);

    assert.equal(countReceived(comment), 0);
  });

  it('is not sent after it is withdrawn', async testContext => {
    const {comment, path, rejection} = await delayMessage(testContext);
    rejection.restore();
    await admin.post(`${path}/withdraw`);

    await runMailJob(server, comment);

    assert.equal(countReceived(comment), 0);
  });

  it('refuses a retry during an attempt', async testContext => {
    const {comment, path, rejection} = await delayMessage(testContext);
    rejection.mockImplementation(() => new Promise(_.noop));
    runMailJob(server, comment);
    await waitUntil(() => rejection.callCount() === 2);

    await assert.rejects(admin.post(`${path}/retry`), {
      code: 'email_in_progress',
    });
  });

  it('is sent at once when an admin retries every delayed mail', async testContext => {
    const {comment, suspension, rejection} = await delayMessage(testContext);
    suspension.restore();
    rejection.restore();

    await admin.post('/mails/retry');

    await waitForEmailStatus(admin, comment, 'sent');
    assert.equal(countReceived(comment), 1);
  });

  it('is queued again by the daily job when its job was lost', async testContext => {
    const {mock} = suspendMailJobs(testContext, server);
    const comment = await sendMessage(admin, client, {
      to: generateEmail('client'),
    });
    mock.restore();

    admin = await runDailyJobOn(server, admin, '2027-02-16');

    await waitForEmailStatus(admin, comment, 'sent');
    assert.equal(countReceived(comment), 1);
  });

  it('says that its invoice was cancelled first', async testContext => {
    suspendMailJobs(testContext, server);
    const {id} = await createInvoice(admin);
    const comment = await admin.post(`/documents/${id}/email`, {
      to: admin.email,
    });
    await admin.post(`/invoices/${id}/cancel`);

    await runMailJob(server, comment);

    const [{failureReason, failureDetail}] = await listUndelivered();
    assert.equal(failureReason, 'outdated');
    assert.match(failureDetail, /cancelled/);
  });

  it('tells nobody but its sender', async testContext => {
    const manager = await addMember(server, admin, 'manager');
    rejectAllMail(testContext, server, NO_SUCH_USER);

    await waitForEmailStatus(
      manager,
      await sendMessage(manager, client),
      'failed',
    );

    assert.deepEqual(await Promise.all([manager, admin].map(listUnreadKinds)), [
      ['mail_failed'],
      [],
    ]);
  });

  it('tells the admins when its sender can no longer sign in', async testContext => {
    const leaver = await addMember(server, admin, 'member');
    rejectAllMail(testContext, server, NO_SUCH_USER);

    await leaver.post('/deletion-requests');

    const {id} = await waitForUndeliveredMail(admin, {recipient: leaver.email});
    assert.ok(_.some(await listUnreadNotifications(admin), {recordId: id}));
  });

  it('tells managers of each scheduled reminder that is refused', async testContext => {
    const manager = await addMember(server, admin, 'manager');
    rejectAllMail(testContext, server, NO_SUCH_USER);

    await queueScheduledReminders(testContext, 2);

    assert.deepEqual(await listUnreadKinds(manager), [
      'mail_failed',
      'mail_failed',
    ]);
  });

  it("keeps a member's invitation from managers", async testContext => {
    const manager = await addMember(server, admin, 'manager');
    rejectAllMail(testContext, server, NO_SUCH_USER);
    await inviteMember();
    const {id} = await waitForUndeliveredMail(admin);

    assert.deepEqual(await listUndelivered(manager), []);
    await assert.rejects(manager.get(`/mails/${id}`), {status: 404});
    await assert.rejects(manager.post(`/mails/${id}/retry`), {status: 404});
  });

  it("refuses to redirect a member's mail", async testContext => {
    rejectAllMail(testContext, server, NO_SUCH_USER);
    await inviteMember();
    const {id} = await waitForUndeliveredMail(admin);

    await assertFieldError(
      admin.post(`/mails/${id}/retry`, {to: admin.email}),
      'to',
    );
  });

  it('is replaced by the same invitation sent anew', async testContext => {
    const rejection = rejectAllMail(testContext, server, NO_SUCH_USER);
    const {id} = await inviteMember();
    await waitForUndeliveredMail(admin);
    rejection.restore();

    await admin.post(`/members/${id}/invitation`);

    assert.deepEqual(await listUndelivered(), []);
  });

  it('refuses a retry that is no longer needed', async testContext => {
    rejectAllMail(testContext, server, NO_SUCH_USER);
    const member = await inviteMember();
    const {id} = await waitForUndeliveredMail(admin);
    await admin.patch(`/members/${member.id}`, {active: false});

    await assert.rejects(admin.post(`/mails/${id}/retry`), {
      code: 'invitation_not_pending',
    });
  });

  it("leaves no notification with an erased member's address", async testContext => {
    const leaver = await addMember(server, admin, 'member');
    rejectAllMail(testContext, server, NO_SUCH_USER);
    const deletionRequest = await requestDeletion(admin, leaver);
    await waitForUndeliveredMail(admin, {kind: 'deletion_receipt'});

    await runErasure(server, deletionRequest);

    assert.deepEqual((await admin.get('/notifications')).items, []);
  });

  it('gives a test mail one attempt', async testContext => {
    rejectAllMail(testContext, server, RELAY_DENIED);

    await waitForMailStatus(admin, await admin.post('/mails/test'), 'failed');

    assert.deepEqual(_.map(await listUndelivered(), 'failureReason'), [
      'settings_refused',
    ]);
  });

  it('reports one delay for a run of scheduled reminders', async testContext => {
    testContext.mock.method(server.parts.logger, 'error', _.noop);
    rejectAllMail(testContext, server, RELAY_DENIED);

    await queueScheduledReminders(testContext, 3);

    assert.deepEqual(await listUnreadKinds(admin), ['mail_delayed']);
  });
});
