import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';

export async function recordDocumentHistory(context, documentIds, action) {
  for (const documentId of documentIds) {
    await recordHistory(context, documentId, action);
  }
  if (documentIds.length > 0) {
    announceChange(context, 'documents', FINANCE_TEAM);
  }
}
