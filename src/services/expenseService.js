import {createResourceService} from './resourceService';

export const createExpenseService = http => ({
  ...createResourceService(http, '/expenses'),
  approve: ({id, version}) =>
    http.post(`/expenses/${id}/approve`, {expectedVersion: version}),
  reject: ({id, version}, reason) =>
    http.post(`/expenses/${id}/reject`, {reason, expectedVersion: version}),
});
