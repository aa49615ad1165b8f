import {
  DOCUMENT_STATUSES,
  DOCUMENT_TYPES,
} from '@kaambahi/domain/documents/status';
import {SUPPLY_TYPES} from '@kaambahi/domain/gst/supply';
import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  documentChangesSchema,
  documentSchema,
  duplicationSchema,
} from '@kaambahi/domain/schemas/documents';
import {dateField, idField} from '@kaambahi/domain/schemas/fields';
import {expectedVersionQuery} from '@kaambahi/domain/schemas/versions';
import {z} from 'zod';
import {sendFile} from '../http/responses.js';
import {
  createRequestedDraft,
  deleteDraft,
  duplicateDocument,
  updateDocument,
} from '../operations/documents/drafts.js';
import {getDocumentPdf} from '../operations/documents/pdf.js';
import {
  countDocuments,
  getDocument,
  listDocumentHistory,
  listDocuments,
  listLatestRates,
} from '../operations/documents/reading.js';
import {booleanParameter, createListQuery} from './listQuery.js';
import {historyEntryResponse} from './responses/common.js';
import {
  documentCountsResponse,
  documentResponse,
  exchangeRateResponse,
  listedDocumentResponse,
} from './responses/documents.js';
import {definePage, noContent} from './responses/values.js';

const countQuery = z.object({type: z.enum(DOCUMENT_TYPES)});

const documentQuery = createListQuery({
  type: z.enum(DOCUMENT_TYPES),
  status: z.enum(DOCUMENT_STATUSES),
  clientId: idField,
  projectId: idField,
  recurringId: idField,
  sourceQuoteId: idField,
  originalInvoiceId: idField,
  hasUnusedCredit: booleanParameter,
  creditable: booleanParameter,
  supplyType: z.enum(SUPPLY_TYPES),
  validUntil: dateField,
  unpaid: booleanParameter,
  overdue: booleanParameter,
  notSent: booleanParameter,
  from: dateField,
  to: dateField,
  dueFrom: dateField,
  dueTo: dateField,
  detailed: booleanParameter,
});

export const documentRoutes = [
  {
    method: 'get',
    path: '/documents',
    roles: FINANCE_ROLES,
    query: documentQuery,
    run: listDocuments,
    response: definePage(listedDocumentResponse),
  },
  {
    method: 'post',
    path: '/documents',
    roles: FINANCE_ROLES,
    body: documentSchema,
    run: createRequestedDraft,
    response: documentResponse,
    getCreated: getDocument,
    status: 201,
  },
  {
    method: 'get',
    path: '/documents/counts',
    roles: FINANCE_ROLES,
    query: countQuery,
    run: countDocuments,
    response: documentCountsResponse,
  },
  {
    method: 'get',
    path: '/documents/:id',
    roles: FINANCE_ROLES,
    run: getDocument,
    response: documentResponse,
  },
  {
    method: 'patch',
    path: '/documents/:id',
    roles: FINANCE_ROLES,
    body: documentChangesSchema,
    run: updateDocument,
    response: documentResponse,
    getCurrent: getDocument,
  },
  {
    method: 'delete',
    path: '/documents/:id',
    roles: FINANCE_ROLES,
    query: expectedVersionQuery,
    run: deleteDraft,
    response: noContent,
    getCurrent: getDocument,
  },
  {
    method: 'post',
    path: '/documents/:id/duplicate',
    pathIdName: 'originalId',
    roles: FINANCE_ROLES,
    body: duplicationSchema,
    run: duplicateDocument,
    response: documentResponse,
    getCreated: getDocument,
    status: 201,
  },
  {
    method: 'get',
    path: '/documents/:id/history',
    roles: FINANCE_ROLES,
    run: listDocumentHistory,
    response: definePage(historyEntryResponse),
  },
  {
    method: 'get',
    path: '/documents/:id/pdf',
    roles: FINANCE_ROLES,
    query: z.object({proforma: booleanParameter.optional()}),
    run: getDocumentPdf,
    send: sendFile,
    contentTypes: ['application/pdf'],
  },
  {
    method: 'get',
    path: '/exchange-rates',
    roles: FINANCE_ROLES,
    run: listLatestRates,
    response: definePage(exchangeRateResponse),
  },
];
