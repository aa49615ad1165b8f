import {timesheetWeekListing} from '@kaambahi/domain/listings/timesheetWeeks';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {createQuery} from '../cache/queries';
import {sendWrite} from '../cache/requests';
import {createResource} from '../cache/resource';
import {getFirstOfflineDate} from './timeEntriesSlice';

export const timesheetWeeks = createResource({
  name: 'timesheetWeeks',
  listing: timesheetWeekListing,
  cacheLimit: 150,
  dependsOn: ['timeEntries', 'projects', 'members'],
  getWorkingSetFilters: (member, today) => [
    {memberId: member.id, from: getFirstOfflineDate(today)},
    {memberId: member.id, limit: 50},
    ...(hasFinanceRole(member) ? [{canApprove: true, limit: 100}] : []),
  ],
});

export const unsubmittedWeeks = createQuery({
  name: 'unsubmittedWeeks',
  dependsOn: ['timesheetWeeks', 'timeEntries', 'members'],
  request: (services, date) => services.timesheetWeeks.listUnsubmitted(date),
});

/** Takes `{date, memberIds?}`, and resolves with the ids of those reminded. */
const sendReminders = fields => async dispatch => {
  const {memberIds} = await dispatch(
    sendWrite(['timesheetWeeks'], services =>
      services.timesheetWeeks.remind(fields),
    ),
  );
  return memberIds;
};

export const approvalActions = {
  sendReminders,
  approveWeek: id => timesheetWeeks.saveRecord(service => service.approve(id)),
  rejectWeek: (id, reason) =>
    timesheetWeeks.saveRecord(service => service.reject(id, reason)),
  reopenWeek: (id, reason) =>
    timesheetWeeks.saveRecord(service => service.reopen(id, reason)),
};
