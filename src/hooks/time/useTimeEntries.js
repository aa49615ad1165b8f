import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {timeActions} from '~redux/actions/timeActions';
import {useActions} from '../data/useActions';
import {useRecordList} from '../data/useRecordList';

export const useTimeEntryList = filter => useRecordList(timeEntries, filter);

export const useAllTimeEntries = filter =>
  useRecordList(timeEntries, filter, {loadsAllPages: true});

export const useTimeActions = () => useActions(timeActions);
