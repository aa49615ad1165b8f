import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useNotificationUpdates} from '~hooks/notifications/useNotificationUpdates';
import {useNotificationText} from '~hooks/notifications/useNotificationText';
import {useOpenNotification} from '~hooks/notifications/useOpenNotification';

/** Keeps every Bell's count current and shows a toast on arrival. Mount it once. */
export const NotificationListener = () => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const getText = useNotificationText();
  const openNotification = useOpenNotification();

  useNotificationUpdates(notification =>
    dialogs.showToast({
      message: getText(notification),
      tone: 'info',
      action: {
        label: t('notifications.open'),
        onPress: () => openNotification(notification),
      },
    }),
  );
  return null;
};
