import {configureStore} from '@reduxjs/toolkit';
import _ from 'lodash';
import {KEY_PREFIX, persistReducer, persistStore} from 'redux-persist';
import {createServices} from '~services';
import {persistCache} from './cache/persistence';
import {queryCache} from './cache/queries';
import {createMutex} from './queue/mutex';
import {loadQueue, persistQueue} from './queue/persistence';
import {createQueueStorage} from './queue/queueStorage';
import {startQueueSender} from './queue/sender';
import {RESOURCES} from './resources';
import {expireSession, restoreSession} from './actions/sessionActions';
import {preferencesSlice} from './slices/preferencesSlice';
import {sessionSlice} from './slices/sessionSlice';
import {
  connectivityChanged,
  selectIsOnline,
  syncSlice,
} from './slices/syncSlice';

const persistSlice = (storage, {name, reducer}) =>
  persistReducer({key: name, storage, timeout: 0}, reducer);

/** Rejects on a failed read, which redux-persist would store as a sign-out. */
async function persistSession(storage) {
  const json = await storage.getItem(`${KEY_PREFIX}${sessionSlice.name}`);
  return persistSlice({...storage, getItem: async () => json}, sessionSlice);
}

async function createReducers(storage, queueStorage) {
  const cacheReducers = [...RESOURCES, queryCache].map(cache => [
    cache.name,
    persistCache(storage, cache),
  ]);
  return {
    ...Object.fromEntries(cacheReducers),
    session: await persistSession(storage),
    preferences: persistSlice(storage, preferencesSlice),
    queue: persistQueue(queueStorage),
    sync: syncSlice.reducer,
  };
}

/** Resolves with the store once the device's stored state has loaded. Rejects if the session cannot be read. */
export async function loadStore(device) {
  const services = createServices({
    device,
    isOnline: () => selectIsOnline(store.getState()),
    onOnline: () => store.dispatch(connectivityChanged(true)),
    onSessionExpired: () => store.dispatch(expireSession()),
  });
  const persistence = {
    queueStorage: createQueueStorage(device.storage),
    runExclusively: createMutex(),
    flush: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: await createReducers(device.storage, persistence.queueStorage),
    // Both checks walk the whole cache on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {...services, persistence}},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  let persistor;
  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  // The banner reports a failed read, and the next save repeats it.
  await store.dispatch(loadQueue()).catch(_.noop);
  await store.dispatch(restoreSession());
  device.connectivity.subscribe(isOnline =>
    store.dispatch(connectivityChanged(isOnline)),
  );
  startQueueSender(store, services);
  return store;
}
