import {paymentReportListing} from '@kaambahi/domain/listings/paymentReports';
import _ from 'lodash';
import {selectPage} from './table.js';

export const listWaitingAllocations = (getTable, match) =>
  getTable('reportedAllocations')
    .list(match)
    .filter(({reportId}) =>
      getTable('paymentReports').find({id: reportId, status: 'waiting'}),
    );

export function createPaymentReportStores(getTable) {
  const reports = getTable('paymentReports');
  const shares = getTable('reportedAllocations');
  const findInvoice = ({invoiceId}) =>
    getTable('documents').find({id: invoiceId});

  const listAllocations = reportId =>
    _.sortBy(shares.list({reportId}), [
      share => findInvoice(share).date,
      'invoiceId',
    ]).map(share => ({
      ..._.pick(share, ['invoiceId', 'amount', 'tds']),
      invoiceNumber: findInvoice(share).number,
    }));

  const listReports = match =>
    reports.list(match).map(report => {
      const invoice = findInvoice(report);
      return {
        ...report,
        allocations: listAllocations(report.id),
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
      insert({allocations, ...report}) {
        reports.insert(report);
        for (const share of allocations) {
          shares.insert({...share, orgId: report.orgId, reportId: report.id});
        }
      },
      listWaitingByClient: (orgId, clientId) =>
        _.filter(listReports({orgId, status: 'waiting'}), {clientId}),
      saveResolution: ({id, status, receiptId, paymentId}) =>
        reports.update({id}, {status, receiptId, paymentId}),
      moveWaiting(orgId, fromInvoiceId, invoiceId) {
        const match = {orgId, invoiceId: fromInvoiceId};
        for (const share of listWaitingAllocations(getTable, match)) {
          shares.update(share, {invoiceId});
        }
        reports.update({...match, status: 'waiting'}, {invoiceId});
      },
    },
  };
}
