import {getFinancialYear} from '@kaambahi/domain/calendar';
import {documentListing} from '@kaambahi/domain/listings/documents';
import {getPublicReference} from '@kaambahi/domain/paymentLinks';
import {getDocumentPdf} from '../documents/pdf.js';
import {fetchPage} from '../paging.js';
import {loadInvoiceDetails} from '../paymentLinks/payer.js';
import {getOrganisationLogo} from '../publicLinks.js';
import {getStatement, renderStatementPdf} from '../statements.js';
import {
  requireAccountDocument,
  requireAccountInvoice,
  resolveAccountToken,
} from './access.js';

/** Returns the organisation's `context`, the `link`, and the `account` that every page of it shows. */
async function openAccount(publicContext, token) {
  const {link, context} = await resolveAccountToken(
    publicContext,
    token,
    'accountViews',
  );
  const {store, orgId, today} = context;
  const account = {
    today,
    organisation: await store.organisations.find(orgId),
    client: await store.clients.find(orgId, link.clientId),
  };
  return {context, link, account};
}

const fetchSettledPage = ({store, orgId}, query) =>
  fetchPage(documentListing, query, filter =>
    store.documents.listSettledInvoices(orgId, filter),
  );

/** `limit` is for the settled invoices. */
export async function getAccountOverview(publicContext, {token, limit}) {
  const {context, link, account} = await openAccount(publicContext, token);
  const {store, orgId, today} = context;
  const {clientId} = link;
  const listDocuments = filter =>
    store.documents.list(orgId, {clientId, ...filter}, today);
  return {
    ...account,
    openInvoices: await listDocuments({unpaid: true}),
    creditNotes: await listDocuments({hasUnusedCredit: true}),
    settledPage: await fetchSettledPage(context, {clientId, limit}),
    waitingReports: await store.paymentReports.listWaitingByClient(
      orgId,
      clientId,
    ),
  };
}

export async function getSettledInvoices(publicContext, {token, after, limit}) {
  const {context, link, account} = await openAccount(publicContext, token);
  return {
    ...account,
    settledPage: await fetchSettledPage(context, {
      clientId: link.clientId,
      after,
      limit,
    }),
  };
}

export async function getAccountDues(publicContext, {token}) {
  const {context, link, account} = await openAccount(publicContext, token);
  const {store, orgId} = context;
  const {clientId} = link;
  return {
    ...account,
    openInvoices: await store.receivables.listOpenInvoices(orgId, {clientId}),
    waitingReports: await store.paymentReports.listWaitingByClient(
      orgId,
      clientId,
    ),
  };
}

export async function getAccountInvoice(publicContext, {token, invoiceId}) {
  const {context, link, account} = await openAccount(publicContext, token);
  const {id} = await requireAccountInvoice(context, link, invoiceId);
  return {
    ...account,
    ...(await loadInvoiceDetails(context, id)),
    questions: await context.store.questions.listByInvoice(context.orgId, id),
  };
}

async function getPublicStatement(context, link, period) {
  const statement = await getStatement(context, {id: link.clientId, ...period});
  const entries = statement.entries.map(entry => ({
    ...entry,
    reference: getPublicReference(entry),
  }));
  return {...statement, entries};
}

/** Without `period`, it covers the running financial year. */
export async function getAccountStatement(publicContext, {token, period}) {
  const {context, link, account} = await openAccount(publicContext, token);
  const {from, to} =
    period ??
    getFinancialYear(account.today, account.organisation.fyStartMonth);
  return {
    ...account,
    statement: await getPublicStatement(context, link, {from, to}),
  };
}

export async function getAccountStatementPdf(publicContext, {token, period}) {
  const {link, context} = await resolveAccountToken(
    publicContext,
    token,
    'accountDownloads',
  );
  return renderStatementPdf(
    context,
    await getPublicStatement(context, link, period),
  );
}

export async function getAccountDocumentPdf(
  publicContext,
  {token, documentId},
) {
  const {link, context} = await resolveAccountToken(
    publicContext,
    token,
    'accountDownloads',
  );
  const document = await requireAccountDocument(context, link, {
    id: documentId,
    types: ['invoice', 'credit_note'],
  });
  return getDocumentPdf(context, document);
}

export async function getAccountLogo(publicContext, {token}) {
  const {context} = await resolveAccountToken(
    publicContext,
    token,
    'accountViews',
  );
  return getOrganisationLogo(context);
}
