import {assertDateOpen} from '@kaambahi/domain/accounting/closing';
import {assertWithinBalance} from '@kaambahi/domain/documents/balance';
import {getFirstOpenDate} from '@kaambahi/domain/gst/periods';
import {assertDatedSince} from '@kaambahi/domain/ledger/allocations';
import {
  assertSameCurrency,
  valueRefund,
  valueSettlement,
  valueUnapplied,
} from '@kaambahi/domain/ledger/exchange';
import {
  getEarliestUseDate,
  planAccountUses,
  planApplication,
  planRefund,
} from '@kaambahi/domain/ledger/onAccount';
import {assertPaymentFits} from '@kaambahi/domain/ledger/payments';
import {deductFromReceipt} from '@kaambahi/domain/ledger/receipts';
import {assertTdsWithinTaxable} from '@kaambahi/domain/ledger/tds';
import {isPositive, ZERO} from '@kaambahi/domain/money';
import {assertPayable} from '@kaambahi/domain/paymentLinks';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {getDocument} from '../documents/reading.js';
import {loadPeriodLocks} from '../gstReturns/periods.js';
import {applyCredit} from './adjustments.js';
import {lockDocumentLedger, lockInvoice, lockLedgerRecord} from './locks.js';
import {
  buildAllocationRecord,
  postAllocation,
  publishLedgerChange,
  recordAllocationHistory,
} from './posting.js';
import {getAdjustment, getPayment, getReceipt} from './reading.js';
import {takeVoucherNumber} from './vouchers.js';

const listUses = ({items, refunds}) => [...items, ...refunds];

const getReturnDate = (receipt, date, locks) =>
  getFirstOpenDate(getEarliestUseDate(receipt, listUses(receipt), date), locks);

/** Settles an invoice from a receipt's unapplied money. `amount` includes an advance's TDS. */
export async function applyReceipt(context, {receiptId, ...fields}) {
  const receipt = await lockLedgerRecord(context, getReceipt, receiptId);
  const invoice = await lockInvoice(context, fields.invoiceId);
  assertSameCurrency(receipt, invoice);
  if (invoice.clientId !== receipt.clientId) {
    throw new Refusal('invoice_of_other_client');
  }
  const plan = planApplication(receipt, listUses(receipt), fields);
  const locks = await loadPeriodLocks(context);
  // Applying money changes no client's balance, but new TDS counts on the receipt's date.
  if (isPositive(fields.tds)) {
    assertDateOpen(locks, receipt.date, 'receipt_month_closed');
  }
  const payment = buildAllocationRecord(context, {
    ...fields,
    ..._.pick(receipt, ['clientId', 'date', 'method', 'reference']),
    ...plan,
    ...valueSettlement(invoice, {
      amount: plan.amount,
      amountInr: valueUnapplied(receipt, plan.amount),
    }),
    kind: 'payment',
    receiptId,
    returnDate: getReturnDate(receipt, invoice.date, locks),
  });
  assertWithinBalance(invoice, fields.amount);
  assertTdsWithinTaxable(invoice, payment.advanceUse?.tds ?? ZERO, 'amount');
  assertPaymentFits(invoice, payment);

  await context.store.receipts.updateState(deductFromReceipt(receipt, payment));
  await postAllocation(context, invoice, payment);
  await recordAllocationHistory(context, payment, 'applied');
  publishLedgerChange(context);
  return getPayment(context, payment);
}

const takeRefundNumber = async (context, date) =>
  takeVoucherNumber(
    context,
    await context.store.organisations.find(context.orgId),
    {type: 'refund_voucher', date},
  );

export async function refundReceipt(context, {receiptId, paidInr, ...fields}) {
  const {store, today} = context;
  const receipt = await lockLedgerRecord(context, getReceipt, receiptId);
  const plan = planRefund(receipt, listUses(receipt), fields.amount);
  const date = fields.date ?? today;
  assertDatedSince(receipt, date, today);
  const locks = await loadPeriodLocks(context);
  assertDateOpen(locks, date);
  const refund = buildAllocationRecord(context, {
    ...fields,
    ...plan,
    ...valueRefund(receipt, {
      amountInr: valueUnapplied(receipt, plan.amount),
      paidInr,
    }),
    kind: 'refund',
    clientId: receipt.clientId,
    receiptId,
    date,
    returnDate: getReturnDate(receipt, date, locks),
    voucherNumber: plan.advanceUse && (await takeRefundNumber(context, date)),
  });

  await store.receipts.updateState(deductFromReceipt(receipt, refund));
  await store.allocations.insertMany([refund]);
  await recordAllocationHistory(context, refund, 'recorded');
  publishLedgerChange(context);
  return getAdjustment(context, refund);
}

/** Settles as much of an invoice as the client's credit, and then their money, covers. Oldest go first. */
export async function applyAccountCredit(context, {id: invoiceId}) {
  const {store, orgId, today} = context;
  await lockDocumentLedger(context, invoiceId, 'invoice');
  const invoice = await store.documents.findSummary(orgId, invoiceId);
  assertPayable(invoice);
  const {clientId} = invoice;
  const notes = await store.documents.list(
    orgId,
    {clientId, hasUnusedCredit: true},
    today,
  );
  const receipts = await store.receipts.list(orgId, {
    clientId,
    unapplied: true,
  });
  const uses = planAccountUses(invoice, {notes, receipts});
  if (uses.length === 0) {
    throw new Refusal('nothing_to_apply');
  }

  for (const use of uses) {
    const applySource = use.creditNoteId ? applyCredit : applyReceipt;
    await applySource(context, {...use, invoiceId, tds: ZERO});
  }
  return getDocument(context, {id: invoiceId});
}
