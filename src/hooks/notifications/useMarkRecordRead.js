import {useFocusEffect} from '@react-navigation/native';
import _ from 'lodash';
import {useCallback} from 'react';
import {useNotificationActions, useUnreadCount} from './useNotifications';

/** Marks the notifications about `recordId` read while its screen has focus. */
export function useMarkRecordRead(recordId) {
  const unreadCount = useUnreadCount();
  const {markRecordRead} = useNotificationActions();

  useFocusEffect(
    useCallback(() => {
      if (unreadCount > 0) {
        // Offline, they stay unread.
        markRecordRead(recordId).catch(_.noop);
      }
    }, [markRecordRead, recordId, unreadCount]),
  );
}
