import {formatCompactDuration} from '@kaambahi/domain/time/durations';
import {isTimerRunning} from '@kaambahi/domain/time/entries';
import {formatWeekday} from '@kaambahi/domain/time/formats';
import Timer from 'lucide-react-native/icons/timer';
import {StyleSheet, View} from 'react-native';
import {Icon, Touchable} from '~components';
import {useTheme} from '~context/ThemeContext';
import {radii, sizes, spacing} from '~theme';
import {GridText} from './GridText';

const CellContent = ({day, tone}) => {
  if (day.minutes > 0) {
    return (
      <GridText tone={tone}>{formatCompactDuration(day.minutes)}</GridText>
    );
  }
  // An empty cell names its day, because the column headings scroll away.
  return day.entries.length > 0 ? (
    <Icon icon={Timer} size={sizes.iconSmall} tone={tone} />
  ) : (
    <GridText variant="caption" color="textSecondary">
      {formatWeekday(day.date).charAt(0)}
    </GridText>
  );
};

// A dot marks a cell that holds more than its total: a note, or several entries.
const hasDetails = ({entries}) =>
  entries.length > 1 || Boolean(entries[0]?.note);

function getTone(day, draft) {
  if (draft?.error) {
    return 'danger';
  }
  return day.entries.some(isTimerRunning) ? 'warning' : 'info';
}

/** `draft` is `{text, error?}`, which shows in place of the saved time. */
export const GridCell = ({label, day, draft, isToday, isSelected, onPress}) => {
  const {colors, colorStyles} = useTheme();
  const tone = getTone(day, draft);
  const boxColors =
    day.entries.length > 0 || draft
      ? [
          colorStyles.toneFills[tone],
          colorStyles.borders[draft?.error ? 'danger' : 'transparent'],
        ]
      : colorStyles.borders[isToday ? 'outline' : 'hairline'];

  if (!onPress) {
    return (
      <View aria-hidden style={[styles.target, styles.centred]}>
        <GridText variant="caption" color="textSecondary">
          –
        </GridText>
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.box,
          styles.centred,
          boxColors,
          isSelected && [styles.selected, colorStyles.borders.primary],
        ]}>
        {draft ? (
          <GridText tone={tone}>{draft.text}</GridText>
        ) : (
          <CellContent day={day} tone={tone} />
        )}
        {hasDetails(day) && (
          <View style={[styles.dot, {backgroundColor: colors.primary}]} />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
  },
  centred: {alignItems: 'center', justifyContent: 'center'},
  box: {flex: 1, borderRadius: radii.sm, borderWidth: sizes.border},
  selected: {borderWidth: sizes.indicator},
  dot: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.round,
  },
});
