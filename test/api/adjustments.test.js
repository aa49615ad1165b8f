import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import _ from 'lodash';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError, assertFields} from '../support/apiClient.js';
import {createInvoice, recordPayment} from '../support/billing.js';
import {
  applyCredit,
  cancelCreditNote,
  createUnusedCredit,
  creditAmount,
  creditRemainder,
  fetchDocument,
  refundCredit,
  voidAdjustment,
  writeOffBalance,
} from '../support/creditNotes.js';
import {describeApi} from '../support/suites.js';

describeApi('adjustments', server => {
  let admin;
  let note;
  let invoice;

  beforeEach(async () => {
    admin = await createAdmin(server);
    note = await createUnusedCredit(admin);
    invoice = await createInvoice(admin, {clientId: note.clientId});
  });

  const assertDocument = async (document, expected) =>
    assertFields(await fetchDocument(admin, document), expected);

  it('owes the client the part of a note that was already paid', async () => {
    await recordPayment(admin, invoice, {amount: 1000});

    assertFields(await creditRemainder(admin, invoice), {
      unusedCredit: '1000.00',
    });
  });

  it('lists the notes that have unused credit', async () => {
    await creditRemainder(admin, invoice);

    const {items} = await admin.get('/documents?hasUnusedCredit=true');

    assert.deepEqual(_.map(items, 'id'), [note.id]);
  });

  it('owes nothing once the payment behind the credit is voided', async () => {
    const payment = await recordPayment(admin, invoice);
    const ownNote = await creditAmount(admin, invoice, 500);

    await admin.post(`/payments/${payment.id}/void`, {reason: 'Bounced'});

    await assertDocument(ownNote, {unusedCredit: '0.00'});
    await assertDocument(invoice, {balance: '1770.00'});
  });

  it('sets unused credit against the balance that a cancelled note reopens', async () => {
    const firstNote = await creditAmount(admin, invoice, 1000);
    await recordPayment(admin, invoice, {amount: 1180});
    await creditAmount(admin, invoice, 500);

    await cancelCreditNote(admin, firstNote);

    await assertDocument(invoice, {balance: '590.00'});
  });

  it('lowers unused credit by a refund', async () => {
    await refundCredit(admin, note, 360);

    await assertDocument(note, {unusedCredit: '2000.00'});
  });

  it('rejects a refund above the unused credit, and names it', () =>
    assert.rejects(refundCredit(admin, note, 2360.01), {
      code: 'credit_exceeds_unused',
      detail: /₹2,360\.00/,
    }));

  it('restores unused credit when a refund is voided', async () => {
    await voidAdjustment(admin, await refundCredit(admin, note, 360));

    await assertDocument(note, note);
  });

  it('moves credit to another invoice', async () => {
    await applyCredit(admin, note, invoice, 2000);

    await assertDocument(note, {unusedCredit: '360.00'});
    await assertDocument(invoice, {balance: '360.00', amountPaid: '0.00'});
  });

  it('rejects credit above the balance, and names it', async () => {
    await recordPayment(admin, invoice, {amount: 2000});

    await assert.rejects(applyCredit(admin, note, invoice, 361), {
      code: 'adjustment_exceeds_balance',
      detail: /₹360\.00/,
    });
  });

  it("rejects credit for another client's invoice", async () => {
    await assertFieldError(
      applyCredit(admin, note, await createInvoice(admin), 100),
      'invoiceId',
    );
  });

  it('rejects credit from a cancelled note', async () => {
    await cancelCreditNote(admin, note);

    await assert.rejects(applyCredit(admin, note, invoice, 100), {
      code: 'credit_note_cancelled',
    });
  });

  it('restores both documents when applied credit is voided', async () => {
    await voidAdjustment(admin, await applyCredit(admin, note, invoice, 2000));

    await assertDocument(note, note);
    await assertDocument(invoice, invoice);
  });

  it("rejects voiding a note's credit on its own invoice", async () => {
    await creditRemainder(admin, invoice);
    const {items} = await admin.get(`/adjustments?invoiceId=${invoice.id}`);

    await assert.rejects(voidAdjustment(admin, items[0]), {
      code: 'adjustment_follows_note',
    });
  });

  it('blocks cancelling a refunded note', async () => {
    await refundCredit(admin, note, 1);

    await assert.rejects(cancelCreditNote(admin, note), {
      code: 'credit_note_in_use',
    });
  });

  for (const [name, adjustInvoice] of [
    ['applied credit', () => applyCredit(admin, note, invoice, 1)],
    ['a write-off', () => writeOffBalance(admin, invoice, 1)],
  ]) {
    it(`blocks cancelling an invoice with ${name}`, async () => {
      await adjustInvoice();

      await assert.rejects(admin.post(`/invoices/${invoice.id}/cancel`), {
        code: 'invoice_has_adjustments',
      });
    });
  }

  it('takes a write-off out of receivables without counting it as collected', async () => {
    await writeOffBalance(admin, invoice, 2360);

    assertFields(await admin.get('/receivables'), {
      outstanding: '0.00',
      collectedThisMonth: '2360.00',
    });
  });

  it('requires a reason for a write-off', () =>
    assertFieldError(
      admin.post(`/invoices/${invoice.id}/write-off`, {amount: 1}),
      'reason',
    ));

  it('restores the invoice when a write-off is voided', async () => {
    await voidAdjustment(admin, await writeOffBalance(admin, invoice, 2360));

    await assertDocument(invoice, invoice);
  });

  it('rejects a note that would owe the client a written-off amount', async () => {
    await writeOffBalance(admin, invoice, 2000);

    await assert.rejects(creditRemainder(admin, invoice), {
      code: 'invoice_written_off',
      detail: /₹360\.00/,
    });
  });

  it('forbids a manager to write off', async () => {
    const manager = await addMember(server, admin, 'manager');

    await assert.rejects(writeOffBalance(manager, invoice, 1), {status: 403});
  });

  it('forbids a manager to void a write-off', async () => {
    const manager = await addMember(server, admin, 'manager');
    const writeOff = await writeOffBalance(admin, invoice, 1);

    await assert.rejects(voidAdjustment(manager, writeOff), {status: 403});
  });

  it("hides another organisation's adjustment", async () => {
    const refund = await refundCredit(admin, note, 1);

    await assert.rejects(voidAdjustment(await createAdmin(server), refund), {
      status: 404,
    });
  });
});
