import assert from 'node:assert/strict';
import {before, beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {
  createClient,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {importFile} from '../support/imports.js';
import {rejectUnknownMailbox, waitForEmailStatus} from '../support/messages.js';
import {createLink, submitReport} from '../support/paymentLinks.js';
import {readPdf} from '../support/pdf.js';
import {
  createDebtor,
  createOverdueInvoice,
  listReceivedMails,
  listThread,
  sendReminder,
} from '../support/reminders.js';
import {TODAY} from '../support/server.js';
import {UNKNOWN_MAILBOX} from '../support/smtpServer.js';
import {describeApi} from '../support/suites.js';

describeApi('manual reminders', server => {
  let admin, client, invoice;

  before(() => rejectUnknownMailbox(server));
  beforeEach(async () => {
    ({admin, client, invoice} = await createDebtor(server));
  });

  async function receiveReminder(fields) {
    await sendReminder(admin, client, fields);
    return (await listReceivedMails(server, admin, client))[0];
  }

  const importInvoices = count =>
    importFile(admin, 'invoices', [
      'Invoice Number,Customer Name,Invoice Date,Due Date,Total,Balance',
      ..._.times(
        count,
        index => `OLD-${index},${client.name},01/10/2026,31/10/2026,1000,1000`,
      ),
    ]);

  it('carries the PDF and the payment link', async () => {
    const {text, attachments} = await receiveReminder();

    assert.ok(text.includes((await createLink(admin, invoice)).url));
    assert.ok(
      (await readPdf(attachments[0].content)).text.includes(invoice.number),
    );
  });

  it('is logged in the thread', async () => {
    const {subject} = await receiveReminder({message: 'As discussed.'});

    const [comment] = await listThread(admin, client);

    assertFields(comment, {authorId: admin.member.id, body: 'As discussed.'});
    assertFields(comment.email, {to: client.email, subject, status: 'sent'});
  });

  it('asks for the balance of a partly paid invoice', async () => {
    await recordPayment(admin, invoice, {amount: 1000});

    assert.match((await receiveReminder()).text, /Balance due: ₹1,360.00/);
  });

  it('has no link when the organisation has no payment details', async () => {
    ({admin, client} = await createDebtor(server, {}));

    const {text, attachments} = await receiveReminder();

    assert.doesNotMatch(text, /http/);
    assert.equal(attachments.length, 1);
  });

  it('covers the overdue invoices, and not one that is due later', async () => {
    await createOverdueInvoice(admin, client);
    await createInvoice(admin, {clientId: client.id});

    const {text, attachments} = await receiveReminder();

    assert.match(text, /Total due: ₹4,720.00/);
    assert.equal(attachments.length, 2);
  });

  it('covers only invoiceId, even before it is due', async () => {
    const {id, number} = await createInvoice(admin, {
      clientId: client.id,
      dueDate: '2027-01-20',
    });

    const {text} = await receiveReminder({invoiceId: id});

    assert.ok(text.includes(`invoice ${number} is due on 20 Jan 2027`));
  });

  it('links an imported invoice without attaching a PDF for it', async () => {
    await importInvoices(1);
    await recordPayment(admin, invoice);

    const {text, attachments} = await receiveReminder();

    assert.match(text, /OLD-0.*View and pay/s);
    assert.doesNotMatch(text, /attached/);
    assert.deepEqual(attachments, []);
  });

  it('lists 8 of 300 invoices, and attaches the full list', async () => {
    await importInvoices(299);

    const {text, attachments} = await receiveReminder();

    assert.equal(text.match(/View and pay/g).length, 8);
    assert.match(text, /292 more: ₹2,93,360.00.*Total due: ₹3,01,360.00/s);
    assert.deepEqual(_.map(attachments, 'filename'), ['Unpaid invoices.csv']);
    assert.equal(attachments[0].content.toString().split('\r\n').length, 301);
  });

  it('escapes the note in the HTML', async () => {
    const {html} = await receiveReminder({message: '<b>Now</b>'});

    assert.ok(html.includes('&lt;b&gt;Now&lt;/b&gt;'));
  });

  it('previews what would be sent, without an invoice whose payment is reported', async () => {
    await submitReport(
      await createLink(admin, await createOverdueInvoice(admin, client)),
    );
    await receiveReminder();

    assertFields(await admin.get(`/clients/${client.id}/reminder-preview`), {
      to: client.email,
      invoiceCount: 1,
      heldCount: 1,
      balance: '2360.00',
      lastReminderDate: TODAY,
    });
  });

  it('is refused when every invoice has a payment waiting', async () => {
    await submitReport(await createLink(admin, invoice));

    await assert.rejects(sendReminder(admin, client), {
      code: 'reminder_payment_waiting',
    });
  });

  it("is refused for another client's invoice", async () => {
    const {id} = await createInvoice(admin);

    await assert.rejects(sendReminder(admin, client, {invoiceId: id}), {
      code: 'reminder_not_needed',
    });
  });

  it('needs an address when the client has none', async () => {
    const otherClient = await createClient(admin);
    await createOverdueInvoice(admin, otherClient);

    await assertFieldError(sendReminder(admin, otherClient), 'to');
  });

  it("answers 404 for another organisation's client", async () => {
    await assert.rejects(sendReminder(await createAdmin(server), client), {
      status: 404,
    });
  });

  it('is still a reminder when retried after a failure', async () => {
    const comment = await sendReminder(admin, client, {to: UNKNOWN_MAILBOX});
    await waitForEmailStatus(admin, comment, 'failed');

    await admin.post(`/comments/${comment.id}/retry`, {to: client.email});

    assert.deepEqual(
      _.map(await listReceivedMails(server, admin, client), 'subject'),
      [comment.email.subject],
    );
  });
});
