import {getIndiaDate} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {RESOURCES} from '../resources';
import {fetchSession} from './sessionActions';
import {documents} from '../slices/documentsSlice';
import {members} from '../slices/membersSlice';
import {selectWorkableProjects} from '../slices/projectsSlice';
import {selectSession} from '../slices/sessionSlice';
import {allResourcesChanged, resourcesChanged} from '../slices/syncSlice';
import {projectTimeSummary, timeEntries} from '../slices/timeEntriesSlice';

const SESSION_RESOURCES = ['members', 'organisation'];
const MAX_TIME_SUMMARY_COUNT = 8;

const fetchResourceSets = resources => async (dispatch, getState) => {
  const {member} = selectSession(getState());
  const today = getIndiaDate(new Date());
  await Promise.all(
    resources.map(resource =>
      dispatch(resource.fetchWorkingSet(member, today)),
    ),
  );
};

// An issued document prints the logo that it was issued with, which may be an earlier one.
const fetchLogos = () => (dispatch, getState, services) => {
  const logoUrls = [
    selectSession(getState()).organisation.logoUrl,
    ..._.map(documents.selectEntities(getState()), 'seller.logoUrl'),
  ];
  return Promise.all(
    _.uniq(_.compact(logoUrls)).map(url => services.media.getBytes(url)),
  );
};

/** Takes the projects with most of the cached entries first. */
const fetchTimeSummaries = () => (dispatch, getState) => {
  const entryCounts = _.countBy(
    timeEntries.selectEntities(getState()),
    'projectId',
  );
  const projects = _.sortBy(
    selectWorkableProjects(getState()),
    ({id}) => -(entryCounts[id] ?? 0),
  );
  return Promise.allSettled(
    _.take(projects, MAX_TIME_SUMMARY_COUNT).map(({id}) =>
      dispatch(projectTimeSummary.fetchData(id)),
    ),
  );
};

const fetchSessionAndLogos = () => async dispatch => {
  await dispatch(fetchSession());
  await dispatch(fetchLogos());
};

/** Replaces the cache with what the member needs offline. */
export const fetchWorkingSet = () => async dispatch => {
  await dispatch(fetchSession());
  await dispatch(fetchResourceSets(RESOURCES));
  await dispatch(fetchLogos());
  await dispatch(fetchTimeSummaries());
};

/** Keeps the cache current. Returns a function that stops it. */
export const startLiveUpdates = () => (dispatch, getState, services) => {
  // A failure here needs no message: each screen reports its own request.
  const runInBackground = thunk =>
    dispatch(thunk).then(
      () => true,
      () => false,
    );
  const initialFetch = runInBackground(fetchWorkingSet());
  let connectionCount = 0;

  return services.liveUpdates.connect({
    async onConnected() {
      // Changes made while disconnected were not announced.
      dispatch(allResourcesChanged());
      connectionCount += 1;
      if (connectionCount > 1 || !(await initialFetch)) {
        runInBackground(fetchWorkingSet());
      }
    },
    onRejected: () => runInBackground(fetchSession()),
    onChanged(resourceNames) {
      dispatch(resourcesChanged(resourceNames));
      if (resourceNames.some(name => SESSION_RESOURCES.includes(name))) {
        runInBackground(fetchSessionAndLogos());
      }
      // The member has joined or left a project.
      if (resourceNames.includes('access')) {
        runInBackground(fetchWorkingSet());
      }
      // Screens read members' names from the cache, with no request of their own.
      if (resourceNames.includes('members')) {
        runInBackground(fetchResourceSets([members]));
      }
    },
  });
};
