import {addDays} from '@kaambahi/domain/calendar';
import {documentListing} from '@kaambahi/domain/listings/documents';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {createQuery} from '../cache/queries';
import {createResource} from '../cache/resource';

// The overdue invoices and the drafts are those that Home shows.
const listWorkingSetFilters = today =>
  [
    {type: 'invoice', limit: 50},
    {type: 'invoice', unpaid: true, dueTo: addDays(today, -1), limit: 50},
    {type: 'invoice', status: 'draft', to: today, limit: 20},
    {type: 'quote', limit: 30},
    {type: 'credit_note', limit: 10},
    {type: 'invoice', unpaid: true, limit: 100},
  ].map(filter => ({...filter, detailed: true}));

// A list row has no lines. The cached ones are kept unless the row shows that they are outdated.
function mergeListedRecord(cached, listed) {
  const isSameVersion = ['number', 'version', 'irnStatus'].every(
    field => cached[field] === listed[field],
  );
  return isSameVersion ? {...cached, ...listed} : listed;
}

export const documents = createResource({
  name: 'documents',
  listing: documentListing,
  cacheLimit: 200,
  dependsOn: ['payments', 'clients', 'organisation'],
  getWorkingSetFilters: (member, today) =>
    hasFinanceRole(member) ? listWorkingSetFilters(today) : [],
  mergeListedRecord,
  hasDetails: document => document.lines !== undefined,
});

export const documentCounts = createQuery({
  name: 'documentCounts',
  dependsOn: ['documents', 'payments'],
  request: (services, query) => services.documents.count(query),
});

export const documentHistory = createQuery({
  name: 'documentHistory',
  dependsOn: ['documents', 'payments'],
  request: (services, id) => services.documents.getHistory(id),
});

export const latestRates = createQuery({
  name: 'latestRates',
  dependsOn: ['documents'],
  request: services => services.documents.listLatestRates(),
});

export const documentActions = {
  createDraft: fields =>
    documents.saveRecord(service => service.create(fields)),
  updateDocument: (id, changes) =>
    documents.saveRecord(service => service.update(id, changes)),
  deleteDraft: documents.deleteRecord,
  duplicateDocument: (id, fields) =>
    documents.saveRecord(service => service.duplicate(id, fields)),
  issueInvoice: (draft, fields) =>
    documents.saveRecord(
      service => service.issue(draft, fields),
      fields?.payment ? ['payments'] : [],
    ),
  cancelInvoice: (id, fields) =>
    documents.saveRecord(service => service.cancel(id, fields)),
  updateSendStatus: (id, sendStatus) =>
    documents.saveRecord(service => service.updateSendStatus(id, sendStatus)),
  reviseInvoice: (id, fields) =>
    documents.saveRecord(service => service.revise(id, fields)),
};
