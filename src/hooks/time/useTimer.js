import {formatDuration} from '@kaambahi/domain/time/durations';
import {ACTIVITY_FIELDS} from '@kaambahi/domain/time/entries';
import _ from 'lodash';
import {useSelector} from 'react-redux';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {selectRunningTimer} from '~redux/actions/timeActions';
import {useConfirmStopTime} from './useConfirmStopTime';
import {useTimeActions} from './useTimeEntries';

/** Both actions resolve with false if the member leaves a long timer running. */
export function useTimer() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const actions = useTimeActions();
  const confirmStopTime = useConfirmStopTime();
  const timer = useSelector(selectRunningTimer);

  function reportStop({acceptedMinutes, refusedMinutes}) {
    const durations = {
      duration: formatDuration(acceptedMinutes),
      refusedDuration: formatDuration(refusedMinutes),
    };
    if (refusedMinutes === 0) {
      dialogs.showToast({message: t('time.logged', durations)});
    } else {
      const key = acceptedMinutes > 0 ? 'time.partlyLogged' : 'time.notLogged';
      dialogs.showToast({message: t(key, durations), tone: 'warning'});
    }
  }

  async function stopTimer(tappedAt = new Date().toISOString()) {
    const stoppedAt = await confirmStopTime(timer, tappedAt);
    if (!stoppedAt) {
      return false;
    }
    reportStop(await actions.stopTimer(timer, stoppedAt));
    return true;
  }

  async function startTimer(activity) {
    const timerStartedAt = new Date().toISOString();
    if (timer && !(await stopTimer(timerStartedAt))) {
      return false;
    }
    await actions.createEntry({
      ..._.pick(activity, ACTIVITY_FIELDS),
      timerStartedAt,
    });
    return true;
  }

  return {timer, startTimer, stopTimer};
}
