import {countDaysBetween, getIndiaDate} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '../useToday';

/** Returns the `label` and `tone` that say when a task is due, or when it was done. */
export function useDueLabel({dueDate, completedAt}) {
  const {t} = useTranslation();
  const today = useToday();

  if (completedAt) {
    return {
      label: t('tasks.due.done', {date: formatDate(getIndiaDate(completedAt))}),
    };
  }
  if (!dueDate) {
    return {};
  }
  const remainingDays = countDaysBetween(today, dueDate);
  if (remainingDays < 0) {
    return {
      label: t('tasks.due.late', {count: -remainingDays}),
      tone: 'danger',
    };
  }
  if (remainingDays === 0) {
    return {label: t('tasks.due.today'), tone: 'warning'};
  }
  return {
    label:
      remainingDays === 1
        ? t('tasks.due.tomorrow')
        : t('tasks.due.on', {date: formatDate(dueDate)}),
  };
}
