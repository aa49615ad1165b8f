import {useDevice} from '~context/DeviceContext';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';

/** Returns a function that resolves to the picked file, or null. A denied permission offers Settings. */
export function usePickImage() {
  const {t} = useTranslation();
  const {pickers, openSettings} = useDevice();
  const dialogs = useDialogs();

  async function offerSettings() {
    const isAccepted = await dialogs.confirm({
      title: t('organisation.photoAccess.title'),
      message: t('organisation.photoAccess.message'),
      confirmLabel: t('organisation.photoAccess.confirm'),
      cancelLabel: t('organisation.photoAccess.cancel'),
    });
    if (isAccepted) {
      await openSettings();
    }
  }

  return async () => {
    const {status, file = null} = await pickers.pickImage();
    if (status === 'denied') {
      await offerSettings();
    }
    return file;
  };
}
