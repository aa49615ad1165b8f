import {createResourceService} from './resourceService';

export const createChecklistItemService = http =>
  createResourceService(http, '/checklist-items');
