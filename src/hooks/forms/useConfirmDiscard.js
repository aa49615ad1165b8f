import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';

/** Returns a function that resolves to true if the user discards their changes. */
export function useConfirmDiscard() {
  const {t} = useTranslation();
  const dialogs = useDialogs();

  return () =>
    dialogs.confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
