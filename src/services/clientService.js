import {createResourceService} from './resourceService';

export const createClientService = http => ({
  ...createResourceService(http, '/clients'),
  count: () => http.get('/clients/counts'),
  listDuplicates: query => http.get('/clients/duplicates', query),
});
