import {formatDuration} from '@kaambahi/domain/time/durations';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, StatusPill} from '~components';
import {spacing} from '~theme';
import {useWeekPill} from '../useWeekPill';

const WeekTotals = ({week}) => {
  const {t} = useTranslation();
  const pill = useWeekPill(week);

  return (
    <View accessible style={styles.totals}>
      <AppText variant="title">{formatDuration(week.minutes)}</AppText>
      <AppText variant="caption" color="textSecondary" style={styles.billable}>
        {week.minutes > 0 &&
          t('timesheet.billable', {
            duration: formatDuration(week.billableMinutes),
          })}
      </AppText>
      <View>
        <StatusPill {...pill} />
      </View>
    </View>
  );
};

/** A week's total and status, below `children`. `week` is null while it loads. */
export const WeekSummary = ({week, children}) => (
  <Card isList>
    {children}
    {week && <WeekTotals week={week} />}
  </Card>
);

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  billable: {flex: 1},
});
