import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  conversionSchema,
  issueSchema,
} from '@kaambahi/domain/schemas/documents';
import {
  convertQuote,
  getConvertedRecord,
} from '../operations/documents/quoteConversion.js';
import {
  acceptQuote,
  declineQuote,
  sendQuote,
} from '../operations/documents/quotes.js';
import {getDocument} from '../operations/documents/reading.js';

export const quoteRoutes = [
  {
    method: 'post',
    path: '/quotes/:id/send',
    roles: FINANCE_ROLES,
    body: issueSchema,
    run: sendQuote,
    getCurrent: getDocument,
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
    pathIdName: 'quoteId',
    roles: FINANCE_ROLES,
    body: conversionSchema,
    run: convertQuote,
    getCreated: getConvertedRecord,
  },
];
