import {useDialogs} from '~context/DialogContext';
import {useNotificationUpdates} from '~hooks/notifications/useNotificationUpdates';
import {useNotificationText} from '~hooks/notifications/useNotificationText';
import {useOpenNotification} from '~hooks/notifications/useOpenNotification';

/** Keeps every Bell's count current and shows a toast on arrival. Mount it once. */
export const NotificationListener = () => {
  const dialogs = useDialogs();
  const getText = useNotificationText();
  const openNotification = useOpenNotification();

  useNotificationUpdates(notification =>
    dialogs.showToast({
      message: getText(notification),
      tone: 'info',
      onPress: () => openNotification(notification),
    }),
  );
  return null;
};
