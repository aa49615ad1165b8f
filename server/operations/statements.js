import {snapshotParties} from '@kaambahi/domain/documents/parties';
import {listLedgerEntries} from '@kaambahi/domain/ledger/entries';
import {getStatementFileName} from '@kaambahi/domain/print/fileName';
import {buildStatement} from '@kaambahi/domain/statements';
import {renderPdfFile} from './pdfFiles.js';
import {requireRecord} from './records.js';

/** A period that is still running ends today. */
export async function getStatement({store, orgId, today}, {id, from, to}) {
  const client = requireRecord(await store.clients.find(orgId, id));
  const entries = listLedgerEntries(await store.ledger.listByClient(orgId, id));
  return {
    clientId: id,
    clientName: client.name,
    from,
    to: from <= today && today < to ? today : to,
    ...buildStatement(entries, {from, to}),
  };
}

export async function getStatementPdf(context, {id, from, to}) {
  const {store, orgId, today} = context;
  const figures = await getStatement(context, {id, from, to});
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
