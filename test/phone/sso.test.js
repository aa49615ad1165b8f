import {readFileSync} from 'node:fs';
import {Platform} from 'react-native';
import {authorize} from 'react-native-app-auth';
import {sso} from '~native/sso';

const PROVIDER = {issuer: 'https://id.example.test', clientId: 'kaambahi'};

function readRegisteredScheme() {
  const [filePath, pattern] = Platform.select({
    android: ['android/app/build.gradle', /appAuthRedirectScheme: "(.+)"/],
    ios: ['ios/Kaambahi/Info.plist', /CFBundleURLSchemes.*?<string>(.+?)</s],
  });
  return readFileSync(filePath, 'utf8').match(pattern)[1];
}

test('resolves to the ID token', async () => {
  authorize.mockResolvedValueOnce({idToken: 'id', accessToken: 'access'});
  expect(await sso.authorize(PROVIDER)).toBe('id');
});

test.each([PROVIDER.issuer, 'https://accounts.google.com'])(
  'redirects from %s to the scheme that the native project registers',
  async issuer => {
    authorize.mockResolvedValueOnce({idToken: 'id'});
    await sso.authorize({...PROVIDER, issuer});
    const [{redirectUrl}] = authorize.mock.lastCall;
    expect(redirectUrl.split(':')[0]).toBe(readRegisteredScheme());
  },
);

test.each([
  ['https://accounts.google.com', 'select_account'],
  ['https://login.microsoftonline.com/tenant-id/v2.0', 'select_account'],
  [PROVIDER.issuer, 'login'],
])(
  'lets the user switch accounts at %s with prompt=%s',
  async (issuer, prompt) => {
    authorize.mockResolvedValueOnce({idToken: 'id'});
    await sso.authorize({...PROVIDER, issuer});
    const [{additionalParameters}] = authorize.mock.lastCall;
    expect(additionalParameters).toEqual({prompt});
  },
);

test.each([
  'User cancelled flow',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
])('resolves to null on "%s"', async message => {
  authorize.mockRejectedValueOnce(new Error(message));
  expect(await sso.authorize(PROVIDER)).toBeNull();
});

test('rejects on any other error', async () => {
  const message = '(org.openid.appauth.general error -5.)';
  authorize.mockRejectedValueOnce(new Error(message));
  await expect(sso.authorize(PROVIDER)).rejects.toThrow(message);
});
