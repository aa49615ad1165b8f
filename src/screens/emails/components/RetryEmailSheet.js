import {emailRetrySchema} from '@kaambahi/domain/schemas/emails';
import {FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useEmailActions, useEmailForm} from '~hooks/emails/useEmails';

export const RetryEmailSheet = ({comment: {id, email}, onClose}) => {
  const {t} = useTranslation();
  const {retryEmail} = useEmailActions();
  const form = useEmailForm({
    schema: emailRetrySchema,
    initialValues: {to: email.to},
    sendEmail: fields => retryEmail(id, fields),
    onQueued: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('emails.retry.title')}
      subtitle={email.subject}
      submitLabel={t('emails.send')}
      onClose={onClose}>
      <TextField
        name="to"
        preset="email"
        label={t('emails.to')}
        hint={t('emails.retry.hint')}
      />
    </FormSheet>
  );
};
