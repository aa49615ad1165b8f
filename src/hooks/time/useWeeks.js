import {sumMinutes} from '@kaambahi/domain/time/entries';
import {
  addWeeks,
  buildOpenWeek,
  getWeekRange,
  isWeekReturned,
  needsSubmission,
} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {useMemo} from 'react';
import {getFirstOfflineDate} from '~redux/slices/timeEntriesSlice';
import {
  timesheetWeeks,
  unsubmittedWeeks,
} from '~redux/slices/timesheetWeeksSlice';
import {combineRequests} from '../data/combineRequests';
import {useQuery} from '../data/useQuery';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';
import {useStableValue} from '../data/useStableValue';
import {useCurrentMember} from '../useSession';
import {useToday} from '../useToday';
import {useAllTimeEntries} from './useTimeEntries';

const MAX_PAST_WEEK_COUNT = 3;

/** Returns the same object until the week or one of its own entries changes. */
function useWeekWithEntries(startDate, {memberId, weeks, entries}) {
  const week = useStableValue(
    _.find(weeks, {startDate}) ?? buildOpenWeek(memberId, startDate),
  );
  const weekEntries = useStableValue(
    entries.filter(entry => entry.weekId === week.id),
  );

  // Totals come from the entries, so that they include unsent edits.
  return useMemo(
    () => ({
      ...week,
      entries: weekEntries,
      minutes: sumMinutes(weekEntries),
      billableMinutes: sumMinutes(_.filter(weekEntries, 'billable')),
    }),
    [week, weekEntries],
  );
}

export const useWeekList = filter => useRecordList(timesheetWeeks, filter);

export const useAllWeeks = filter =>
  useRecordList(timesheetWeeks, filter, {loadsAllPages: true});

/** Returns the member's `week` that contains `date`, and the `previousWeek`, with their entries. */
export function useOwnWeek(date) {
  const memberId = useCurrentMember().id;
  const {from, to} = getWeekRange(date);
  const filter = {memberId, from: addWeeks(from, -1), to};
  const weekList = useWeekList(filter);
  const entryList = useAllTimeEntries(filter);

  const records = {
    memberId,
    weeks: weekList.records,
    entries: entryList.records,
  };
  const week = useWeekWithEntries(from, records);
  const previousWeek = useWeekWithEntries(filter.from, records);
  const request = combineRequests([weekList.request, entryList.request]);
  // A partial list may hold only the previous week's entries.
  const {hasData, isPartial} = entryList.request;
  const isKnown = isPartial ? week.entries.length > 0 : hasData;
  return {week, previousWeek, request: {...request, hasData: isKnown}};
}

/** Returns the member's returned weeks, then their latest past weeks that were never submitted. */
export function useWeeksToSubmit(previousWeek) {
  const today = useToday();
  const {records} = useWeekList({memberId: previousWeek.memberId});
  const [returnedWeeks, openWeeks] = _.partition(
    _.unionBy([previousWeek], records, 'id').filter(week =>
      needsSubmission(week, today),
    ),
    isWeekReturned,
  );
  const pastWeeks = openWeeks.filter(
    week => week.startDate <= previousWeek.startDate,
  );
  return [...returnedWeeks, ..._.take(pastWeeks, MAX_PAST_WEEK_COUNT)];
}

/** Returns the `week` of a saved entry. It `isLoading` only if it is too old to be kept on the device. */
export function useEntryWeek(entry) {
  const today = useToday();
  const {record: week, request} = useRecord(timesheetWeeks, entry.weekId);
  const isOld = entry.date < getFirstOfflineDate(today);
  return {week, isLoading: !week && isOld && request.isLoading};
}

/** Returns anyone's week, with the entries that the member may see. */
export function useWeek(id) {
  const {record, request} = useRecord(timesheetWeeks, id);
  const entryList = useAllTimeEntries({weekId: id});
  const combined = combineRequests([request, entryList.request]);
  return {
    week: record,
    entries: entryList.records,
    // A missing entry would pass for one that the member may not see.
    request: {...combined, hasData: combined.hasData && !combined.isPartial},
  };
}

export function useUnsubmittedWeekList(date) {
  const {data, request} = useQuery(unsubmittedWeeks, date);
  return {records: data?.items ?? [], request};
}
