import {useDevice} from '~context/DeviceContext';
import {useTranslation} from '~context/TranslationContext';
import {useOfferPhotoAccess} from '../attachments/useOfferPhotoAccess';

/** Returns a function that resolves to the picked file, or null. A denied permission offers Settings. */
export function usePickImage() {
  const {t} = useTranslation();
  const {pickers} = useDevice();
  const offerPhotoAccess = useOfferPhotoAccess();

  return async () => {
    const {status, file = null} = await pickers.pickImage();
    if (status === 'denied') {
      await offerPhotoAccess(t('organisation.photoAccess.message'));
    }
    return file;
  };
}
