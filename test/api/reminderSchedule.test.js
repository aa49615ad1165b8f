import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {getIndiaDate} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {runReminderJob} from '../../server/jobs/daily.js';
import {generateEmail} from '../support/accounts.js';
import {
  assertFieldError,
  assertFields,
  buildUpload,
} from '../support/apiClient.js';
import {createClient} from '../support/billing.js';
import {importFile} from '../support/imports.js';
import {rejectUnknownMailbox} from '../support/messages.js';
import {createLink, submitReport} from '../support/paymentLinks.js';
import {createRule} from '../support/recurring.js';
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
import {describeApi} from '../support/suites.js';

describeApi('scheduled reminders', server => {
  let admin, client, invoice;

  beforeEach(async () => {
    ({admin, client, invoice} = await createDebtor(server));
  });

  /** Runs the daily job on each of `dates`, and returns the dates of the client's reminders. */
  async function runOnDates(dates) {
    for (const date of dates) {
      admin = await runReminderJobOn(server, admin, date);
      await listReceivedMails(server, admin, client);
    }
    const thread = await listThread(admin, client);
    return thread.map(({createdAt}) => getIndiaDate(createdAt)).reverse();
  }

  const listRecipients = async (query = '') =>
    (await admin.get(`/reminder-schedule/clients?${query}`)).items;

  it('are off by default', async () => {
    assert.deepEqual(await runOnDates([TODAY]), []);
  });

  it('send one mail for all of a client’s invoices, logged with no author', async () => {
    await createOverdueInvoice(admin, client);
    await enableSchedule(admin);

    await runReminderJob(server.parts);

    const mails = await listReceivedMails(server, admin, client);
    assert.deepEqual(_.map(mails, 'attachments.length'), [2]);
    assert.deepEqual(_.map(await listThread(admin, client), 'authorId'), [
      null,
    ]);
  });

  it('are not sent by a server that starts at night', async () => {
    await enableSchedule(admin);
    server.clock.setTime(`${TODAY}T00:05:00+05:30`);

    await runReminderJob(server.parts);

    assert.deepEqual(await listThread(admin, client), []);
  });

  it('wait from Sunday until Monday', async () => {
    await enableSchedule(admin);

    assert.deepEqual(await runOnDates(['2027-01-10', '2027-01-11']), [
      '2027-01-11',
    ]);
  });

  it('start firstAfterDays past the due date', async () => {
    await enableSchedule(admin, {firstAfterDays: 9});

    assert.deepEqual(await runOnDates(['2027-01-08', '2027-01-09']), [
      '2027-01-09',
    ]);
  });

  it('repeat after intervalDays, however often the job runs', async () => {
    await enableSchedule(admin, {intervalDays: 5});

    assert.deepEqual(
      await runOnDates([TODAY, TODAY, '2027-01-11', '2027-01-12']),
      [TODAY, '2027-01-12'],
    );
  });

  it('stop at maxCount', async () => {
    await enableSchedule(admin, {maxCount: 2});

    assert.deepEqual(await runOnDates([TODAY, '2027-01-14', '2027-01-21']), [
      TODAY,
      '2027-01-14',
    ]);
  });

  async function useDeadAddress() {
    rejectUnknownMailbox(server);
    await admin.patch(`/clients/${client.id}`, {email: UNKNOWN_MAILBOX});
  }

  it('stop at maxCount when the address refuses them', async () => {
    await useDeadAddress();
    await enableSchedule(admin, {maxCount: 1});

    assert.deepEqual(await runOnDates([TODAY, '2027-01-14']), [TODAY]);
  });

  it('start again once a refused address is corrected', async () => {
    await useDeadAddress();
    await enableSchedule(admin, {maxCount: 1});
    await runOnDates([TODAY]);

    await admin.patch(`/clients/${client.id}`, {email: client.email});

    assert.deepEqual(await runOnDates(['2027-01-14']), [TODAY, '2027-01-14']);
  });

  it('cover the recurring invoices that fell due during downtime', async () => {
    await createRule(admin, {
      templateDocId: invoice.id,
      startDate: '2027-01-08',
      autoIssue: true,
    });
    await enableSchedule(admin);

    await runOnDates(['2027-02-16']);

    const [{subject}] = await listReceivedMails(server, admin, client);
    assert.match(subject, /2 invoices/);
  });

  it('preview Monday for a reminder that falls due on Sunday', async () => {
    await enableSchedule(admin, {firstAfterDays: 10});

    assert.equal((await listRecipients())[0].nextDate, '2027-01-11');
  });

  it('do not make up for intervals missed during downtime', async () => {
    await enableSchedule(admin);

    assert.deepEqual(await runOnDates([TODAY, '2027-02-20', '2027-02-21']), [
      TODAY,
      '2027-02-20',
    ]);
  });

  it('wait a whole interval after a manual reminder', async () => {
    await enableSchedule(admin);
    await sendReminder(admin, client);

    assert.deepEqual(await runOnDates([TODAY, '2027-01-13', '2027-01-14']), [
      TODAY,
      '2027-01-14',
    ]);
  });

  it('leave out an invoice with a reported payment', async () => {
    const unpaidInvoice = await createOverdueInvoice(admin, client);
    await submitReport(await createLink(admin, invoice));
    await enableSchedule(admin);

    await runReminderJob(server.parts);

    const [{text}] = await listReceivedMails(server, admin, client);
    assert.ok(text.includes(unpaidInvoice.number));
    assert.ok(!text.includes(invoice.number));
  });

  it('skip an invoice that a bank deposit is suggested for', async () => {
    const statement = [
      'Date,Narration,Withdrawal Amt.,Deposit Amt.,Closing Balance',
      '05/01/2027,NEFT CR KAVERI ORGANICS,,2360.00,52360.00',
    ].join('\n');
    await admin.post('/bank-statements', buildUpload(statement, 'bank.csv'));
    await enableSchedule(admin);

    assert.deepEqual(await runOnDates([TODAY]), []);
  });

  it('skip a client whom an admin has excluded', async () => {
    await admin.patch(`/reminder-schedule/clients/${client.id}`, {
      isExcluded: true,
    });
    await enableSchedule(admin);

    assert.deepEqual(await runOnDates([TODAY]), []);
  });

  it('preview who would be mailed while they are off', async () => {
    const [recipient] = await listRecipients('isDue=true');

    assertFields(recipient, {
      id: client.id,
      email: client.email,
      invoiceCount: 1,
      balance: '2360.00',
    });
  });

  it('preview why each other overdue client is skipped', async () => {
    await submitReport(await createLink(admin, invoice));
    await createOverdueInvoice(
      admin,
      await createClient(admin, {name: 'Anand'}),
    );
    const recentClient = await createClient(admin, {
      name: 'Bela',
      email: generateEmail('client'),
    });
    await createOverdueInvoice(admin, recentClient, {dueDate: '2027-01-06'});

    const recipients = await listRecipients('isDue=false');

    assert.deepEqual(_.map(recipients, 'status'), [
      'no_email',
      'later',
      'payment_waiting',
    ]);
    assert.equal(recipients[1].nextDate, '2027-01-09');
  });

  it('count every overdue client, past one batch', async () => {
    const names = _.times(230, index => `Client ${index}`);
    await importFile(admin, 'clients', [
      'Name,State',
      ...names.map(name => `${name},Karnataka`),
    ]);
    await importFile(admin, 'invoices', [
      'Invoice Number,Customer Name,Invoice Date,Due Date,Total,Balance',
      ...names.map(
        (name, index) => `OLD-${index},${name},01/10/2026,31/10/2026,1000,1000`,
      ),
    ]);

    assert.deepEqual(await admin.get('/reminder-schedule/clients/counts'), {
      due: 1,
      skipped: 230,
    });
  });

  it('refuse an interval of less than three days', async () => {
    await assertFieldError(
      enableSchedule(admin, {intervalDays: 2}),
      'intervalDays',
    );
  });
});
