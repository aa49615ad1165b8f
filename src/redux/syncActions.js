import {getIndiaDate} from '@kaambahi/domain/calendar';
import {RESOURCES} from './resources';
import {fetchSession} from './sessionActions';
import {selectSession} from './slices/sessionSlice';
import {allResourcesChanged, resourcesChanged} from './slices/syncSlice';

const SESSION_RESOURCES = ['members', 'organisation'];

/** Replaces the cache with what the member needs offline. */
export const fetchWorkingSet = () => async (dispatch, getState, services) => {
  await dispatch(fetchSession());
  const {member, organisation} = selectSession(getState());
  const today = getIndiaDate(new Date());
  await Promise.all([
    ...RESOURCES.map(resource =>
      dispatch(resource.fetchWorkingSet(member, today)),
    ),
    organisation.logoUrl && services.media.getBytes(organisation.logoUrl),
  ]);
};

/** Keeps the cache current. Returns a function that stops it. */
export const startLiveUpdates = () => (dispatch, getState, services) => {
  // A failure here needs no message: each screen reports its own request.
  const runInBackground = thunk =>
    dispatch(thunk).then(
      () => true,
      () => false,
    );
  let hasWorkingSet = runInBackground(fetchWorkingSet());

  return services.liveUpdates.connect({
    async onConnected() {
      // Changes made while disconnected were not announced.
      dispatch(allResourcesChanged());
      if (!(await hasWorkingSet)) {
        hasWorkingSet = runInBackground(fetchWorkingSet());
      }
    },
    onRejected: () => runInBackground(fetchSession()),
    onChanged(resourceNames) {
      dispatch(resourcesChanged(resourceNames));
      if (resourceNames.some(name => SESSION_RESOURCES.includes(name))) {
        runInBackground(fetchSession());
      }
    },
  });
};
