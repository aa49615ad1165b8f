import {splitReportedTransfer} from '@kaambahi/domain/ledger/reportedTransfers';
import {assertReportFits} from '@kaambahi/domain/paymentLinks';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {runInTransaction} from '../context.js';
import {lockLedger} from '../ledger/locks.js';
import {saveReport} from '../paymentLinks/reporting.js';
import {resolveAccountToken} from './access.js';

/** Stores one report of a transfer that pays the client's open invoices `invoiceIds`. */
export async function saveTransferReport(
  context,
  clientId,
  {invoiceIds, ...fields},
) {
  const {store, orgId, today} = context;
  await lockLedger(context, clientId);
  const selectedIds = new Set(invoiceIds);
  const openInvoices = await store.receivables.listOpenInvoices(orgId, {
    clientId,
  });
  const invoices = openInvoices.filter(({id}) => selectedIds.has(id));
  if (invoices.length < selectedIds.size) {
    throw new Refusal('reported_invoice_closed');
  }

  const allocations = splitReportedTransfer(invoices, fields);
  invoices.forEach((invoice, index) =>
    assertReportFits(invoice, {...fields, ...allocations[index]}, today),
  );
  const waitingReports = await store.paymentReports.listWaitingByClient(
    orgId,
    clientId,
  );
  await saveReport(
    context,
    {...fields, linkId: null, clientId, allocations},
    {invoice: invoices[0], waitingReports},
  );
}

export async function reportTransfer(publicContext, {token, ...fields}) {
  const {link, context} = await resolveAccountToken(
    publicContext,
    token,
    'linkPosts',
  );
  await runInTransaction(context, transaction =>
    saveTransferReport(transaction, link.clientId, fields),
  );
}
