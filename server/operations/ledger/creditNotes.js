import {assertDateOpen} from '@kaambahi/domain/accounting/closing';
import {applyNoteCancellation} from '@kaambahi/domain/creditNotes/credit';
import {buildCreditNote} from '@kaambahi/domain/creditNotes/issue';
import {isStanding} from '@kaambahi/domain/ledger/allocations';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {
  getDocument,
  lockDocument,
  presentDocument,
} from '../documents/reading.js';
import {withdrawEInvoice} from '../eInvoices/cancellation.js';
import {prepareEInvoice} from '../eInvoices/issuing.js';
import {assertPeriodOpen} from '../gstReturns/periods.js';
import {recordHistory} from '../history.js';
import {assertOwnItems} from '../items.js';
import {takeDocumentNumber} from '../numbering.js';
import {buildRecord} from '../records.js';
import {lockDocumentLedger, lockInvoice} from './locks.js';
import {postOwnCredit, postVoid} from './posting.js';

export async function issueCreditNote(context, {invoiceId, ...fields}) {
  const {store, orgId, today} = context;
  const organisation = await lockDocumentLedger(context, invoiceId, 'invoice');
  // Locked so that two notes cannot both fit the same remainder.
  const invoice = await lockDocument(context, invoiceId, 'invoice');
  const notes = await store.documents.lockCreditNotes(orgId, invoiceId);
  const note = await prepareEInvoice(
    context,
    buildRecord(context, buildCreditNote(fields, {invoice, notes, today})),
    organisation,
  );
  await assertOwnItems(context, note.lines);
  assertDateOpen(organisation, note.date);
  await assertPeriodOpen(context, note.date);
  const number = await takeDocumentNumber(context, organisation, note);

  await store.documents.insert({...note, number});
  await postOwnCredit(context, invoiceId, note.date);
  await recordHistory(context, note.id, 'issued', {number, total: note.total});
  await recordHistory(context, invoiceId, 'credit_note_issued', {
    number,
    amount: note.total,
    reason: note.reason,
  });
  announceChange(context, 'documents', FINANCE_TEAM);
  return getDocument(context, note);
}

export async function cancelCreditNote(context, {id, reason, isIrnCancelled}) {
  const {store, orgId, today} = context;
  const organisation = await lockDocumentLedger(context, id, 'credit_note');
  const {originalInvoiceId, date} = await store.documents.findSummary(
    orgId,
    id,
  );
  assertDateOpen(organisation, date);
  await lockInvoice(context, originalInvoiceId);
  const credits = _.filter(
    await store.allocations.list(orgId, {creditNoteId: id}),
    isStanding,
  );
  const current = await withdrawEInvoice(
    context,
    await lockDocument(context, id),
    {isIrnCancelled},
  );
  const note = applyNoteCancellation(current, credits);
  await assertPeriodOpen(context, note.date);

  await store.documents.updateState(note);
  for (const credit of credits) {
    await postVoid(context, credit, {voidKind: 'source', voidReason: reason});
  }
  await postOwnCredit(context, originalInvoiceId);
  for (const recordId of [id, originalInvoiceId]) {
    await recordHistory(context, recordId, 'credit_note_cancelled', {
      number: note.number,
      reason,
    });
  }
  announceChange(context, 'documents', FINANCE_TEAM);
  return presentDocument(note, today);
}
