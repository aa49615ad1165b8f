import {useEffect, useImperativeHandle, useMemo, useRef} from 'react';
import {View} from 'react-native';

// The bridge that react-native-webview gives a page.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = {postMessage: data => parent.postMessage(data, '*')};
</script>`;

const CONTAINER_STYLE = {flexGrow: 1, overflow: 'hidden'};
const IFRAME_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};

export const WebFrame = ({html, onMessage, accessibilityLabel, style, ref}) => {
  const iframeRef = useRef(null);
  const bridgedHtml = useMemo(
    () => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`),
    [html],
  );

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        iframeRef.current.contentWindow.postMessage(
          JSON.stringify(message),
          '*',
        ),
    }),
    [],
  );

  useEffect(() => {
    const handleMessage = event => {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage(JSON.parse(event.data));
      }
    };
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <View style={[CONTAINER_STYLE, style]}>
      <iframe
        ref={iframeRef}
        title={accessibilityLabel}
        sandbox="allow-scripts"
        srcDoc={bridgedHtml}
        style={IFRAME_STYLE}
      />
    </View>
  );
};
