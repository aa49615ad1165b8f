import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin, generateEmail} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {
  createClient,
  createDraft,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {
  listComments,
  rejectUnknownMailbox,
  sendMessage,
  waitForEmailStatus,
} from '../support/messages.js';
import {readPdf} from '../support/pdf.js';
import {UNKNOWN_MAILBOX} from '../support/smtpServer.js';
import {describeApi} from '../support/suites.js';

describeApi('e-mail to clients', server => {
  let admin, to;

  beforeEach(async () => {
    admin = await createAdmin(server);
    to = generateEmail('client');
  });

  const emailDocument = ({id}, fields, headers) =>
    admin.post(`/documents/${id}/email`, {to, ...fields}, headers);

  async function receiveMail(comment) {
    await waitForEmailStatus(admin, comment, 'sent');
    return _.find(server.mailbox.messages, {to});
  }

  it('sends an invoice with its PDF, and replies go to the sender', async () => {
    const mail = await receiveMail(
      await emailDocument(await createInvoice(admin)),
    );

    assertFields(mail, {
      subject: 'Invoice INV/26-27/0001 from Test Studio LLP',
      replyTo: admin.email,
    });
    assert.match(
      (await readPdf(mail.attachments[0].content)).text,
      /INV\/26-27\/0001/,
    );
  });

  it("logs it in the client's thread as waiting", async () => {
    const invoice = await createInvoice(admin);

    assertFields(await emailDocument(invoice, {message: 'Thank you'}), {
      parentType: 'client',
      parentId: invoice.clientId,
      kind: 'email_logged',
      body: 'Thank you',
      email: {
        to,
        cc: [],
        subject: 'Invoice INV/26-27/0001 from Test Studio LLP',
        status: 'waiting',
        failureReason: null,
        document: _.pick(invoice, ['id', 'type', 'number']),
      },
    });
  });

  it("adds the delivery to the document's history", async () => {
    const invoice = await createInvoice(admin);
    await receiveMail(await emailDocument(invoice));

    const {items} = await admin.get(`/documents/${invoice.id}/history`);

    assertFields(items.at(-1), {action: 'emailed', memberId: admin.member.id});
  });

  it('states the balance of a partly paid invoice', async () => {
    const invoice = await createInvoice(admin);
    await recordPayment(admin, invoice, {amount: 1000});

    const {text} = await receiveMail(await emailDocument(invoice));

    assert.match(text, /Total: ₹2,360\.00\nBalance due: ₹1,360\.00/);
  });

  it("links to the invoice's payment page", async () => {
    await admin.patch('/organisation', {upiId: 'studio@examplebank'});
    const {text} = await receiveMail(
      await emailDocument(await createInvoice(admin)),
    );

    const page = await server.anonymous.get(text.match(/\/pay\/\S+/)[0]);

    assert.match(page.toString(), /₹2,360\.00/);
  });

  it('sends a proposal with its validity and no request to pay', async () => {
    await admin.patch('/organisation', {upiId: 'studio@examplebank'});
    const {id} = await createDraft(admin, {
      type: 'quote',
      validUntil: '2027-02-06',
    });
    const quote = await admin.post(`/quotes/${id}/send`);

    const {subject, text} = await receiveMail(await emailDocument(quote));

    assert.equal(subject, `Proposal ${quote.number} from Test Studio LLP`);
    assert.match(text, /Valid until: 6 Feb 2027/);
    assert.doesNotMatch(text, /due|and pay/i);
  });

  it('keeps markup in a plain message as text', async () => {
    const fields = {to, subject: '</title>Hello', message: '<b>R&D</b>'};

    const {html} = await receiveMail(
      await sendMessage(admin, await createClient(admin), fields),
    );

    assert.match(html, /<title>&lt;\/title&gt;Hello<\/title>/);
    assert.match(html, /&lt;b&gt;R&amp;D/);
  });

  it('sends once for a repeated Idempotency-Key', async () => {
    const invoice = await createInvoice(admin);
    const headers = {'Idempotency-Key': 'first-email'};
    await emailDocument(invoice, {}, headers);

    await receiveMail(await emailDocument(invoice, {}, headers));

    assert.equal(_.filter(server.mailbox.messages, {to}).length, 1);
  });

  it('queues nothing for an invalid address', async () => {
    const invoice = await createInvoice(admin);

    for (const address of [
      '',
      'lakshmi@',
      `${to}, b@firm.example`,
      `${to}\r\nBcc: b@firm.example`,
    ]) {
      await assertFieldError(emailDocument(invoice, {to: address}), 'to');
    }
    assert.deepEqual(await listComments(admin), []);
  });

  it('refuses a draft', async () => {
    await assert.rejects(emailDocument(await createDraft(admin)), {
      code: 'email_requires_number',
    });
  });

  it('refuses a cancelled invoice', async () => {
    const invoice = await createInvoice(admin);
    await admin.post(`/invoices/${invoice.id}/cancel`);

    await assert.rejects(emailDocument(invoice), {code: 'invoice_cancelled'});
  });

  it('refuses a member', async () => {
    const member = await addMember(server, admin, 'member');

    await assert.rejects(sendMessage(member, await createClient(admin)), {
      status: 403,
    });
  });

  it("answers 404 for another organisation's records", async () => {
    const invoice = await createInvoice(await createAdmin(server));

    await assert.rejects(emailDocument(invoice), {status: 404});
    await assert.rejects(sendMessage(admin, {id: invoice.clientId}), {
      status: 404,
    });
  });

  it('keeps a logged e-mail unchanged', async () => {
    const {id} = await sendMessage(admin, await createClient(admin));
    const expected = {code: 'email_immutable'};

    await assert.rejects(
      admin.patch(`/comments/${id}`, {body: 'Other'}),
      expected,
    );
    await assert.rejects(admin.delete(`/comments/${id}`), expected);
  });

  it('retries a failed e-mail at a corrected address, in the same log entry', async () => {
    rejectUnknownMailbox(server);
    const failed = await emailDocument(await createInvoice(admin), {
      to: UNKNOWN_MAILBOX,
    });
    await waitForEmailStatus(admin, failed, 'failed');

    const mail = await receiveMail(
      await admin.post(`/comments/${failed.id}/retry`, {to}),
    );

    assert.equal(mail.attachments.length, 1);
    assert.deepEqual(_.map(await listComments(admin), 'email.to'), [to]);
  });
});
