import {createResourceService} from './resourceService';

export const createTaskService = http => createResourceService(http, '/tasks');
