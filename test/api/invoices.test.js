import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin, signIn} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {createDraft, createInvoice, recordPayment} from '../support/billing.js';
import {START_TIME, TODAY} from '../support/server.js';
import {describeApi} from '../support/suites.js';

const NOT_DRAFT = {status: 409, code: 'document_not_draft'};

describeApi('invoices', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('issues at the expected total', async () => {
    const {id} = await createDraft(admin);

    assertFields(
      await admin.post(`/invoices/${id}/issue`, {expectedTotal: 2360}),
      {status: 'issued', balance: '2360.00'},
    );
  });

  it('rejects an issue when the total has changed', async () => {
    const {id, total} = await createDraft(admin);
    await admin.patch(`/documents/${id}`, {discount: 100});

    await assert.rejects(
      admin.post(`/invoices/${id}/issue`, {expectedTotal: total}),
      {status: 409, code: 'document_changed'},
    );
  });

  it('marks a zero total paid at issue', async () => {
    assert.equal((await createInvoice(admin, {discount: 2000})).status, 'paid');
  });

  it('does not issue a quote', () =>
    assert.rejects(createInvoice(admin, {type: 'quote'}), {status: 404}));

  it('rejects an edit after issue', async () => {
    const {id} = await createInvoice(admin);

    await assert.rejects(
      admin.patch(`/documents/${id}`, {terms: 'Changed'}),
      NOT_DRAFT,
    );
  });

  it('rejects deletion after issue', async () => {
    const {id} = await createInvoice(admin);

    await assert.rejects(admin.delete(`/documents/${id}`), NOT_DRAFT);
  });

  it('is unchanged by later edits to either party', async () => {
    const invoice = await createInvoice(admin);
    const changes = {name: 'Renamed', stateCode: '27', gstin: null};
    await admin.patch(`/clients/${invoice.clientId}`, changes);
    await admin.patch('/organisation', changes);

    assert.deepEqual(await admin.get(`/documents/${invoice.id}`), invoice);
  });

  for (const [instant, overdue] of [
    ['2027-01-07T18:29:59Z', false],
    ['2027-01-07T18:30:00Z', true],
  ]) {
    it(`has overdue=${overdue} at ${instant} when due on 7 January`, async () => {
      const invoice = await createInvoice(admin, {dueDate: TODAY});
      await recordPayment(admin, invoice, {amount: 1});
      server.clock.setTime(instant);
      const api = await signIn(server, admin);

      assertFields(await api.get(`/documents/${invoice.id}`), {
        status: 'partially_paid',
        overdue,
      });
    });
  }

  it('keeps the number when cancelled', async () => {
    const {id, number} = await createInvoice(admin, {date: '2026-06-01'});

    assertFields(await admin.post(`/invoices/${id}/cancel`), {
      number,
      status: 'cancelled',
      balance: '0.00',
      overdue: false,
    });
  });

  it('rejects cancellation while a payment stands', async () => {
    const invoice = await createInvoice(admin);
    await recordPayment(admin, invoice, {amount: 1});

    await assert.rejects(admin.post(`/invoices/${invoice.id}/cancel`), {
      status: 409,
      code: 'invoice_has_payments',
    });
  });

  it('revises by cancelling and returning a draft copy', async () => {
    const {id, lines} = await createInvoice(admin);

    assertFields(await admin.post(`/invoices/${id}/revise`), {
      status: 'draft',
      lines,
    });
    assert.equal((await admin.get(`/documents/${id}`)).status, 'cancelled');
  });

  it('duplicates as a draft dated today, with the same days to pay', async () => {
    const {id, total} = await createInvoice(admin, {
      date: '2026-12-01',
      dueDate: '2026-12-11',
      discount: 10,
    });

    assertFields(await admin.post(`/documents/${id}/duplicate`), {
      number: null,
      date: TODAY,
      dueDate: '2027-01-17',
      total,
    });
  });

  for (const path of ['/invoices/:id/revise', '/documents/:id/duplicate']) {
    it(`${path} taxes the copy by the client's corrected state`, async () => {
      const {id, clientId} = await createInvoice(admin);
      await admin.patch(`/clients/${clientId}`, {stateCode: '27'});

      assertFields(await admin.post(path.replace(':id', id)), {
        placeOfSupply: '27',
        igst: '360.00',
      });
    });

    it(`${path} keeps a chosen place of supply`, async () => {
      const {id, clientId} = await createInvoice(admin, {placeOfSupply: '07'});
      await admin.patch(`/clients/${clientId}`, {stateCode: '27'});

      assertFields(await admin.post(path.replace(':id', id)), {
        placeOfSupply: '07',
      });
    });
  }

  it('lists its history in order', async () => {
    const invoice = await createInvoice(admin);
    const payment = await recordPayment(admin, invoice);
    await admin.post(`/payments/${payment.id}/void`, {reason: 'Bounced'});
    await admin.post(`/invoices/${invoice.id}/cancel`);

    const {items} = await admin.get(`/documents/${invoice.id}/history`);

    assert.deepEqual(_.map(items, 'action'), [
      'created',
      'issued',
      'payment_recorded',
      'payment_voided',
      'cancelled',
    ]);
  });

  it('records who cancelled it, when and why', async () => {
    const {id} = await createInvoice(admin);
    await admin.post(`/invoices/${id}/cancel`, {reason: 'Wrong client'});

    const {items} = await admin.get(`/documents/${id}/history`);

    assertFields(items.at(-1), {
      memberName: admin.member.name,
      createdAt: START_TIME,
      details: {reason: 'Wrong client'},
    });
  });
});
