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

export const GridCell = ({label, day, isToday, onPress}) => {
  const {colorStyles} = useTheme();
  const tone = day.entries.some(isTimerRunning) ? 'warning' : 'info';
  const boxColors =
    day.entries.length > 0
      ? [colorStyles.toneFills[tone], colorStyles.borders.transparent]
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
      <View style={[styles.box, styles.centred, boxColors]}>
        <CellContent day={day} tone={tone} />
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
});
