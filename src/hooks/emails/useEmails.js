import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {emailActions} from '~redux/actions/emailActions';
import {mailById, undeliveredMails} from '~redux/queries/mailQueries';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useStableValue} from '../data/useStableValue';
import {useUncachedList} from '../data/useUncachedList';
import {useCreateOnce} from '../forms/useCreateOnce';
import {useForm} from '../forms/useForm';

export function useMail(id) {
  const {data, request} = useQuery(mailById, id);
  return {mail: data, request};
}

export const useUndeliveredMails = (filter = {}) =>
  useUncachedList(undeliveredMails, useStableValue(filter));

export const useEmailActions = () => useActions(emailActions);

/** `sendEmail(fields)` resolves to the logged e-mail. */
export function useEmailForm({schema, initialValues, sendEmail, onQueued}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {createOnce} = useCreateOnce(
    ({email}) => `${email.to} · ${email.subject}`,
  );

  return useForm({
    schema,
    initialValues,
    async onSubmit(fields) {
      const {email} = await createOnce(id => sendEmail({...fields, id}));
      dialogs.showToast({message: t('emails.queued', {to: email.to})});
      onQueued();
    },
  });
}
