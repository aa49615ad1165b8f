import {bundleWebPage} from '../../../scripts/webPages.js';

/** Loads a web view page at about:blank and plays the app's side of its bridge. */
export async function openWebPage(page, pageName) {
  await page.evaluate(() => {
    window.messages = [];
    window.ReactNativeWebView = {
      postMessage: data => window.messages.push(JSON.parse(data)),
    };
  });
  await page.setContent(await bundleWebPage(pageName));
  await page.waitForFunction(() => window.messages[0]?.type === 'ready');

  return {
    // Dispatched as react-native-webview does on Android.
    postMessage: message =>
      page.evaluate(
        data => document.dispatchEvent(new MessageEvent('message', {data})),
        JSON.stringify(message),
      ),
    getLastMessage: type =>
      page.evaluate(
        messageType =>
          window.messages.findLast(message => message.type === messageType),
        type,
      ),
  };
}
