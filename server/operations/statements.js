import {snapshotParties} from '@kaambahi/domain/documents/parties';
import {getStatementFileName} from '@kaambahi/domain/print/fileName';
import {calculateStatement} from '../workers/ledgerTasks.js';
import {renderPdfFile} from './pdfFiles.js';
import {requireRecord} from './records.js';

// A ledger this short takes a few milliseconds, so it does not queue behind bank matching.
const MAX_INLINE_ROW_COUNT = 500;

/** A period that is still running ends today. */
export async function getStatement(
  {store, workers, orgId, today},
  {id, from, to},
) {
  const client = requireRecord(await store.clients.find(orgId, id));
  const rows = await store.ledger.listByClient(orgId, id);
  const input = {rows, period: {from, to}};
  const figures =
    rows.length <= MAX_INLINE_ROW_COUNT
      ? calculateStatement(input)
      : await workers.ledger.runTask('calculateStatement', input);
  return {
    clientId: id,
    clientName: client.name,
    currency: client.currency,
    from,
    to: from <= today && today < to ? today : to,
    ...figures,
  };
}

/** `figures` is a result of `getStatement`. */
export async function renderStatementPdf(context, figures) {
  const {store, orgId, today} = context;
  const {clientId: id, to} = figures;
  const organisation = await store.organisations.find(orgId);
  const client = await store.clients.find(orgId, id);
  // Only a statement that reaches today can say what is still to be paid.
  const isCurrent = to >= today;
  const statement = {
    ...figures,
    ...snapshotParties(organisation, client),
    date: today,
    creditOwed: client.creditOwed,
    unappliedAmount: client.unappliedAmount,
    unpaidInvoices: isCurrent
      ? await store.receivables.listOpenInvoices(orgId, {clientId: id})
      : [],
  };
  return renderPdfFile(context, {
    taskName: 'renderStatement',
    fileName: getStatementFileName(statement),
    content: {statement},
    logoUrl: organisation.logoUrl,
  });
}

export const getStatementPdf = async (context, input) =>
  renderStatementPdf(context, await getStatement(context, input));
