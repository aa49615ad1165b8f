import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;

/**
 * AsyncStorage as on Android, where an oversized row is written but cannot be read.
 * Tests assign `beforeRead` and `beforeWrite`, which get the key, to delay or fail a call.
 */
export function createAndroidStorage() {
  const storage = {
    rows: new Map(),
    maxRowBytes: 0,
    beforeRead: null,
    beforeWrite: null,

    async getItem(key) {
      await yieldToEventLoop();
      await storage.beforeRead?.(key);
      const value = storage.rows.get(key) ?? null;
      if (value && Buffer.byteLength(value) > MAX_READABLE_ROW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },

    async setItem(key, value) {
      await yieldToEventLoop();
      await storage.beforeWrite?.(key, value);
      storage.rows.set(key, value);
      storage.maxRowBytes = Math.max(
        storage.maxRowBytes,
        Buffer.byteLength(value),
      );
    },

    async removeItem(key) {
      await yieldToEventLoop();
      storage.rows.delete(key);
    },

    listKeys: async () => [...storage.rows.keys()],

    containsText: text =>
      [...storage.rows.values()].some(value => value.includes(text)),
  };
  return storage;
}

/** Returns a hook that fails for keys that start with `keyPrefix`. */
export const failForKeys = keyPrefix => key => {
  if (key.startsWith(keyPrefix)) {
    throw new Error(`SQLite I/O error: key=${key}`);
  }
};

export function failAsFullDisk() {
  throw new Error('database or disk is full (code 13 SQLITE_FULL)');
}
