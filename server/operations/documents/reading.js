import {DOCUMENT_STATUSES, isOverdue} from '@kaambahi/domain/documents/status';
import {documentListing} from '@kaambahi/domain/listings/documents';
import {addFields} from '@kaambahi/domain/objects';
import _ from 'lodash';
import {fetchPage} from '../paging.js';
import {requireRecord} from '../records.js';

export const presentDocument = (document, today) =>
  addFields(document, {overdue: isOverdue(document, today)});

/** Locks a document until commit. With `type`, another type counts as not found. */
export async function lockDocument({store, orgId}, id, type) {
  const document = await store.documents.lock(orgId, id);
  return requireRecord(!type || document?.type === type ? document : null);
}

export const listDocuments = ({store, orgId, today}, query) =>
  fetchPage(documentListing, query, async filter => {
    const summaries = await store.documents.list(orgId, filter, today);
    const documents = filter.detailed
      ? await store.documents.listByIds(orgId, _.map(summaries, 'id'))
      : summaries;
    return documents.map(document => presentDocument(document, today));
  });

export async function countDocuments({store, orgId, today}, {type}) {
  const [rows, pendingCounts] = await Promise.all([
    store.documents.countByStatus(orgId, type),
    store.documents.countPending(orgId, type, today),
  ]);
  const statusCounts = DOCUMENT_STATUSES.map(status => [
    status,
    _.find(rows, {status})?.documentCount ?? 0,
  ]);
  return {
    all: _.sumBy(rows, 'documentCount'),
    ...pendingCounts,
    ...Object.fromEntries(statusCounts),
  };
}

export const getDocument = async ({store, orgId, today}, {id}) =>
  presentDocument(requireRecord(await store.documents.find(orgId, id)), today);

export async function listDocumentHistory({store, orgId}, {id}) {
  requireRecord(await store.documents.find(orgId, id));
  return {items: await store.history.listByRecord(orgId, id), next: null};
}

export const listLatestRates = async ({store, orgId}) => ({
  items: await store.documents.listLatestRates(orgId),
  next: null,
});
