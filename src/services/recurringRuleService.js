import {createResourceService} from './resourceService';

export const createRecurringRuleService = http => ({
  ...createResourceService(http, '/recurring-rules'),
  count: () => http.get('/recurring-rules/counts'),
  end: id => http.post(`/recurring-rules/${id}/end`),
});
