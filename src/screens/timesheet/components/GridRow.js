import {
  formatCompactDuration,
  formatDuration,
} from '@kaambahi/domain/time/durations';
import {getActivityName, isTimerRunning} from '@kaambahi/domain/time/entries';
import {formatDay, formatWeekday} from '@kaambahi/domain/time/formats';
import {isTypeable} from '@kaambahi/domain/time/grid';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, UnsentMarker} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useErrorMessage} from '~hooks/useErrorMessage';
import {spacing} from '~theme';
import {GridCell} from './GridCell';

const toDraft = refusedEntry =>
  refusedEntry && {
    text: formatCompactDuration(refusedEntry.minutes),
    error: refusedEntry.problem,
  };

/** Says why each refused cell was not saved. Days with the same reason share a line. */
const CellErrors = ({days}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const daysByMessage = _.groupBy(_.filter(days, 'draft.error'), ({draft}) =>
    getErrorMessage(draft.error),
  );

  return _.map(daysByMessage, (refusedDays, message) => (
    <AppText
      key={message}
      role="alert"
      aria-live="polite"
      variant="caption"
      color="danger"
      style={styles.error}>
      {t('timesheet.cellError', {
        days: refusedDays.map(({date}) => formatWeekday(date)).join(', '),
        message,
      })}
    </AppText>
  ));
};

/** Returns a function that opens a day's entry, or lists its entries. */
function useOpenDay({activity, onOpen, onAdd}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();

  return function openDay({date, entries, refusedEntry}) {
    const addEntry = () => onAdd({...activity, date});
    if (refusedEntry) {
      return navigation.navigate('Unsent');
    }
    if (entries.length === 1) {
      return onOpen(entries[0]);
    }
    return dialogs.chooseAction({
      title: getActivityName(activity),
      message: formatDay(date),
      actions: [
        ...entries.map((entry, index) => ({
          icon: Clock,
          label: t('timesheet.numberedEntry', {
            number: index + 1,
            duration: isTimerRunning(entry)
              ? t('time.timer.running')
              : formatDuration(entry.minutes),
          }),
          description: entry.note,
          onPress: () => onOpen(entry),
        })),
        onAdd && {icon: Plus, label: t('time.logMore'), onPress: addEntry},
      ],
    });
  };
}

/** Without `onSelect`, no cell can be typed in. `drafts` is keyed by date. */
export const GridRow = memo(
  ({row, today, drafts, selectedDate, onSelect, onOpen, onAdd, ref}) => {
    const {t} = useTranslation();
    const {activity, minutes} = row;
    const openDay = useOpenDay({activity, onOpen, onAdd});
    const title = getActivityName(activity);
    const days = row.days.map(day => ({
      ...day,
      draft: drafts?.[day.date] ?? toDraft(day.refusedEntry),
    }));
    const unsentEntry = _.find(_.flatMap(days, 'entries'), 'isUnsent');

    function pressCell(day) {
      onSelect?.({rowKey: row.key, date: day.date});
      if (!onSelect || !isTypeable(day)) {
        openDay(day);
      }
    }

    return (
      <View ref={ref} collapsable={false} style={styles.row}>
        <View accessible style={styles.heading}>
          <View style={styles.names}>
            <AppText variant="bodyMedium" numberOfLines={2}>
              {title}
            </AppText>
            {activity.taskTitle ? (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}>
                {activity.projectName}
              </AppText>
            ) : null}
          </View>
          <View style={styles.total}>
            {minutes > 0 && (
              <AppText variant="strong">{formatDuration(minutes)}</AppText>
            )}
            {unsentEntry && <UnsentMarker record={unsentEntry} />}
          </View>
        </View>
        <View style={styles.cells}>
          {days.map(day => (
            <GridCell
              key={day.date}
              label={t('timesheet.cell', {
                title,
                day: formatDay(day.date),
                duration: formatDuration(day.minutes),
              })}
              day={day}
              isToday={day.date === today}
              draft={day.draft}
              isSelected={day.date === selectedDate}
              onPress={
                onSelect || day.entries.length > 0 || day.refusedEntry
                  ? () => pressCell(day)
                  : undefined
              }
            />
          ))}
        </View>
        <CellErrors days={days} />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm},
  heading: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  error: {paddingHorizontal: spacing.md},
  names: {flex: 1},
  total: {alignItems: 'flex-end'},
  cells: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
