import {applyNoteCancellation} from '@kaambahi/domain/creditNotes/credit';
import {buildCreditNote} from '@kaambahi/domain/creditNotes/issue';
import {reverseAdjustment} from '@kaambahi/domain/documents/balance';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {
  getDocument,
  lockDocument,
  presentDocument,
} from '../documents/reading.js';
import {assertPeriodOpen} from '../gstReturns/periods.js';
import {recordHistory} from '../history.js';
import {assertOwnItems} from '../items.js';
import {takeDocumentNumber} from '../numbering.js';
import {buildRecord} from '../records.js';
import {lockCreditNote} from './locking.js';
import {saveInvoiceWithCredit} from './settlement.js';

export async function issueCreditNote(context, {id: invoiceId, ...fields}) {
  const {store, orgId, today} = context;
  const organisation = await store.organisations.lockShared(orgId);
  // Locked so that two notes cannot both fit the same remainder.
  const invoice = await lockDocument(context, invoiceId, 'invoice');
  const notes = await store.documents.lockCreditNotes(orgId, invoiceId);
  const note = buildRecord(
    context,
    buildCreditNote(fields, {invoice, notes, today}),
  );
  await assertOwnItems(context, note.lines);
  await assertPeriodOpen(context, note.date);
  const number = await takeDocumentNumber(context, organisation, note);

  await store.documents.insert({...note, number});
  await saveInvoiceWithCredit(context, invoice, note.date);
  await recordHistory(context, note.id, 'issued', {number, total: note.total});
  await recordHistory(context, invoiceId, 'credit_note_issued', {
    number,
    amount: note.total,
    reason: note.reason,
  });
  announceChange(context, 'documents', FINANCE_TEAM);
  return getDocument(context, note);
}

export async function cancelCreditNote(context, {id, reason}) {
  const {store, orgId, now, today} = context;
  await store.organisations.lockShared(orgId);
  const current = await lockCreditNote(context, id);
  const adjustments = await store.adjustments.listActiveByCreditNote(orgId, id);
  const note = applyNoteCancellation(current, adjustments);
  await assertPeriodOpen(context, note.date);

  await store.documents.updateState(note);
  for (const adjustment of adjustments) {
    await store.adjustments.saveVoid({
      ...adjustment,
      voidedAt: now,
      voidReason: reason,
    });
  }
  const invoice = await lockDocument(context, note.originalInvoiceId);
  await saveInvoiceWithCredit(
    context,
    adjustments.reduce(reverseAdjustment, invoice),
  );
  for (const recordId of [id, invoice.id]) {
    await recordHistory(context, recordId, 'credit_note_cancelled', {
      number: note.number,
      reason,
    });
  }
  announceChange(context, 'documents', FINANCE_TEAM);
  return presentDocument(note, today);
}
