import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {fetchAsset} from './files.js';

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

async function fetchBridgedPage(pageName) {
  const response = await fetchAsset(`/${pageName}.html`);
  return (await response.text()).replace('<head>', `<head>${BRIDGE_SCRIPT}`);
}

export const WebFrame = ({
  pageName,
  onMessage,
  onLoadError,
  accessibilityLabel,
  style,
  ref,
}) => {
  const iframeRef = useRef(null);
  const [bridgedHtml, setBridgedHtml] = useState(null);
  const handleLoadError = useEffectEvent(() => onLoadError());

  useEffect(() => {
    fetchBridgedPage(pageName).then(setBridgedHtml, handleLoadError);
  }, [pageName]);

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
      {bridgedHtml && (
        <iframe
          ref={iframeRef}
          title={accessibilityLabel}
          sandbox="allow-scripts"
          srcDoc={bridgedHtml}
          style={IFRAME_STYLE}
        />
      )}
    </View>
  );
};
