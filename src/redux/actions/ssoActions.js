import {enterSession} from './sessionActions';

export const ssoActions = {
  fetchSsoConfig: () => (dispatch, getState, services) =>
    services.auth.getConfig(),

  signInWithSso: fields => async (dispatch, getState, services) =>
    dispatch(enterSession(await services.auth.signInWithSso(fields))),
};
