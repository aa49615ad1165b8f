import {paymentReportListing} from '@kaambahi/domain/listings/paymentReports';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {sendWrite} from '../cache/requests';
import {createResource} from '../cache/resource';

export const paymentReports = createResource({
  name: 'paymentReports',
  listing: paymentReportListing,
  cacheLimit: 100,
  dependsOn: ['documents', 'payments', 'clients'],
  getWorkingSetFilters: member =>
    hasFinanceRole(member) ? [{status: 'waiting'}] : [],
});

export const paymentLinkActions = {
  getOrCreateLink: invoiceId => (dispatch, getState, services) =>
    services.paymentLinks.getOrCreate(invoiceId),

  confirmReport: (id, fields) => async dispatch => {
    const report = await dispatch(
      sendWrite(['paymentReports', 'payments'], services =>
        services.paymentReports.confirm(id, fields),
      ),
    );
    dispatch(paymentReports.actions.recordReceived(report));
  },

  dismissReport: id =>
    paymentReports.saveRecord(service => service.dismiss(id)),
};
