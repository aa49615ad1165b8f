import {applySendStatus} from '@kaambahi/domain/documents/sending';
import {
  assertIssued,
  assertNotImported,
} from '@kaambahi/domain/documents/status';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {recordHistory} from '../history.js';
import {lockDocument, presentDocument} from './reading.js';

const HISTORY_ACTIONS = {
  shared: 'shared',
  marked: 'marked_sent',
  not_sent: 'marked_not_sent',
};

export async function updateSendStatus(context, {id, sendStatus}) {
  const current = await lockDocument(context, id, 'invoice');
  assertIssued(current);
  assertNotImported(current);
  const invoice = applySendStatus(current, sendStatus, context.today);
  if (invoice.sendStatus !== current.sendStatus) {
    await context.store.documents.updateSendStatus(invoice);
    await recordHistory(context, id, HISTORY_ACTIONS[sendStatus]);
    announceChange(context, 'documents', FINANCE_TEAM);
  }
  return presentDocument(invoice, context.today);
}

/** `documentIds` are the numbered documents whose PDFs a delivered mail carried. */
export async function markInvoicesEmailed({store, orgId, today}, documentIds) {
  const documents = await store.documents.lockSummaries(orgId, documentIds);
  for (const invoice of _.filter(documents, {
    type: 'invoice',
    sentDate: null,
  })) {
    await store.documents.updateSendStatus(
      applySendStatus(invoice, 'emailed', today),
    );
  }
}
