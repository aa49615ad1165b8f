import {assertDateOpen} from '@kaambahi/domain/accounting/closing';
import {assertNotOpeningMoney} from '@kaambahi/domain/ledger/openingMoney';
import {
  assertSameCurrency,
  resolveReceivedInr,
  valueSettlement,
} from '@kaambahi/domain/ledger/exchange';
import {
  assertAllocationsFit,
  assertNotFutureDated,
} from '@kaambahi/domain/ledger/payments';
import {
  assertTransferExplained,
  completeReceipt,
  isForSingleInvoice,
  valueTransfer,
} from '@kaambahi/domain/ledger/receipts';
import {sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';
import {matchBankLine} from '../bankLines/status.js';
import {recordHistory} from '../history.js';
import {settleMatchingReports} from '../paymentLinks/reports.js';
import {buildRecord, createId, requireRecord} from '../records.js';
import {lockInvoices, lockLedger} from './locks.js';
import {
  buildAllocationRecord,
  postAllocation,
  postOwnCredits,
  publishLedgerChange,
  recordAllocationHistory,
} from './posting.js';
import {getReceipt} from './reading.js';
import {assertTransferUnrecorded} from './references.js';
import {postReceiptVoid} from './voids.js';
import {issueReceiptVoucher} from './vouchers.js';

const CORRECTION = {reason: 'Corrected', isReplaced: true};

const RECEIPT_FIELDS = [
  'id',
  'clientId',
  'date',
  'method',
  'reference',
  'currency',
  'amount',
  'receivedInr',
  'chargesInr',
  'certificateNumber',
  'allocations',
  'isWhole',
  'bankLineId',
  'bankReference',
  'replacesId',
];

/** The first payment takes the receipt's id, so the id that a form made names both. */
const buildPayments = (context, receipt, {allocations, link}, invoicesById) =>
  allocations.map((allocation, index) =>
    buildAllocationRecord(context, {
      ..._.pick(receipt, ['clientId', 'date', 'method', 'reference']),
      ..._.pick(allocation, ['invoiceId', 'amount', 'tds']),
      ...valueSettlement(invoicesById[allocation.invoiceId], allocation),
      id: index === 0 ? receipt.id : createId(),
      kind: 'payment',
      receiptId: receipt.id,
      gatewayLinkId: link?.invoiceId === allocation.invoiceId ? link.id : null,
    }),
  );

/**
 * The one way in which money enters the ledger. The caller holds the ledger's lock, and has
 * checked the transfer's reference and its allocations. Returns `{receipt, payments}`.
 */
export async function postTransfer(
  context,
  fields,
  {organisation, currency, invoicesById},
) {
  const transfer = valueTransfer(fields, currency);
  assertNotFutureDated(transfer, context.today);
  assertDateOpen(organisation, transfer.date);
  assertTransferExplained(transfer);
  const receipt = buildRecord(
    context,
    completeReceipt({
      ..._.pick(transfer, RECEIPT_FIELDS),
      ...(transfer.onAccount?.kind === 'advance' &&
        (await issueReceiptVoucher(context, organisation, transfer))),
    }),
  );
  await context.store.receipts.insert(receipt);
  if (transfer.onAccount) {
    await recordHistory(
      context,
      receipt.id,
      `${transfer.onAccount.kind}_recorded`,
      {amount: receipt.unapplied},
    );
  }

  const payments = buildPayments(context, receipt, transfer, invoicesById);
  for (const payment of payments) {
    await postAllocation(context, invoicesById[payment.invoiceId], payment);
    await recordAllocationHistory(context, payment, 'recorded');
  }
  await settleMatchingReports(context, transfer, {
    ...receipt,
    shares: payments,
  });
  publishLedgerChange(context);
  return {receipt, payments};
}

/** Reads the client only if none of `records`, which are invoices or receipts, is theirs. */
export async function findClientCurrency({store, orgId}, clientId, records) {
  const record =
    _.find(records, {clientId}) ?? (await store.clients.find(orgId, clientId));
  return record?.currency;
}

/** Locks and checks the transfer's invoices, then posts it. The caller holds the ledger's lock. */
export async function allocateTransfer(context, organisation, transfer) {
  const invoicesById = await lockInvoices(context, transfer.allocations);
  const currency = await findClientCurrency(
    context,
    transfer.clientId,
    invoicesById,
  );
  assertAllocationsFit({...transfer, currency}, invoicesById);
  requireRecord(currency, 'unknown_client');
  assertSameCurrency(
    transfer,
    {name: 'this client’s account', currency},
    'currency',
  );
  return postTransfer(context, transfer, {
    organisation,
    currency,
    invoicesById,
  });
}

/** Voids the receipt that `transfer` corrects, and returns it as it stood. Call `postOwnCredits` last. */
export async function voidReplacedReceipt(context, transfer) {
  const replaced = await getReceipt(context, {id: transfer.replacesId});
  requireRecord(replaced.clientId === transfer.clientId);
  assertNotOpeningMoney(replaced);
  await lockInvoices(context, [...replaced.shares, ...transfer.allocations]);
  await postReceiptVoid(context, replaced, CORRECTION);
  return replaced;
}

/** Voids and replaces a receipt. The new one keeps its deposit, which bounds the corrected amount. */
async function postCorrection(context, organisation, transfer) {
  const replaced = await voidReplacedReceipt(context, transfer);
  if (replaced.bankLineId) {
    await matchBankLine(context, replaced.bankLineId, {
      clientId: transfer.clientId,
      amount: resolveReceivedInr({...transfer, currency: replaced.currency}),
    });
  }
  const posted = await allocateTransfer(context, organisation, {
    ...transfer,
    ..._.pick(replaced, ['bankLineId', 'bankReference']),
    certificateNumber: transfer.certificateNumber ?? replaced.certificateNumber,
    isWhole: replaced.isWhole || !isForSingleInvoice(transfer),
  });
  await postOwnCredits(context, replaced.shares);
  return posted;
}

export async function recordReceipt(context, fields) {
  const transfer = {
    ...fields,
    amount: fields.amount ?? sumMoneyBy(fields.allocations, 'amount'),
    isWhole: true,
  };
  const organisation = await lockLedger(context, transfer.clientId);
  await assertTransferUnrecorded(context, transfer);
  const postReceipt = transfer.replacesId ? postCorrection : allocateTransfer;
  const {receipt, payments} = await postReceipt(
    context,
    organisation,
    transfer,
  );

  const saved = await getReceipt(context, receipt);
  const itemsById = _.keyBy(saved.items, 'id');
  // In the order of the request's allocations.
  return {...saved, items: payments.map(({id}) => itemsById[id])};
}
