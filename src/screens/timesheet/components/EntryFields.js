import {
  isBillableByDefault,
  isTimerRunning,
} from '@kaambahi/domain/time/entries';
import {getWeekRange} from '@kaambahi/domain/time/weeks';
import {memo} from 'react';
import {DateField, SwitchField, TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';
import {ProjectField} from '~screens/fields/ProjectField';
import {TaskField} from '~screens/fields/TaskField';
import {DurationField} from './DurationField';
import {RecentActivityChips} from './RecentActivityChips';

export const EntryFields = memo(({entry}) => {
  const {t} = useTranslation();
  const today = useToday();
  const values = useFormSelector(form => form.values);
  const setValues = useFormSelector(form => form.setValues);
  const isFinished = !isTimerRunning(entry);

  function applyProjectDefaults(projectId, project) {
    if (projectId !== values.projectId) {
      setValues({
        ...values,
        projectId,
        taskId: null,
        billable: isBillableByDefault(project),
      });
    }
  }

  return (
    <>
      {isFinished && <DurationField />}
      {!entry.projectId && <RecentActivityChips />}
      <ProjectField
        name="projectId"
        selectedLabel={entry.projectName}
        onChange={applyProjectDefaults}
      />
      <TaskField
        name="taskId"
        projectId={values.projectId}
        selectedLabel={values.taskId && entry.taskTitle}
      />
      {isFinished && (
        <DateField
          name="date"
          label={t('time.fields.date')}
          maximumDate={getWeekRange(today).to}
        />
      )}
      <TextField isOptional name="note" label={t('time.fields.note')} />
      <SwitchField name="billable" label={t('time.billable')} />
    </>
  );
});
