import _ from 'lodash';
import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DeviceContext} from '~context/DeviceContext';
import {PreferredThemeProvider} from '~providers/PreferredThemeProvider';
import {SessionDialogProvider} from '~providers/SessionDialogProvider';
import {loadStore} from '~redux/store';
import {RootNavigator} from '~routes/RootNavigator';
import '~translations';

// Android mounts the app again when it recreates the activity, and two stores must not share storage.
const getStore = _.memoize(loadStore);

/** `device` holds the parts that the entry point hands in. */
export const App = ({device}) => {
  const [store, setStore] = useState(null);

  useEffect(() => {
    getStore(device).then(setStore);
  }, [device]);

  // The splash covers the app until the navigator is ready.
  if (!store) {
    return null;
  }

  return (
    <DeviceContext value={device}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <PreferredThemeProvider>
              <SessionDialogProvider>
                <RootNavigator />
              </SessionDialogProvider>
            </PreferredThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </DeviceContext>
  );
};
