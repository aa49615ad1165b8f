import _ from 'lodash';
import {runReminderJob} from '../../server/jobs/daily.js';
import {createLink, submitReport} from '../support/paymentLinks.js';
import {
  createDebtor,
  enableSchedule,
  listReceivedMails,
} from '../support/reminders.js';
import {expect, test} from './support/fixtures.js';
import {openSettings} from './support/settingsSteps.js';

let admin;
let client;
let invoice;

test.beforeEach(async ({server}) => {
  ({admin, client, invoice} = await createDebtor(server));
});

async function openRecord(app, menuEntry) {
  await app.signIn(admin);
  await app.openMenuEntry(menuEntry);
  await app.tapText(client.name);
}

async function openReminderSettings(app) {
  await openSettings(app, admin, 'Company');
  await app.tapText('Reminders');
}

async function expectReminderMailed(app, server) {
  await app.expectText(`Sending to ${client.email}`);
  const mails = await listReceivedMails(server, admin, client);
  expect(_.map(mails, 'attachments.length')).toEqual([1]);
  expect(mails[0].text).toContain((await createLink(admin, invoice)).url);
}

test('two taps in Receivables remind a client', async ({app, server}) => {
  await app.signIn(admin);
  await app.openMenuEntry('Receivables');

  await app.tapButton(`Remind ${client.name}`);
  await app.tapButton('Send reminder');

  await expectReminderMailed(app, server);
});

test('two taps on an invoice remind its client', async ({app, server}) => {
  await openRecord(app, 'Invoices');

  await app.tapButton('Remind');
  await expect(app.getField('To')).toHaveValue(client.email);
  await app.expectAccessible();
  await app.tapButton('Send reminder');

  await expectReminderMailed(app, server);
});

test('a client whose payment is waiting cannot be reminded', async ({
  app,
  page,
}) => {
  await submitReport(await createLink(admin, invoice));
  await openRecord(app, 'Clients');

  await app.tapText('Remind');

  await expect(page.getByRole('dialog')).toContainText(
    'They may have paid already.',
  );
  await expect(app.getButton('Send reminder')).toHaveCount(0);
});

test('a reminder that is held leads to the waiting payment', async ({app}) => {
  await submitReport(await createLink(admin, invoice));
  await openRecord(app, 'Clients');
  await app.tapText('Remind');

  await app.tapButton('Review the payment');

  await expect(
    app.page.getByRole('button', {name: invoice.number}),
  ).toBeVisible();
});

test('an admin sees who would be mailed, then turns reminders on', async ({
  app,
  page,
}) => {
  await openReminderSettings(app);
  await app.expectText(client.email);
  await app.expectAccessible();

  await page.getByRole('switch').click();
  await expect(page.getByRole('dialog')).toContainText(
    '1 client will be e-mailed in the next round',
  );
  await app.tapDialogButton('Turn on');

  await expect(page.getByRole('switch')).toBeChecked();
  expect((await admin.get('/reminder-schedule')).enabled).toBe(true);
});

test('a change of timing changes who would be mailed', async ({app}) => {
  await openReminderSettings(app);
  await app.tapButton('Change timing');
  await app.fillField('Start at', '30');

  await app.tapDialogButton('Save');

  await app.expectText('Nobody is due a reminder in the next round.');
  await app.tapFilter('Skipped');
  await app.expectText('Next on 30 Jan 2027');
});

test("a change of timing keeps another admin's", async ({app}) => {
  await openReminderSettings(app);
  await app.tapButton('Change timing');
  await app.fillField('Start at', '30');
  await admin.patch('/reminder-schedule', {maxCount: 9});

  await app.tapDialogButton('Save');
  await app.saveWithChange('Reminders before stopping9');

  await expect
    .poll(() => admin.get('/reminder-schedule'))
    .toMatchObject({firstAfterDays: 30, maxCount: 9});
});

test('an admin excludes one client', async ({app}) => {
  await openReminderSettings(app);
  await app.tapText(client.name);

  await app.tapDialogButton('Never remind automatically');

  await app.tapFilter('Skipped');
  await app.expectText('Turned off');
});

test("a scheduled reminder shows in the client's thread", async ({
  app,
  server,
}) => {
  await enableSchedule(admin);
  await runReminderJob(server.parts);
  await openRecord(app, 'Clients');

  await app.tapTab('Messages');

  await app.expectText('Automatic reminder');
  await app.expectText('Sent');
});
