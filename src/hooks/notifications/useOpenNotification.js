import {StackActions, useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {useNotificationActions} from '~hooks/notifications/useNotifications';
import {NOTIFICATION_KINDS} from './notificationKinds';

/** Returns a function that opens a notification's record and marks it read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const {markRead} = useNotificationActions();

  return notification => {
    const {getRoute} = NOTIFICATION_KINDS[notification.kind];
    const {name, params} = getRoute(notification);
    // `navigate` would reuse an open screen that shows another record.
    navigation.dispatch(StackActions.push(name, params));
    if (!notification.read) {
      // Offline, the record still opens and the notification stays unread.
      markRead(notification.id).catch(_.noop);
    }
  };
}
