import {useTranslation} from 'react-i18next';
import {useDialogs} from '~context/DialogContext';
import {useSessionActions} from './useSession';

/** Returns a function that signs out once the user has confirmed. */
export function useSignOut() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {signOut} = useSessionActions();

  return async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
