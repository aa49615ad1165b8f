export function postToApp(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Routes the app's messages to `handlers` by type, then reports `ready`. */
export function connectToApp(handlers) {
  const handleMessage = event => {
    const message = JSON.parse(event.data);
    handlers[message.type](message);
  };
  // react-native-webview dispatches on `window` on iOS and on `document` on
  // Android, without bubbling. The capture phase sees both.
  window.addEventListener('message', handleMessage, {capture: true});
  postToApp({type: 'ready'});
}
