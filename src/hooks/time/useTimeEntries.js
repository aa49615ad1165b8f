import {projectTimeSummary, timeEntries} from '~redux/slices/timeEntriesSlice';
import {timeActions} from '~redux/actions/timeActions';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useRecordList} from '../data/useRecordList';

export const useTimeEntryList = filter => useRecordList(timeEntries, filter);

export const useAllTimeEntries = filter =>
  useRecordList(timeEntries, filter, {loadsAllPages: true});

export function useProjectTimeSummary(projectId) {
  const {data, request} = useQuery(projectTimeSummary, projectId);
  return {summary: data, request};
}

export const useTimeActions = () => useActions(timeActions);
