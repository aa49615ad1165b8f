import {sendWrite} from '../cache/requests';
import {documents} from '../slices/documentsSlice';

export const timeBillingActions = {
  billTime: (projectId, options) => async dispatch => {
    const draft = await dispatch(
      sendWrite(['documents', 'timeEntries', 'expenses'], services =>
        services.timeBilling.createDraft(projectId, options),
      ),
    );
    dispatch(documents.actions.recordReceived(draft));
    return draft;
  },
};
