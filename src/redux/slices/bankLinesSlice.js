import {bankLineListing} from '@kaambahi/domain/listings/bankLines';
import {createQuery} from '../cache/queries';
import {sendWrite} from '../cache/requests';
import {createResource} from '../cache/resource';
import {resourcesChanged} from './syncSlice';

// No working set, because listing open lines makes the server match them after every payment.
export const bankLines = createResource({
  name: 'bankLines',
  listing: bankLineListing,
  dependsOn: ['documents', 'payments', 'paymentReports', 'clients'],
});

export const bankLineCounts = createQuery({
  name: 'bankLineCounts',
  dependsOn: ['bankLines', 'payments'],
  request: services => services.bankLines.getCounts(),
});

export const bankLineActions = {
  confirmLine: (id, confirmation) => async dispatch => {
    try {
      const line = await dispatch(
        sendWrite(['bankLines', 'payments', 'paymentReports'], services =>
          services.bankLines.confirm(id, confirmation),
        ),
      );
      dispatch(bankLines.actions.recordReceived(line));
    } catch (error) {
      // A conflict means that the suggestions on screen are out of date.
      if (error.status === 409) {
        dispatch(resourcesChanged(['bankLines']));
      }
      throw error;
    }
  },

  ignoreLine: id => bankLines.saveRecord(service => service.ignore(id)),

  restoreLine: id => bankLines.saveRecord(service => service.restore(id)),

  sendStatement: upload => (dispatch, getState, services) => {
    const sendFile = () => services.bankLines.sendStatement(upload);
    return upload.options.dryRun
      ? sendFile()
      : dispatch(sendWrite(['bankLines'], sendFile));
  },
};
