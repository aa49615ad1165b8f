import {splitDate} from '@kaambahi/domain/calendar';
import {
  formatCompactDuration,
  formatDuration,
} from '@kaambahi/domain/time/durations';
import {formatDay, formatWeekday} from '@kaambahi/domain/time/formats';
import {buildGridRows, groupByDay} from '@kaambahi/domain/time/grid';
import {DAYS_PER_WEEK} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useFirstFrameLimit} from '~hooks/useFirstFrameLimit';
import {useToday} from '~hooks/useToday';
import {radii, sizes, spacing} from '~theme';
import {CardActions} from './CardActions';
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

/** `editor` comes from `useGridEditor`, and `selectedRowRef` gets the view of its selected row. */
export const WeekGrid = ({
  startDate,
  entries,
  editor,
  selectedRowRef,
  onOpen,
  onAdd,
  onAddRows,
}) => {
  const {t} = useTranslation();
  const today = useToday();
  const {width} = useWindowDimensions();
  const rowLimit = useFirstFrameLimit(FIRST_FRAME_ROW_COUNT);
  const rows = editor?.rows ?? buildGridRows(entries, startDate);

  function renderRow(row) {
    const drafts = editor?.drafts[row.key];
    const isSelected = row.key === editor?.cell?.rowKey;
    // A week can be locked from another device while a row still has drafts.
    const isEditable = onAdd || isSelected || !_.isEmpty(drafts);
    return (
      <GridRow
        key={row.key}
        ref={isSelected ? selectedRowRef : undefined}
        row={row}
        today={today}
        drafts={drafts}
        selectedDate={isSelected ? editor.cell.date : undefined}
        onSelect={isEditable ? editor.selectCell : undefined}
        onOpen={onOpen}
        onAdd={onAdd}
      />
    );
  }

  return (
    <Card isList style={width < MIN_INSET_WIDTH && styles.fullWidth}>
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
      {rows.slice(0, rowLimit).map(renderRow)}
      {onAddRows && (
        <CardActions
          actions={[
            {label: t('timesheet.addRows'), icon: Plus, onPress: onAddRows},
          ]}
        />
      )}
    </Card>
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
