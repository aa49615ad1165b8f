import {
  timeEntryFormSchema,
  activitySchema,
} from '@kaambahi/domain/schemas/timeEntries';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {isTimerRunning} from '@kaambahi/domain/time/entries';
import {useState} from 'react';
import {useForm} from '../forms/useForm';
import {useToday} from '../useToday';

/**
 * Edits `entry`, which is a saved entry, a running timer, or the first values
 * of a new one. Calls `onSubmit({fields, changes})`.
 */
export function useEntryForm(entry, onSubmit) {
  const today = useToday();
  // Changes are relative to the entry as opened, so that an edit from another device survives.
  const [openedEntry] = useState(entry);

  return useForm({
    schema: isTimerRunning(entry) ? activitySchema : timeEntryFormSchema,
    initialValues: {
      projectId: entry.projectId ?? null,
      taskId: entry.taskId ?? null,
      date: entry.date ?? today,
      minutes: entry.minutes ? formatDuration(entry.minutes) : '',
      note: entry.note ?? '',
      billable: entry.billable ?? true,
    },
    onSubmit: fields =>
      onSubmit({fields, changes: pickChanges(openedEntry, fields)}),
  });
}
