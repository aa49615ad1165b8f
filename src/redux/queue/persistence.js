import _ from 'lodash';
import {persistReducer} from 'redux-persist';
import {
  operationsChanged,
  queueLoaded,
  queueSlice,
  selectAllOperations,
  selectIsQueueLoaded,
} from './queueSlice';
import {dropSupersededChanges} from './superseding';

export const persistQueue = queueStorage =>
  persistReducer(
    {
      key: 'queue',
      storage: queueStorage,
      whitelist: ['operations'],
      // By default, a read slower than five seconds counts as an empty queue.
      timeout: 0,
      // `queueStorage` serialises only the pages that changed.
      serialize: false,
      deserialize: false,
    },
    queueSlice.reducer,
  );

const createStorageError = (code, cause) =>
  Object.assign(new Error(`Queue storage failed: code=${code}`), {code, cause});

const readIfNotLoaded =
  () =>
  async (dispatch, getState, {persistence}) => {
    if (selectIsQueueLoaded(getState())) {
      return;
    }
    try {
      const operations = await persistence.queueStorage.readOperations();
      // Version 1.0.0 stored superseded changes.
      dispatch(queueLoaded(dropSupersededChanges(operations)));
    } catch (error) {
      throw createStorageError('storage_read_failed', error);
    }
  };

const writeOperations =
  operations =>
  async (dispatch, getState, {persistence}) => {
    dispatch(operationsChanged(operations));
    await persistence.flush();
    await persistence.queueStorage.waitForLastWrite();
  };

/** Runs `task(operations)` while no write is in progress. Rejects if the queue cannot be read. */
export const lockQueue =
  task =>
  (dispatch, getState, {persistence}) =>
    persistence.runExclusively(async () => {
      await dispatch(readIfNotLoaded());
      return task(selectAllOperations(getState()));
    });

/** Repeats the read if it failed at start. */
export const loadQueue = () => lockQueue(_.noop);

/** Needs the member's confirmation, because operations that cannot be read are never sent. */
export const recoverQueue =
  () =>
  (dispatch, getState, {persistence}) =>
    persistence.runExclusively(async () => {
      if (selectIsQueueLoaded(getState())) {
        return;
      }
      // A pending write of the empty state must fail before recovery unblocks writes.
      await persistence.flush();
      try {
        dispatch(
          queueLoaded(await persistence.queueStorage.recoverOperations()),
        );
      } catch (error) {
        throw error.code === 'queue_format_unknown'
          ? error
          : createStorageError('queue_recovery_failed', error);
      }
    });

/** Resolves once `transform(operations)` is on disk. Otherwise rolls it back and rejects. */
export const commitQueueChange = transform => dispatch =>
  dispatch(
    lockQueue(async previous => {
      const operations = transform(previous);
      try {
        await dispatch(writeOperations(operations));
      } catch (error) {
        await dispatch(writeOperations(previous)).catch(_.noop);
        throw createStorageError('storage_write_failed', error);
      }
    }),
  );

/**
 * Keeps `transform(operations)` even if the write fails, so that a full disk does
 * not stop sending. A restart then repeats those requests under the same keys.
 */
export const applyQueueChange = transform => dispatch =>
  dispatch(
    lockQueue(previous =>
      dispatch(writeOperations(transform(previous))).catch(_.noop),
    ),
  );
