import {createSlice} from '@reduxjs/toolkit';
import _ from 'lodash';
import {cacheCleared} from '../cache/actions';

function incrementRevisions(state, resourceNames) {
  resourceNames.forEach(name => {
    state.revisions[name] = (state.revisions[name] ?? 0) + 1;
  });
}

const sumRevisions = (state, resourceNames) =>
  state.globalRevision +
  _.sumBy(resourceNames, name => state.revisions[name] ?? 0);

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isOnline: true,
    writeCount: 0,
    globalRevision: 0,
    revisions: {},
    syncedRevisions: {},
    openLists: {},
  },
  reducers: {
    connectivityChanged(state, {payload: isOnline}) {
      state.isOnline = isOnline;
    },
    resourcesChanged(state, {payload: resourceNames}) {
      incrementRevisions(state, resourceNames);
    },
    writeConfirmed(state, {payload: resourceNames}) {
      state.writeCount += 1;
      incrementRevisions(state, resourceNames);
    },
    listOpened(state, {payload: {id, name, filter}}) {
      state.openLists[id] = {name, filter};
    },
    listClosed(state, {payload: id}) {
      delete state.openLists[id];
    },
    allResourcesChanged(state) {
      state.globalRevision += 1;
    },
    /** `revision` is the one at which the sync's request was sent. */
    syncCompleted(state, {payload: {name, revision}}) {
      state.syncedRevisions[name] = revision;
    },
  },
  extraReducers: builder =>
    builder.addCase(cacheCleared, state => {
      state.syncedRevisions = {};
      // Invalidates reads in flight, which were made for another member or role.
      state.writeCount += 1;
    }),
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectWriteCount: state => state.writeCount,
    selectOpenFilters: (state, name) =>
      _.map(_.filter(state.openLists, {name}), 'filter'),
    /** Grows whenever one of `resourceNames` may have changed on the server. */
    selectRevision: sumRevisions,
    selectIsSynced: (state, {name, revisionNames}) =>
      state.syncedRevisions[name] === sumRevisions(state, revisionNames),
  },
});

export const {
  connectivityChanged,
  resourcesChanged,
  writeConfirmed,
  allResourcesChanged,
  syncCompleted,
  listOpened,
  listClosed,
} = syncSlice.actions;
export const {
  selectIsOnline,
  selectWriteCount,
  selectOpenFilters,
  selectRevision,
  selectIsSynced,
} = syncSlice.selectors;
