import {listDefaultCc} from '@kaambahi/domain/emails';
import {
  clientEmailSchema,
  documentEmailSchema,
} from '@kaambahi/domain/schemas/emails';
import {BottomSheet, FormSheet, RequestState} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useEmailActions, useEmailForm} from '~hooks/emails/useEmails';
import {useClient} from '~hooks/clients/useClients';
import {useCurrentMember} from '~hooks/useSession';
import {EmailFields} from './EmailFields';

const EmailForm = ({title, client, attachment, onClose}) => {
  const {t} = useTranslation();
  const member = useCurrentMember();
  const {emailClient} = useEmailActions();
  const form = useEmailForm({
    schema: attachment ? documentEmailSchema : clientEmailSchema,
    defaults: {
      to: client.email,
      cc: listDefaultCc(client, attachment?.type ?? 'message'),
      subject: attachment?.subject,
    },
    sendEmail: fields =>
      attachment
        ? attachment.sendEmail(fields)
        : emailClient(client.id, fields),
    onQueued: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={
        attachment ? t('emails.attached', {name: attachment.name}) : client.name
      }
      submitLabel={t('emails.send')}
      onClose={onClose}>
      <EmailFields
        toHint={t('emails.replyHint', {email: member.email})}
        messageProps={{
          label: t('emails.message'),
          hint: attachment && t('emails.documentHint'),
          isOptional: Boolean(attachment),
        }}
      />
    </FormSheet>
  );
};

/** E-mails the client a plain message, or the PDF that `attachment`, `{type, name, subject, sendEmail(fields)}`, describes. */
export const EmailSheet = ({attachment, clientId, onClose}) => {
  const {t} = useTranslation();
  const {client, request} = useClient(clientId);
  const title = t(`emails.titles.${attachment?.type ?? 'message'}`);

  return client ? (
    <EmailForm
      title={title}
      client={client}
      attachment={attachment}
      onClose={onClose}
    />
  ) : (
    <BottomSheet title={title} onClose={onClose}>
      <RequestState request={request} />
    </BottomSheet>
  );
};
