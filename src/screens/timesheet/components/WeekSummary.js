import {formatDuration} from '@kaambahi/domain/time/durations';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, StatusPill} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {useWeekPill} from '~hooks/time/useWeekPill';

const WeekTotals = ({week}) => {
  const {t} = useTranslation();
  const pill = useWeekPill(week);

  return (
    <View accessible style={styles.totals}>
      <View style={styles.durations}>
        <AppText variant="title">{formatDuration(week.minutes)}</AppText>
        {week.minutes > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('timesheet.billable', {
              duration: formatDuration(week.billableMinutes),
            })}
          </AppText>
        )}
      </View>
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
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  durations: {flexGrow: 1, maxWidth: '100%'},
});
