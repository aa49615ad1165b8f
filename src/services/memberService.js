import {createResourceService} from './resourceService';

export const createMemberService = http => ({
  ...createResourceService(http, '/members'),
  resendInvitation: id => http.post(`/members/${id}/invitation`),
  countOpenTasks: id => http.get(`/members/${id}/open-tasks`),
  reassignOpenTasks: (id, fields) =>
    http.patch(`/members/${id}/open-tasks`, fields),
});
