import {useNavigation} from '@react-navigation/native';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreateOnce} from '../forms/useCreateOnce';
import {useDocumentActions} from './useDocuments';

/** Returns a function that duplicates a document and opens the copy in the editor. */
export function useEditCopy() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {duplicateDocument} = useDocumentActions();
  const {createOnce} = useCreateOnce();

  return async function editCopy(originalId) {
    const {id, type} = await createOnce(copyId =>
      duplicateDocument(originalId, {id: copyId}),
    );
    dialogs.showToast({message: t('documents.actions.duplicated')});
    navigation.navigate('DocumentEditor', {id, type});
  };
}
