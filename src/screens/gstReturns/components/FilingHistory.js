import {formatInstant} from '@kaambahi/domain/dateFormats';
import {formatPeriod, getMonthPeriod} from '@kaambahi/domain/gst/periods';
import {Section, Timeline} from '~components';
import {useTranslation} from '~context/TranslationContext';

const ACTION_TONES = {
  filed: 'success',
  closed: 'success',
  unlocked: 'warning',
  reopened: 'warning',
  pack_mailed: 'info',
};

/** The history of a return's `period`, or of a `month` of the books. */
export const FilingHistory = ({entries}) => {
  const {t} = useTranslation();
  const events = entries.map(({action, details, memberName, createdAt}) => ({
    title: t(`gstReturns.history.${action}`, {
      period: formatPeriod(details.period ?? getMonthPeriod(details.month)),
    }),
    caption: `${memberName} · ${formatInstant(createdAt)}`,
    note: details.reason,
    tone: ACTION_TONES[action],
  }));

  return (
    events.length > 0 && (
      <Section title={t('gstReturns.history.title')}>
        <Timeline events={events.reverse()} />
      </Section>
    )
  );
};
