import {compareRecords} from '@kaambahi/domain/listings/listing';
import {notificationListing} from '@kaambahi/domain/listings/notifications';
import _ from 'lodash';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {notificationSummary} from '~redux/slices/notificationsSlice';
import {selectRevision} from '~redux/slices/syncSlice';
import {useNotificationActions} from './useNotifications';

const isNewer = (notification, other) =>
  Boolean(notification) &&
  (!other || compareRecords(notificationListing, notification, other) < 0);

/** Refetches the summary when notifications change or the query cache evicts it. */
function useFetchedSummary() {
  const {fetchSummary} = useNotificationActions();
  const revision = useSelector(state =>
    selectRevision(state, notificationSummary.revisionNames),
  );
  const isCached = useSelector(state =>
    Boolean(notificationSummary.selectData(state)),
  );
  const requestedRevisionRef = useRef(null);
  const [summary, setSummary] = useState(null);

  useEffect(() => {
    if (!isCached || revision !== requestedRevisionRef.current) {
      requestedRevisionRef.current = revision;
      // After a failure the cached count stays, and reconnecting refetches it.
      fetchSummary().then(setSummary, _.noop);
    }
  }, [fetchSummary, revision, isCached]);

  return summary;
}

/**
 * Keeps the unread count current, and calls `onArrival(notification)` for an
 * unread one that arrives after the first fetch.
 */
export function useNotificationUpdates(onArrival) {
  const summary = useFetchedSummary();
  const seenSummaryRef = useRef(null);
  const reportArrival = useEffectEvent(onArrival);

  useEffect(() => {
    seenSummaryRef.current ??= summary;
    if (summary && isNewer(summary.newest, seenSummaryRef.current.newest)) {
      seenSummaryRef.current = summary;
      if (!summary.newest.read) {
        reportArrival(summary.newest);
      }
    }
  }, [summary]);
}
