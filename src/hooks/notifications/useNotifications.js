import {useSelector} from 'react-redux';
import {
  notificationActions,
  notifications,
  notificationSummary,
} from '~redux/slices/notificationsSlice';
import {useActions} from '../data/useActions';
import {useRecordList} from '../data/useRecordList';

export const useNotificationList = () => useRecordList(notifications);

/** Reads the cache and sends no request. `useNotificationUpdates` keeps it current. */
export const useUnreadCount = () =>
  useSelector(state => notificationSummary.selectData(state)?.unreadCount ?? 0);

export const useNotificationActions = () => useActions(notificationActions);
