import {isForeign} from '@kaambahi/domain/currencies';
import {formatDate} from '@kaambahi/domain/dateFormats';
import {getRuleStatus} from '@kaambahi/domain/recurring/rules';
import {Card, DetailRow, Divider} from '~components';
import {HeadlineAmount} from '~components/content/HeadlineAmount';
import {useTranslation} from '~context/TranslationContext';
import {useRuleTotals} from '~hooks/recurring/useRecurringRules';
import {useRuleStatus} from '~hooks/recurring/useRuleStatus';
import {RuleActions} from './RuleActions';

export const RuleSummary = ({rule}) => {
  const {t} = useTranslation();
  const {total} = useRuleTotals(rule);
  const {pill} = useRuleStatus(rule);
  const {frequency, startDate, endDate, remainingCount, autoIssue} = rule;
  const issuedKey = rule.autoEmail ? 'emailed' : 'issued';

  return (
    <Card>
      <HeadlineAmount
        label={t(`recurring.periods.${frequency}`)}
        amount={total}
        currency={rule.currency}
        pill={pill}
      />
      <Divider />
      <DetailRow
        label={t('recurring.setup.startDate')}
        value={formatDate(startDate)}
      />
      <DetailRow
        label={t('recurring.setup.endDate')}
        value={endDate && formatDate(endDate)}
      />
      <DetailRow
        label={t('recurring.summary.remainingCount')}
        value={rule.nextRunDate && remainingCount}
      />
      <DetailRow
        label={t('recurring.summary.result')}
        value={t(
          autoIssue && !isForeign(rule)
            ? `recurring.summary.${issuedKey}`
            : 'recurring.summary.drafted',
        )}
      />
      <DetailRow
        label={t('recurring.summary.due')}
        value={t('recurring.summary.termsDays', {
          count: rule.template.termsDays,
        })}
      />
      {getRuleStatus(rule) !== 'ended' && <RuleActions rule={rule} />}
    </Card>
  );
};
