import {formatDate} from '@kaambahi/domain/dateFormats';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Amount,
  AppText,
  Card,
  DetailRow,
  Divider,
  StatusPill,
} from '~components';
import {useRuleTotals} from '~hooks/recurring/useRecurringRules';
import {spacing} from '~theme';
import {useRuleStatus} from '~hooks/recurring/useRuleStatus';

export const RuleSummary = ({rule}) => {
  const {t} = useTranslation();
  const {total} = useRuleTotals(rule);
  const {pill} = useRuleStatus(rule);
  const {frequency, startDate, endDate, remainingCount, autoIssue} = rule;

  return (
    <Card>
      <View accessible>
        <View style={styles.heading}>
          <AppText variant="label" color="textSecondary">
            {t(`recurring.periods.${frequency}`)}
          </AppText>
          <StatusPill {...pill} />
        </View>
        <Amount variant="display" align="left" value={total} />
      </View>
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
          autoIssue ? 'recurring.summary.issued' : 'recurring.summary.drafted',
        )}
      />
      <DetailRow
        label={t('recurring.summary.due')}
        value={t('recurring.summary.termsDays', {
          count: rule.template.termsDays,
        })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
