import {timesheetWeekListing} from '@kaambahi/domain/listings/timesheetWeeks';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {createQuery} from '../cache/queries';
import {createResource} from '../cache/resource';

export const timesheetWeeks = createResource({
  name: 'timesheetWeeks',
  listing: timesheetWeekListing,
  cacheLimit: 150,
  getWorkingSetFilters: member => [
    {memberId: member.id, limit: 26},
    ...(hasFinanceRole(member) ? [{canApprove: true, limit: 100}] : []),
  ],
});

export const unsubmittedWeeks = createQuery({
  name: 'unsubmittedWeeks',
  dependsOn: ['timesheetWeeks', 'timeEntries', 'members'],
  request: (services, date) => services.timesheetWeeks.listUnsubmitted(date),
});

export const approvalActions = {
  approveWeek: id => timesheetWeeks.saveRecord(service => service.approve(id)),
  rejectWeek: (id, reason) =>
    timesheetWeeks.saveRecord(service => service.reject(id, reason)),
  reopenWeek: (id, reason) =>
    timesheetWeeks.saveRecord(service => service.reopen(id, reason)),
};
