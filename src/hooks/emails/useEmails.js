import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {emailActions} from '~redux/actions/emailActions';
import {useActions} from '../data/useActions';
import {useForm} from '../forms/useForm';

export const useEmailActions = () => useActions(emailActions);

/** `sendEmail(fields)` resolves to the logged e-mail. */
export function useEmailForm({schema, initialValues, sendEmail, onQueued}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();

  return useForm({
    schema,
    initialValues,
    async onSubmit(fields) {
      const {email} = await sendEmail(fields);
      dialogs.showToast({message: t('emails.queued', {to: email.to})});
      onQueued();
    },
  });
}
