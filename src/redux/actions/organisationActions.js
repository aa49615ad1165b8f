import {createQuery} from '../cache/queries';
import {sendRead, sendWrite} from '../cache/requests';
import {fetchSession} from './sessionActions';
import {organisationReceived} from '../slices/sessionSlice';

const updateOrganisation = changes => async dispatch => {
  const organisation = await dispatch(
    sendWrite(['organisation'], services =>
      services.organisation.update(changes),
    ),
  );
  dispatch(organisationReceived(organisation));
  return organisation;
};

export const organisationHistory = createQuery({
  name: 'organisationHistory',
  dependsOn: ['organisation'],
  request: async services => (await services.organisation.listHistory()).items,
});

export const organisationActions = {
  createOrganisation: fields => (dispatch, getState, services) =>
    services.organisation.create(fields),

  finishSetup: fetchSession,

  updateOrganisation,

  fetchOrganisation: () => async dispatch => {
    const organisation = await dispatch(
      sendRead(services => services.organisation.get()),
    );
    dispatch(organisationReceived(organisation));
  },

  downloadExport: target => (dispatch, getState, services) =>
    services.organisation.downloadExport(target),

  downloadAttachments: target => (dispatch, getState, services) =>
    services.organisation.downloadAttachments(target),

  fetchImageBytes: url => (dispatch, getState, services) =>
    services.media.getBytes(url),

  /** `fieldName` is `logoUrl` or `signatureUrl`. The old image stays unless both requests succeed. */
  uploadImage: (fieldName, file) => async (dispatch, getState, services) => {
    const {url} = await services.media.upload(file);
    await dispatch(updateOrganisation({[fieldName]: url}));
  },
};
