import {compareRecords} from '@kaambahi/domain/listings/listing';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import {
  BUCKET_COUNT,
  getBucketIndex,
  MAX_RECENT_ID_COUNT,
} from '@kaambahi/domain/sync';
import {createEntityAdapter, createSlice, original} from '@reduxjs/toolkit';
import _ from 'lodash';
import {cacheCleared} from './actions';
import {isWithinList} from './syncedLists';

/** Matches no digest of the server's, so the next sync replaces the bucket. */
export const INVALID_DIGEST = 'invalid';

const adapter = createEntityAdapter();
const initialState = adapter.getInitialState({
  // The server's digest of each bucket of the working set. An empty bucket's is empty.
  digests: Array(BUCKET_COUNT).fill(''),
  // Null until the first sync.
  syncedLists: null,
  // The records that no digest covers, because a page, a read or a write stored them.
  extraIds: [],
  recentIds: [],
});

/** Call it for every record that is stored or removed outside a sync. */
function markAsExtra(state, ids) {
  const {entities} = original(state);
  for (const id of _.difference(ids, state.extraIds)) {
    if (entities[id]) {
      state.digests[getBucketIndex(id)] = INVALID_DIGEST;
    }
    state.extraIds.push(id);
  }
}

/** Builds the slice that holds a resource's records by id. */
export function createResourceSlice({
  name,
  listing,
  mergeListedRecord = (cached, listed) => listed,
}) {
  // Unchanged records keep their identity, so that their rows do not render again.
  function listChangedRecords(state, listedRecords) {
    const {entities} = original(state);
    return listedRecords
      .map(record =>
        entities[record.id]
          ? mergeListedRecord(entities[record.id], record)
          : record,
      )
      .filter(record => !_.isEqual(record, entities[record.id]));
  }

  const isWithinPage = (record, {filter, previousRecord, items, next}) =>
    (!previousRecord || compareRecords(listing, record, previousRecord) > 0) &&
    isWithinList(listing, record, {filter, next, lastRecord: _.last(items)});

  return createSlice({
    name,
    initialState,
    reducers: {
      recordReceived(state, {payload: record}) {
        if (!_.isEqual(record, original(state).entities[record.id])) {
          markAsExtra(state, [record.id]);
          adapter.setOne(state, record);
        }
        state.recentIds = _.union([record.id], state.recentIds).slice(
          0,
          MAX_RECENT_ID_COUNT,
        );
      },

      recordRemoved(state, {payload: id}) {
        markAsExtra(state, [id]);
        adapter.removeOne(state, id);
      },

      /** A cached record that belongs on this page but is missing from it is out of date. */
      pageReceived(state, {payload: page}) {
        const expectedRecords = _.filter(original(state).entities, record =>
          isWithinPage(record, page),
        );
        const missingIds = _.map(
          _.differenceBy(expectedRecords, page.items, 'id'),
          'id',
        );
        const changedRecords = listChangedRecords(state, page.items);
        markAsExtra(state, [...missingIds, ..._.map(changedRecords, 'id')]);
        adapter.removeMany(state, missingIds);
        adapter.setMany(state, changedRecords);
      },

      workingSetReceived(state, {payload: {records, removedIds, ...fields}}) {
        adapter.removeMany(state, removedIds);
        adapter.setMany(state, listChangedRecords(state, records));
        // An unchanged slice keeps its identity, so that it is not stored again.
        Object.assign(state, pickChanges(original(state), fields));
      },
    },
    extraReducers: builder => builder.addCase(cacheCleared, () => initialState),
  });
}
