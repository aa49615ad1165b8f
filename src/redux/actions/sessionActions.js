import _ from 'lodash';
import {cacheCleared} from '../cache/actions';
import {clearMemberQueue} from '../queue/queueActions';
import {
  selectMember,
  selectSession,
  sessionExpired,
  sessionReceived,
  signedOut,
} from '../slices/sessionSlice';

const storeSession = session => async (dispatch, getState, services) => {
  const {member} = session;
  const previous = selectMember(getState());
  // The cache and the local files hold what one member could see in one role.
  if (previous?.id !== member?.id || previous?.role !== member?.role) {
    await Promise.allSettled([services.media.clearFiles()]);
    services.sync.clearResponses();
    dispatch(cacheCleared());
  }
  dispatch(sessionReceived(session));
};

/** Enters the app as `member`, who is null before setup. */
export const enterSession = member => async (dispatch, getState, services) => {
  const organisation = member && (await services.organisation.get());
  await dispatch(storeSession({member, organisation}));
};

export const fetchSession = () => async (dispatch, getState, services) => {
  // Requested together, so that they share a batch.
  const [{member}, organisation] = await Promise.all([
    services.auth.getSession(),
    selectMember(getState()) && services.organisation.get(),
  ]);
  await dispatch(
    organisation ? storeSession({member, organisation}) : enterSession(member),
  );
};

const endSession = endAction => async (dispatch, getState, services) => {
  const cleanups = [services.auth.clearTokens(), services.media.clearFiles()];
  services.sync.clearResponses();
  dispatch(endAction);
  dispatch(cacheCleared());
  await Promise.allSettled([...cleanups, services.persistence.flush()]);
};

/** The member's queue stays, and is sent after their next sign-in. */
export const expireSession = () => endSession(sessionExpired());

/** Runs once at start, after the stored state has loaded. */
export const restoreSession = () => async (dispatch, getState, services) => {
  // iOS keeps the keychain after an uninstall, so tokens alone are not a session.
  if (!selectSession(getState()).isSignedIn) {
    dispatch(cacheCleared());
    return;
  }
  const hasTokens = await services.auth.restoreTokens();
  if (!hasTokens) {
    await dispatch(expireSession());
  }
};

export const sessionActions = {
  requestCode: email => (dispatch, getState, services) =>
    services.auth.requestCode(email),

  signIn: fields => async (dispatch, getState, services) =>
    dispatch(enterSession(await services.auth.signIn(fields))),

  setPassword: fields => async (dispatch, getState, services) =>
    dispatch(enterSession(await services.auth.setPassword(fields))),

  /** The queue is kept unless the member has agreed to `discardsQueue`. */
  signOut:
    ({discardsQueue = false} = {}) =>
    async (dispatch, getState, services) => {
      const memberId = selectMember(getState())?.id;
      // Signing out must work offline; the server's session then expires unused.
      await services.auth.signOut().catch(_.noop);
      if (discardsQueue) {
        await dispatch(clearMemberQueue(memberId));
      }
      await services.persistence.queueStorage.clearDamagedRows().catch(_.noop);
      await dispatch(endSession(signedOut()));
    },
};
