import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {idField} from '@kaambahi/domain/schemas/fields';
import {createTokenResolver} from '../publicLinks.js';
import {requireRecord} from '../records.js';

export const resolveAccountToken = createTokenResolver('accountLinks');

/** Returns the summary of the document `id`. It is not found unless it has one of `types`, and is issued to the link's client. */
export async function requireAccountDocument(
  {store, orgId},
  link,
  {id, types},
) {
  const {data: validId} = idField.safeParse(id);
  const document =
    validId && (await store.documents.findSummary(orgId, validId));
  requireRecord(
    document?.clientId === link.clientId &&
      types.includes(document.type) &&
      ISSUED_STATUSES.includes(document.status),
  );
  return document;
}

export const requireAccountInvoice = (context, link, id) =>
  requireAccountDocument(context, link, {id, types: ['invoice']});
