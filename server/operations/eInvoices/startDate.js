import {isIrnPending, needsIrn} from '@kaambahi/domain/eInvoices/requirement';
import _ from 'lodash';
import {announceChange, FINANCE_TEAM} from '../changes.js';
import {releaseHeldMails} from '../mail/held.js';

/** Applies the locked organisation's new `eInvoiceFrom` to the issued documents that have no IRN. */
export async function applyEInvoiceStartDate(context, organisation) {
  const {store, orgId} = context;
  const [required, exempt] = _.partition(
    await store.eInvoices.lockUnregistered(orgId, organisation.eInvoiceFrom),
    document => needsIrn(document, organisation),
  );
  const addedIds = _.map(_.reject(required, isIrnPending), 'id');
  const releasedIds = _.map(exempt.filter(isIrnPending), 'id');

  await store.eInvoices.saveStatus(orgId, addedIds, 'pending');
  await store.eInvoices.saveStatus(orgId, releasedIds, null);
  await releaseHeldMails(context, releasedIds);
  announceChange(context, 'documents', FINANCE_TEAM);
}
