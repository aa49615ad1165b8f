import Ban from 'lucide-react-native/icons/ban';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useReasonPrompt} from '../forms/useReasonPrompt';
import {useClosedMonths} from '../monthEnd/useClosedMonths';

/** Returns a builder of menu actions that ask for a reason. A destructive one requires it. */
export function useUndoAction() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const promptForReason = useReasonPrompt();
  const {addReversalNote} = useClosedMonths();

  return ({
    textKey,
    params,
    date,
    icon = Ban,
    isDestructive = true,
    submitReason,
  }) => ({
    label: t(`${textKey}.action`),
    description: t(`${textKey}.description`),
    icon,
    isDestructive,
    onPress: () =>
      promptForReason(
        {
          title: t(`${textKey}.title`),
          message: addReversalNote(t(`${textKey}.message`, params), date),
          label: t('payments.void.reason'),
          placeholder: isDestructive ? undefined : t('common.form.optional'),
          confirmLabel: t(`${textKey}.action`),
          isDestructive,
          isRequired: isDestructive,
        },
        async reason => {
          await submitReason(reason);
          dialogs.showToast({message: t(`${textKey}.done`, params)});
        },
      ),
  });
}
