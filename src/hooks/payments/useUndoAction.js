import Ban from 'lucide-react-native/icons/ban';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useReasonPrompt} from '../forms/useReasonPrompt';

/** Returns a builder of menu actions that ask for a reason. A destructive one requires it. */
export function useUndoAction() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const promptForReason = useReasonPrompt();

  return ({
    textKey,
    params,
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
          message: t(`${textKey}.message`, params),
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
