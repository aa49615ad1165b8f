import {createResourceService} from './resourceService';

export const createMemberService = http =>
  createResourceService(http, '/members');
