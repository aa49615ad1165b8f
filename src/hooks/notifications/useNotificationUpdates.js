import _ from 'lodash';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useSelector} from 'react-redux';
import {notificationSummary} from '~redux/slices/notificationsSlice';
import {selectRevision} from '~redux/slices/syncSlice';
import {useNotificationActions} from './useNotifications';

/**
 * Refetches the unread count when notifications change or the query cache
 * evicts it. Calls `onArrival(notification)` for one that is newer than the
 * previous result.
 */
export function useNotificationUpdates(onArrival) {
  const {fetchSummary} = useNotificationActions();
  const revision = useSelector(state =>
    selectRevision(state, notificationSummary.revisionNames),
  );
  const isCached = useSelector(state =>
    Boolean(notificationSummary.selectData(state)),
  );
  const previousSummaryRef = useRef(null);

  const handleSummary = useEffectEvent(summary => {
    const previous = previousSummaryRef.current;
    const {newest} = summary;
    previousSummaryRef.current = summary;
    if (
      previous &&
      newest?.read === false &&
      newest.id !== previous.newest?.id
    ) {
      onArrival(newest);
    }
  });

  useEffect(() => {
    let isCurrent = true;
    // After a failure the cached count stays, and reconnecting refetches it.
    fetchSummary().then(summary => isCurrent && handleSummary(summary), _.noop);
    return () => {
      isCurrent = false;
    };
  }, [fetchSummary, revision, isCached]);
}
