import {clientEmailSchema} from '@kaambahi/domain/schemas/emails';
import {AppText, FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClientPageActions} from '~hooks/clientPages/useClientPages';
import {useEmailForm} from '~hooks/emails/useEmails';

export const ReplySheet = ({comment: {id, body, question}, onClose}) => {
  const {t} = useTranslation();
  const {replyToQuestion} = useClientPageActions();
  const form = useEmailForm({
    schema: clientEmailSchema,
    initialValues: {
      to: question.email,
      subject: t('clientPages.question.subject', {
        number: question.invoiceNumber,
      }),
      message: '',
    },
    sendEmail: fields => replyToQuestion(id, fields),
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
