import {clientListing} from '@kaambahi/domain/listings/clients';
import {createQuery} from '../cache/queries';
import {sendRead} from '../cache/requests';
import {createResource} from '../cache/resource';

export const clients = createResource({
  name: 'clients',
  listing: clientListing,
  cacheLimit: 500,
  dependsOn: ['documents', 'payments'],
  getWorkingSetFilters: () => [{archived: false}],
});

export const clientCounts = createQuery({
  name: 'clientCounts',
  dependsOn: ['clients'],
  request: services => services.clients.count(),
});

export const clientActions = {
  fetchClient: clients.fetchRecord,
  fetchDuplicates: query =>
    sendRead(services => services.clients.listDuplicates(query)),
  createClient: fields => clients.saveRecord(service => service.create(fields)),
  updateClient: (id, changes) =>
    clients.saveRecord(service => service.update(id, changes)),
};
