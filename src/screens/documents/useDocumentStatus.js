import {countDaysBetween} from '@kaambahi/domain/calendar';
import {isOverdue} from '@kaambahi/domain/documents/status';
import {isPositive} from '@kaambahi/domain/money';
import {useTranslation} from 'react-i18next';
import {useToday} from '~hooks/useToday';

const STATUS_TONES = {
  draft: 'neutral',
  issued: 'info',
  partially_paid: 'warning',
  paid: 'success',
  overdue: 'danger',
  cancelled: 'neutral',
};

function describeDueDate(t, dayCount) {
  if (dayCount === 0) {
    return t('documents.due.today');
  }
  return dayCount > 0
    ? t('documents.due.inDays', {count: dayCount})
    : t('documents.due.daysLate', {count: -dayCount});
}

/** `dueText` is null for a document without a balance. */
export function useDocumentStatus(document) {
  const {t} = useTranslation();
  const today = useToday();
  const hasPassedDueDate = isOverdue(document, today);
  const status = hasPassedDueDate ? 'overdue' : document.status;

  return {
    pill: {label: t(`documents.status.${status}`), tone: STATUS_TONES[status]},
    dueText: isPositive(document.balance)
      ? describeDueDate(t, countDaysBetween(today, document.dueDate))
      : null,
    dueTone: hasPassedDueDate ? 'danger' : undefined,
  };
}
