import {formatDate} from '@kaambahi/domain/dateFormats';
import {getRuleStatus} from '@kaambahi/domain/recurring/rules';
import {useTranslation} from '~context/TranslationContext';

const STATUS_TONES = {active: 'success', paused: 'warning', ended: 'neutral'};

/** `nextRunText` is null unless the rule is active. */
export function useRuleStatus(rule) {
  const {t} = useTranslation();
  const status = getRuleStatus(rule);

  return {
    pill: {label: t(`recurring.status.${status}`), tone: STATUS_TONES[status]},
    nextRunText: rule.active
      ? t('recurring.nextRun', {date: formatDate(rule.nextRunDate)})
      : null,
  };
}
