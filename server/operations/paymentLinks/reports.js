import {paymentReportListing} from '@kaambahi/domain/listings/paymentReports';
import {fetchPage} from '../paging.js';
import {requireRecord} from '../records.js';

export const listPaymentReports = ({store, orgId}, query) =>
  fetchPage(paymentReportListing, query, filter =>
    store.paymentReports.list(orgId, filter),
  );

export const getPaymentReport = async ({store, orgId}, {id}) =>
  requireRecord(await store.paymentReports.find(orgId, id));

export const listWaitingReports = ({store, orgId}, invoiceId) =>
  store.paymentReports.list(orgId, {invoiceId, status: 'waiting'});
