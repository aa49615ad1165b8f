import {assertDateOpen} from '@kaambahi/domain/accounting/closing';
import {
  applyCancellation,
  openBalance,
} from '@kaambahi/domain/documents/balance';
import {copyDocumentFields} from '@kaambahi/domain/documents/draft';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {withdrawEInvoice} from '../eInvoices/cancellation.js';
import {releaseExpenses} from '../expenses/reservations.js';
import {assertPeriodOpen} from '../gstReturns/periods.js';
import {recordHistory} from '../history.js';
import {lockDocumentLedger} from '../ledger/locks.js';
import {listStandingPayments} from '../ledger/reading.js';
import {resolveFailedRun} from '../notifications.js';
import {inheritPaymentLink} from '../paymentLinks/links.js';
import {
  moveRulesToReplacement,
  updateInvoiceRules,
} from '../recurring/following.js';
import {createRevisedDraft} from '../timeBilling/billing.js';
import {releaseBilledTime} from '../timeBilling/reservations.js';
import {freezeContractFigures, lockWithContract} from './contracts.js';
import {freezeDraft, numberDraft} from './freezing.js';
import {presentDocument} from './reading.js';

/** Gives `invoice` the link, waiting reports and unanswered questions of the one that it replaces. */
async function inheritClientRecords(context, invoice) {
  const {store, orgId} = context;
  const replaced = await store.documents.findSummary(orgId, invoice.replacesId);
  // They would show one client another's records.
  if (replaced.clientId !== invoice.clientId) {
    return;
  }
  await inheritPaymentLink(context, invoice, replaced);
  await store.questions.moveUnanswered(orgId, replaced.id, invoice.id);
  announceChange(context, 'comments', FINANCE_TEAM);
}

export async function issueInvoice(
  context,
  {id, updateRecurring, checkContract, ...expectations},
) {
  const frozen = await freezeDraft(context, {
    id,
    type: 'invoice',
    ...expectations,
  });
  await updateInvoiceRules(context, frozen.draft, updateRecurring);
  const invoice = await freezeContractFigures(
    context,
    openBalance({
      ...(await numberDraft(context, frozen)),
      sendStatus: 'not_sent',
    }),
    {checkContract},
  );
  await context.store.documents.updateDraft(invoice);
  await recordHistory(context, id, 'issued', {
    number: invoice.number,
    total: invoice.total,
  });
  await resolveFailedRun(context, invoice);
  if (invoice.replacesId) {
    await inheritClientRecords(context, invoice);
  }
  announceChange(context, 'documents', FINANCE_TEAM);
  return presentDocument(invoice, context.today);
}

export async function cancelInvoice(context, {id, reason, isIrnCancelled}) {
  const {store, orgId} = context;
  const organisation = await lockDocumentLedger(context, id, 'invoice');
  const current = await withdrawEInvoice(
    context,
    await lockWithContract(context, id),
    {isIrnCancelled},
  );
  assertDateOpen(organisation, current.date);
  const payments = await listStandingPayments(context, id);
  const creditNotes = await store.documents.lockCreditNotes(orgId, id);
  const invoice = applyCancellation(current, {
    // Not amountPaid, which an imported invoice can bring without a payment to void.
    hasPayments: payments.length > 0,
    hasCreditNotes: creditNotes.length > 0,
  });
  // An imported invoice is in no return.
  if (!invoice.isImported) {
    await assertPeriodOpen(context, invoice.date);
  }
  await store.documents.updateState(invoice);
  await releaseBilledTime(context, id);
  await releaseExpenses(context, invoice);
  await recordHistory(context, id, 'cancelled', {reason});
  announceChange(context, 'documents', FINANCE_TEAM);
  return presentDocument(invoice, context.today);
}

/** Cancels the invoice and returns a draft copy of the same date, which replaces it for its quote and rules. */
export async function reviseInvoice(context, {invoiceId, id, ...fields}) {
  const invoice = await cancelInvoice(context, {...fields, id: invoiceId});
  const draft = await createRevisedDraft(context, invoice, {
    ...copyDocumentFields(invoice, invoice.date),
    id,
    exchangeRate: invoice.exchangeRate,
    replacesId: invoice.id,
    replacedNumber: invoice.number,
    recurringId: invoice.recurringId,
    sourceQuoteId: invoice.sourceQuoteId,
    sourceQuoteNumber: invoice.sourceQuoteNumber,
    stageIndex: invoice.stageIndex,
    stage: invoice.stage,
  });
  await moveRulesToReplacement(context, draft);
  return draft;
}
