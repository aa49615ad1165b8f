import {recalculateDraft} from '@kaambahi/domain/documents/draft';
import {snapshotParties} from '@kaambahi/domain/documents/parties';
import {
  assertDraft,
  assertReadyToNumber,
} from '@kaambahi/domain/documents/status';
import {assertPeriodOpen} from '../gstReturns/periods.js';
import {takeDocumentNumber} from '../numbering.js';
import {lockDocument} from './reading.js';

/** Returns the draft with its number and both parties. The caller sets its status and saves it. */
export async function freezeDraft(context, {id, type, expectedTotal}) {
  const {store, orgId, today} = context;
  // The organisation is locked first, in the same order as updateOrganisation, to avoid a deadlock.
  const [organisation, stored] = await Promise.all([
    store.organisations.lockShared(orgId),
    lockDocument(context, id, type),
  ]);
  assertDraft(stored);
  const draft = recalculateDraft(stored, organisation);
  assertReadyToNumber(draft, {expectedTotal, today});

  // A refusal rolls the transaction back, which returns the number.
  const [client, number] = await Promise.all([
    store.clients.find(orgId, draft.clientId),
    takeDocumentNumber(context, organisation, draft),
    type === 'invoice' && assertPeriodOpen(context, draft.date),
  ]);
  return {...draft, ...snapshotParties(organisation, client), number};
}
