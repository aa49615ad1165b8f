import _ from 'lodash';
import {RESOURCES} from '../resources';
import {fetchSession} from './sessionActions';
import {documents} from '../slices/documentsSlice';
import {selectWorkableProjects} from '../slices/projectsSlice';
import {selectSession} from '../slices/sessionSlice';
import {
  selectIsSynced,
  selectRevision,
  syncCompleted,
} from '../slices/syncSlice';
import {projectTimeSummary, timeEntries} from '../slices/timeEntriesSlice';

const MAX_TIME_SUMMARY_COUNT = 8;

// An issued document prints the logo and signature that it was issued with, which may be earlier ones.
const fetchPrintedImages = () => (dispatch, getState, services) => {
  const urls = _.compact([
    selectSession(getState()).organisation,
    ..._.map(documents.selectEntities(getState()), 'seller'),
  ]).flatMap(({logoUrl, signatureUrl}) => [logoUrl, signatureUrl]);
  return Promise.all(
    _.uniq(_.compact(urls)).map(url => services.media.getBytes(url)),
  );
};

/** Takes the projects with most of the cached entries first. */
const fetchTimeSummaries = () => (dispatch, getState) => {
  const entryCounts = _.countBy(
    timeEntries.selectEntities(getState()),
    'projectId',
  );
  const projects = _.sortBy(selectWorkableProjects(getState()), [
    ({id}) => -(entryCounts[id] ?? 0),
    'id',
  ]);
  return Promise.all(
    _.take(projects, MAX_TIME_SUMMARY_COUNT).map(({id}) =>
      dispatch(projectTimeSummary.fetchData(id)),
    ),
  );
};

/** Returns a thunk creator that runs `fetchData` if one of `revisionNames` has changed since it last succeeded. */
const createSync =
  ({name, revisionNames, fetchData}) =>
  () =>
  async (dispatch, getState) => {
    if (!selectIsSynced(getState(), {name, revisionNames})) {
      const revision = selectRevision(getState(), revisionNames);
      await dispatch(fetchData());
      dispatch(syncCompleted({name, revision}));
    }
  };

export const syncSession = createSync({
  name: 'session',
  revisionNames: ['members', 'organisation'],
  fetchData: fetchSession,
});

const syncLogos = createSync({
  name: 'logos',
  revisionNames: ['organisation'],
  fetchData: fetchPrintedImages,
});

const syncTimeSummaries = createSync({
  name: 'timeSummaries',
  revisionNames: projectTimeSummary.revisionNames,
  fetchData: fetchTimeSummaries,
});

/** Brings up to date whatever may have changed since it was last synced. Rejects if any of it fails. */
export const syncCache = today => async (dispatch, getState) => {
  const syncResource = resource => dispatch(resource.syncWorkingSet(today));
  const resources = RESOURCES.filter(({selectIsStale}) =>
    selectIsStale(getState()),
  );
  const [outcomes] = await Promise.all([
    Promise.allSettled(resources.map(syncResource)),
    dispatch(syncSession()),
  ]);

  // Those shared one request. Retries go one at a time, so that a slow network finishes each before its timeout.
  for (const [resource, {status}] of _.zip(resources, outcomes)) {
    if (status === 'rejected') {
      await syncResource(resource);
    }
  }
  await Promise.all([dispatch(syncLogos()), dispatch(syncTimeSummaries())]);
};
