import {formatMonth} from '@kaambahi/domain/dateFormats';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {calculateRetainerUsage} from '@kaambahi/domain/timeBilling/retainers';
import _ from 'lodash';
import {AppText, ProgressBar, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';

/** This month's use of the hours that the retainer includes. */
export const RetainerSection = ({project, months}) => {
  const {t} = useTranslation();
  const today = useToday();
  const usage = calculateRetainerUsage(project, months, today);
  const isExceeded = usage.remainingMinutes < 0;
  const notes = _.compact([
    t(`timeBilling.retainer.${isExceeded ? 'over' : 'left'}`, {
      duration: formatDuration(Math.abs(usage.remainingMinutes)),
    }),
    usage.pendingMinutes > 0 &&
      t('timeBilling.retainer.pending', {
        duration: formatDuration(usage.pendingMinutes),
      }),
  ]);

  return (
    <Section
      title={t('timeBilling.retainer.title', {month: formatMonth(today)})}>
      <AppText variant="section">
        {t('timeBilling.retainer.used', {
          used: formatDuration(usage.usedMinutes),
          included: formatDuration(usage.includedMinutes),
        })}
      </AppText>
      <ProgressBar
        fraction={usage.usedMinutes / usage.includedMinutes}
        tone={isExceeded ? 'warning' : undefined}
        label={t('timeBilling.retainer.bar')}
      />
      <AppText variant="caption" color="textSecondary">
        {notes.join(' ')}
      </AppText>
    </Section>
  );
};
