import {createResourceService} from './resourceService';

export const createClientService = http => ({
  ...createResourceService(http, '/clients'),
  count: () => http.get('/clients/counts'),
});
