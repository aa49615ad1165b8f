import {useDevice} from '~context/DeviceContext';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';

/** Returns a function that explains a denied permission with `message`, and offers Settings. */
export function useOfferPhotoAccess() {
  const {t} = useTranslation();
  const {openSettings} = useDevice();
  const dialogs = useDialogs();

  return async function offerPhotoAccess(message) {
    const isAccepted = await dialogs.confirm({
      title: t('organisation.photoAccess.title'),
      message,
      confirmLabel: t('organisation.photoAccess.confirm'),
      cancelLabel: t('organisation.photoAccess.cancel'),
    });
    if (isAccepted) {
      await openSettings();
    }
  };
}
