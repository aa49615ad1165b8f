import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {runReminderJob} from '../../server/jobs/daily.js';
import {recordPayment} from '../support/billing.js';
import {createLink, submitReport} from '../support/paymentLinks.js';
import {signInOn} from '../support/recurring.js';
import {
  createDebtor,
  createOverdueInvoice,
  enableSchedule,
  listReceivedMails,
  listThread,
  runMailJob,
  runReminderJobOn,
  sendReminder,
  suspendMailJobs,
} from '../support/reminders.js';
import {describeApi} from '../support/suites.js';
import {waitUntil} from '../support/waitUntil.js';

describeApi('a reminder that waits for delivery', server => {
  let admin, client, invoice;

  beforeEach(async () => {
    ({admin, client, invoice} = await createDebtor(server));
  });

  async function deliverWaitingMails() {
    for (const comment of (await listThread(admin, client)).reverse()) {
      await runMailJob(server, comment);
    }
    return listReceivedMails(server, admin, client);
  }

  const listStatuses = async () =>
    _.map(await listThread(admin, client), 'email.status');

  Object.entries({
    paid: () => recordPayment(admin, invoice),
    cancelled: () => admin.post(`/invoices/${invoice.id}/cancel`, {}),
    'reported as paid': async () =>
      submitReport(await createLink(admin, invoice)),
  }).forEach(([event, changeInvoice]) =>
    it(`is withdrawn when its invoice is ${event} first`, async testContext => {
      suspendMailJobs(testContext, server);
      await sendReminder(admin, client);
      await changeInvoice();

      assert.deepEqual(await deliverWaitingMails(), []);
      assert.deepEqual(await listStatuses(), ['withdrawn']);
    }),
  );

  it('leaves out the one of its invoices that was paid', async testContext => {
    suspendMailJobs(testContext, server);
    const unpaidInvoice = await createOverdueInvoice(admin, client);
    await sendReminder(admin, client);
    await recordPayment(admin, invoice);

    const [{subject, text, attachments}] = await deliverWaitingMails();

    assert.ok(subject.includes(unpaidInvoice.number));
    assert.ok(!text.includes(invoice.number));
    assert.equal(attachments.length, 1);
    assert.equal((await listThread(admin, client))[0].email.subject, subject);
  });

  it('is withdrawn when its schedule is turned off first', async testContext => {
    suspendMailJobs(testContext, server);
    await enableSchedule(admin);
    await runReminderJob(server.parts);
    await admin.patch('/reminder-schedule', {enabled: false});

    await deliverWaitingMails();

    assert.deepEqual(await listStatuses(), ['withdrawn']);
  });

  it('gives way to a newer reminder about the same invoice', async testContext => {
    suspendMailJobs(testContext, server);
    await sendReminder(admin, client);
    await sendReminder(admin, client);

    await deliverWaitingMails();

    assert.deepEqual(await listStatuses(), ['sent', 'withdrawn']);
  });

  it('starts the next interval on the day it is delivered', async testContext => {
    suspendMailJobs(testContext, server);
    await enableSchedule(admin);
    await runReminderJob(server.parts);
    admin = await signInOn(server, admin, '2027-01-20');
    await deliverWaitingMails();

    admin = await runReminderJobOn(server, admin, '2027-01-21');

    assert.deepEqual(await listStatuses(), ['sent']);
  });

  it('is sent after an attempt that the mail server did not accept', async testContext => {
    suspendMailJobs(testContext, server);
    const comment = await sendReminder(admin, client);
    testContext.mock.method(
      server.mailbox,
      'sendMail',
      () => Promise.reject(new Error('ECONNREFUSED')),
      {times: 1},
    );
    await assert.rejects(runMailJob(server, comment), /connection_failed/);

    assert.equal((await deliverWaitingMails()).length, 1);
  });

  it('is not sent again after an attempt with no result', async testContext => {
    suspendMailJobs(testContext, server);
    const comment = await sendReminder(admin, client);
    const {mock} = testContext.mock.method(
      server.mailbox,
      'sendMail',
      () => new Promise(_.noop),
    );
    runMailJob(server, comment);
    await waitUntil(() => mock.callCount() > 0);

    await runMailJob(server, comment);

    assert.equal(mock.callCount(), 1);
    assert.deepEqual(await listStatuses(), ['failed']);
  });
});
