import assert from 'node:assert/strict';
import {before, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {createDraft, createInvoice, recordPayment} from '../support/billing.js';
import {runSql} from '../support/database.js';
import {PNG_BYTES, uploadFile} from '../support/media.js';
import {describePostgres} from '../support/suites.js';

const IMMUTABLE = {code: '23000', message: /is immutable/};

describePostgres('constraints and triggers', server => {
  let admin;
  let invoice;

  before(async () => {
    admin = await createAdmin(server);
    invoice = await createInvoice(admin);
    await recordPayment(admin, invoice, {amount: 1000});
    await uploadFile(admin, PNG_BYTES);
  });

  const updateDocument = ({id}, assignments) =>
    runSql(server, `UPDATE documents SET ${assignments} WHERE id = $1`, [id]);

  for (const assignments of [
    "number = 'INV/26-27/0099'",
    "number = NULL, status = 'draft'",
    "date = '2027-01-01'",
    "due_date = '2027-12-31'",
    "place_of_supply = '27'",
    'subtotal = subtotal + 1, total = total + 1',
    "lines = '[]'",
    "currency = 'USD', exchange_rate = 88",
    "tax_option = 'lut'",
    "terms = 'Changed'",
    "seller = '{}'",
    "buyer = '{}'",
  ]) {
    it(`rejects SET ${assignments} on an issued invoice`, () =>
      assert.rejects(updateDocument(invoice, assignments), IMMUTABLE));
  }

  for (const statement of [
    'DELETE FROM documents WHERE number IS NOT NULL',
    "UPDATE history SET action = 'changed'",
    'DELETE FROM history',
    'UPDATE allocations SET amount = 1',
    "UPDATE receipts SET method = 'cash'",
    "UPDATE receipts SET reference = 'Changed'",
    'DELETE FROM allocations',
    'DELETE FROM receipts',
    "UPDATE media SET bytes = ''",
  ]) {
    it(`rejects ${statement}`, () =>
      assert.rejects(runSql(server, statement), IMMUTABLE));
  }

  it('rejects reopening a cancelled invoice', async () => {
    const cancelled = await createInvoice(admin);
    await admin.post(`/invoices/${cancelled.id}/cancel`);

    await assert.rejects(
      updateDocument(cancelled, "status = 'issued'"),
      IMMUTABLE,
    );
  });

  it('rejects restoring a voided payment', async () => {
    const {id} = await recordPayment(admin, invoice, {amount: 1});
    await admin.post(`/payments/${id}/void`, {reason: 'Mistake'});

    await assert.rejects(
      runSql(server, 'UPDATE allocations SET voided_at = NULL WHERE id = $1', [
        id,
      ]),
      IMMUTABLE,
    );
  });

  for (const assignments of [
    'amount_paid = total + 0.01, balance = 0',
    "balance = 0, status = 'banana'",
    "balance = 0, status = 'paid', outcome = 'paid'",
    "status = 'issued'",
    'balance_inr = 1',
    "amount_paid = total, balance = 0, status = 'paid', outcome = 'paid'",
  ]) {
    it(`rejects SET ${assignments} on a partially paid invoice`, () =>
      assert.rejects(updateDocument(invoice, assignments), {code: '23514'}));
  }

  for (const statement of [
    'UPDATE receipts SET unapplied = 1 WHERE voided_at IS NULL',
    "UPDATE allocations SET voided_at = now(), void_kind = 'void', void_date = date WHERE voided_at IS NULL",
  ]) {
    it(`rejects the imbalance of ${statement}`, () =>
      assert.rejects(
        runSql(server, statement),
        /differs from its allocations/,
      ));
  }

  it('rejects a refund that its receipt does not allow for', () =>
    assert.rejects(
      runSql(
        server,
        `INSERT INTO allocations (id, org_id, client_id, kind, receipt_id, date, amount, tds, amount_inr, exchange_gain_inr)
         SELECT gen_random_uuid(), org_id, client_id, 'refund', id, date, 1, 0, 1, 0 FROM receipts`,
      ),
      /differs from its allocations/,
    ));

  it('freezes a column that a later migration adds', () =>
    assert.rejects(
      runSql(
        server,
        "ALTER TABLE documents ADD COLUMN added text; UPDATE documents SET added = 'Changed'",
      ),
      IMMUTABLE,
    ));

  it('rejects a duplicate number', async () => {
    const draft = await createDraft(admin);

    await assert.rejects(
      updateDocument(
        draft,
        "status = 'issued', balance = total, balance_inr = total, number = 'INV/26-27/0001'",
      ),
      {
        constraint: 'documents_number_is_unique',
      },
    );
  });
});
