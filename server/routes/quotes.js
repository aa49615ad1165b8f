import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  conversionSchema,
  issueSchema,
} from '@kaambahi/domain/schemas/documents';
import {
  getContract,
  listNextStages,
} from '../operations/documents/contracts.js';
import {
  convertQuote,
  getConvertedRecord,
} from '../operations/documents/quoteConversion.js';
import {getOrCreateQuoteLink} from '../operations/documents/quoteLinks.js';
import {
  acceptQuote,
  declineQuote,
  sendQuote,
} from '../operations/documents/quotes.js';
import {getDocument} from '../operations/documents/reading.js';
import {proposalPageRoutes} from './proposalPage.js';
import {contractResponse, unbilledStageResponse} from './responses/billing.js';
import {linkResponse} from './responses/common.js';
import {conversionResponse, documentResponse} from './responses/documents.js';
import {definePage} from './responses/values.js';

export const quoteRoutes = [
  {
    method: 'post',
    path: '/quotes/:id/send',
    roles: FINANCE_ROLES,
    body: issueSchema,
    run: sendQuote,
    response: documentResponse,
    getCurrent: getDocument,
  },
  {
    method: 'post',
    path: '/quotes/:id/accept',
    roles: FINANCE_ROLES,
    run: acceptQuote,
    response: documentResponse,
  },
  {
    method: 'post',
    path: '/quotes/:id/decline',
    roles: FINANCE_ROLES,
    run: declineQuote,
    response: documentResponse,
  },
  {
    method: 'post',
    path: '/quotes/:id/convert',
    pathIdName: 'quoteId',
    roles: FINANCE_ROLES,
    body: conversionSchema,
    run: convertQuote,
    response: conversionResponse,
    getCreated: getConvertedRecord,
  },
  {
    method: 'get',
    path: '/quotes/:id/contract',
    roles: FINANCE_ROLES,
    run: getContract,
    response: contractResponse,
  },
  {
    method: 'get',
    path: '/unbilled-stages',
    roles: FINANCE_ROLES,
    run: listNextStages,
    response: definePage(unbilledStageResponse),
  },
  {
    method: 'post',
    path: '/quotes/:id/link',
    roles: FINANCE_ROLES,
    run: getOrCreateQuoteLink,
    response: linkResponse,
  },
  ...proposalPageRoutes,
];
