import {addDays} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {reviewRuleChanges} from '@kaambahi/domain/recurring/changes';
import {
  exceedsDueRunLimit,
  listDueRuns,
  listRunsUntil,
} from '@kaambahi/domain/recurring/rules';
import _ from 'lodash';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '../useToday';

const toRunParams = dates => ({
  count: dates.length,
  first: formatDate(dates[0]),
  last: formatDate(_.last(dates)),
});

/**
 * Returns the questions to ask before a run is skipped or a period is billed again. Each
 * resolves with the fields to add to the rule's changes, or with null on cancel.
 */
export function useRunQuestions() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const today = useToday();

  function askAboutMissedRuns(rule) {
    const missedDates = listRunsUntil(rule, addDays(today, -1));
    if (missedDates.length === 0) {
      return {};
    }
    const dueDates = listDueRuns(rule, today);
    const params = toRunParams(missedDates);
    return dialogs.chooseAction({
      title: t('recurring.missed.title', params),
      message: t('recurring.missed.dates', params),
      actions: [
        !exceedsDueRunLimit({...rule, active: true}, today) && {
          value: {continueFrom: rule.nextRunDate},
          icon: CalendarPlus,
          label: t('recurring.missed.makeAll', params),
          description: t('recurring.missed.madeTonight', params),
        },
        _.inRange(dueDates.length, 1, missedDates.length) && {
          value: {},
          icon: CalendarCheck,
          label: t('recurring.missed.makeDue', {count: dueDates.length}),
          description: t('recurring.missed.dates', toRunParams(dueDates)),
        },
        {
          value: {continueFrom: today},
          icon: SkipForward,
          label: t('recurring.missed.skip', params),
          description: t('recurring.missed.fromToday'),
        },
      ],
    });
  }

  const askAboutRepeat = ({nextRunDate, repeatDate}) =>
    dialogs.chooseAction({
      title: t('recurring.repeat.title'),
      message: t('recurring.repeat.message', {date: formatDate(repeatDate)}),
      actions: [
        {
          value: {},
          icon: CalendarCheck,
          label: nextRunDate
            ? t('recurring.repeat.skip', {date: formatDate(nextRunDate)})
            : t('recurring.repeat.end'),
        },
        {
          value: {continueFrom: repeatDate},
          icon: CalendarPlus,
          label: t('recurring.repeat.bill', {date: formatDate(repeatDate)}),
        },
      ],
    });

  async function askAboutSkip({skippedDates}) {
    const params = toRunParams(skippedDates);
    const isConfirmed = await dialogs.confirm({
      title: t('recurring.skip.title', params),
      message: t('recurring.skip.message', params),
      confirmLabel: t('recurring.missed.skip', params),
    });
    return isConfirmed ? {} : null;
  }

  function askAboutSchedule(rule, changes) {
    const review = reviewRuleChanges(rule, changes, today);
    if (review.skippedDates.length > 0) {
      return askAboutSkip(review);
    }
    return review.repeatDate ? askAboutRepeat(review) : {};
  }

  return {askAboutMissedRuns, askAboutSchedule};
}
