import {
  clientEmailSchema,
  documentEmailSchema,
} from '@kaambahi/domain/schemas/emails';
import {BottomSheet, FormSheet, RequestState, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useEmailActions, useEmailForm} from '~hooks/emails/useEmails';
import {useClient} from '~hooks/clients/useClients';
import {useCurrentMember} from '~hooks/useSession';

const EmailForm = ({title, client, document, onClose}) => {
  const {t} = useTranslation();
  const member = useCurrentMember();
  const {emailDocument, emailClient} = useEmailActions();
  const form = useEmailForm({
    schema: document ? documentEmailSchema : clientEmailSchema,
    initialValues: {to: client.email ?? '', subject: '', message: ''},
    sendEmail: fields =>
      document
        ? emailDocument(document.id, fields)
        : emailClient(client.id, fields),
    onQueued: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={
        document ? t('emails.attached', {number: document.number}) : client.name
      }
      submitLabel={t('emails.send')}
      onClose={onClose}>
      <TextField
        name="to"
        preset="email"
        label={t('emails.to')}
        hint={t('emails.replyHint', {email: member.email})}
      />
      {!document && <TextField name="subject" label={t('emails.subject')} />}
      <TextField
        name="message"
        preset="multiline"
        label={t('emails.message')}
        hint={document && t('emails.documentHint')}
        isOptional={Boolean(document)}
      />
    </FormSheet>
  );
};

/** E-mails `document` with its PDF, or without one a plain message, to the client. */
export const EmailSheet = ({document, clientId, onClose}) => {
  const {t} = useTranslation();
  const {client, request} = useClient(clientId);
  const title = t(`emails.titles.${document?.type ?? 'message'}`);

  return client ? (
    <EmailForm
      title={title}
      client={client}
      document={document}
      onClose={onClose}
    />
  ) : (
    <BottomSheet title={title} onClose={onClose}>
      <RequestState request={request} />
    </BottomSheet>
  );
};
