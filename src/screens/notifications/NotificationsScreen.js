import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {Button, ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {
  useNotificationActions,
  useNotificationList,
  useUnreadCount,
} from '~hooks/notifications/useNotifications';
import {useDayLabel} from '~hooks/useDayLabel';
import {NotificationRow} from './components/NotificationRow';

export const NotificationsScreen = () => {
  const {t} = useTranslation();
  const list = useNotificationList();
  const unreadCount = useUnreadCount();
  const {markAllRead} = useNotificationActions();
  const getDayLabel = useDayLabel();

  return (
    <ListPage
      title={t('notifications.title')}
      subtitle={
        unreadCount > 0
          ? t('notifications.unread', {unreadCount})
          : list.request.hasData && t('notifications.allRead')
      }
      list={list}
      renderRow={notification => (
        <NotificationRow
          notification={notification}
          getDayLabel={getDayLabel}
        />
      )}
      empty={{icon: Bell, message: t('notifications.empty')}}
      footer={
        unreadCount > 0 && (
          <Button
            variant="secondary"
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            onPress={markAllRead}
          />
        )
      }
    />
  );
};
