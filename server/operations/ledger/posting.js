import {isDateClosed} from '@kaambahi/domain/accounting/closing';
import {deductCredit} from '@kaambahi/domain/creditNotes/credit';
import {
  addAllocation,
  removeAllocation,
} from '@kaambahi/domain/documents/balance';
import {isDateLocked} from '@kaambahi/domain/gst/periods';
import {completeAllocation} from '@kaambahi/domain/ledger/allocations';
import {valueCredit, valueSettlement} from '@kaambahi/domain/ledger/exchange';
import {
  isPositive,
  minMoney,
  subtractMoney,
  ZERO,
} from '@kaambahi/domain/money';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {loadPeriodLocks} from '../gstReturns/periods.js';
import {recordHistory} from '../history.js';
import {buildRecord} from '../records.js';
import {lockInvoice} from './locks.js';

// Every function here needs the ledger's lock.

export function publishLedgerChange(context) {
  for (const resource of ['payments', 'documents']) {
    announceChange(context, resource, FINANCE_TEAM);
  }
}

export const buildAllocationRecord = (context, fields) =>
  buildRecord(context, completeAllocation(fields));

/** Stores `allocation` and the balance that it leaves on the locked `invoice`. Returns that invoice. */
export async function postAllocation({store}, invoice, allocation) {
  const settledInvoice = addAllocation(invoice, allocation);
  await store.allocations.insertMany([allocation]);
  await store.documents.updateBalance(settledInvoice);
  return settledInvoice;
}

/** Sets the unused credit of an invoice's own notes against it: a client is never owed money for an unpaid invoice. */
export async function postOwnCredit(context, invoiceId, date = context.today) {
  const {store, orgId} = context;
  let invoice = await lockInvoice(context, invoiceId);
  for (const note of await store.documents.lockCreditNotes(orgId, invoiceId)) {
    const amount = minMoney(note.unusedCredit, invoice.balance);
    if (isPositive(amount)) {
      const credit = buildAllocationRecord(context, {
        kind: 'credit',
        clientId: invoice.clientId,
        invoiceId,
        creditNoteId: note.id,
        amount,
        date,
        ...valueSettlement(invoice, {
          amount,
          amountInr: valueCredit(note, amount),
        }),
      });
      await store.documents.updateBalance(deductCredit(note, amount));
      invoice = await postAllocation(context, invoice, credit);
    }
  }
}

/** As `postOwnCredit`, for each invoice that the voided `allocations` have reopened. */
export async function postOwnCredits(context, allocations) {
  for (const invoiceId of _.uniq(_.compact(_.map(allocations, 'invoiceId')))) {
    await postOwnCredit(context, invoiceId);
  }
}

/**
 * Voids `allocation`, gives its amount back to its invoice, and returns it. The caller restores
 * its source and calls `postOwnCredits`.
 * The void takes effect on the allocation's own date, unless that would change a filed return or a closed month.
 */
export async function postVoid(context, allocation, fields) {
  const {store, now, today} = context;
  const {date, returnDate, invoiceId, advanceUse} = allocation;
  const locks = await loadPeriodLocks(context);
  const isUseLocked = advanceUse
    ? isDateLocked(returnDate, locks)
    : returnDate && isDateClosed(locks, returnDate);
  const voided = {
    ...allocation,
    voidedAt: now,
    voidDate: isUseLocked || isDateClosed(locks, date) ? today : date,
    voidReturnDate: isUseLocked ? today : returnDate,
    ...fields,
  };
  await store.allocations.saveVoid(voided);
  if (invoiceId) {
    const invoice = await lockInvoice(context, invoiceId);
    await store.documents.updateBalance(removeAllocation(invoice, allocation));
  }
  return voided;
}

/** Adds `event`, such as `recorded` or `voided`, to the history of the allocation's documents, or else its receipt's. */
export async function recordAllocationHistory(context, allocation, event) {
  const {kind, invoiceId, creditNoteId, receiptId, amount, tds} = allocation;
  const details = _.pickBy({
    ..._.pick(allocation, ['method', 'invoiceNumber', 'creditNoteNumber']),
    amount: kind === 'tds' ? tds : amount,
    tds: kind === 'payment' && isPositive(tds) && tds,
    reason: allocation.voidReason ?? allocation.reason,
  });
  const documentIds = _.compact([invoiceId, creditNoteId]);
  for (const recordId of documentIds.length > 0 ? documentIds : [receiptId]) {
    await recordHistory(context, recordId, `${kind}_${event}`, details);
  }
}

/** Stores what imported `invoices` had been paid in other software. Their balances already allow for it. */
export const postOpeningPayments = (context, invoices) =>
  context.store.allocations.insertMany(
    invoices
      .filter(({amountPaid}) => isPositive(amountPaid))
      .map(invoice =>
        buildAllocationRecord(context, {
          kind: 'opening',
          ..._.pick(invoice, ['clientId', 'date', 'currency']),
          invoiceId: invoice.id,
          amount: invoice.amountPaid,
          amountInr: subtractMoney(invoice.totalInr, invoice.balanceInr),
          exchangeGainInr: ZERO,
        }),
      ),
  );
