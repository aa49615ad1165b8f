import {combineReducers} from '@reduxjs/toolkit';
import {createTransform, persistReducer} from 'redux-persist';

// Android fails to read large AsyncStorage rows. This stays under 512 KB with a slice's other fields.
const MAX_ROW_BYTES = 480_000;
const WRITE_THROTTLE_MS = 300;

// Raise it when a cached record's shape changes: the stored cache is then discarded.
const CACHE_VERSION = 4;

const encoder = new TextEncoder();

// Cached values are immutable, so each is measured once, not at every write.
const byteCounts = new WeakMap();

function countStoredBytes(value) {
  if (!byteCounts.has(value)) {
    byteCounts.set(value, encoder.encode(JSON.stringify(value)).length);
  }
  return byteCounts.get(value);
}

/** Returns the `values` that fit one storage row, preferring earlier ones. */
export function takeWithinRowSize(values) {
  let remainingBytes = MAX_ROW_BYTES;
  return values.filter(value => {
    const byteCount = countStoredBytes(value);
    const fits = byteCount <= remainingBytes;
    remainingBytes -= fits ? byteCount : 0;
    return fits;
  });
}

// redux-persist would encode each slice twice, which escapes every quote.
const createJsonStorage = storage => ({
  getItem: async key => JSON.parse(await storage.getItem(key)),
  setItem: (key, value) => storage.setItem(key, JSON.stringify(value)),
});

/**
 * Stores a slice in its own row. The slice sits under `cache`, because a
 * transform sees one top-level key at a time.
 */
export const persistCache = (storage, {name, reducer, toStored, fromStored}) =>
  persistReducer(
    {
      key: name,
      storage: createJsonStorage(storage),
      serialize: false,
      deserialize: false,
      version: CACHE_VERSION,
      // By default, a read slower than five seconds discards the cache.
      timeout: 0,
      throttle: WRITE_THROTTLE_MS,
      transforms: [
        createTransform(toStored, fromStored, {whitelist: ['cache']}),
      ],
      migrate: async stored =>
        stored?._persist?.version === CACHE_VERSION ? stored : undefined,
    },
    combineReducers({cache: reducer}),
  );
