import {ApiError} from './ApiError';

const createSignedOutError = () =>
  new ApiError({code: 'unauthenticated', status: 401});

/** Holds the tokens, and sends requests with them. */
export function createCredentials({keychain, sendRequest, onSessionExpired}) {
  // Replaced at each sign-in, so that a late response can tell that its session has ended.
  let session = null;

  async function sendInSession(owner, config) {
    const body = await sendRequest(config);
    if (session !== owner) {
      throw createSignedOutError();
    }
    return body;
  }

  async function refreshTokens(owner) {
    try {
      const {accessToken, refreshToken} = await sendInSession(owner, {
        method: 'post',
        url: '/auth/refresh',
        data: {
          refreshToken: owner.tokens.refreshToken,
          deviceToken: owner.deviceToken,
        },
      });
      // Stored before use: a restart with an older token would count as a replay.
      await keychain.writeTokens({accessToken, refreshToken});
      owner.tokens = {accessToken, refreshToken};
    } catch (error) {
      if (error.status === 401 && session === owner) {
        onSessionExpired();
      }
      throw error;
    } finally {
      owner.pendingRefresh = null;
    }
  }

  const sendWithToken = (owner, config) =>
    sendInSession(owner, {
      ...config,
      headers: {
        ...config.headers,
        Authorization: `Bearer ${owner.tokens.accessToken}`,
      },
    });

  return {
    getAccessToken: () => session?.tokens.accessToken,

    /** Returns whether the keychain held tokens. */
    async restoreTokens(deviceToken) {
      const tokens = await keychain.readTokens();
      session = tokens && {tokens, deviceToken};
      return Boolean(tokens);
    },

    async saveTokens(tokens, deviceToken) {
      await keychain.writeTokens(tokens);
      session = {tokens, deviceToken};
    },

    async clearTokens() {
      session = null;
      await keychain.clearTokens();
    },

    /** On a 401, refreshes once and repeats the request. Parallel requests share the refresh. */
    async sendAuthorised(config) {
      const owner = session;
      if (!owner) {
        throw createSignedOutError();
      }
      const usedTokens = owner.tokens;
      try {
        return await sendWithToken(owner, config);
      } catch (error) {
        if (error.status !== 401 || session !== owner) {
          throw error;
        }
      }
      if (owner.tokens === usedTokens) {
        owner.pendingRefresh ??= refreshTokens(owner);
        await owner.pendingRefresh;
      }
      return sendWithToken(owner, config);
    },
  };
}
