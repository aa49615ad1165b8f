import {formatDuration} from '@kaambahi/domain/time/durations';
import {formatDay} from '@kaambahi/domain/time/formats';
import {groupByDay} from '@kaambahi/domain/time/grid';
import {StyleSheet, View} from 'react-native';
import {AppText, Card} from '~components';
import {useTheme} from '~context/ThemeContext';
import {spacing} from '~theme';
import {EntryRow} from './EntryRow';

export const DayList = ({startDate, entries, onOpen}) => {
  const {colors} = useTheme();

  return groupByDay(entries, startDate)
    .filter(day => day.entries.length > 0)
    .map(day => (
      <Card isList key={day.date}>
        <View
          accessible
          style={[styles.heading, {backgroundColor: colors.pressed}]}>
          <AppText variant="strong" style={styles.date}>
            {formatDay(day.date)}
          </AppText>
          <AppText variant="strong">{formatDuration(day.minutes)}</AppText>
        </View>
        {day.entries.map(entry => (
          <EntryRow
            key={entry.id}
            entry={entry}
            onPress={() => onOpen(entry)}
          />
        ))}
      </Card>
    ));
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  date: {flexGrow: 1, maxWidth: '100%'},
});
