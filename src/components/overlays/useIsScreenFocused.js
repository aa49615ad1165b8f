import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** Unlike useIsFocused, this also works outside a navigator, where dialogs live. */
export function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const removers = ['focus', 'blur'].map(event =>
        navigation?.addListener(event, listener),
      );
      return () => removers.forEach(removeListener => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
