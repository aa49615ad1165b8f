import {formatEmailList} from '@kaambahi/domain/schemas/emailList';
import {emailRetrySchema} from '@kaambahi/domain/schemas/emails';
import {Button, ButtonRow, FormPage, SubmitButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useConfirmWithdrawal} from '~hooks/emails/useConfirmWithdrawal';
import {useEmailActions} from '~hooks/emails/useEmails';
import {useForm} from '~hooks/forms/useForm';
import {RecipientFields} from './EmailFields';
import {MailNotice} from './MailNotice';
import {MailSummary} from './MailSummary';

export const RetryMailPage = ({mail, request}) => {
  const {t} = useTranslation();
  const confirmWithdrawal = useConfirmWithdrawal(mail.id);
  const {retryMail} = useEmailActions();
  const form = useForm({
    schema: emailRetrySchema,
    initialValues: {to: mail.recipient, cc: formatEmailList(mail.cc)},
    onSubmit: fields => retryMail(mail.id, fields),
  });

  return (
    <FormPage
      form={form}
      title={t('emails.detailTitle')}
      request={request}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('emails.withdrawal.action')}
            onPress={confirmWithdrawal}
          />
          <SubmitButton label={t('emails.retry.submit')} />
        </ButtonRow>
      }>
      <MailNotice mail={mail} />
      <MailSummary
        mail={mail}
        recipientField={mail.isToClient ? <RecipientFields /> : null}
      />
    </FormPage>
  );
};
