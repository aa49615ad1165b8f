import {formatDuration} from '@kaambahi/domain/time/durations';
import {getActivityName, isTimerRunning} from '@kaambahi/domain/time/entries';
import {formatDay} from '@kaambahi/domain/time/formats';
import _ from 'lodash';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, UnsentMarker} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {GridCell} from './GridCell';

export const GridRow = memo(({row, today, onOpen, onAdd}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {activity, days, minutes} = row;
  const title = getActivityName(activity);
  const unsentEntry = _.find(_.flatMap(days, 'entries'), 'isUnsent');

  function openDay({date, entries}) {
    const addEntry = () => onAdd({...activity, date});
    if (entries.length === 0) {
      return addEntry();
    }
    if (entries.length === 1) {
      return onOpen(entries[0]);
    }
    return dialogs.chooseAction({
      title,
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
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.heading}>
        <View style={styles.names}>
          <AppText variant="bodyMedium" numberOfLines={2}>
            {title}
          </AppText>
          {activity.taskTitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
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
            onPress={
              onAdd || day.entries.length > 0 ? () => openDay(day) : undefined
            }
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm},
  heading: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  names: {flex: 1},
  total: {alignItems: 'flex-end'},
  cells: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
