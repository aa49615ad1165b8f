import {retryLostResponse} from '~services/http/idempotency';
import {sendWrite} from '../cache/requests';
import {clients} from '../slices/clientsSlice';
import {documentActions, documents} from '../slices/documentsSlice';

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

  /** Resolves to `{invoice, emailTo}`. `emailTo` is null for a client without an address. */
  issueAndEmail: draft => async (dispatch, getState) => {
    const {email: emailTo} =
      clients.selectEntities(getState())[draft.clientId] ??
      (await dispatch(clients.fetchRecord(draft.clientId)));
    const invoice = await retryLostResponse(() =>
      dispatch(
        documentActions.issueInvoice(draft, {emailTo, checkContract: true}),
      ),
    );
    return {invoice, emailTo};
  },
};
