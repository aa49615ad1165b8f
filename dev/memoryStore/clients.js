import {clientListing} from '@kaambahi/domain/listings/clients';
import {sumMoneyBy} from '@kaambahi/domain/money';
import _ from 'lodash';
import {matchViewer} from './projects.js';
import {selectPage} from './table.js';

export function createClientStores(getTable) {
  const clients = getTable('clients');
  const listClients = match =>
    clients.list(match).map(client => {
      const documents = getTable('documents').list({clientId: client.id});
      return {
        ...client,
        balanceDue: sumMoneyBy(documents, 'balance'),
        creditOwed: sumMoneyBy(documents, 'unusedCredit'),
        unappliedAmount: sumMoneyBy(
          getTable('receipts').list({clientId: client.id}),
          'unapplied',
        ),
      };
    });
  const findClient = (orgId, id) => listClients({orgId, id})[0] ?? null;
  const matchVisible = (orgId, viewerId) => client =>
    client.orgId === orgId &&
    (!viewerId ||
      getTable('projects').find({
        clientId: client.id,
        ...matchViewer(viewerId),
      }));

  return {
    clients: {
      find: findClient,
      lock: findClient,
      list: (orgId, {viewerId, ...filter}) =>
        selectPage(
          clientListing,
          listClients(matchVisible(orgId, viewerId)),
          filter,
        ),
      count(orgId, {viewerId}) {
        const [archived, active] = _.partition(
          clients.list(matchVisible(orgId, viewerId)),
          'archived',
        );
        return {active: active.length, archived: archived.length};
      },
      hasLedger: (orgId, clientId) =>
        _.some(getTable('documents').list({orgId, clientId}), 'number') ||
        Boolean(getTable('receipts').find({orgId, clientId})),
      insert: clients.insert,
      update: client => clients.update({id: client.id}, client),
    },
  };
}
