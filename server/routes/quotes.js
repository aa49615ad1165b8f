import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  conversionSchema,
  issueSchema,
} from '@kaambahi/domain/schemas/documents';
import {convertQuote} from '../operations/documents/quoteConversion.js';
import {
  acceptQuote,
  declineQuote,
  sendQuote,
} from '../operations/documents/quotes.js';

export const quoteRoutes = [
  {
    method: 'post',
    path: '/quotes/:id/send',
    roles: FINANCE_ROLES,
    body: issueSchema,
    run: sendQuote,
  },
  {
    method: 'post',
    path: '/quotes/:id/accept',
    roles: FINANCE_ROLES,
    run: acceptQuote,
  },
  {
    method: 'post',
    path: '/quotes/:id/decline',
    roles: FINANCE_ROLES,
    run: declineQuote,
  },
  {
    method: 'post',
    path: '/quotes/:id/convert',
    roles: FINANCE_ROLES,
    body: conversionSchema,
    run: convertQuote,
  },
];
