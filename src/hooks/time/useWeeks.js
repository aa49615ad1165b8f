import {isProjectOpen} from '@kaambahi/domain/projects/status';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {buildGridRows} from '@kaambahi/domain/time/grid';
import {
  addWeeks,
  buildOpenWeek,
  getWeekRange,
  hasUnsubmittedTime,
  isWeekReturned,
} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {useSelector} from 'react-redux';
import {projects} from '~redux/slices/projectsSlice';
import {getFirstOfflineDate} from '~redux/slices/timeEntriesSlice';
import {
  timesheetWeeks,
  unsubmittedWeeks,
} from '~redux/slices/timesheetWeeksSlice';
import {useQuery} from '../data/useQuery';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';
import {useCurrentMember} from '../useSession';
import {useToday} from '../useToday';
import {useAllTimeEntries} from './useTimeEntries';

const combineRequests = requests => ({
  hasData: _.every(requests, 'hasData'),
  isLoading: _.some(requests, 'isLoading'),
  error: _.find(requests, 'error')?.error ?? null,
  reload: () => Promise.all(requests.map(request => request.reload())),
});

// Totals come from the entries, so that they include unsent edits.
function attachEntries(week, entries) {
  const weekEntries = _.filter(entries, {weekId: week.id});
  return {
    ...week,
    entries: weekEntries,
    minutes: sumMinutes(weekEntries),
    billableMinutes: sumMinutes(_.filter(weekEntries, 'billable')),
  };
}

export const useWeekList = filter => useRecordList(timesheetWeeks, filter);

export const useAllWeeks = filter =>
  useRecordList(timesheetWeeks, filter, {loadsAllPages: true});

/** Returns the member's `week` that contains `date`, and the `previousWeek`, with their entries. */
export function useOwnWeek(date) {
  const memberId = useCurrentMember().id;
  const today = useToday();
  const {from, to} = getWeekRange(date);
  const filter = {memberId, from: addWeeks(from, -1), to};
  const weekList = useWeekList(filter);
  const entryList = useAllTimeEntries(filter);

  const [previousWeek, week] = [filter.from, from].map(startDate =>
    attachEntries(
      _.find(weekList.records, {startDate}) ??
        buildOpenWeek(memberId, startDate),
      entryList.records,
    ),
  );
  const request = combineRequests([weekList.request, entryList.request]);
  // An older week is not kept on the device, so it must not look empty before it has loaded.
  const isKnown =
    from >= getFirstOfflineDate(today) ||
    week.entries.length > 0 ||
    !(request.isLoading || request.error);
  return {
    week,
    previousWeek,
    request: {...request, hasData: request.hasData && isKnown},
  };
}

/** Returns the member's returned weeks, however old, and `previousWeek` if it is not submitted. */
export function useWeeksToSubmit(previousWeek) {
  const {records} = useWeekList({memberId: previousWeek.memberId});
  return _.unionBy([previousWeek], records.filter(isWeekReturned), 'id').filter(
    hasUnsubmittedTime,
  );
}

/** Returns an empty row for each open project and task that only `previousWeek` has. */
export function useCarriedOverRows(week, previousWeek) {
  const projectsById = useSelector(projects.selectEntities);
  return _.differenceBy(
    buildGridRows(previousWeek.entries, week.startDate),
    buildGridRows(week.entries, week.startDate),
    'key',
  ).filter(
    ({activity: {projectId}}) =>
      projectsById[projectId] && isProjectOpen(projectsById[projectId]),
  );
}

/** Returns anyone's week, with the entries that the member may see. */
export function useWeek(id) {
  const {record, request} = useRecord(timesheetWeeks, id);
  const entryList = useAllTimeEntries({weekId: id});
  return {
    week: record,
    entries: entryList.records,
    request: combineRequests([request, entryList.request]),
  };
}

export function useUnsubmittedWeekList(date) {
  const {data, request} = useQuery(unsubmittedWeeks, date);
  return {records: data?.items ?? [], request};
}
