import {isForSingleInvoice} from '@kaambahi/domain/ledger/receipts';
import {
  isPositive,
  maxMoney,
  minMoney,
  subtractMoney,
  ZERO,
} from '@kaambahi/domain/money';
import {assertReferenceUnused} from '@kaambahi/domain/paymentLinks';
import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {lockDocumentLedger, lockLedgerRecord} from '../ledger/locks.js';
import {recordPayment} from '../ledger/payments.js';
import {listStandingPayments} from '../ledger/reading.js';
import {allocateTransfer} from '../ledger/receipts.js';
import {assertTransferUnrecorded} from '../ledger/references.js';
import {requireRecord} from '../records.js';
import {assertReportUnpaid} from './reporting.js';
import {getPaymentReport, resolveReport} from './reports.js';

async function lockWaitingReport(context, id) {
  const report = await lockLedgerRecord(context, getPaymentReport, id);
  if (report.status !== 'waiting') {
    throw new Refusal('payment_report_resolved', {status: report.status});
  }
  return report;
}

async function postLinkPayment(context, {link, ...fields}) {
  const {invoiceId} = link;
  assertReferenceUnused(
    await listStandingPayments(context, invoiceId),
    fields.reference,
  );
  return recordPayment(context, {
    ...fields,
    invoiceId,
    method: 'link',
    link,
  });
}

export async function settlePaymentLink(context, {linkId, ...fields}) {
  const link = requireRecord(
    await context.store.paymentLinks.find(context.orgId, linkId),
  );
  await lockDocumentLedger(context, link.invoiceId);
  return postLinkPayment(context, {...fields, link});
}

/** Gives the report's own invoice as much as it can take beside `tds`. */
function allocateToOwnInvoice({invoiceId, invoiceBalance}, {amount, tds}) {
  const share = minMoney(amount, subtractMoney(invoiceBalance, tds));
  return isPositive(share) || isPositive(tds)
    ? [{invoiceId, amount: maxMoney(share, ZERO), tds}]
    : [];
}

function listOwnAllocations(report, fields) {
  if (report.allocations.length === 1) {
    return allocateToOwnInvoice(report, fields);
  }
  if (fields.tds !== report.tds) {
    throw new Refusal('report_requires_allocations');
  }
  return report.allocations;
}

/** Returns the id of the receipt. */
async function postReportedTransfer(context, report, corrections) {
  const fields = {
    ..._.pick(report, ['clientId', 'amount', 'tds', 'date', 'reference']),
    ...corrections,
    link: {id: report.linkId, invoiceId: report.invoiceId},
  };
  if (!fields.allocations && isForSingleInvoice({...report, ...fields})) {
    return (await postLinkPayment(context, fields)).receiptId;
  }

  const allocations = fields.allocations ?? listOwnAllocations(report, fields);
  const transfer = {
    ...fields,
    method: 'link',
    allocations,
    isWhole: !isForSingleInvoice({...fields, allocations}),
  };
  await assertReportUnpaid(context, {...report, reference: transfer.reference});
  await assertTransferUnrecorded(context, transfer);
  const organisation = await context.store.organisations.find(context.orgId);
  return (await allocateTransfer(context, organisation, transfer)).receipt.id;
}

/** `corrections` apply to the receipt. The report keeps what the payer typed. */
export async function confirmPaymentReport(
  context,
  {reportId, ...corrections},
) {
  const report = await lockWaitingReport(context, reportId);
  const receiptId = await postReportedTransfer(context, report, corrections);
  const receipt = await context.store.receipts.find(context.orgId, receiptId);
  await resolveReport(context, report, receipt);
  return getPaymentReport(context, report);
}

export const dismissPaymentReport = async (context, {id}) =>
  resolveReport(context, await lockWaitingReport(context, id));
