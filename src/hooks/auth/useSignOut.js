import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useQueueStatus} from '../queue/useQueue';
import {useSessionActions} from '../useSession';

/** Returns a function that signs out once the user has confirmed. It warns about unsent work. */
export function useSignOut() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {signOut} = useSessionActions();
  const {unsentCount, refusedCount} = useQueueStatus();
  const count = unsentCount + refusedCount;
  const keyPrefix = count > 0 ? 'unsent.signOut' : 'auth.signOut';

  return async () => {
    const isConfirmed = await dialogs.confirm({
      title: t(`${keyPrefix}.title`, {count}),
      message: t(`${keyPrefix}.message`, {count}),
      confirmLabel: t(`${keyPrefix}.action`),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      await signOut({discardsQueue: count > 0});
    }
  };
}
