import {connectivity} from './connectivity.js';
import {DatePicker} from './DatePicker.js';
import {files} from './files.js';
import {pickers} from './pickers.js';
import {openSettings} from './settings.js';
import {share} from './share.js';
import {sso} from './sso.js';
import {keychain, storage} from './storage.js';
import {WebFrame} from './WebFrame.js';

/** Browser stand-ins for the parts in src/native. */
export const device = {
  apiUrl: `${location.origin}/api`,
  name: 'Browser preview',
  storage,
  keychain,
  connectivity,
  files,
  share,
  pickers,
  DatePicker,
  isDatePickerInline: true,
  WebFrame,
  sso,
  openSettings,
  hideSplash: () => document.getElementById('splash')?.remove(),
};
