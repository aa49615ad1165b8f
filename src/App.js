import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {TapGuard} from '~components/buttons/TapGuard';
import {DeviceContext} from '~context/DeviceContext';
import {useLoadedStore} from '~hooks/data/useLoadedStore';
import {DialogProvider} from '~providers/DialogProvider';
import {PreferredThemeProvider} from '~providers/PreferredThemeProvider';
import {SessionDialogProvider} from '~providers/SessionDialogProvider';
import {ThemeProvider} from '~providers/ThemeProvider';
import {TranslationProvider} from '~providers/TranslationProvider';
import {RootNavigator} from '~routes/RootNavigator';
import {StorageErrorScreen} from '~screens/unsent/StorageErrorScreen';

const AppContent = ({device}) => {
  const {store, error, reload} = useLoadedStore(device);

  if (error) {
    return (
      <ThemeProvider>
        <DialogProvider>
          <StorageErrorScreen onRetry={reload} />
        </DialogProvider>
      </ThemeProvider>
    );
  }
  // The splash covers the app until the navigator is ready.
  if (!store) {
    return null;
  }
  return (
    <Provider store={store}>
      <PreferredThemeProvider>
        <SessionDialogProvider>
          <RootNavigator />
        </SessionDialogProvider>
      </PreferredThemeProvider>
    </Provider>
  );
};

/** `device` holds the parts that the entry point hands in. */
export const App = ({device}) => (
  <DeviceContext value={device}>
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <TranslationProvider>
          <TapGuard>
            <AppContent device={device} />
          </TapGuard>
        </TranslationProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </DeviceContext>
);
