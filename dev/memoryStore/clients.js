import {clientListing} from '@kaambahi/domain/listings/clients';
import {sumMoneyBy} from '@kaambahi/domain/money';
import {selectPage} from './table.js';

export function createClientStores(getTable) {
  const clients = getTable('clients');
  const listClients = match =>
    clients.list(match).map(client => ({
      ...client,
      balanceDue: sumMoneyBy(
        getTable('documents').list({clientId: client.id}),
        'balance',
      ),
    }));
  const findClient = (orgId, id) => listClients({orgId, id})[0] ?? null;

  return {
    clients: {
      find: findClient,
      lock: findClient,
      list: (orgId, filter) =>
        selectPage(clientListing, listClients({orgId}), filter),
      count: orgId => ({
        active: clients.list({orgId, archived: false}).length,
        archived: clients.list({orgId, archived: true}).length,
      }),
      insert: clients.insert,
      update: client => clients.update({id: client.id}, client),
    },
  };
}
