import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {assertFields} from '../support/apiClient.js';
import {createDraft, createInvoice, recordPayment} from '../support/billing.js';
import {waitForEmailStatus} from '../support/messages.js';
import {createLink} from '../support/paymentLinks.js';
import {
  createDebtor,
  createOverdueInvoice,
  sendReminder,
} from '../support/reminders.js';
import {TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

describeApi('sending an invoice', server => {
  let admin, client, invoice;

  beforeEach(async () => {
    ({admin, client, invoice} = await createDebtor(server));
  });

  const getInvoice = ({id} = invoice) => admin.get(`/documents/${id}`);
  const reportStatus = sendStatus =>
    admin.post(`/invoices/${invoice.id}/send-status`, {sendStatus});
  const createText = () =>
    admin.post(`/clients/${client.id}/reminder-text`, {});

  async function emailDocument({id}, fields) {
    const comment = await admin.post(`/documents/${id}/email`, {
      to: client.email,
      ...fields,
    });
    await waitForEmailStatus(admin, comment, 'sent');
  }

  it('lists and counts as not sent only the standing invoices that have not gone out', async () => {
    await createDraft(admin);
    await admin.post(`/invoices/${(await createInvoice(admin)).id}/cancel`);
    await emailDocument(await createInvoice(admin));

    const {items} = await admin.get('/documents?notSent=true');

    assert.deepEqual(_.map(items, 'id'), [invoice.id]);
    assert.equal((await admin.get('/documents?notSent=false')).items.length, 3);
    assertFields(await admin.get('/documents/counts?type=invoice'), {
      notSent: 1,
    });
  });

  it('counts a reminder that carries the PDF', async () => {
    await waitForEmailStatus(admin, await sendReminder(admin, client), 'sent');

    assertFields(await getInvoice(), {sendStatus: 'emailed', sentDate: TODAY});
  });

  it('does not count its proforma', async () => {
    const draft = await createDraft(admin);
    await emailDocument(draft, {proforma: true});

    assertFields(await admin.post(`/invoices/${draft.id}/issue`), {
      sendStatus: 'not_sent',
      sentDate: null,
    });
  });

  it('records only the first of two shares', async () => {
    await reportStatus('shared');
    await reportStatus('shared');

    const {items} = await admin.get(`/documents/${invoice.id}/history`);

    assert.deepEqual(_.map(items, 'action'), ['created', 'issued', 'shared']);
  });

  it('can be undone, as after a bounce', async () => {
    await emailDocument(invoice);
    await reportStatus('not_sent');

    assertFields(await getInvoice(), {sendStatus: 'not_sent', sentDate: null});
  });

  it("words a chat reminder with the balance and the invoice's link", async () => {
    await recordPayment(admin, invoice, {amount: 1000});

    const {text} = await createText();

    assert.deepEqual(text.split('\n\n'), [
      `Hello ${client.name}, this is a gentle reminder from Test Studio LLP:`,
      `Invoice INV/26-27/0001\n₹1,360.00 was due on 31 Dec 2026\nView and pay: ${(await createLink(admin, invoice)).url}`,
      'If you have already paid, thank you, and please ignore this.',
    ]);
  });

  it('totals a chat reminder for several invoices, without the account link', async () => {
    await createOverdueInvoice(admin, client);

    const {text} = await createText();

    assert.match(text, /Total due: ₹4,720\.00/);
    assert.doesNotMatch(text, /pay\/account/);
  });
});
