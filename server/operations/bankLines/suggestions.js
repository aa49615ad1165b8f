import {setImmediate} from 'node:timers/promises';
import {getReceiptFilter} from '@kaambahi/domain/bank/lines';
import {explainDeposits} from '@kaambahi/domain/bank/matching/index';
import _ from 'lodash';

// How many open deposits are explained together.
const BATCH_SIZE = 1000;

export const listOpenLines = ({store, orgId}, after) =>
  store.bankLines.list(orgId, {status: 'open', after, limit: BATCH_SIZE});

async function explainLines({store, orgId}, lines) {
  const deposits = lines.map(line => ({...line, amount: line.unmatchedAmount}));
  const records = {
    invoices: await store.bankLines.listUnpaidInvoices(orgId),
    receipts: await store.receipts.listForMatching(
      orgId,
      getReceiptFilter(lines),
    ),
    reports: await store.paymentReports.list(orgId, {status: 'waiting'}),
    payers: await store.bankLines.listPayers(orgId),
    // Read last, so that it has the client of every record above.
    clients: await store.bankLines.listClients(orgId),
  };
  return explainDeposits(deposits, records, setImmediate);
}

/** Returns a Map from each open line's id to its suggestions, which are never stored. */
export async function suggestMatches(context, lines) {
  const openLines = _.filter(lines, {status: 'open'});
  if (openLines.length === 0) {
    return new Map();
  }
  const competingLines = await listOpenLines(context);
  return explainLines(context, _.unionBy(openLines, competingLines, 'id'));
}

/** Nearly any amount could be part of an invoice, so that counts only when nothing fits better. */
const selectLikelySuggestions = suggestions =>
  suggestions.filter(
    ({kind}) =>
      kind === 'full' || (kind === 'part' && suggestions[0].kind === 'part'),
  );

/** Returns the ids of the invoices that an open deposit is likely to pay. */
export async function listSuggestedInvoiceIds(context) {
  const invoiceIds = new Set();
  let lines = await listOpenLines(context);
  while (lines.length > 0) {
    const suggestionsById = await explainLines(context, lines);
    [...suggestionsById.values()]
      .flatMap(selectLikelySuggestions)
      .flatMap(({allocations}) => allocations)
      .forEach(({invoiceId}) => invoiceIds.add(invoiceId));
    lines = await listOpenLines(context, _.last(lines));
  }
  return [...invoiceIds];
}
