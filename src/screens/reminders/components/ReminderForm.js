import {formatDate} from '@kaambahi/domain/dateFormats';
import {reminderSchema} from '@kaambahi/domain/schemas/reminders';
import {FormSheet, Notice, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useEmailForm} from '~hooks/emails/useEmails';
import {useReminderActions} from '~hooks/reminders/useReminders';
import {useToday} from '~hooks/useToday';
import {RemindedInvoices} from './RemindedInvoices';

export const ReminderForm = ({clientId, invoiceId, preview, onClose}) => {
  const {t} = useTranslation();
  const today = useToday();
  const {sendReminder} = useReminderActions();
  const {clientName, to, heldCount, lastReminderDate} = preview;
  const form = useEmailForm({
    schema: reminderSchema,
    initialValues: {invoiceId, to: to ?? '', message: ''},
    sendEmail: fields => sendReminder(clientId, fields),
    onQueued: onClose,
  });
  const wasRemindedToday = lastReminderDate === today;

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
      <TextField
        name="to"
        preset="email"
        label={t('emails.to')}
        hint={
          lastReminderDate && !wasRemindedToday
            ? t('reminders.lastReminded', {date: formatDate(lastReminderDate)})
            : undefined
        }
      />
      <TextField
        name="message"
        preset="multiline"
        label={t('reminders.note')}
        isOptional
      />
    </FormSheet>
  );
};
