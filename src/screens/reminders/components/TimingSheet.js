import {reminderTimingSchema} from '@kaambahi/domain/schemas/reminders';
import _ from 'lodash';
import {FormSheet, TextField} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useReminderActions} from '~hooks/reminders/useReminders';
import {useEditForm} from '~hooks/forms/useEditForm';

export const TIMING_FIELDS = Object.keys(reminderTimingSchema.shape);

export const TimingSheet = ({schedule, onClose}) => {
  const {t} = useTranslation();
  const {updateSchedule} = useReminderActions();
  const form = useEditForm({
    record: schedule,
    schema: reminderTimingSchema,
    toValues: timing => _.mapValues(_.pick(timing, TIMING_FIELDS), String),
    updateRecord: (id, changes) => updateSchedule(changes),
    async onSubmit(timing, {saveFields}) {
      await saveFields(timing);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('reminders.timing.title')}
      submitLabel={t('common.save')}
      onClose={onClose}>
      {TIMING_FIELDS.map(name => (
        <TextField
          key={name}
          name={name}
          preset="integer"
          label={t(`reminders.timing.${name}.label`)}
          suffix={t(`reminders.timing.${name}.unit`)}
          hint={t(`reminders.timing.${name}.hint`)}
        />
      ))}
    </FormSheet>
  );
};
