import _ from 'lodash';
import {allResourcesChanged} from '../slices/syncSlice';
import {describeCreate, isCreate, mergeChanges} from './operations';
import {
  applyQueueChange,
  commitQueueChange,
  loadQueue,
  recoverQueue,
} from './persistence';
import {findResource} from './replay';
import {requeueAsCreate} from './savingAsNew';
import {discardOperation, requeueOperation} from './transitions';

function reviseOperation(operation, changes, state) {
  const revised = mergeChanges(operation, changes);
  if (!isCreate(revised)) {
    return revised;
  }
  const {record} = describeCreate(findResource(revised), revised.fields, state);
  // The earlier record supplies names whose source has left the cache.
  return {...revised, record: _.defaults(record, revised.record)};
}

export const clearMemberQueue = memberId =>
  applyQueueChange(operations => _.reject(operations, {memberId}));

export const queueActions = {
  loadQueue,
  recoverQueue,

  /** Ends the sender's backoff, as a reconnection does. */
  sendNow: () => allResourcesChanged(),

  retryOperation: key =>
    commitQueueChange(operations => requeueOperation(operations, key)),

  editOperation: (key, changes) => (dispatch, getState) =>
    dispatch(
      commitQueueChange(operations =>
        requeueOperation(operations, key, operation =>
          reviseOperation(operation, changes, getState()),
        ),
      ),
    ),

  saveOperationAsNew: (key, changes) => (dispatch, getState) =>
    dispatch(
      commitQueueChange(operations =>
        requeueAsCreate(operations, key, changes, getState()),
      ),
    ),

  discardOperation: key =>
    commitQueueChange(operations => discardOperation(operations, key)),
};
