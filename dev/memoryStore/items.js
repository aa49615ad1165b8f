import {itemListing} from '@kaambahi/domain/listings/items';
import {selectPage} from './table.js';

export function createItemStores(getTable) {
  const items = getTable('items');
  const findItem = (orgId, id) => items.find({orgId, id});

  return {
    items: {
      find: findItem,
      lock: findItem,
      listByIds: (orgId, ids) =>
        items.list({orgId}).filter(item => ids.includes(item.id)),
      list: (orgId, filter) =>
        selectPage(itemListing, items.list({orgId}), filter),
      count: orgId => ({
        active: items.list({orgId, active: true}).length,
        inactive: items.list({orgId, active: false}).length,
      }),
      insert: items.insert,
      update: item => items.update({id: item.id}, item),
    },
  };
}
