import Play from 'lucide-react-native/icons/play';
import {Button, IconButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProjectActivity} from '~hooks/time/useProjectActivity';
import {useTimer} from '~hooks/time/useTimer';
import {StopIcon} from './StopIcon';

/** Starts a timer on `task`. While that runs, the compact button stops it and the full one gives way to the timer bar. */
export const StartTimerButton = ({task, isCompact}) => {
  const {t} = useTranslation();
  const {timer, startTimer, stopTimer} = useTimer();
  const activity = useProjectActivity(task.projectId, task.id);
  const name = task.title;

  if (timer?.taskId === task.id) {
    return isCompact ? (
      <IconButton
        isMain
        icon={StopIcon}
        label={t('time.timer.stopOn', {name})}
        onPress={stopTimer}
      />
    ) : null;
  }
  if (!activity) {
    return null;
  }
  const startProps = {icon: Play, onPress: () => startTimer(activity)};
  return isCompact ? (
    <IconButton
      {...startProps}
      color="primary"
      label={t('time.timer.startOn', {name})}
    />
  ) : (
    <Button {...startProps} variant="main" label={t('time.timer.start')} />
  );
};
