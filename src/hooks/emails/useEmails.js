import {isHeld} from '@kaambahi/domain/emails';
import {formatEmailList} from '@kaambahi/domain/schemas/emailList';
import {useState} from 'react';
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

/** `defaults` are `{to, cc, subject}`. `sendEmail(fields)` resolves to the logged e-mail. */
export function useEmailForm({schema, defaults, sendEmail, onQueued}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {createOnce} = useCreateOnce(
    ({email}) => `${email.to} · ${email.subject}`,
  );
  const [initialValues] = useState({
    to: defaults.to ?? '',
    cc: formatEmailList(defaults.cc),
    subject: defaults.subject ?? '',
    message: '',
    attachments: [],
  });

  return useForm({
    schema,
    initialValues,
    async onSubmit(fields) {
      // The server words an unchanged subject at delivery, when a reminder may cover fewer invoices.
      const subject =
        fields.subject === initialValues.subject ? null : fields.subject;
      const {email} = await createOnce(id =>
        sendEmail({...fields, subject, id}),
      );
      const messageKey = isHeld(email)
        ? 'eInvoices.mail.queued'
        : 'emails.queued';
      dialogs.showToast({message: t(messageKey, {to: email.to})});
      onQueued();
    },
  });
}
