import {createResourceService} from './resourceService';

export const createCommentService = http =>
  createResourceService(http, '/comments');
