import {MINUTES_PER_HOUR} from '@kaambahi/domain/time/durations';
import {formatWeekday} from '@kaambahi/domain/time/formats';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {GridText} from './GridText';

const WORKDAY_MINUTES = 8 * MINUTES_PER_HOUR;

/** A small chart of a week's `days`. A full bar is eight hours, or the longest day. */
export const WeekBars = ({days, today}) => {
  const {colors, chartColors, isDark} = useTheme();
  const maxMinutes = Math.max(WORKDAY_MINUTES, ...days.map(day => day.minutes));
  const otherDayColor = isDark ? chartColors[1] : colors.primary;

  return (
    <View aria-hidden style={styles.chart}>
      {days.map(({date, minutes}) => (
        <View key={date} style={styles.day}>
          <View style={[styles.track, {backgroundColor: colors.track}]}>
            <View
              style={{
                height: `${(minutes / maxMinutes) * 100}%`,
                backgroundColor: date === today ? colors.accent : otherDayColor,
              }}
            />
          </View>
          <GridText color={date === today ? 'text' : 'textSecondary'}>
            {formatWeekday(date).charAt(0)}
          </GridText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', gap: spacing.xxs},
  day: {alignItems: 'center', gap: spacing.xxs, width: sizes.iconSmall},
  track: {
    justifyContent: 'flex-end',
    width: sizes.bar,
    height: sizes.avatar,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
});
