import {createResourceService} from './resourceService';

export const createItemService = http => ({
  ...createResourceService(http, '/items'),
  count: () => http.get('/items/counts'),
});
