import {pathToFileURL} from 'node:url';
import {WEB_PAGES_DIRECTORY} from '../../../scripts/webPages.js';

/** Loads a web view page from its file, as a phone does, and plays the app's side of its bridge. */
export async function openWebPage(page, pageName) {
  await page.addInitScript(() => {
    window.messages = [];
    window.ReactNativeWebView = {
      postMessage: data => window.messages.push(JSON.parse(data)),
    };
  });
  await page.goto(
    pathToFileURL(`${WEB_PAGES_DIRECTORY}/${pageName}.html`).href,
  );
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
