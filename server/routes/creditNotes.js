import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {creditNoteSchema} from '@kaambahi/domain/schemas/creditNotes';
import {cancellationSchema} from '@kaambahi/domain/schemas/documents';
import {getDocument} from '../operations/documents/reading.js';
import {
  cancelCreditNote,
  issueCreditNote,
} from '../operations/ledger/creditNotes.js';
import {documentResponse} from './responses/documents.js';

export const creditNoteRoutes = [
  {
    method: 'post',
    path: '/invoices/:id/credit-notes',
    pathIdName: 'invoiceId',
    roles: FINANCE_ROLES,
    body: creditNoteSchema,
    run: issueCreditNote,
    response: documentResponse,
    getCreated: getDocument,
    status: 201,
  },
  {
    method: 'post',
    path: '/credit-notes/:id/cancel',
    roles: FINANCE_ROLES,
    body: cancellationSchema,
    run: cancelCreditNote,
    response: documentResponse,
  },
];
