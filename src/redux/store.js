import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import {createServices} from '~services';
import {persistCache} from './cache/persistence';
import {queryCache} from './cache/queries';
import {RESOURCES} from './resources';
import {expireSession, restoreSession} from './sessionActions';
import {sessionSlice} from './slices/sessionSlice';
import {selectIsOnline, syncSlice} from './slices/syncSlice';

function createReducers(storage) {
  const cacheReducers = [...RESOURCES, queryCache].map(cache => [
    cache.name,
    persistCache(storage, cache),
  ]);
  return {
    ...Object.fromEntries(cacheReducers),
    session: persistReducer(
      {key: 'session', storage, timeout: 0},
      sessionSlice.reducer,
    ),
    sync: syncSlice.reducer,
  };
}

/** Resolves with the store once the device's stored state has loaded. */
export async function loadStore(device) {
  const services = createServices({
    device,
    isOnline: () => selectIsOnline(store.getState()),
    onSessionExpired: () => store.dispatch(expireSession()),
  });
  const store = configureStore({
    reducer: createReducers(device.storage),
    // Both checks walk the whole cache on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  await new Promise(resolve => persistStore(store, null, resolve));
  await store.dispatch(restoreSession());
  return store;
}
