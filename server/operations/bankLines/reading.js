import {bankLineListing} from '@kaambahi/domain/listings/bankLines';
import _ from 'lodash';
import {fetchPage} from '../paging.js';
import {requireRecord} from '../records.js';
import {suggestMatches} from './suggestions.js';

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

export async function listBankLines(context, query) {
  const page = await fetchPage(bankLineListing, query, filter =>
    context.store.bankLines.list(context.orgId, filter),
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
