import _ from 'lodash';
import {lockDocument} from '../documents/reading.js';
import {requireRecord} from '../records.js';

/** Locks the note's own invoice and `otherInvoiceId` in id order, and then the note, to avoid a deadlock. */
export async function lockCreditNote(context, id, otherInvoiceId) {
  const note = await context.store.documents.find(context.orgId, id);
  const originalInvoiceId = requireRecord(note?.originalInvoiceId);
  for (const invoiceId of _.compact([
    originalInvoiceId,
    otherInvoiceId,
  ]).sort()) {
    await lockDocument(context, invoiceId, 'invoice');
  }
  return lockDocument(context, id);
}
