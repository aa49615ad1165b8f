import {useDialogs} from '~context/DialogContext';
import {useNotificationUpdates} from '~hooks/notifications/useNotificationUpdates';
import {useNotificationText} from '../useNotificationText';
import {useOpenNotification} from '../useOpenNotification';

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
