import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useDeleteShownRecord} from '../useDeleteShownRecord';
import {useDependents} from '../useDependents';
import {useDocumentActions} from './useDocuments';

/** Returns a function that asks, then deletes the draft and closes its screen. */
export function useDeleteDraft() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const loadDependents = useDependents();
  const {deleteDraft} = useDocumentActions();
  const deleteShownDraft = useDeleteShownRecord(deleteDraft);

  return async function confirmAndDelete(draft) {
    const dependents = await loadDependents('deleteDraft', draft.id);
    const isConfirmed = await dialogs.confirm({
      title: t('documents.actions.deleteTitle'),
      message: t('documents.actions.deleteMessage'),
      details: dependents.details,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteShownDraft(draft))) {
      dialogs.showToast({message: t('documents.actions.deleted')});
      await dependents.offerPause();
    }
  };
}
