import {addMinutes} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {
  addComment,
  addNote,
  buildSmtpError,
  createProjectTeam,
  listComments,
  rejectUnknownMailbox,
  sendMessage,
} from '../support/messages.js';
import {START_TIME} from '../support/server.js';
import {UNKNOWN_MAILBOX} from '../support/smtpServer.js';
import {expect, test} from './support/fixtures.js';
import {
  dropNextResponse,
  expectAlert,
  openInvoice,
} from './support/invoiceSteps.js';

async function openClient(app, account, client) {
  await app.signIn(account);
  await app.openMenuEntry('Clients');
  await app.page.getByRole('button', {name: client.name}).click();
}

async function openMessages(app, account, client) {
  await openClient(app, account, client);
  await app.tapTab('Messages');
}

const expectBodies = (api, expected) =>
  expect
    .poll(async () => _.map(await listComments(api), 'body'))
    .toEqual(expected);

test('a comment written offline survives a restart and is sent once', async ({
  app,
  server,
}) => {
  const {admin, assignee, task} = await createProjectTeam(server);
  await addComment(admin, task, 'Any news?');
  await app.signIn(assignee);
  await app.tapText(task.title);
  await app.expectText('Any news?');
  await app.setOffline(true);
  await app.setTime(addMinutes(START_TIME, 5));

  await app.fillField('Write a comment', 'Done on the train');
  await app.tapButton('Send comment');
  await expect(app.getField('Write a comment')).toHaveValue('');
  await app.openApp();
  await app.tapText(task.title);
  await app.expectText('Done on the train');
  await app.expectText('Not sent');
  await app.setOffline(false);

  await expectBodies(admin, ['Done on the train', 'Any news?']);
});

test('an author edits a note, then deletes it', async ({app, server}) => {
  const {admin, assignee, client} = await createProjectTeam(server);
  await addNote(assignee, client, 'From Meera');
  await addNote(admin, client, 'Cal after 3');
  await openMessages(app, admin, client);

  await app.tapButton('Edit or delete note');
  await app.tapDialogButton('Edit');
  await app.page
    .getByRole('textbox', {name: 'Note', exact: true})
    .fill('Call after 3');
  await app.tapDialogButton('Save');
  await expectBodies(admin, ['Call after 3', 'From Meera']);
  await app.expectAccessible();
  await app.tapButton('Edit or delete note');
  await app.tapDialogButton('Delete');
  await app.expectText('Delete this note?');
  await app.tapButton('Delete');

  await expectBodies(admin, ['From Meera']);
});

test('an unfinished note survives a change of tab and an attempt to leave', async ({
  app,
  server,
}) => {
  const {admin, client} = await createProjectTeam(server);
  await openMessages(app, admin, client);
  await app.fillField('Team note', 'Half a thought');

  await app.tapTab('Proposals');
  await app.expectText('No proposals for this client yet.');
  await app.tapButton('Back');
  await app.tapButton('Keep editing');
  await app.tapTab('Messages');

  await expect(app.getField('Team note')).toHaveValue('Half a thought');
});

test('scrolling a long thread loads its older notes', async ({app, server}) => {
  const {admin, client} = await createProjectTeam(server);
  for (const index of _.range(60)) {
    await addNote(admin, client, `Note ${index}`);
  }
  await openMessages(app, admin, client);
  await app.getText('Note 59').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    expect(await app.getText('Note 0').count()).toBe(1);
  }).toPass();
});

test("a member sees a client's notes, but no money, editing or e-mail", async ({
  app,
  server,
}) => {
  const {admin, assignee, client} = await createProjectTeam(server);
  await addNote(admin, client, 'Call after 3 pm');
  await sendMessage(admin, client, {subject: 'Our rates'});
  await openClient(app, assignee, client);

  await expect(app.page.getByRole('tab')).toHaveText(['About', 'Messages']);
  await expect(app.getText('Balance due')).toBeHidden();
  await expect(app.getButton('Edit client')).toBeHidden();
  await app.tapTab('Messages');

  await app.expectText('Call after 3 pm');
  await expect(app.getText('Our rates')).toBeHidden();
  await expect(app.getButton('Write an e-mail')).toBeHidden();
});

test('an e-mail that is readdressed after a lost response is sent once', async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await openInvoice(app, admin, await createInvoice(admin));
  await app.tapButton('E-mail');
  await app.fillField('To', 'payables@kaveri.example');
  await dropNextResponse(app, 'POST', '**/email');
  await app.tapButton('Send e-mail');
  await expectAlert(app, 'The server did not answer.');

  await app.fillField('To', 'accounts@kaveri.example');
  await app.tapButton('Send e-mail');

  await app.expectText(/Your first try went through.*payables@kaveri/s);
  expect(await listComments(admin)).toHaveLength(1);
});

test('an invoice is e-mailed once its address is valid', async ({
  app,
  server,
}) => {
  const {admin, client} = await createProjectTeam(server);
  await openInvoice(
    app,
    admin,
    await createInvoice(admin, {clientId: client.id}),
  );
  await app.tapButton('E-mail');

  await app.fillField('To', 'payables@kaveri');
  await app.tapButton('Send e-mail');
  await expectAlert(app, 'Enter an e-mail address like name@company.in.');
  await app.expectAccessible();
  await app.fillField('To', 'payables@kaveri.example');
  await app.tapButton('Send e-mail');

  await app.expectText('E-mailed');
  expect(
    _.find(server.mailbox.messages, {to: 'payables@kaveri.example'})
      .attachments,
  ).toHaveLength(1);
});

test('a message that fails is sent again to a corrected address', async ({
  app,
  server,
}) => {
  const {admin, client} = await createProjectTeam(server);
  rejectUnknownMailbox(server);
  await openMessages(app, admin, client);
  await app.tapButton('Write an e-mail');
  await app.fillField('To', UNKNOWN_MAILBOX);
  await app.fillField('Subject', 'Next steps');
  await app.fillField('Message', 'Shall we meet on Monday?');
  await app.tapButton('Send e-mail');
  await app.expectText('Failed');

  await app.tapButton('Try again');
  await app.fillField('To', 'lakshmi@kaveri.example');
  await app.tapButton('Send again');
  await app.expectText('Sent');
  await app.tapButton('Back');

  await app.expectText('Sent');
  await app.expectText('To lakshmi@kaveri.example');
});

test('a refused test mail gives its reason, and goes once the cause is fixed', async ({
  app,
  server,
}) => {
  const {sendMail} = server.mailbox;
  await app.signIn(await createAdmin(server));
  await app.openMenuEntry('Settings');
  await app.tapTab('Company');
  await app.tapText('E-mail delivery');
  server.mailbox.sendMail = () =>
    Promise.reject(buildSmtpError('554 Relay access denied'));
  await app.tapButton('Send a test e-mail');
  await app.expectText('Your mail server refused the login or sender');
  server.mailbox.sendMail = sendMail;
  await app.expectAccessible();

  await app.tapButton('Send again');

  await app.expectText('Sent');
});
