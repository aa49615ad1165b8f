import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {runReminderJob} from '../../server/jobs/daily.js';
import {recordPayment} from '../support/billing.js';
import {
  createDebtor,
  createOverdueInvoice,
  enableSchedule,
  listReceivedMails,
  listThread,
  runMailJob,
  sendReminder,
  suspendMailJobs,
} from '../support/reminders.js';
import {describePostgres} from '../support/suites.js';

describePostgres('concurrent reminders', server => {
  let admin, client, invoice;

  beforeEach(async () => {
    ({admin, client, invoice} = await createDebtor(server));
  });

  it('queues one reminder when the daily job runs six times at once', async () => {
    await enableSchedule(admin);

    await Promise.all(_.times(6, () => runReminderJob(server.parts)));

    assert.equal((await listReceivedMails(server, admin, client)).length, 1);
    assert.equal((await listThread(admin, client)).length, 1);
  });

  it('sends one mail when its job runs six times at once', async testContext => {
    suspendMailJobs(testContext, server);
    const comment = await sendReminder(admin, client);

    await Promise.all(_.times(6, () => runMailJob(server, comment)));

    assert.equal((await listReceivedMails(server, admin, client)).length, 1);
  });

  it('accepts reminders while one of their invoices is being paid', async () => {
    await createOverdueInvoice(admin, client);

    const outcomes = await Promise.allSettled([
      ..._.times(4, () => sendReminder(admin, client)),
      recordPayment(admin, invoice),
    ]);

    assert.deepEqual(_.filter(outcomes, {status: 'rejected'}), []);
  });
});
