import _ from 'lodash';
import {useCallback, useEffect, useState} from 'react';
import {loadStore} from '~redux/store';

// Android mounts the app again when it recreates the activity, and two stores must not share storage.
const getStore = _.memoize(loadStore);

/** Returns neither `store` nor `error` while the stored state is loading. */
export function useLoadedStore(device) {
  const [outcome, setOutcome] = useState({});

  const reload = useCallback(async () => {
    try {
      setOutcome({store: await getStore(device)});
    } catch (error) {
      getStore.cache.delete(device);
      setOutcome({error});
    }
  }, [device]);

  useEffect(() => {
    reload();
  }, [reload]);

  return {...outcome, reload};
}
