import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  startConnectionChecks,
  startLiveUpdates,
} from '~redux/actions/connectionActions';
import {selectIsOnline} from '~redux/slices/syncSlice';
import {useCurrentMember} from '../useSession';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppVisible = () => AppState.currentState !== 'background';

/** While the app is visible, keeps the cache current or, offline, checks for a connection. */
export function useSync() {
  const dispatch = useDispatch();
  const {id: memberId, role} = useCurrentMember() ?? {};
  const isOnline = useSelector(selectIsOnline);
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppVisible);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    if (!isOnline) {
      return dispatch(startConnectionChecks());
    }
    return memberId && dispatch(startLiveUpdates());
  }, [dispatch, memberId, role, isOnline, isVisible]);
}
