import {narrowReport} from '@kaambahi/domain/ledger/reportedTransfers';
import {sumMoneyBy} from '@kaambahi/domain/money';
import {assertReportFits} from '@kaambahi/domain/paymentLinks';
import _ from 'lodash';
import {runInTransaction} from '../context.js';
import {getDocumentPdf} from '../documents/pdf.js';
import {getDocument} from '../documents/reading.js';
import {lockDocumentLedger, lockInvoice} from '../ledger/locks.js';
import {listStandingPayments} from '../ledger/reading.js';
import {createTokenResolver, getOrganisationLogo} from '../publicLinks.js';
import {saveReport} from './reporting.js';
import {listWaitingReports} from './reports.js';

const resolveToken = createTokenResolver('paymentLinks');

/** An invoice's link must not disclose what a transfer paid on other invoices. */
async function listReportedShares(context, invoiceId) {
  const reports = await listWaitingReports(context, invoiceId);
  return reports.map(report => narrowReport(report, invoiceId));
}

/** Loads what a client's pages show of the invoice `id`. */
export async function loadInvoiceDetails(context, id) {
  const {store, orgId, today} = context;
  const invoice = await getDocument(context, {id});
  const creditNotes = await store.documents.list(
    orgId,
    {originalInvoiceId: id, status: 'issued'},
    today,
  );
  return {
    invoice: {...invoice, creditedTaxable: sumMoneyBy(creditNotes, 'subtotal')},
    creditNotes,
    payments: await listStandingPayments(context, id),
    waitingReports: await listReportedShares(context, id),
  };
}

export async function getLinkDetails(publicContext, {token}) {
  const {link, context} = await resolveToken(publicContext, token, 'linkViews');
  const {store, orgId, today} = context;
  const details = await loadInvoiceDetails(context, link.invoiceId);
  const {tdsRate} = await store.clients.find(orgId, details.invoice.clientId);
  return {
    ...details,
    today,
    tdsRate,
    // Current, not frozen: the account on an old invoice may have been closed.
    organisation: await store.organisations.find(orgId),
  };
}

export async function getLinkPdf(publicContext, {token}) {
  const {link, context} = await resolveToken(
    publicContext,
    token,
    'linkDownloads',
  );
  return getDocumentPdf(context, {id: link.invoiceId});
}

export async function getLinkLogo(publicContext, {token}) {
  const {context} = await resolveToken(publicContext, token, 'linkViews');
  return getOrganisationLogo(context);
}

export async function savePaymentReport(
  context,
  {id: linkId, invoiceId},
  fields,
) {
  await lockDocumentLedger(context, invoiceId);
  const invoice = await lockInvoice(context, invoiceId);
  assertReportFits(invoice, fields, context.today);
  const allocations = [{invoiceId, ..._.pick(fields, ['amount', 'tds'])}];
  await saveReport(
    context,
    {...fields, linkId, clientId: invoice.clientId, allocations},
    {invoice, waitingReports: await listReportedShares(context, invoiceId)},
  );
}

export async function reportPayment(publicContext, {token, ...fields}) {
  const {link, context} = await resolveToken(publicContext, token, 'linkPosts');
  await runInTransaction(context, transaction =>
    savePaymentReport(transaction, link, fields),
  );
}
