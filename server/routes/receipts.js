import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {refundSchema} from '@kaambahi/domain/schemas/creditNotes';
import {
  dateField,
  idField,
  shortTextField,
} from '@kaambahi/domain/schemas/fields';
import {voidSchema} from '@kaambahi/domain/schemas/payments';
import {
  applicationSchema,
  certificateSchema,
  receiptSchema,
} from '@kaambahi/domain/schemas/receipts';
import {z} from 'zod';
import {sendFile} from '../http/responses.js';
import {saveCertificate} from '../operations/ledger/certificates.js';
import {
  applyAccountCredit,
  applyReceipt,
  refundReceipt,
} from '../operations/ledger/onAccount.js';
import {getReceiptPdf} from '../operations/ledger/pdf.js';
import {
  getAdjustment,
  getPayment,
  getReceipt,
  listReceiptHistory,
  listReceipts,
} from '../operations/ledger/reading.js';
import {recordReceipt} from '../operations/ledger/receipts.js';
import {getRecordedTransfer} from '../operations/ledger/references.js';
import {voidReceipt} from '../operations/ledger/voids.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {historyEntryResponse} from './responses/common.js';
import {documentResponse} from './responses/documents.js';
import {
  allocationResponse,
  receiptResponse,
  receiptSummaryResponse,
  transferResponse,
} from './responses/ledger.js';
import {definePage} from './responses/values.js';

const receiptQuery = createListQuery({
  clientId: idField,
  unapplied: booleanParameter,
  advance: booleanParameter,
  from: dateField,
  to: dateField,
});

export const receiptRoutes = [
  {
    method: 'get',
    path: '/receipts',
    roles: FINANCE_ROLES,
    query: receiptQuery,
    run: listReceipts,
    response: definePage(receiptSummaryResponse),
  },
  {
    method: 'post',
    path: '/receipts',
    roles: FINANCE_ROLES,
    body: receiptSchema,
    run: recordReceipt,
    response: receiptResponse,
    getCreated: getReceipt,
    status: 201,
  },
  {
    method: 'get',
    path: '/receipts/:id',
    roles: FINANCE_ROLES,
    run: getReceipt,
    response: receiptResponse,
  },
  {
    method: 'get',
    path: '/receipts/:id/history',
    roles: FINANCE_ROLES,
    run: listReceiptHistory,
    response: definePage(historyEntryResponse),
  },
  {
    method: 'get',
    path: '/receipts/:id/pdf',
    roles: FINANCE_ROLES,
    query: z.object({refundId: idField.optional()}),
    run: getReceiptPdf,
    send: sendFile,
    contentTypes: ['application/pdf'],
  },
  {
    method: 'post',
    path: '/receipts/:id/void',
    roles: FINANCE_ROLES,
    body: voidSchema,
    run: voidReceipt,
    response: receiptResponse,
  },
  {
    method: 'post',
    path: '/receipts/:id/certificate',
    roles: FINANCE_ROLES,
    body: certificateSchema,
    run: saveCertificate,
    response: receiptResponse,
  },
  {
    method: 'post',
    path: '/receipts/:id/apply',
    pathIdName: 'receiptId',
    roles: FINANCE_ROLES,
    body: applicationSchema,
    run: applyReceipt,
    response: allocationResponse,
    getCreated: getPayment,
    status: 201,
  },
  {
    method: 'post',
    path: '/receipts/:id/refund',
    pathIdName: 'receiptId',
    roles: FINANCE_ROLES,
    body: refundSchema,
    run: refundReceipt,
    response: allocationResponse,
    getCreated: getAdjustment,
    status: 201,
  },
  {
    method: 'post',
    path: '/invoices/:id/apply-account',
    roles: FINANCE_ROLES,
    run: applyAccountCredit,
    response: documentResponse,
  },
  {
    method: 'get',
    path: '/clients/:id/transfer',
    roles: FINANCE_ROLES,
    query: z.object({reference: shortTextField}),
    run: getRecordedTransfer,
    response: transferResponse,
  },
];
