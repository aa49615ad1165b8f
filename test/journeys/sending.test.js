import _ from 'lodash';
import {PDF_BYTES} from '../support/media.js';
import {createLink} from '../support/paymentLinks.js';
import {createDebtor, listReceivedMails} from '../support/reminders.js';
import {attachFile} from './support/attachmentSteps.js';
import {expect, test} from './support/fixtures.js';

let admin;
let client;
let invoice;

test.beforeEach(async ({app, server}) => {
  ({admin, client, invoice} = await createDebtor(server));
  await admin.patch(`/clients/${client.id}`, {ccEmails: ['ap@client.example']});
  await app.signIn(admin);
  await app.openMenuEntry('Invoices');
  await app.tapFilter('Not sent');
  await app.tapText(client.name);
});

test('an invoice is mailed with copies, a new subject and a file', async ({
  app,
  server,
}) => {
  await app.tapButton('E-mail');
  await expect(app.getField('CC')).toHaveValue('ap@client.example');
  await app.fillField('CC', 'ap@client.example; Ravi <ravi@client.example>');
  await app.fillField('Subject', 'Order 4471');
  await attachFile(app, 'Choose a PDF', {
    name: 'Order.pdf',
    mimeType: 'application/pdf',
    buffer: PDF_BYTES,
  });
  await expect(app.getButton('Open Order.pdf')).toBeVisible();
  await app.expectAccessible();

  await app.tapButton('Send e-mail');

  await app.expectText('Sent by e-mail on 7 Jan 2027');
  const [mail] = await listReceivedMails(server, admin, client);
  expect(mail).toMatchObject({
    subject: 'Order 4471',
    cc: ['ap@client.example', 'ravi@client.example'],
  });
  expect(_.last(mail.attachments).filename).toBe('Order.pdf');
});

test('a shared invoice counts as sent', async ({app}) => {
  await app.expectText('Not sent to the client yet');

  await app.tapButton('Share');

  await app.expectText('Shared on 7 Jan 2027');
});

test('a reminder goes to the share sheet with its link', async ({app}) => {
  await app.tapButton('Remind');

  await app.tapButton('Share as a chat message');

  expect((await app.readLastShared()).message).toContain(
    (await createLink(admin, invoice)).url,
  );
});
