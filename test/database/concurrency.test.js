import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {
  addMember,
  createAdmin,
  generateGstin,
  PASSWORD,
  requestCode,
} from '../support/accounts.js';
import {
  createClient,
  createDraft,
  createInvoice,
  recordPayment,
} from '../support/billing.js';
import {TODAY} from '../support/server.js';
import {describePostgres} from '../support/suites.js';

/** Counts settled requests by problem code, and successes as `ok`. */
const countOutcomes = async requests =>
  _.countBy(await Promise.allSettled(requests), ({status, reason}) =>
    status === 'fulfilled' ? 'ok' : reason.code,
  );

describePostgres('simultaneous requests', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  const issueDraft = ({id}) => admin.post(`/invoices/${id}/issue`);

  it('gives 50 issues 50 consecutive numbers', async () => {
    const {id: clientId} = await createClient(admin);
    const drafts = await Promise.all(
      _.times(50, () => createDraft(admin, {clientId})),
    );

    const invoices = await Promise.all(drafts.map(issueDraft));

    assert.deepEqual(
      _.map(invoices, 'number').sort(),
      _.range(1, 51).map(
        sequence => `INV/26-27/${_.padStart(sequence, 4, '0')}`,
      ),
    );
  });

  it('uses one number for 10 issues of one draft', async () => {
    const draft = await createDraft(admin);

    const outcomes = await countOutcomes(_.times(10, () => issueDraft(draft)));

    assert.deepEqual(outcomes, {ok: 1, document_not_draft: 9});
    assert.equal((await createInvoice(admin)).number, 'INV/26-27/0002');
  });

  it('accepts exactly one of 10 full payments', async () => {
    const invoice = await createInvoice(admin);

    const outcomes = await countOutcomes(
      _.times(10, () => recordPayment(admin, invoice)),
    );

    assert.deepEqual(outcomes, {ok: 1, payment_exceeds_balance: 9});
  });

  it('adds up 10 partial payments', async () => {
    const invoice = await createInvoice(admin);

    await Promise.all(
      _.times(10, () => recordPayment(admin, invoice, {amount: 100})),
    );

    assert.equal(
      (await admin.get(`/documents/${invoice.id}`)).balance,
      '1360.00',
    );
  });

  it('accepts exactly one of 10 voids', async () => {
    const {id} = await recordPayment(admin, await createInvoice(admin));

    const outcomes = await countOutcomes(
      _.times(10, () =>
        admin.post(`/payments/${id}/void`, {reason: 'Mistake'}),
      ),
    );

    assert.deepEqual(outcomes, {ok: 1, payment_already_voided: 9});
  });

  it('accepts a payment or a cancellation, never both', async () => {
    const invoice = await createInvoice(admin);

    const outcomes = await countOutcomes([
      recordPayment(admin, invoice),
      admin.post(`/invoices/${invoice.id}/cancel`),
    ]);

    assert.equal(outcomes.ok, 1);
  });

  it('answers 10 repeats of one Idempotency-Key with one payment', async () => {
    const {id: invoiceId} = await createInvoice(admin);
    const body = {invoiceId, amount: 100, date: TODAY, method: 'upi'};

    const responses = await Promise.all(
      _.times(10, () =>
        admin.post('/payments', body, {'Idempotency-Key': 'key'}),
      ),
    );

    const {items} = await admin.get('/payments');
    assert.equal(items.length, 1);
    assert.deepEqual(_.uniqWith(responses, _.isEqual), items);
  });

  it('keeps edits to different fields of one client', async () => {
    const {id} = await createClient(admin);
    const changes = {
      name: 'Renamed',
      contactName: 'Ravi',
      billingAddress: 'Mysuru',
    };

    await Promise.all(
      _.map(changes, (value, field) =>
        admin.patch(`/clients/${id}`, {[field]: value}),
      ),
    );

    assert.deepEqual(
      _.pick(await admin.get(`/clients/${id}`), _.keys(changes)),
      changes,
    );
  });

  it('keeps one admin when two demote each other', async () => {
    const other = await addMember(server, admin, 'admin');

    const outcomes = await countOutcomes([
      admin.patch(`/members/${other.member.id}`, {role: 'member'}),
      other.patch(`/members/${admin.member.id}`, {role: 'member'}),
    ]);

    assert.equal(outcomes.ok, 1);
  });

  it('gives a GSTIN to one organisation', async () => {
    const admins = await Promise.all(_.times(4, () => createAdmin(server)));
    const gstin = generateGstin('29');

    const outcomes = await countOutcomes(
      admins.map(api => api.patch('/organisation', {gstin})),
    );

    assert.deepEqual(outcomes, {ok: 1, gstin_taken: 3});
  });

  it('redeems a mailed code once', async () => {
    const {email} = admin;
    const body = {
      email,
      code: await requestCode(server, email),
      password: PASSWORD,
    };

    const outcomes = await countOutcomes(
      _.times(5, () => server.anonymous.post('/auth/password', body)),
    );

    assert.deepEqual(outcomes, {ok: 1, invalid_code: 4});
  });
});
