import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useStore} from 'react-redux';
import {selectRevision} from '~redux/slices/syncSlice';
import {coalesceCalls} from './coalesceCalls';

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
      // After the next frame, so that the screen shows its cached data first.
      const frameId = requestAnimationFrame(() => setTimeout(requestReload));
      const unsubscribe = store.subscribe(() => {
        if (getRevision() !== loadedRevision) {
          loadedRevision = getRevision();
          requestReload();
        }
      });
      return () => {
        isFocused = false;
        cancelAnimationFrame(frameId);
        unsubscribe();
      };
    }, [store, resourceNames, reload]),
  );

  const isLoading = outcome?.load !== load;
  return {isLoading, error: isLoading ? null : outcome.error, reload};
}
