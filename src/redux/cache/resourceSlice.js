import {compareRecords} from '@kaambahi/domain/listings/listing';
import {createEntityAdapter, createSlice, original} from '@reduxjs/toolkit';
import _ from 'lodash';
import {cacheCleared} from './actions';

const MAX_RECENT_ID_COUNT = 50;

const adapter = createEntityAdapter();
const initialState = adapter.getInitialState({
  recentIds: [],
  hasWorkingSet: false,
});

/** Builds the slice that holds a resource's records by id. */
export function createResourceSlice({
  name,
  listing,
  mergeListedRecord = (cached, listed) => listed,
}) {
  // Unchanged records keep their identity, so that their rows do not render again.
  function storeListedRecords(state, records) {
    const {entities} = original(state);
    const changedRecords = records
      .map(record =>
        entities[record.id]
          ? mergeListedRecord(entities[record.id], record)
          : record,
      )
      .filter(record => !_.isEqual(record, entities[record.id]));
    adapter.setMany(state, changedRecords);
  }

  function isWithinPage(record, {filter, previousRecord, items, next}) {
    const isAfterStart =
      !previousRecord || compareRecords(listing, record, previousRecord) > 0;
    const isBeforeEnd =
      !next || compareRecords(listing, record, _.last(items)) <= 0;
    return isAfterStart && isBeforeEnd && listing.matchesFilter(record, filter);
  }

  return createSlice({
    name,
    initialState,
    reducers: {
      recordReceived(state, {payload: record}) {
        if (!_.isEqual(record, original(state).entities[record.id])) {
          adapter.setOne(state, record);
        }
        state.recentIds = _.union([record.id], state.recentIds).slice(
          0,
          MAX_RECENT_ID_COUNT,
        );
      },

      recordRemoved: adapter.removeOne,

      /** A cached record that belongs on this page but is missing from it is out of date. */
      pageReceived(state, {payload: page}) {
        const expectedRecords = _.filter(original(state).entities, record =>
          isWithinPage(record, page),
        );
        adapter.removeMany(
          state,
          _.map(_.differenceBy(expectedRecords, page.items, 'id'), 'id'),
        );
        storeListedRecords(state, page.items);
      },

      /** Drops `previousIds` that the working set no longer has. */
      workingSetReceived(state, {payload: {records, previousIds}}) {
        adapter.removeMany(
          state,
          _.difference(previousIds, _.map(records, 'id')),
        );
        storeListedRecords(state, records);
        state.hasWorkingSet = true;
      },
    },
    extraReducers: builder => builder.addCase(cacheCleared, () => initialState),
  });
}
