import {assertDateOpen} from '@kaambahi/domain/accounting/closing';
import {recalculateDraft} from '@kaambahi/domain/documents/draft';
import {snapshotLateFields} from '@kaambahi/domain/documents/lateFields';
import {snapshotParties} from '@kaambahi/domain/documents/parties';
import {assertPoNumberGiven} from '@kaambahi/domain/documents/poNumbers';
import {redateDraft} from '@kaambahi/domain/documents/proforma';
import {
  assertDraft,
  assertReadyToIssue,
  assertReadyToNumber,
} from '@kaambahi/domain/documents/status';
import {assertVersion} from '@kaambahi/domain/edits/versions';
import {prepareEInvoice} from '../eInvoices/issuing.js';
import {assertNotFiled, isDateFiled} from '../gstReturns/periods.js';
import {takeDocumentNumber} from '../numbering.js';
import {lockDocument} from './reading.js';

/** Checks that the draft can be numbered, on `date` if given. Returns `{draft, organisation}`, with both parties frozen. */
export async function freezeDraft(
  context,
  {id, type, date, expectedVersion, expectedTotal},
) {
  const {store, orgId, today} = context;
  // The organisation is locked first, in the same order as updateOrganisation, to avoid a deadlock.
  const [organisation, stored] = await Promise.all([
    store.organisations.lockShared(orgId),
    lockDocument(context, id, type),
  ]);
  assertDraft(stored);
  assertVersion(stored, expectedVersion);
  const dated = date ? redateDraft(stored, date) : stored;
  const [client, isFiled] = await Promise.all([
    store.clients.find(orgId, dated.clientId),
    isDateFiled(context, dated.date),
  ]);
  const draft = recalculateDraft(dated, {organisation, client});
  assertReadyToNumber(draft, {expectedTotal, today});
  if (type === 'invoice') {
    assertReadyToIssue(draft, organisation);
    assertPoNumberGiven(draft, client);
    assertDateOpen(organisation, draft.date);
    assertNotFiled(draft.date, isFiled);
  }
  const frozen = {
    ...draft,
    ...snapshotParties(organisation, client),
    ...snapshotLateFields(draft),
  };
  return {
    draft: await prepareEInvoice(context, frozen, organisation),
    organisation,
  };
}

/** Call it after taking every other lock, because other issues wait on the counter. A rollback returns the number. */
export const numberDraft = async (context, {draft, organisation}) => ({
  ...draft,
  number: await takeDocumentNumber(context, organisation, draft),
});
