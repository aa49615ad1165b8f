import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {sendFile} from '../http/responses.js';
import {
  countPendingDocuments,
  exportEInvoices,
  listPendingDocuments,
} from '../operations/eInvoices/pending.js';
import {
  parseResultUpload,
  recordResults,
} from '../operations/eInvoices/results.js';
import {
  eInvoiceCountsResponse,
  eInvoiceResultsResponse,
  pendingEInvoicesResponse,
} from './responses/gst.js';

export const eInvoiceRoutes = [
  {
    method: 'get',
    path: '/gst/e-invoices',
    roles: FINANCE_ROLES,
    run: exportEInvoices,
    send: sendFile,
    contentTypes: ['application/json'],
  },
  {
    method: 'get',
    path: '/gst/e-invoices/pending',
    roles: FINANCE_ROLES,
    run: listPendingDocuments,
    response: pendingEInvoicesResponse,
  },
  {
    method: 'get',
    path: '/gst/e-invoices/counts',
    roles: FINANCE_ROLES,
    run: countPendingDocuments,
    response: eInvoiceCountsResponse,
  },
  {
    method: 'post',
    path: '/gst/e-invoices/results',
    roles: FINANCE_ROLES,
    bodyFormat: 'multipart',
    prepareInput: parseResultUpload,
    run: recordResults,
    response: eInvoiceResultsResponse,
  },
];
