import {useNavigation} from '@react-navigation/native';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentActions} from './useDocuments';

/** Returns a function that duplicates a document and opens the copy in the editor. */
export function useEditCopy() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {duplicateDocument} = useDocumentActions();

  return async function editCopy(originalId) {
    const {id, type} = await duplicateDocument(originalId);
    dialogs.showToast({message: t('documents.actions.duplicated')});
    navigation.navigate('DocumentEditor', {id, type});
  };
}
