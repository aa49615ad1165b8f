import {toBase64} from '@exodus/bytes/base64.js';
import {toBrowserFile} from './files.js';

/**
 * Stores the item as `window.lastShared` on the top window, where the preview
 * page and journeys read it. See README.md in the parent directory.
 */
function recordSharedItem(item) {
  window.top.lastShared = item;
  window.top.dispatchEvent(new Event('shared'));
}

export const share = {
  async shareFile(file, {title}) {
    const browserFile = await toBrowserFile(file);
    const base64 = toBase64(new Uint8Array(await browserFile.arrayBuffer()));
    recordSharedItem({title, ...file, base64});
    return true;
  },

  async shareText({title, message}) {
    recordSharedItem({title, message});
    return true;
  },
};
