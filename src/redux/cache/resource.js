import {getIndiaDate} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {selectMember} from '../slices/sessionSlice';
import {
  selectIsSynced,
  selectOpenFilters,
  selectRevision,
  syncCompleted,
} from '../slices/syncSlice';
import {sendRead, sendWrite} from './requests';
import {createResourceSlice, INVALID_DIGEST} from './resourceSlice';
import {fromStoredSlice, toStoredSlice} from './resourceStorage';
import {findCompleteList, findFirstPage} from './syncedLists';
import {listUnlistedRecentIds, planWorkingSetUpdate} from './workingSet';

/**
 * Builds the slice, selectors and thunks of the resource at `services[name]`.
 *
 * - `listing`: its filter and order, from domain/listings.
 * - `cacheLimit`: the `limit` of each working set filter that has none.
 * - `dependsOn`: other resources whose changes affect its records.
 * - `getWorkingSetFilters(member, today)`: the lists to keep for offline use, most important first.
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
  // `access` changes when the member joins or leaves a project.
  const revisionNames = [name, 'access', ...dependsOn];

  function selectFilters(state, today = getIndiaDate(new Date())) {
    // The session can end during a sync.
    const member = selectMember(state);
    const filters = member ? getWorkingSetFilters(member, today) : [];
    return filters.map(filter => ({limit: cacheLimit, ...filter}));
  }

  async function requestDiff(services, state, today) {
    const sentSlice = selectSlice(state);
    const filters = selectFilters(state, today);
    const diff = await services.sync.diffWorkingSet(name, {
      filters,
      ids: listUnlistedRecentIds(listing, sentSlice),
      digests: sentSlice.digests,
    });
    const revision = selectRevision(state, revisionNames);
    return {revision, sentSlice, filters, diff};
  }

  const syncWorkingSet = today => async (dispatch, getState) => {
    const {revision, ...exchange} = await dispatch(
      sendRead(services => requestDiff(services, getState(), today)),
    );
    const update = planWorkingSetUpdate({
      ...exchange,
      listing,
      slice: selectSlice(getState()),
      openFilters: selectOpenFilters(getState(), name),
    });
    dispatch(actions.workingSetReceived(update));
    dispatch(syncCompleted({name, revision}));
  };

  const fetchListedPage = (filter, previous) => async dispatch => {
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
  };

  /** A list that starts within the working set downloads only its changes. */
  const fetchFirstPage = filter => async (dispatch, getState) => {
    const findSyncedPage = () =>
      findFirstPage(selectSlice(getState()).syncedLists, filter);
    if (findSyncedPage()) {
      await dispatch(syncWorkingSet());
    }
    // The list may have outgrown the working set since the previous sync.
    return findSyncedPage() ?? dispatch(fetchListedPage(filter));
  };

  const sendRecordWrite =
    (request, otherNames = []) =>
    async dispatch => {
      try {
        return await dispatch(
          sendWrite([name, ...otherNames], services => request(services[name])),
        );
      } catch (error) {
        // The screen shows the other person's change at once.
        if (error.code === 'record_changed') {
          dispatch(actions.recordReceived(error.params.record));
        }
        throw error;
      }
    };

  return {
    name,
    listing,
    reducer,
    actions,
    hasDetails,
    revisionNames,
    syncWorkingSet,
    toStored: slice => toStoredSlice(listing, slice),
    fromStored: fromStoredSlice,
    selectEntities: state => selectSlice(state).entities,
    selectHasWorkingSet: state => selectSlice(state).syncedLists !== null,

    /** True when the cache holds every record that matches `filter`. */
    selectIsComplete: (state, filter) =>
      findCompleteList(selectSlice(state).syncedLists, filter) !== undefined,

    /** True when the member has a working set, and it may differ from the server's. */
    selectIsStale: state =>
      selectFilters(state).length > 0 &&
      (!selectIsSynced(state, {name, revisionNames}) ||
        selectSlice(state).digests.includes(INVALID_DIGEST)),

    /** Returns the position that the next call takes as `previous`. */
    fetchPage: (filter, previous) =>
      previous ? fetchListedPage(filter, previous) : fetchFirstPage(filter),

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

    /** `request(service)` is a write that responds with the record, and also changes the resources `otherNames`. */
    saveRecord: (request, otherNames) => async dispatch => {
      const record = await dispatch(sendRecordWrite(request, otherNames));
      dispatch(actions.recordReceived(record));
      return record;
    },

    /** Pass the `expectedVersion` of a record that has versions. */
    deleteRecord: (id, expectedVersion) => async dispatch => {
      await dispatch(
        sendRecordWrite(service =>
          service.remove(id, {params: {expectedVersion}}),
        ),
      );
      dispatch(actions.recordRemoved(id));
    },
  };
}
