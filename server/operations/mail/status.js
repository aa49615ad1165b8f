import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';

const HISTORY_ACTIONS = {sent: 'emailed', failed: 'email_failed'};

/** Saves a mail's final status, and adds `historyAction` to the history of its documents. Needs a transaction. */
export async function saveMailStatus(
  context,
  {id, documentIds},
  status,
  historyAction = HISTORY_ACTIONS[status],
) {
  await context.store.mails.saveStatus(context.orgId, id, status);
  announceChange(context, 'comments', FINANCE_TEAM);
  if (!historyAction || documentIds.length === 0) {
    return;
  }
  for (const documentId of documentIds) {
    await recordHistory(context, documentId, historyAction);
  }
  announceChange(context, 'documents', FINANCE_TEAM);
}
