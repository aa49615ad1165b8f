import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createDraft, createInvoice, recordPayment} from '../support/billing.js';
import {
  createAcceptedQuote,
  createQuoteDraft,
  createSentQuote,
  VALID_UNTIL,
} from '../support/quotes.js';
import {runDailyJobOn, signInOn} from '../support/recurring.js';
import {describeApi} from '../support/suites.js';

describeApi('quotes', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const getStatus = async ({id}) =>
    (await admin.get(`/documents/${id}`)).status;

  it('numbers a quote in its own series at Mark sent', async () => {
    await createInvoice(admin);

    assertFields(await createSentQuote(admin), {
      status: 'sent',
      number: 'QT/26-27/0001',
      total: '7080.00',
    });
  });

  it('refuses to edit a sent quote', async () => {
    const {id} = await createSentQuote(admin);

    await assert.rejects(
      admin.patch(`/documents/${id}`, {introHtml: '<p>New</p>'}),
      {code: 'document_not_draft'},
    );
  });

  it('refuses to send a draft whose total has changed', async () => {
    const {id} = await createQuoteDraft(admin);

    await assert.rejects(admin.post(`/quotes/${id}/send`, {expectedTotal: 1}), {
      code: 'document_changed',
    });
  });

  it('does not send an invoice', async () => {
    const {id} = await createDraft(admin);

    await assert.rejects(admin.post(`/quotes/${id}/send`), {status: 404});
  });

  it('refuses a validity before the date', () =>
    assertFieldError(
      createQuoteDraft(admin, {validUntil: '2027-01-06'}),
      'validUntil',
    ));

  it('adds nothing to the client balance', async () => {
    const {clientId} = await createAcceptedQuote(admin);

    assertFields(await admin.get(`/clients/${clientId}`), {balanceDue: '0.00'});
  });

  it('refuses a payment', async () =>
    assert.rejects(recordPayment(admin, await createAcceptedQuote(admin)), {
      code: 'payment_requires_invoice',
    }));

  it('refuses to accept a draft', async () => {
    const {id} = await createQuoteDraft(admin);

    await assert.rejects(admin.post(`/quotes/${id}/accept`), {
      code: 'quote_not_sent',
    });
  });

  it('refuses to accept a declined quote', async () => {
    const {id} = await createSentQuote(admin);
    await admin.post(`/quotes/${id}/decline`);

    await assert.rejects(admin.post(`/quotes/${id}/accept`), {
      detail: 'QT/26-27/0001 has already been declined.',
    });
  });

  it('refuses an answer from a member', async () => {
    const {id} = await createSentQuote(admin);
    const member = await addMember(server, admin, 'member');

    await assert.rejects(member.post(`/quotes/${id}/accept`), {status: 403});
  });

  it('keeps a quote open on its validUntil date', async () => {
    const quote = await createSentQuote(admin);

    admin = await runDailyJobOn(server, admin, VALID_UNTIL);

    assert.equal(await getStatus(quote), 'sent');
  });

  it('expires only a sent quote, on the day after validUntil', async () => {
    const quotes = [
      await createQuoteDraft(admin),
      await createSentQuote(admin),
      await createAcceptedQuote(admin),
    ];

    admin = await runDailyJobOn(server, admin, '2027-02-01');

    assert.deepEqual(await Promise.all(quotes.map(getStatus)), [
      'draft',
      'expired',
      'accepted',
    ]);
  });

  it('never expires a quote without validUntil', async () => {
    const quote = await createSentQuote(admin, {validUntil: null});

    admin = await runDailyJobOn(server, admin, '2028-01-01');

    assert.equal(await getStatus(quote), 'sent');
  });

  it('refuses to accept a lapsed quote before the daily job has run', async () => {
    const {id} = await createSentQuote(admin);

    admin = await signInOn(server, admin, '2027-02-01');

    await assert.rejects(admin.post(`/quotes/${id}/accept`), {
      code: 'quote_expired',
    });
  });

  it('expires a quote that is sent after its validity', async () => {
    const quote = await createSentQuote(admin, {
      date: '2026-12-01',
      validUntil: '2026-12-31',
    });

    assert.equal(quote.status, 'expired');
  });

  it('revives an expired quote as a draft with as many days to answer', async () => {
    const introHtml = '<p>Hello</p>';
    const {id} = await createSentQuote(admin, {
      date: '2026-12-01',
      validUntil: '2026-12-11',
      introHtml,
    });

    assertFields(await admin.post(`/documents/${id}/duplicate`), {
      status: 'draft',
      date: '2027-01-07',
      validUntil: '2027-01-17',
      introHtml,
    });
  });

  it('records each step in the history', async () => {
    const {id} = await createAcceptedQuote(admin);

    const {items} = await admin.get(`/documents/${id}/history`);

    assert.deepEqual(_.map(items, 'action'), ['created', 'sent', 'accepted']);
  });
});
