// The app animates with the phone's native driver. react-native-web falls back
// to JavaScript with a warning, and its LogBox.ignoreLogs does nothing.
const WARNING_PREFIX = 'Animated: `useNativeDriver` is not supported';

export function ignoreNativeDriverWarning() {
  const logWarning = console.warn;
  console.warn = (message, ...details) => {
    if (!String(message).startsWith(WARNING_PREFIX)) {
      logWarning(message, ...details);
    }
  };
}
