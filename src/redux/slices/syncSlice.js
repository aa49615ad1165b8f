import {createSlice} from '@reduxjs/toolkit';
import _ from 'lodash';

function incrementRevisions(state, resourceNames) {
  resourceNames.forEach(name => {
    state.revisions[name] = (state.revisions[name] ?? 0) + 1;
  });
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isOnline: true,
    writeCount: 0,
    globalRevision: 0,
    revisions: {},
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
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectWriteCount: state => state.writeCount,
    selectOpenFilters: (state, name) =>
      _.map(_.filter(state.openLists, {name}), 'filter'),
    /** Grows whenever one of `resourceNames` may have changed on the server. */
    selectRevision: (state, resourceNames) =>
      state.globalRevision +
      _.sumBy(resourceNames, name => state.revisions[name] ?? 0),
  },
});

export const {
  connectivityChanged,
  resourcesChanged,
  writeConfirmed,
  allResourcesChanged,
  listOpened,
  listClosed,
} = syncSlice.actions;
export const {
  selectIsOnline,
  selectWriteCount,
  selectOpenFilters,
  selectRevision,
} = syncSlice.selectors;
