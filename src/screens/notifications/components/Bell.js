import {useNavigation, useRoute} from '@react-navigation/native';
import BellIcon from 'lucide-react-native/icons/bell';
import {IconButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useUnreadCount} from '~hooks/notifications/useNotifications';

export const Bell = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const unreadCount = useUnreadCount();

  if (route.name === 'Notifications') {
    return null;
  }
  return (
    <IconButton
      color="onHeader"
      icon={BellIcon}
      label={
        unreadCount > 0
          ? t('notifications.bell', {unreadCount})
          : t('notifications.title')
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
};
