import {formatInstant} from '@kaambahi/domain/dateFormats';
import {formatPeriod} from '@kaambahi/domain/gst/periods';
import {Section, Timeline} from '~components';
import {useTranslation} from '~context/TranslationContext';

const ACTION_TONES = {filed: 'success', unlocked: 'warning'};

export const FilingHistory = ({entries}) => {
  const {t} = useTranslation();
  const events = entries.map(({action, details, memberName, createdAt}) => ({
    title: t(`gstReturns.history.${action}`, {
      period: formatPeriod(details.period),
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
