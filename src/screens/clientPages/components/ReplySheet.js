import {clientEmailSchema} from '@kaambahi/domain/schemas/emails';
import {AppText, FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClientPageActions} from '~hooks/clientPages/useClientPages';
import {useEmailForm} from '~hooks/emails/useEmails';

export const ReplySheet = ({comment: {id, body, question}, onClose}) => {
  const {t} = useTranslation();
  const {replyToQuestion} = useClientPageActions();
  const subject = t('clientPages.question.subject', {
    number: question.invoiceNumber,
  });
  const form = useEmailForm({
    schema: clientEmailSchema,
    defaults: {to: question.email, subject},
    // The form omits an unchanged subject, and the server has no default for a reply.
    sendEmail: fields => replyToQuestion(id, {...fields, subject}),
    onQueued: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('clientPages.question.replyTo', {name: question.name})}
      subtitle={question.invoiceNumber}
      submitLabel={t('emails.send')}
      onClose={onClose}>
      <AppText color="textSecondary" numberOfLines={6}>
        {body}
      </AppText>
      <TextField
        name="to"
        preset="email"
        label={t('emails.to')}
        hint={t('clientPages.question.addressHint')}
      />
      <TextField
        name="message"
        preset="multiline"
        label={t('emails.message')}
      />
    </FormSheet>
  );
};
