import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {allResourcesChanged, selectIsOnline} from '~redux/slices/syncSlice';
import {startLiveUpdates} from '~redux/actions/syncActions';
import {useCurrentMember} from '../useSession';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppVisible = () => AppState.currentState !== 'background';

/** Keeps the cache current while the app is online and visible. */
export function useSync() {
  const dispatch = useDispatch();
  const {id: memberId, role} = useCurrentMember() ?? {};
  const isOnline = useSelector(selectIsOnline);
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppVisible);

  useEffect(() => {
    if (!memberId || !isOnline || !isVisible) {
      return undefined;
    }
    dispatch(allResourcesChanged());
    return dispatch(startLiveUpdates());
  }, [dispatch, memberId, role, isOnline, isVisible]);
}
