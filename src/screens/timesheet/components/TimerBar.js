import {getActivityName} from '@kaambahi/domain/time/entries';
import {StyleSheet, View} from 'react-native';
import {AppText, IconButton, Touchable} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useTimerRefresh} from '~hooks/time/useTimeEntries';
import {useTimer} from '~hooks/time/useTimer';
import {radii, sizes, spacing} from '~theme';
import {useEntrySheet} from '../useEntrySheet';
import {StopIcon} from './StopIcon';
import {Stopwatch} from './Stopwatch';

const RunningTimerBar = ({timer, onStop}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {entrySheet, openEntry} = useEntrySheet();
  const caption = timer.note || (timer.taskTitle && timer.projectName);

  return (
    <View style={styles.container}>
      <View style={[styles.bar, {backgroundColor: colors.header}]}>
        <Touchable
          accessibilityHint={t('time.timer.editHint')}
          onPress={() => openEntry(timer)}
          style={styles.details}>
          <View style={styles.texts}>
            <AppText variant="bodyMedium" color="onHeader" numberOfLines={1}>
              {getActivityName(timer)}
            </AppText>
            {caption ? (
              <AppText
                variant="caption"
                color="onHeaderSecondary"
                numberOfLines={1}>
                {caption}
              </AppText>
            ) : null}
          </View>
          <Stopwatch timer={timer} color="onHeader" />
        </Touchable>
        <IconButton
          isMain
          icon={StopIcon}
          label={t('time.timer.stop')}
          onPress={onStop}
        />
      </View>
      {entrySheet}
    </View>
  );
};

/** Shows the running timer at the foot of every screen. */
export const TimerBar = () => {
  const {timer, stopTimer} = useTimer();
  useTimerRefresh();

  return timer ? (
    <RunningTimerBar key={timer.id} timer={timer} onStop={stopTimer} />
  ) : null;
};

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.content,
    padding: spacing.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.header,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: {flex: 1},
});
