import _ from 'lodash';

export const createSyncService = http => ({
  diffWorkingSet: (resourceName, {filters, ids, digests}) =>
    http.get(`/sync/${_.kebabCase(resourceName)}`, {
      filters: JSON.stringify(filters),
      ids: ids.join(),
      digests: digests.join(),
    }),
  checkConnection: http.checkConnection,
  clearResponses: http.clearResponses,
});
