import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';

// The library opens any URL outside the whitelist in the system browser, so
// every origin is listed and `isInitialLoad` refuses the navigation instead.
const ALL_ORIGINS = ['*'];

const isInitialLoad = ({url}) => url === 'about:blank';

/** Shows a page from webviews/ and exchanges JSON messages with it. */
export const WebFrame = ({
  html,
  onMessage,
  accessibilityLabel,
  isScrollable = true,
  style,
  ref,
}) => {
  const webViewRef = useRef(null);
  const [restartCount, setRestartCount] = useState(0);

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
        source={{html}}
        accessibilityLabel={accessibilityLabel}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isInitialLoad}
        onMessage={({nativeEvent}) => onMessage(JSON.parse(nativeEvent.data))}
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
