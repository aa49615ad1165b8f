import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useQueueActions} from './useQueue';

/** Returns a function that reads the queue again, and offers to recover it if that fails too. */
export function useQueueRecovery() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {loadQueue, recoverQueue} = useQueueActions();

  async function confirmAndRecover() {
    const isConfirmed = await dialogs.confirm({
      title: t('unsent.recovery.title'),
      message: t('unsent.recovery.message'),
      confirmLabel: t('unsent.recovery.confirm'),
      cancelLabel: t('unsent.recovery.cancel'),
    });
    if (isConfirmed) {
      await recoverQueue();
      dialogs.showToast({message: t('unsent.recovery.done')});
    }
  }

  return () => loadQueue().catch(confirmAndRecover);
}
