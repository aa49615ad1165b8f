import {MAX_PAGE_SIZE} from '@kaambahi/domain/limits';
import _ from 'lodash';
import {selectOpenFilters} from '../slices/syncSlice';
import {sendRead, sendWrite} from './requests';
import {createResourceSlice} from './resourceSlice';
import {takeWithinRowSize} from './persistence';

async function listRecords(service, {limit, ...filter}) {
  const records = [];
  let after;
  do {
    const page = await service.list({
      ...filter,
      after,
      limit: Math.min(limit - records.length, MAX_PAGE_SIZE),
    });
    records.push(...page.items);
    after = page.next;
  } while (after && records.length < limit);
  return records;
}

/**
 * Builds the slice, selectors and thunks of the resource at `services[name]`.
 *
 * - `listing`: its filter and order, from domain/listings.
 * - `cacheLimit`: how many records are stored on the device.
 * - `dependsOn`: other resources whose changes affect its records.
 * - `getWorkingSetFilters(member, today)`: the lists to keep for offline use.
 * - `mergeListedRecord(cached, listed)`, `hasDetails(record)`: for lists of partial records.
 */
export function createResource({
  name,
  listing,
  cacheLimit,
  dependsOn = [],
  getWorkingSetFilters = () => [],
  mergeListedRecord,
  hasDetails = () => true,
}) {
  const {reducer, actions} = createResourceSlice({
    name,
    listing,
    mergeListedRecord,
  });
  const selectSlice = state => state[name].cache;

  return {
    name,
    listing,
    reducer,
    actions,
    hasDetails,
    revisionNames: [name, ...dependsOn],
    selectEntities: state => selectSlice(state).entities,
    selectHasWorkingSet: state => selectSlice(state).hasWorkingSet,

    /** Keeps the most recently opened records first. */
    trimForStorage(slice) {
      const records = _.compact(
        _.union(slice.recentIds, slice.ids).map(id => slice.entities[id]),
      );
      const keptRecords = takeWithinRowSize(records.slice(0, cacheLimit));
      return {
        ...slice,
        ids: _.map(keptRecords, 'id'),
        entities: _.keyBy(keptRecords, 'id'),
      };
    },

    /** Returns the position that the next call takes as `previous`. */
    fetchPage: (filter, previous) => async dispatch => {
      const page = await dispatch(
        sendRead(services =>
          services[name].list({...filter, after: previous?.next}),
        ),
      );
      dispatch(
        actions.pageReceived({
          ...page,
          filter,
          previousRecord: previous?.lastRecord,
        }),
      );
      return {next: page.next, lastRecord: _.last(page.items)};
    },

    fetchRecord: id => async dispatch => {
      try {
        const record = await dispatch(
          sendRead(services => services[name].get(id)),
        );
        dispatch(actions.recordReceived(record));
        return record;
      } catch (error) {
        if (error.status === 404) {
          dispatch(actions.recordRemoved(id));
        }
        throw error;
      }
    },

    fetchWorkingSet: (member, today) => async (dispatch, getState) => {
      const previousEntities = selectSlice(getState()).entities;
      const lists = await Promise.all(
        getWorkingSetFilters(member, today).map(filter =>
          dispatch(
            sendRead(services =>
              listRecords(services[name], {limit: cacheLimit, ...filter}),
            ),
          ),
        ),
      );
      // An open list replaces its own records, and keeps its scroll position.
      const openFilters = selectOpenFilters(getState(), name);
      const replacedRecords = _.reject(previousEntities, record =>
        openFilters.some(filter => listing.matchesFilter(record, filter)),
      );
      dispatch(
        actions.workingSetReceived({
          records: lists.flat(),
          previousIds: _.map(replacedRecords, 'id'),
        }),
      );
    },

    /** `request(service)` is a write that responds with the record. */
    saveRecord: request => async dispatch => {
      const record = await dispatch(
        sendWrite([name], services => request(services[name])),
      );
      dispatch(actions.recordReceived(record));
      return record;
    },

    deleteRecord: id => async dispatch => {
      await dispatch(sendWrite([name], services => services[name].remove(id)));
      dispatch(actions.recordRemoved(id));
    },
  };
}
