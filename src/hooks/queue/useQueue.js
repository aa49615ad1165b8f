import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {queueActions} from '~redux/queue/queueActions';
import {
  selectIsQueueLoaded,
  selectRefusedOperations,
  selectSenderStatus,
  selectUnsentOperations,
} from '~redux/queue/queueSlice';
import {selectCanSaveAsNew} from '~redux/queue/savingAsNew';
import {useActions} from '../data/useActions';

const SLOW_SEND_MS = 2000;

export const useQueueActions = () => useActions(queueActions);

export const useRefusedOperations = () => useSelector(selectRefusedOperations);

export const useUnsentOperations = () => useSelector(selectUnsentOperations);

export const useCanSaveAsNew = operation =>
  useSelector(state => selectCanSaveAsNew(state, operation));

/** `isDelayed` stays false during a quick send, so that a save does not flash the banner. */
export function useQueueStatus() {
  const isBusy = useSelector(state => selectSenderStatus(state) !== 'idle');
  const isInBackoff = useSelector(
    state => selectSenderStatus(state) === 'backoff',
  );
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isBusy) {
      return undefined;
    }
    const timer = setTimeout(setIsSlow, SLOW_SEND_MS, true);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isBusy]);

  return {
    isDelayed: isInBackoff || isSlow,
    isLoaded: useSelector(selectIsQueueLoaded),
    unsentCount: useSelector(state => selectUnsentOperations(state).length),
    refusedCount: useSelector(state => selectRefusedOperations(state).length),
  };
}
