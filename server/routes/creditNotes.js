import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {creditNoteSchema} from '@kaambahi/domain/schemas/creditNotes';
import {cancellationSchema} from '@kaambahi/domain/schemas/documents';
import {
  cancelCreditNote,
  issueCreditNote,
} from '../operations/credits/creditNotes.js';

export const creditNoteRoutes = [
  {
    method: 'post',
    path: '/invoices/:id/credit-notes',
    roles: FINANCE_ROLES,
    body: creditNoteSchema,
    run: issueCreditNote,
    status: 201,
  },
  {
    method: 'post',
    path: '/credit-notes/:id/cancel',
    roles: FINANCE_ROLES,
    body: cancellationSchema,
    run: cancelCreditNote,
  },
];
