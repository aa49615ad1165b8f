import {assertDateOpen} from '@kaambahi/domain/accounting/closing';
import {
  assertVoidable,
  deductCredit,
  restoreCredit,
} from '@kaambahi/domain/creditNotes/credit';
import {assertWithinBalance} from '@kaambahi/domain/documents/balance';
import {
  ADJUSTMENT_KINDS,
  assertDatedSince,
  getSettledAmount,
} from '@kaambahi/domain/ledger/allocations';
import {
  assertSameCurrency,
  valueCredit,
  valueRefund,
  valueSettlement,
} from '@kaambahi/domain/ledger/exchange';
import {restoreToReceipt} from '@kaambahi/domain/ledger/receipts';
import {assertTdsWithinTaxable} from '@kaambahi/domain/ledger/tds';
import {ZERO} from '@kaambahi/domain/money';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {isAdmin} from '@kaambahi/domain/roles';
import {lockDocument} from '../documents/reading.js';
import {
  lockDocumentLedger,
  lockInvoice,
  lockInvoices,
  lockLedger,
} from './locks.js';
import {
  buildAllocationRecord,
  postAllocation,
  postOwnCredits,
  postVoid,
  publishLedgerChange,
  recordAllocationHistory,
} from './posting.js';
import {
  getAdjustment,
  presentAdjustment,
  requireAllocation,
} from './reading.js';

/** Builds an adjustment of `documents`, which must not be dated before any of them. */
function buildAdjustment(context, fields, {organisation, documents}) {
  const date = fields.date ?? context.today;
  assertDateOpen(organisation, date);
  documents.forEach(document =>
    assertDatedSince(document, date, context.today),
  );
  return buildAllocationRecord(context, {
    ...fields,
    date,
    clientId: documents[0].clientId,
  });
}

async function publishAdjustment(context, {id}, event) {
  const adjustment = await requireAllocation(context, id, ADJUSTMENT_KINDS);
  await recordAllocationHistory(context, adjustment, event);
  publishLedgerChange(context);
  return presentAdjustment(adjustment);
}

export async function applyCredit(context, fields) {
  const organisation = await lockDocumentLedger(
    context,
    fields.creditNoteId,
    'credit_note',
  );
  const invoice = await lockDocument(context, fields.invoiceId, 'invoice');
  const note = await lockDocument(context, fields.creditNoteId);
  assertSameCurrency(note, invoice);
  if (invoice.clientId !== note.clientId) {
    throw new Refusal('credit_for_other_client', {clientName: note.clientName});
  }
  await context.store.documents.updateBalance(
    deductCredit(note, fields.amount),
  );
  assertWithinBalance(invoice, fields.amount);
  const values = valueSettlement(invoice, {
    amount: fields.amount,
    amountInr: valueCredit(note, fields.amount),
  });
  const credit = buildAdjustment(
    context,
    {...fields, ...values, kind: 'credit'},
    {organisation, documents: [note, invoice]},
  );
  await postAllocation(context, invoice, credit);
  return publishAdjustment(context, credit, 'recorded');
}

export async function refundCredit(context, {paidInr, ...fields}) {
  const {store} = context;
  const organisation = await lockDocumentLedger(
    context,
    fields.creditNoteId,
    'credit_note',
  );
  const note = await lockDocument(context, fields.creditNoteId);
  await store.documents.updateBalance(deductCredit(note, fields.amount));
  const values = valueRefund(note, {
    amountInr: valueCredit(note, fields.amount),
    paidInr,
  });
  const refund = buildAdjustment(
    context,
    {...fields, ...values, kind: 'refund'},
    {organisation, documents: [note]},
  );
  await store.allocations.insertMany([refund]);
  return publishAdjustment(context, refund, 'recorded');
}

/** Lowers an invoice's balance with no money or credit behind it. */
async function adjustInvoice(context, fields) {
  const organisation = await lockDocumentLedger(
    context,
    fields.invoiceId,
    'invoice',
  );
  const invoice = await lockInvoice(context, fields.invoiceId);
  assertWithinBalance(invoice, getSettledAmount(fields));
  assertTdsWithinTaxable(invoice, fields.tds, 'amount');
  const adjustment = buildAdjustment(
    context,
    {...fields, ...valueSettlement(invoice, fields)},
    {organisation, documents: [invoice]},
  );
  await postAllocation(context, invoice, adjustment);
  return publishAdjustment(context, adjustment, 'recorded');
}

export const writeOffBalance = (context, fields) =>
  adjustInvoice(context, {...fields, kind: 'write_off', tds: ZERO});

export const recordTds = (context, fields) =>
  adjustInvoice(context, {
    ...fields,
    kind: 'tds',
    amount: ZERO,
    tds: fields.amount,
  });

async function restoreSource(context, adjustment) {
  const {store, orgId} = context;
  const {creditNoteId, receiptId} = adjustment;
  if (creditNoteId) {
    const note = await lockDocument(context, creditNoteId);
    await store.documents.updateBalance(restoreCredit(note, adjustment));
  } else if (receiptId) {
    const receipt = await store.receipts.find(orgId, receiptId);
    await store.receipts.updateState(restoreToReceipt(receipt, adjustment));
  }
}

export async function voidAdjustment(context, {id, reason}) {
  await lockLedger(context, (await getAdjustment(context, {id})).clientId);
  const adjustment = await requireAllocation(context, id, ADJUSTMENT_KINDS);
  if (adjustment.kind === 'write_off' && !isAdmin(context.member)) {
    throw new Refusal('forbidden');
  }
  assertVoidable(adjustment);

  const affected = [adjustment, {invoiceId: adjustment.originalInvoiceId}];
  await lockInvoices(context, affected);
  await postVoid(context, adjustment, {voidKind: 'void', voidReason: reason});
  await restoreSource(context, adjustment);
  await postOwnCredits(context, affected);
  return publishAdjustment(context, adjustment, 'voided');
}
