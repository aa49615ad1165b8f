import {announceChange, FINANCE_TEAM} from '../changes.js';
import {runInTransaction} from '../context.js';
import {recordHistory} from '../history.js';

async function markQuotesExpired(context) {
  const {store, orgId, today} = context;
  const quotes = await store.documents.lockLapsedQuotes(orgId, today);
  for (const quote of quotes) {
    await store.documents.updateState({...quote, status: 'expired'});
    await recordHistory(context, quote.id, 'expired');
  }
  if (quotes.length > 0) {
    announceChange(context, 'documents', FINANCE_TEAM);
  }
}

export const expireQuotes = context =>
  runInTransaction(context, markQuotesExpired);
