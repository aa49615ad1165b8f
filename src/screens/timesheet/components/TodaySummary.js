import {formatDuration} from '@kaambahi/domain/time/durations';
import {groupByDay} from '@kaambahi/domain/time/grid';
import _ from 'lodash';
import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {isTextLarge, spacing} from '~theme';
import {WeekBars} from './WeekBars';

export const TodaySummary = ({week, today, onPress}) => {
  const {t} = useTranslation();
  const days = groupByDay(week.entries, today);
  const {minutes, entries} = _.find(days, {date: today});

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        {entries.length > 0 ? (
          <AppText variant="display">{formatDuration(minutes)}</AppText>
        ) : (
          <AppText variant="bodyMedium">{t('time.today.empty')}</AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {t('time.today.week', {
            duration: formatDuration(week.minutes),
            context: week.status,
          })}
        </AppText>
      </View>
      {!isTextLarge() && <WeekBars days={days} today={today} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  texts: {flex: 1},
});
