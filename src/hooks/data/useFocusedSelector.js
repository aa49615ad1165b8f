import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';

/** Like useSelector, but a covered screen does not render until it regains focus. */
export function useFocusedSelector(selector) {
  const store = useStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    listener => {
      const removers = [
        store.subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ];
      return () => removers.forEach(removeListener => removeListener());
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
