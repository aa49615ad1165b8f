import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {recordExcess} from '../support/advances.js';
import {createUnusedCredit} from '../support/creditNotes.js';
import {
  createDebtor,
  enableSchedule,
  listReceivedMails,
  listThread,
  runReminderJobOn,
  sendReminder,
} from '../support/reminders.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('reminders to a client with money or credit on account', server => {
  let admin;
  let client;

  // The client owes ₹2,360.
  beforeEach(async () => {
    ({admin, client} = await createDebtor(server));
  });

  it('refuses one that unused credit covers', async () => {
    await createUnusedCredit(admin, {clientId: client.id});

    await assert.rejects(sendReminder(admin, client), {
      code: 'reminder_covered',
    });
  });

  it('schedules none that unapplied money covers', async () => {
    await recordExcess(admin, client);
    await enableSchedule(admin);

    admin = await runReminderJobOn(server, admin, TODAY);

    assert.deepEqual(await listThread(admin, client), []);
  });

  it('asks only for the rest', async () => {
    await recordExcess(admin, client, {amount: 1000});

    await sendReminder(admin, client);

    const [{text}] = await listReceivedMails(server, admin, client);
    assert.match(text, /Balance due: ₹1,360\.00/);
  });
});
