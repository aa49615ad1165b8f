import {
  assertDatedSince,
  assertVoidable,
  deductCredit,
  restoreCredit,
} from '@kaambahi/domain/creditNotes/credit';
import {
  applyAdjustment,
  reverseAdjustment,
} from '@kaambahi/domain/documents/balance';
import {adjustmentListing} from '@kaambahi/domain/listings/adjustments';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {isAdmin} from '@kaambahi/domain/roles';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {lockDocument} from '../documents/reading.js';
import {recordHistory} from '../history.js';
import {fetchPage} from '../paging.js';
import {requireRecord} from '../records.js';
import {lockCreditNote} from './locking.js';
import {insertAdjustment, saveInvoiceWithCredit} from './settlement.js';

export const listAdjustments = ({store, orgId}, query) =>
  fetchPage(adjustmentListing, query, filter =>
    store.adjustments.list(orgId, filter),
  );

const getAdjustment = async ({store, orgId}, id) =>
  requireRecord(await store.adjustments.find(orgId, id));

/** `event` is `recorded` or `voided`. */
async function recordAdjustmentHistory(context, adjustment, event) {
  const {kind, invoiceId, creditNoteId, voidReason, reason} = adjustment;
  for (const recordId of _.compact([invoiceId, creditNoteId])) {
    await recordHistory(context, recordId, `${kind}_${event}`, {
      ..._.pick(adjustment, ['amount', 'invoiceNumber', 'creditNoteNumber']),
      reason: voidReason ?? reason,
    });
  }
}

async function recordAdjustment(context, fields, documents) {
  const date = fields.date ?? context.today;
  documents.forEach(document =>
    assertDatedSince(document, date, context.today),
  );
  const {id} = await insertAdjustment(context, {
    ...fields,
    date,
    clientId: documents[0].clientId,
  });
  for (const document of documents) {
    await context.store.documents.updateState(document);
  }
  const adjustment = await getAdjustment(context, id);
  await recordAdjustmentHistory(context, adjustment, 'recorded');
  return adjustment;
}

export async function applyCredit(context, {id: creditNoteId, ...fields}) {
  const note = await lockCreditNote(context, creditNoteId, fields.invoiceId);
  const invoice = await lockDocument(context, fields.invoiceId);
  if (invoice.clientId !== note.clientId) {
    throw new Refusal('credit_for_other_client', {clientName: note.clientName});
  }
  const credit = {...fields, kind: 'credit', creditNoteId};
  return recordAdjustment(context, credit, [
    deductCredit(note, credit.amount),
    applyAdjustment(invoice, credit),
  ]);
}

export async function refundCredit(context, {id: creditNoteId, ...fields}) {
  const note = await lockCreditNote(context, creditNoteId);
  const refund = {...fields, kind: 'refund', creditNoteId};
  return recordAdjustment(context, refund, [deductCredit(note, refund.amount)]);
}

export async function writeOffBalance(context, {id: invoiceId, ...fields}) {
  const invoice = await lockDocument(context, invoiceId, 'invoice');
  const writeOff = {...fields, kind: 'write_off', invoiceId};
  return recordAdjustment(context, writeOff, [
    applyAdjustment(invoice, writeOff),
  ]);
}

/** An adjustment is guarded by the locks of its documents, so it is read again under them. */
async function lockAdjustment(context, id) {
  const {creditNoteId, invoiceId} = await getAdjustment(context, id);
  await (creditNoteId
    ? lockCreditNote(context, creditNoteId, invoiceId)
    : lockDocument(context, invoiceId));
  return getAdjustment(context, id);
}

export async function voidAdjustment(context, {id, reason}) {
  const {store, member, now} = context;
  const current = await lockAdjustment(context, id);
  if (current.kind === 'write_off' && !isAdmin(member)) {
    throw new Refusal('forbidden');
  }
  assertVoidable(current);
  const adjustment = {...current, voidedAt: now, voidReason: reason};
  await store.adjustments.saveVoid(adjustment);

  if (adjustment.creditNoteId) {
    const note = await lockDocument(context, adjustment.creditNoteId);
    await store.documents.updateState(restoreCredit(note, adjustment.amount));
    await saveInvoiceWithCredit(
      context,
      await lockDocument(context, note.originalInvoiceId),
    );
  }
  if (adjustment.invoiceId) {
    const invoice = await lockDocument(context, adjustment.invoiceId);
    await saveInvoiceWithCredit(
      context,
      reverseAdjustment(invoice, adjustment),
    );
  }
  await recordAdjustmentHistory(context, adjustment, 'voided');
  announceChange(context, 'documents', FINANCE_TEAM);
  return adjustment;
}
