import {MainBundlePath} from '@dr.pogodin/react-native-fs';
import {useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';

// The library opens any URL outside the whitelist in the system browser, so
// every origin is listed and `isInitialLoad` refuses the navigation instead.
const ALL_ORIGINS = ['*'];

// Android serves assets from here without `allowFileAccess`.
const ASSETS_URI =
  Platform.OS === 'android'
    ? 'file:///android_asset'
    : encodeURI(`file://${MainBundlePath}`);

/** Shows a page from webviews/ and exchanges JSON messages with it. */
export const WebFrame = ({
  pageName,
  onMessage,
  onLoadError,
  accessibilityLabel,
  isScrollable = true,
  style,
  ref,
}) => {
  const webViewRef = useRef(null);
  const [restartCount, setRestartCount] = useState(0);
  const pagePath = `/webviews/${pageName}.html`;

  // Ignores the bundle's directory, which WebKit may report in another spelling.
  const isInitialLoad = ({url}) =>
    url.startsWith('file:///') && url.endsWith(pagePath);

  function handleError(event) {
    // Otherwise the library shows its own error view.
    event.preventDefault();
    onLoadError();
  }

  // The system may kill the page's process. A new page posts `ready` again.
  const restartPage = () => setRestartCount(count => count + 1);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        webViewRef.current.postMessage(JSON.stringify(message)),
    }),
    [],
  );

  return (
    <View style={[styles.container, style]}>
      <WebView
        key={restartCount}
        ref={webViewRef}
        source={{uri: `${ASSETS_URI}${pagePath}`}}
        accessibilityLabel={accessibilityLabel}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isInitialLoad}
        onMessage={({nativeEvent}) => onMessage(JSON.parse(nativeEvent.data))}
        onError={handleError}
        onContentProcessDidTerminate={restartPage}
        onRenderProcessGone={restartPage}
        // iOS ignores the system text size here, so the app passes it to the page on both platforms.
        textZoom={100}
        allowsLinkPreview={false}
        keyboardDisplayRequiresUserAction={false}
        scrollEnabled={isScrollable}
        // On Android, this keeps every drag from the enclosing ScrollView.
        nestedScrollEnabled={isScrollable}
        style={styles.webView}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, overflow: 'hidden'},
  // The default is white, which flashes in dark mode while the page loads.
  // eslint-disable-next-line react-native/no-color-literals
  webView: {backgroundColor: 'transparent'},
});
