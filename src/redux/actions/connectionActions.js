import _ from 'lodash';
import {coalesceCalls} from '../cache/coalesceCalls';
import {selectSenderStatus} from '../queue/queueSlice';
import {members} from '../slices/membersSlice';
import {allResourcesChanged, resourcesChanged} from '../slices/syncSlice';
import {fetchSession} from './sessionActions';
import {syncCache, syncSession} from './syncActions';

// The open screen refreshes first, and a burst of changes causes one sync.
const SYNC_DELAY_MS = 500;
const RETRY_INTERVAL_MS = 15_000;

/** Keeps the cache current, whichever screen is open. Returns a function that stops it. */
export const startLiveUpdates = () => (dispatch, getState, services) => {
  let isStopped = false;
  let disconnect = _.noop;
  // A failure here needs no message: each screen reports its own request.
  const runInBackground = thunk => dispatch(thunk).catch(_.noop);

  async function syncIfIdle() {
    if (isStopped) {
      return;
    }
    // The queue goes first, because each of its writes would invalidate the response.
    if (selectSenderStatus(getState()) === 'sending') {
      requestSync();
    } else {
      await runInBackground(syncCache());
    }
  }
  const runSync = coalesceCalls(syncIfIdle);
  const requestSync = _.throttle(runSync, SYNC_DELAY_MS, {leading: false});

  const listeners = {
    onConnected() {
      // Changes made while disconnected were not announced.
      dispatch(allResourcesChanged());
      requestSync();
    },
    onChanged(resourceNames) {
      dispatch(resourcesChanged(resourceNames));
      requestSync();
    },
    // A network may block WebSockets and still allow requests.
    onFailed: requestSync,
    onRejected: () => runInBackground(fetchSession()),
  };

  dispatch(allResourcesChanged());
  // This renews an expired access token, which the socket would be refused for.
  runInBackground(syncSession()).then(() => {
    if (isStopped) {
      return;
    }
    disconnect = services.liveUpdates.connect(listeners);
    // An empty cache does not wait for the socket.
    if (!members.selectHasWorkingSet(getState())) {
      runSync();
    }
  });
  // Sends nothing while the cache is current.
  const retryTimer = setInterval(requestSync, RETRY_INTERVAL_MS);

  return () => {
    isStopped = true;
    clearInterval(retryTimer);
    requestSync.cancel();
    disconnect();
  };
};

/** Asks the server now and then whether the phone is really offline. Returns a function that stops it. */
export const startConnectionChecks = () => (dispatch, getState, services) => {
  services.sync.checkConnection();
  const timer = setInterval(services.sync.checkConnection, RETRY_INTERVAL_MS);
  return () => clearInterval(timer);
};
