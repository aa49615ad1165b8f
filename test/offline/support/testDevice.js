import _ from 'lodash';
import {queueActions} from '~redux/queue/queueActions';
import {
  selectRefusedOperations,
  selectSenderStatus,
  selectUnsentOperations,
} from '~redux/queue/queueSlice';
import {sessionActions} from '~redux/actions/sessionActions';
import {syncCache} from '~redux/actions/syncActions';
import {
  allResourcesChanged,
  connectivityChanged,
} from '~redux/slices/syncSlice';
import {loadStore} from '~redux/store';
import {PASSWORD} from '../../support/accounts.js';
import {TODAY} from '../../support/server.js';
import {createAndroidStorage} from './androidStorage.js';
import {startFaultyProxy} from './faultyProxy.js';

export function createKeychain(tokens = null) {
  return {
    readTokens: async () => tokens,
    async writeTokens(value) {
      tokens = value;
    },
    async clearTokens() {
      tokens = null;
    },
  };
}

/** Wraps `part` so that its calls never settle once `app` is killed. */
const bindToApp = (app, part) =>
  _.mapValues(
    _.pickBy(part, _.isFunction),
    method =>
      (...args) =>
        app.isKilled ? new Promise(_.noop) : method(...args),
  );

/** Runs the app's real store, services and queue against `server`, through a faulty proxy. */
export async function startTestDevice(server, deliveries) {
  const storage = createAndroidStorage();
  const keychain = createKeychain();
  const proxy = await startFaultyProxy(server.url, deliveries);
  let app;

  const device = {
    storage,
    keychain,
    proxy,
    isOnline: true,
    dispatch: action => app.store.dispatch(action),
    select: selector => selector(app.store.getState()),
    getUnsent: () => device.select(selectUnsentOperations),
    getRefused: () => device.select(selectRefusedOperations),
    isKilled: () => app.isKilled,

    async launchApp() {
      app = {isKilled: false};
      app.store = await loadStore({
        apiUrl: proxy.url,
        name: 'Test phone',
        storage: bindToApp(app, storage),
        keychain: bindToApp(app, keychain),
        connectivity: {subscribe: listener => listener(device.isOnline)},
        files: {clearFiles: _.noop},
      });
    },

    killApp() {
      app.isKilled = true;
      device.dispatch(connectivityChanged(false));
    },

    restartApp() {
      device.killApp();
      return device.launchApp();
    },

    setOnline(isOnline) {
      device.isOnline = isOnline;
      device.dispatch(connectivityChanged(isOnline));
    },

    signIn: ({email}) =>
      device.dispatch(sessionActions.signIn({email, password: PASSWORD})),

    /** Syncs all of the cache, as the app does after it reconnects. */
    refreshCache() {
      device.dispatch(allResourcesChanged());
      return device.dispatch(syncCache(TODAY));
    },

    /** Resolves once the sender is idle or in backoff. */
    waitForSender: () =>
      new Promise(resolve => {
        function resolveIfStopped() {
          if (app.isKilled || device.select(selectSenderStatus) !== 'sending') {
            unsubscribe();
            resolve();
          }
        }
        const unsubscribe = app.store.subscribe(resolveIfStopped);
        resolveIfStopped();
      }),

    /** Goes online, skips any backoff, and waits for that attempt. */
    async sendQueue() {
      await device.waitForSender();
      device.setOnline(true);
      device.dispatch(queueActions.sendNow());
      await device.waitForSender();
    },

    async stop() {
      await device.waitForSender();
      device.killApp();
      proxy.stop();
    },
  };
  await device.launchApp();
  return device;
}

/** Ends the device's session on the server only, by presenting a wrong refresh token of its family. */
export async function revokeSession(server, device) {
  const {refreshToken} = await device.keychain.readTokens();
  await server.anonymous.send('POST', '/auth/refresh', {
    refreshToken: `${refreshToken}x`,
  });
}
