import {MINUTES_PER_HOUR} from '@kaambahi/domain/time/durations';
import {formatWeekday} from '@kaambahi/domain/time/formats';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {GridText} from './GridText';

const WORKDAY_MINUTES = 8 * MINUTES_PER_HOUR;

const DayBar = memo(({date, fraction, isToday}) => {
  const {colors, chartColors, isDark} = useTheme();
  const otherDayColor = isDark ? chartColors[1] : colors.primary;

  return (
    <View style={styles.day}>
      <View style={[styles.track, {backgroundColor: colors.track}]}>
        <View
          style={{
            height: `${fraction * 100}%`,
            backgroundColor: isToday ? colors.accent : otherDayColor,
          }}
        />
      </View>
      <GridText color={isToday ? 'text' : 'textSecondary'}>
        {formatWeekday(date).charAt(0)}
      </GridText>
    </View>
  );
});

/** A small chart of a week's `days`. A full bar is eight hours, or the longest day. */
export const WeekBars = ({days, today}) => {
  const maxMinutes = Math.max(WORKDAY_MINUTES, ...days.map(day => day.minutes));

  return (
    <View aria-hidden style={styles.chart}>
      {days.map(({date, minutes}) => (
        <DayBar
          key={date}
          date={date}
          fraction={minutes / maxMinutes}
          isToday={date === today}
        />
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
