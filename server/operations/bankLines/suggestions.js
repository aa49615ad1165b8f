import {getReceiptFilter} from '@kaambahi/domain/bank/lines';
import _ from 'lodash';
import {lru} from 'tiny-lru';
import {calculateHash} from '../secrets.js';

// How many open deposits are explained together.
const BATCH_SIZE = 1000;
const CACHE_SIZE = 4;

// Every key includes the version of the matched records, so a change needs no invalidation.
const matchPromises = lru(CACHE_SIZE);
const suggestedIdLists = lru(CACHE_SIZE);

export const listOpenLines = ({store, orgId}, after) =>
  store.bankLines.list(orgId, {status: 'open', after, limit: BATCH_SIZE});

/** Read it before the records, so that a cached result is never older than its key. */
const getVersionKey = async ({store, orgId}) =>
  `${orgId}:${await store.bankLines.getMatchingVersion(orgId)}`;

const loadMatchInput = async ({store, orgId}, lines) => ({
  deposits: lines.map(line => ({...line, amount: line.unmatchedAmount})),
  invoices: await store.bankLines.listUnpaidInvoices(orgId),
  receipts: await store.receipts.listForSuggestions(
    orgId,
    getReceiptFilter(lines),
  ),
  reports: await store.paymentReports.list(orgId, {status: 'waiting'}),
  payers: await store.bankLines.listPayers(orgId),
  // Read last, so that it has the client of every record above.
  clients: await store.bankLines.listClients(orgId),
});

function startMatching({workers}, key, input) {
  const matchPromise = workers.ledger.runTask('matchDeposits', input);
  matchPromises.set(key, matchPromise);
  matchPromise.catch(() => matchPromises.delete(key));
  return matchPromise;
}

/** Requests share the task but not the loading, because a transaction must not wait for another connection. */
async function loadAndMatch(context, key, lines) {
  const input = await loadMatchInput(context, lines);
  return matchPromises.get(key) ?? startMatching(context, key, input);
}

async function explainLines(context, lines) {
  const linesHash = calculateHash(JSON.stringify(_.sortBy(lines, 'id')));
  const key = `${await getVersionKey(context)}:${linesHash}`;
  const {entries} = await (matchPromises.get(key) ??
    loadAndMatch(context, key, lines));
  return new Map(entries);
}

/** Returns a Map from each open line's id to its suggestions. */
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

async function collectSuggestedInvoiceIds(context) {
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

/** Returns the ids of the invoices that an open deposit is likely to pay. */
export async function listSuggestedInvoiceIds(context) {
  const {open: openCount} = await context.store.bankLines.countByStatus(
    context.orgId,
  );
  if (openCount === 0) {
    return [];
  }
  const key = await getVersionKey(context);
  const invoiceIds =
    suggestedIdLists.get(key) ?? (await collectSuggestedInvoiceIds(context));
  suggestedIdLists.set(key, invoiceIds);
  return invoiceIds;
}
