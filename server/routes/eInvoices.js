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

export const eInvoiceRoutes = [
  {
    method: 'get',
    path: '/gst/e-invoices',
    roles: FINANCE_ROLES,
    run: exportEInvoices,
    send: sendFile,
  },
  {
    method: 'get',
    path: '/gst/e-invoices/pending',
    roles: FINANCE_ROLES,
    run: listPendingDocuments,
  },
  {
    method: 'get',
    path: '/gst/e-invoices/counts',
    roles: FINANCE_ROLES,
    run: countPendingDocuments,
  },
  {
    method: 'post',
    path: '/gst/e-invoices/results',
    roles: FINANCE_ROLES,
    bodyFormat: 'multipart',
    prepareInput: parseResultUpload,
    run: recordResults,
  },
];
