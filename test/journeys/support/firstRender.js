import {expect} from '@playwright/test';
import _ from 'lodash';

/**
 * Call before the app opens. Records the first render that has `text`, in a microtask, so before
 * any timer runs. Returns a function that asserts that this render has all or none of its `texts`.
 */
export async function watchFirstRender(page, text) {
  await page.addInitScript(expectedText => {
    new MutationObserver((mutations, observer) => {
      if (document.body?.textContent.includes(expectedText)) {
        observer.disconnect();
        window.firstRenderText = document.body.innerText;
      }
    }).observe(document, {subtree: true, childList: true});
  }, text);

  return async function expectShownTogether(texts) {
    const lines = await page.evaluate(() => window.firstRenderText.split('\n'));
    expect([texts, []]).toContainEqual(_.intersection(texts, lines));
  };
}
