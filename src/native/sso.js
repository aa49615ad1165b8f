import * as appAuth from 'react-native-app-auth';

// The scheme is registered in android/app/build.gradle and Info.plist.
const REDIRECT_URL = 'com.kaambahi.app://oauth/redirect/';

// Google accepts a custom scheme only with a single slash after it.
const GOOGLE_REDIRECT_URL = 'com.kaambahi.app:/oauth/redirect';
const GOOGLE_ISSUER = 'https://accounts.google.com';
const ENTRA_ISSUER_PREFIX = 'https://login.microsoftonline.com/';

// The library has no error code for cancellation, so these are the messages of
// AppAuth for Android and iOS. iOS localises the text around its error number.
const CANCELLATION_MESSAGE =
  /User cancelled flow|org\.openid\.appauth\.general\D+-3\b/;

// Without a prompt, the browser's session signs the previous account in again.
// Every provider must support `login`, while some refuse `select_account`.
const getPrompt = issuer =>
  issuer === GOOGLE_ISSUER || issuer.startsWith(ENTRA_ISSUER_PREFIX)
    ? 'select_account'
    : 'login';

async function authorize({issuer, clientId}) {
  try {
    const {idToken} = await appAuth.authorize({
      issuer,
      clientId,
      redirectUrl:
        issuer === GOOGLE_ISSUER ? GOOGLE_REDIRECT_URL : REDIRECT_URL,
      scopes: ['openid', 'email', 'profile'],
      additionalParameters: {prompt: getPrompt(issuer)},
    });
    return idToken;
  } catch (error) {
    if (CANCELLATION_MESSAGE.test(error.message)) {
      return null;
    }
    throw error;
  }
}

export const sso = {authorize};
