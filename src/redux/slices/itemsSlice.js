import {itemListing} from '@kaambahi/domain/listings/items';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {createQuery} from '../cache/queries';
import {createResource} from '../cache/resource';

export const items = createResource({
  name: 'items',
  listing: itemListing,
  cacheLimit: 500,
  getWorkingSetFilters: member =>
    hasFinanceRole(member) ? [{active: true}] : [],
});

export const itemCounts = createQuery({
  name: 'itemCounts',
  dependsOn: ['items'],
  request: services => services.items.count(),
});

export const itemActions = {
  createItem: fields => items.saveRecord(service => service.create(fields)),
  updateItem: (id, changes) =>
    items.saveRecord(service => service.update(id, changes)),
};
