import {countDaysBetween} from '@kaambahi/domain/calendar';
import {DAYS_PER_WEEK, getWeekStart} from '@kaambahi/domain/time/weeks';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';

/** Returns a function from a week's start date to "This week", "3 weeks ago" and so on. */
export function useWeekName() {
  const {t} = useTranslation();
  const currentStart = getWeekStart(useToday());

  return function getWeekName(startDate) {
    const offset = countDaysBetween(currentStart, startDate) / DAYS_PER_WEEK;
    return t(offset > 0 ? 'timesheet.weeksAhead' : 'timesheet.weeksAgo', {
      count: Math.abs(offset),
    });
  };
}
