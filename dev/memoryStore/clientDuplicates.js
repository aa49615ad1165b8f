import {toClientKey} from '@kaambahi/domain/clients';
import _ from 'lodash';

export const createClientDuplicateStores = getTable => ({
  clientDuplicates: {
    list: (orgId, {name, gstin, limit}) =>
      _.sortBy(getTable('clients').list({orgId}), ['archived', 'id'])
        .filter(
          client =>
            client.gstin === gstin ||
            (name && toClientKey(client.name) === toClientKey(name)),
        )
        .slice(0, limit)
        .map(client => _.pick(client, ['id', 'name', 'gstin', 'archived'])),
  },
});
