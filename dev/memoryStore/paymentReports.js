import {paymentReportListing} from '@kaambahi/domain/listings/paymentReports';
import _ from 'lodash';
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
        clientId: invoice.clientId,
        currency: invoice.currency,
        replacementId:
          getTable('documents').find({replacesId: invoice.id})?.id ?? null,
        clientName: getTable('clients').find({id: invoice.clientId}).name,
      };
    });

  return {
    paymentReports: {
      find: (orgId, id) => listReports({orgId, id})[0] ?? null,
      list: (orgId, filter) =>
        selectPage(paymentReportListing, listReports({orgId}), filter),
      insert: reports.insert,
      listWaitingByClient: (orgId, clientId) =>
        _.filter(listReports({orgId, status: 'waiting'}), {clientId}),
      saveResolution: ({id, status, receiptId, paymentId}) =>
        reports.update({id}, {status, receiptId, paymentId}),
      moveWaiting: (orgId, fromInvoiceId, invoiceId) =>
        reports.update(
          {orgId, invoiceId: fromInvoiceId, status: 'waiting'},
          {invoiceId},
        ),
    },
  };
}
