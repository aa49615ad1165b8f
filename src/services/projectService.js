import {createResourceService} from './resourceService';

export const createProjectService = http => ({
  ...createResourceService(http, '/projects'),
  count: () => http.get('/projects/counts'),
});
