import {
  bankLineListing,
  matchesSuggestedClient,
} from '@kaambahi/domain/listings/bankLines';
import _ from 'lodash';
import {fetchPage} from '../paging.js';
import {requireRecord} from '../records.js';
import {listOpenLines, suggestMatches} from './suggestions.js';

async function describeLines(context, lines) {
  const {store, orgId} = context;
  const suggestionsById = await suggestMatches(context, lines);
  const receipts = await store.receipts.listStandingByBankLines(
    orgId,
    _.map(lines, 'id'),
  );
  const receiptsByLine = _.groupBy(receipts, 'bankLineId');
  return lines.map(line => ({
    ..._.omit(line, 'payerKey'),
    suggestions: suggestionsById.get(line.id) ?? [],
    receipts: receiptsByLine[line.id] ?? [],
    payments: _.flatMap(receiptsByLine[line.id], 'shares').map(share => ({
      ...share,
      bankLineId: line.id,
    })),
  }));
}

/** Returns the ids of the open lines whose suggested client matches `q`. */
async function listSuggestedIds(context, {status = 'open', q}) {
  const {store, orgId} = context;
  // Suggestions are costly, so a search that names no client skips them.
  if (
    !q ||
    status !== 'open' ||
    _.isEmpty(await store.clients.list(orgId, {q, limit: 1}))
  ) {
    return [];
  }
  const lines = await listOpenLines(context);
  const suggestionsById = await suggestMatches(context, lines);
  return _.map(lines, 'id').filter(id =>
    matchesSuggestedClient({suggestions: suggestionsById.get(id)}, q),
  );
}

export async function listBankLines(context, query) {
  const suggestedIds = await listSuggestedIds(context, query);
  const page = await fetchPage(bankLineListing, query, filter =>
    context.store.bankLines.list(context.orgId, {...filter, suggestedIds}),
  );
  return {...page, items: await describeLines(context, page.items)};
}

export const findBankLine = async ({store, orgId}, id) =>
  requireRecord(await store.bankLines.find(orgId, id));

export async function getBankLine(context, {id}) {
  const [line] = await describeLines(context, [
    await findBankLine(context, id),
  ]);
  return line;
}

export const countBankLines = ({store, orgId}) =>
  store.bankLines.countByStatus(orgId);
