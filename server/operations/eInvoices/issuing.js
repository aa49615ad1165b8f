import {
  assertPortalDetails,
  completeParties,
} from '@kaambahi/domain/eInvoices/details';
import {needsIrn} from '@kaambahi/domain/eInvoices/requirement';

/** Returns a document that is about to be numbered, as pending if it needs an IRN. Refuses one that the portal would. */
export async function prepareEInvoice({store, orgId}, document, organisation) {
  if (!needsIrn(document, organisation)) {
    return document;
  }
  const client = await store.clients.find(orgId, document.clientId);
  const completed = completeParties(document, {organisation, client});
  assertPortalDetails(completed);
  return {...completed, irnStatus: 'pending'};
}
