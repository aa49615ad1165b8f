import {paymentReportListing} from '@kaambahi/domain/listings/paymentReports';
import {selectPage} from './table.js';

export function createPaymentReportStores(getTable) {
  const reports = getTable('paymentReports');
  const listReports = match =>
    reports.list(match).map(report => {
      const invoice = getTable('documents').find({id: report.invoiceId});
      return {
        ...report,
        invoiceNumber: invoice.number,
        invoiceBalance: invoice.balance,
        clientName: getTable('clients').find({id: invoice.clientId}).name,
      };
    });

  return {
    paymentReports: {
      find: (orgId, id) => listReports({orgId, id})[0] ?? null,
      list: (orgId, filter) =>
        selectPage(paymentReportListing, listReports({orgId}), filter),
      insert: reports.insert,
      saveResolution: ({id, status, paymentId}) =>
        reports.update({id}, {status, paymentId}),
    },
  };
}
