import {getDeviceToken} from './deviceToken';

// The user waits for this request, and is signed out even if it fails.
const SIGN_OUT_TIMEOUT_MS = 3000;

export function createAuthService(http, device) {
  /** Stores the tokens and returns the member, which is null before setup. */
  async function startSession(url, fields) {
    const deviceToken = await getDeviceToken(device.storage);
    const {member, ...tokens} = await http.postPublic(url, {
      ...fields,
      deviceName: device.name,
      deviceToken,
    });
    await http.credentials.saveTokens(tokens, deviceToken);
    return member;
  }

  return {
    requestCode: async email =>
      http.postPublic('/auth/code', {
        email,
        deviceToken: await getDeviceToken(device.storage),
      }),
    signIn: fields => startSession('/auth/login', fields),
    setPassword: fields => startSession('/auth/password', fields),
    getConfig: () => http.getPublic('/auth/config'),
    signInWithSso: fields => startSession('/auth/sso', fields),
    getSession: () => http.get('/auth/session'),
    signOut: () =>
      http.post('/auth/logout', undefined, {timeout: SIGN_OUT_TIMEOUT_MS}),
    restoreTokens: async () =>
      http.credentials.restoreTokens(await getDeviceToken(device.storage)),
    clearTokens: http.credentials.clearTokens,
  };
}
