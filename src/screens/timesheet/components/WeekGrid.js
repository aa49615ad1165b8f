import {splitDate} from '@kaambahi/domain/calendar';
import {
  formatCompactDuration,
  formatDuration,
} from '@kaambahi/domain/time/durations';
import {formatDay, formatWeekday} from '@kaambahi/domain/time/formats';
import {buildGridRows, groupByDay} from '@kaambahi/domain/time/grid';
import {DAYS_PER_WEEK} from '@kaambahi/domain/time/weeks';
import {memo, useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card, Section} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useFirstFrameLimit} from '~hooks/useFirstFrameLimit';
import {useToday} from '~hooks/useToday';
import {radii, sizes, spacing} from '~theme';
import {GridRow} from './GridRow';
import {GridText} from './GridText';

// Below this window width, seven touch targets do not fit between the page's gutters.
const MIN_INSET_WIDTH =
  DAYS_PER_WEEK * sizes.touchTarget + 2 * (spacing.lg + spacing.sm);

const FIRST_FRAME_ROW_COUNT = 4;

const DayTotal = memo(({date, minutes, isToday}) => {
  const {colors} = useTheme();
  const color = isToday ? 'onPrimary' : 'text';
  const secondaryColor = isToday ? 'onPrimary' : 'textSecondary';

  return (
    <View
      accessible
      role="group"
      aria-label={`${formatDay(date)}: ${formatDuration(minutes)}`}
      style={[styles.day, isToday && {backgroundColor: colors.primary}]}>
      <GridText variant="caption" color={secondaryColor}>
        {formatWeekday(date)}
      </GridText>
      <GridText variant="caption" color={secondaryColor}>
        {splitDate(date).day}
      </GridText>
      <GridText variant="label" color={minutes ? color : secondaryColor}>
        {minutes ? formatCompactDuration(minutes) : '–'}
      </GridText>
    </View>
  );
});

export const WeekGrid = ({
  startDate,
  entries,
  carriedOverRows,
  onOpen,
  onAdd,
}) => {
  const {t} = useTranslation();
  const today = useToday();
  const {width} = useWindowDimensions();
  const cardStyle = width < MIN_INSET_WIDTH && styles.fullWidth;
  const rowLimit = useFirstFrameLimit(FIRST_FRAME_ROW_COUNT);
  const rows = useMemo(
    () => buildGridRows(entries, startDate),
    [entries, startDate],
  );
  const loggedRows = rows.slice(0, rowLimit);
  const emptyRows = carriedOverRows.slice(0, rowLimit - loggedRows.length);
  const renderRow = row => (
    <GridRow
      key={row.key}
      row={row}
      today={today}
      onOpen={onOpen}
      onAdd={onAdd}
    />
  );

  return (
    <>
      <Card isList style={cardStyle}>
        <View style={styles.days}>
          {groupByDay(entries, startDate).map(({date, minutes}) => (
            <DayTotal
              key={date}
              date={date}
              minutes={minutes}
              isToday={date === today}
            />
          ))}
        </View>
        {loggedRows.map(renderRow)}
      </Card>
      {emptyRows.length > 0 && (
        <Section isList style={cardStyle} title={t('timesheet.carriedOver')}>
          {emptyRows.map(renderRow)}
        </Section>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fullWidth: {marginHorizontal: -spacing.lg, borderRadius: 0},
  days: {flexDirection: 'row', justifyContent: 'center', padding: spacing.sm},
  day: {
    flex: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
