import _ from 'lodash';
import {requireRecord} from '../records.js';

/**
 * Starts a write to a client's ledger, and returns the organisation. Until commit, no other
 * transaction changes the client's receipts, allocations or reports, and no month is filed or closed.
 */
export async function lockLedger({store, orgId}, clientId) {
  const organisation = await store.organisations.lockShared(orgId);
  await store.ledger.lockByClient(clientId);
  return organisation;
}

/** Locks the invoices that `records` name, and returns their summaries by id. */
export async function lockInvoices({store, orgId}, records) {
  const ids = _.compact(_.map(records, 'invoiceId'));
  return _.keyBy(await store.documents.lockSummaries(orgId, ids), 'id');
}

export const lockInvoice = async (context, invoiceId) =>
  requireRecord((await lockInvoices(context, [{invoiceId}]))[invoiceId]);

/** As `lockLedger`, for the client of a document. With `type`, another type counts as not found. */
export async function lockDocumentLedger({store, orgId}, id, type) {
  const [organisation, document] = await Promise.all([
    store.organisations.lockShared(orgId),
    store.ledger.lockByDocument(orgId, id),
  ]);
  requireRecord(!type || document?.type === type ? document : null);
  return organisation;
}

/** Locks the ledger that a receipt, allocation or report is in, then reads that record again. */
export async function lockLedgerRecord(context, getRecord, id) {
  const {clientId} = await getRecord(context, {id});
  await lockLedger(context, clientId);
  return getRecord(context, {id});
}
