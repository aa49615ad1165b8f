import {Linking, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import {connectivity} from './connectivity';
import {DatePicker, isDatePickerInline} from './DatePicker';
import {files} from './files';
import {keychain} from './keychain';
import {pickers} from './pickers';
import {share} from './share';
import {sso} from './sso';
import {storage} from './storage';
import {WebFrame} from './WebFrame';

function getDeviceName() {
  if (Platform.OS === 'android') {
    return `Android phone (${Platform.constants.Model})`;
  }
  return Platform.isPad ? 'iPad' : 'iPhone';
}

/** Everything that the app needs from the phone. */
export const device = {
  apiUrl: Config.API_URL,
  name: getDeviceName(),
  storage,
  keychain,
  connectivity,
  files,
  share,
  pickers,
  DatePicker,
  isDatePickerInline,
  WebFrame,
  sso,
  openSettings: () => Linking.openSettings(),
  hideSplash: () => BootSplash.hide({fade: true}),
};
