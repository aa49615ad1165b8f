import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {createAdmin} from '../support/accounts.js';
import {createInvoice} from '../support/billing.js';
import {
  applyCredit,
  createUnusedCredit,
  creditAmount,
  creditRemainder,
  refundCredit,
  voidAdjustment,
} from '../support/creditNotes.js';
import {runSql} from '../support/database.js';
import {countOutcomes} from '../support/outcomes.js';
import {describePostgres} from '../support/suites.js';

describePostgres('credit notes in the database', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  it('numbers concurrent notes without a gap, although some are rejected', async () => {
    const invoices = await Promise.all(_.times(9, () => createInvoice(admin)));

    const results = await Promise.allSettled(
      [...invoices, ...invoices].map(invoice =>
        creditRemainder(admin, invoice),
      ),
    );

    assert.deepEqual(
      _.compact(_.map(results, 'value.number')).sort(),
      _.times(9, index => `CN/26-27/000${index + 1}`),
    );
  });

  it('accepts only the concurrent notes that fit one invoice', async () => {
    const invoice = await createInvoice(admin);

    assert.deepEqual(
      await countOutcomes(_.times(10, () => creditAmount(admin, invoice, 600))),
      {ok: 3, credit_exceeds_rate: 7},
    );
  });

  it('accepts one of a note and a cancellation', async () => {
    const invoice = await createInvoice(admin);

    const {ok} = await countOutcomes([
      creditRemainder(admin, invoice),
      admin.post(`/invoices/${invoice.id}/cancel`),
    ]);

    assert.equal(ok, 1);
  });

  it('spends credit once when it is refunded and applied at the same time', async () => {
    const note = await createUnusedCredit(admin);
    const invoices = await Promise.all(
      _.times(4, () => createInvoice(admin, {clientId: note.clientId})),
    );

    const outcomes = await countOutcomes(
      invoices.flatMap(invoice => [
        applyCredit(admin, note, invoice, 2360),
        refundCredit(admin, note, 2360),
      ]),
    );

    assert.deepEqual(outcomes, {ok: 1, credit_exceeds_unused: 7});
  });

  it("does not deadlock when two notes are applied to each other's invoice", async () => {
    const first = await createUnusedCredit(admin);
    const second = await createUnusedCredit(admin, {clientId: first.clientId});

    const outcomes = await countOutcomes(
      _.times(5).flatMap(() => [
        applyCredit(admin, first, {id: second.originalInvoiceId}, 1),
        applyCredit(admin, second, {id: first.originalInvoiceId}, 1),
      ]),
    );

    assert.deepEqual(outcomes, {adjustment_exceeds_balance: 10});
  });

  it('voids an adjustment once', async () => {
    const refund = await refundCredit(
      admin,
      await createUnusedCredit(admin),
      1,
    );

    assert.deepEqual(
      await countOutcomes(_.times(5, () => voidAdjustment(admin, refund))),
      {ok: 1, adjustment_already_voided: 4},
    );
  });

  it("rejects a change to a note's reason", async () => {
    const {id} = await createUnusedCredit(admin);

    await assert.rejects(
      runSql(server, "UPDATE documents SET reason = 'Other' WHERE id = $1", [
        id,
      ]),
      /immutable/,
    );
  });

  it('rejects deleting an adjustment', async () => {
    const {id} = await refundCredit(admin, await createUnusedCredit(admin), 1);

    await assert.rejects(
      runSql(server, 'DELETE FROM allocations WHERE id = $1', [id]),
      /immutable/,
    );
  });
});
