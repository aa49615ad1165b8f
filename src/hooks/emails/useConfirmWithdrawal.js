import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useEmailActions} from './useEmails';

/** Returns a function that asks, and then withdraws the mail `mailId`. */
export function useConfirmWithdrawal(mailId) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {withdrawMail} = useEmailActions();

  return async function confirmWithdrawal() {
    const isConfirmed = await dialogs.confirm({
      title: t('emails.withdrawal.title'),
      message: t('emails.withdrawal.message'),
      confirmLabel: t('emails.withdrawal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await withdrawMail(mailId);
    }
  };
}
