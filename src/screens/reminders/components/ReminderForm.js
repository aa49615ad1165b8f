import {formatDate} from '@kaambahi/domain/dateFormats';
import {documentEmailSchema} from '@kaambahi/domain/schemas/emails';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {Button, FormSheet, Notice} from '~components';
import {useDevice} from '~context/DeviceContext';
import {useTranslation} from '~context/TranslationContext';
import {useEmailForm} from '~hooks/emails/useEmails';
import {useReminderActions} from '~hooks/reminders/useReminders';
import {useToday} from '~hooks/useToday';
import {EmailFields} from '~screens/emails/components/EmailFields';
import {RemindedInvoices} from './RemindedInvoices';

export const ReminderForm = ({clientId, invoiceId, preview, onClose}) => {
  const {t} = useTranslation();
  const {share} = useDevice();
  const today = useToday();
  const {sendReminder, createReminderText} = useReminderActions();
  const {clientName, heldCount, lastReminderDate} = preview;
  const form = useEmailForm({
    schema: documentEmailSchema,
    defaults: preview,
    sendEmail: fields => sendReminder(clientId, {...fields, invoiceId}),
    onQueued: onClose,
  });
  const wasRemindedToday = lastReminderDate === today;

  async function shareReminder() {
    const {subject, text} = await createReminderText({clientId, invoiceId});
    const isShared = await share.shareText({title: subject, message: text});
    if (isShared && !form.isDirty) {
      onClose();
    }
  }

  return (
    <FormSheet
      form={form}
      title={t('reminders.title')}
      subtitle={clientName}
      submitLabel={t('reminders.send')}
      onClose={onClose}>
      {wasRemindedToday && (
        <Notice tone="warning" message={t('reminders.remindedToday')} />
      )}
      <RemindedInvoices preview={preview} />
      {heldCount > 0 && (
        <Notice message={t('reminders.held', {count: heldCount})} />
      )}
      <Button
        variant="secondary"
        icon={MessageCircle}
        label={t('reminders.share')}
        onPress={shareReminder}
      />
      <EmailFields
        toHint={
          lastReminderDate && !wasRemindedToday
            ? t('reminders.lastReminded', {date: formatDate(lastReminderDate)})
            : undefined
        }
        messageProps={{label: t('reminders.note'), isOptional: true}}
      />
    </FormSheet>
  );
};
