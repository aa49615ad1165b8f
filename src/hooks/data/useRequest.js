import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useStore} from 'react-redux';
import {coalesceCalls} from '~redux/cache/coalesceCalls';
import {selectRevision} from '~redux/slices/syncSlice';
import {runAfterNextFrame} from './runAfterNextFrame';

/**
 * Runs `load` when the screen gains focus, and whenever one of `resourceNames`
 * changes while it has focus. Both arguments must be stable.
 */
export function useRequest(load, resourceNames) {
  const store = useStore();
  const [outcome, setOutcome] = useState(null);
  const latestAttemptRef = useRef(0);

  const reload = useCallback(async () => {
    const attempt = ++latestAttemptRef.current;
    const error = await load().then(
      () => null,
      cause => cause,
    );
    if (attempt === latestAttemptRef.current) {
      setOutcome(previous =>
        previous?.load === load && previous.error === error
          ? previous
          : {load, error},
      );
    }
  }, [load]);

  useFocusEffect(
    useCallback(() => {
      const getRevision = () => selectRevision(store.getState(), resourceNames);
      let loadedRevision = getRevision();
      let isFocused = true;
      // Replaying a long queue changes the revision once for each operation.
      const requestReload = coalesceCalls(() => isFocused && reload());
      // The screen shows its cached data first.
      const cancelFirstLoad = runAfterNextFrame(requestReload);
      const unsubscribe = store.subscribe(() => {
        if (getRevision() !== loadedRevision) {
          loadedRevision = getRevision();
          cancelFirstLoad();
          requestReload();
        }
      });
      return () => {
        isFocused = false;
        cancelFirstLoad();
        unsubscribe();
      };
    }, [store, resourceNames, reload]),
  );

  const isLoading = outcome?.load !== load;
  return {isLoading, error: isLoading ? null : outcome.error, reload};
}
