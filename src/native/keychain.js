import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {storage} from './storage';

const SERVICE = 'com.kaambahi.app.session';

// The iOS keychain survives an uninstall and app storage does not. Without this
// marker, a reinstalled app would resume the previous user's session.
const INSTALLATION_MARKER_KEY = 'keychain:written';

async function readTokens() {
  if (!(await storage.getItem(INSTALLATION_MARKER_KEY))) {
    return null;
  }
  try {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? JSON.parse(credentials.password) : null;
  } catch {
    // Android can invalidate a Keystore key. Signing in again replaces the entry.
    return null;
  }
}

async function writeTokens(tokens) {
  const result = await setGenericPassword('tokens', JSON.stringify(tokens), {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword failed for service ${SERVICE}`);
  }
  await storage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

async function clearTokens() {
  await resetGenericPassword({service: SERVICE});
}

export const keychain = {readTokens, writeTokens, clearTokens};
