import {deductCredit} from '@kaambahi/domain/creditNotes/credit';
import {applyAdjustment} from '@kaambahi/domain/documents/balance';
import {isPositive, minMoney} from '@kaambahi/domain/money';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {buildRecord} from '../records.js';

const ADJUSTMENT_DEFAULTS = {
  invoiceId: null,
  creditNoteId: null,
  method: null,
  reference: null,
  reason: null,
  voidedAt: null,
  voidReason: null,
};

export async function insertAdjustment(context, fields) {
  const adjustment = buildRecord(context, {...ADJUSTMENT_DEFAULTS, ...fields});
  await context.store.adjustments.insert(adjustment);
  announceChange(context, 'documents', FINANCE_TEAM);
  return adjustment;
}

/**
 * Saves a locked invoice, after setting the unused credit of its own notes
 * against its balance: a client is never owed money for an invoice that is unpaid.
 */
export async function saveInvoiceWithCredit(
  context,
  lockedInvoice,
  date = context.today,
) {
  const {store, orgId} = context;
  let invoice = lockedInvoice;
  for (const note of await store.documents.lockCreditNotes(orgId, invoice.id)) {
    const amount = minMoney(note.unusedCredit, invoice.balance);
    if (isPositive(amount)) {
      const adjustment = await insertAdjustment(context, {
        kind: 'credit',
        clientId: invoice.clientId,
        invoiceId: invoice.id,
        creditNoteId: note.id,
        amount,
        date,
      });
      await store.documents.updateState(deductCredit(note, amount));
      invoice = applyAdjustment(invoice, adjustment);
    }
  }
  await store.documents.updateState(invoice);
}
