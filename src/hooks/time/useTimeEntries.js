import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {timeEntries} from '~redux/slices/timeEntriesSlice';
import {timeActions} from '~redux/actions/timeActions';
import {useActions} from '../data/useActions';
import {useRecordList} from '../data/useRecordList';
import {useRequest} from '../data/useRequest';
import {useCurrentMember} from '../useSession';

export const useTimeEntryList = filter => useRecordList(timeEntries, filter);

export const useAllTimeEntries = filter =>
  useRecordList(timeEntries, filter, {loadsAllPages: true});

/** Fetches into the cache a timer that another device starts or stops. */
export function useTimerRefresh() {
  const dispatch = useDispatch();
  const memberId = useCurrentMember().id;
  const fetchTimer = useCallback(
    () => dispatch(timeEntries.fetchPage({memberId, running: true})),
    [dispatch, memberId],
  );
  useRequest(fetchTimer, timeEntries.revisionNames);
}

export const useTimeActions = () => useActions(timeActions);
