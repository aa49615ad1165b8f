import {addDays} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from './useToday';

/** Returns a function from a date to "Today", "Yesterday" or the formatted date. */
export function useDayLabel() {
  const {t} = useTranslation();
  const today = useToday();
  const relativeLabels = {
    [today]: t('comments.today'),
    [addDays(today, -1)]: t('comments.yesterday'),
  };

  return date => relativeLabels[date] ?? formatDate(date);
}
