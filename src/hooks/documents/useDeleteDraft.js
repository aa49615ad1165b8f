import {useNavigation} from '@react-navigation/native';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useDependents} from '../useDependents';
import {useDocumentActions} from './useDocuments';

/** Returns a function that asks, then closes the screen and deletes the draft. */
export function useDeleteDraft() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const loadDependents = useDependents();
  const {deleteDraft} = useDocumentActions();

  return async function confirmAndDelete(id) {
    const dependents = await loadDependents('deleteDraft', id);
    const isConfirmed = await dialogs.confirm({
      title: t('documents.actions.deleteTitle'),
      message: t('documents.actions.deleteMessage'),
      details: dependents.details,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Leaves first, so that the screen does not refetch a deleted draft.
      navigation.goBack();
      await deleteDraft(id);
      dialogs.showToast({message: t('documents.actions.deleted')});
      await dependents.offerPause();
    }
  };
}
