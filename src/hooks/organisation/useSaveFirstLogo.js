import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useErrorMessage} from '../useErrorMessage';
import {useOrganisationActions} from './useOrganisationActions';
import {usePickImage} from './usePickImage';

/** Returns a function that uploads the logo, and resolves once it is saved or the user has skipped it. */
export function useSaveFirstLogo() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const pickImage = usePickImage();
  const {uploadImage} = useOrganisationActions();

  async function chooseNextFile(failedFile, error) {
    const choice = await dialogs.chooseAction({
      title: t('organisation.logo.failed'),
      message: getErrorMessage(error),
      actions: [
        {label: t('common.retry'), icon: RotateCw, value: 'retry'},
        {
          label: t('organisation.logo.chooseAnother'),
          icon: ImagePlus,
          value: 'replace',
        },
        {label: t('organisation.logo.skip'), icon: ArrowRight, value: 'skip'},
      ],
    });
    if (choice === 'replace') {
      return pickImage();
    }
    return choice === 'retry' ? failedFile : null;
  }

  return async function saveLogo(file) {
    try {
      await uploadImage('logoUrl', file);
    } catch (error) {
      const nextFile = await chooseNextFile(file, error);
      if (nextFile) {
        await saveLogo(nextFile);
      }
    }
  };
}
