import {assertPaymentsFit} from '@kaambahi/domain/payments/receipts';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {
  announcePaymentChange,
  buildPayment,
  savePayment,
  savePaymentVoid,
} from './payments.js';
import {createId, requireRecord} from './records.js';

/** Locks in id order, so that overlapping receipts cannot deadlock. A missing invoice maps to null. */
async function lockInvoicesOf({store, orgId}, payments) {
  const invoicesById = new Map();
  for (const id of _.map(payments, 'invoiceId').sort()) {
    invoicesById.set(id, await store.documents.lock(orgId, id));
  }
  return invoicesById;
}

/** The first payment takes the receipt's id, so its primary key rejects a second copy. */
const buildPayments = (context, receiptId, {allocations, ...transfer}) =>
  allocations.map((allocation, index) =>
    buildPayment(context, {
      ..._.pick(transfer, ['clientId', 'date', 'method', 'reference']),
      ..._.pick(allocation, ['invoiceId', 'amount', 'tds']),
      id: index === 0 ? receiptId : createId(),
      receiptId,
    }),
  );

/** Records a payment for each allocation, or none. Returns `{id, items}`. Needs a transaction. */
export async function recordReceipt(context, {id = createId(), ...fields}) {
  const {store, orgId, today} = context;
  const payments = buildPayments(context, id, fields);
  const invoicesById = await lockInvoicesOf(context, payments);
  if (await store.payments.find(orgId, id)) {
    throw new Refusal('duplicate_record');
  }
  assertPaymentsFit(payments, invoicesById, today);

  const items = [];
  for (const payment of payments) {
    const invoice = invoicesById.get(payment.invoiceId);
    items.push(await savePayment(context, invoice, payment));
  }
  announcePaymentChange(context);
  return {id, items};
}

export async function getReceipt({store, orgId}, {id}) {
  const items = await store.payments.list(orgId, {receiptId: id});
  requireRecord(items[0]);
  return {id, items};
}

/** Voids those of the receipt's payments that still stand. */
export async function voidReceipt(context, {id, reason}) {
  const receipt = await getReceipt(context, {id});
  const invoicesById = await lockInvoicesOf(context, receipt.items);
  // Read again, because a payment may have been voided before the locks were granted.
  const lockedReceipt = await getReceipt(context, {id});
  const payments = _.reject(lockedReceipt.items, 'voidedAt');
  if (payments.length === 0) {
    throw new Refusal('payment_already_voided');
  }

  for (const payment of payments) {
    const invoice = invoicesById.get(payment.invoiceId);
    await savePaymentVoid(context, invoice, payment, reason);
  }
  announcePaymentChange(context);
  return getReceipt(context, {id});
}
