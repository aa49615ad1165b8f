import {z} from 'zod';
import {
  getQuoteLinkLogo,
  getQuoteLinkPdf,
} from '../operations/documents/quoteVisitor.js';
import {showProposal, submitDecision} from '../pages/proposal/handlers.js';
import {
  createFormRoute,
  createImageRoute,
  createPageRoute,
  createPdfRoute,
  optionalText,
  typedText,
} from './pageRoute.js';

const ROOT = '/pay/proposal/:token';

const typedDecision = z.object({
  decision: typedText,
  name: typedText,
  poNumber: typedText,
  reason: optionalText,
});

export const proposalPageRoutes = [
  createPageRoute(ROOT, showProposal),
  createFormRoute(ROOT, submitDecision, typedDecision),
  createPdfRoute(`${ROOT}/pdf`, getQuoteLinkPdf),
  createImageRoute(`${ROOT}/logo`, getQuoteLinkLogo),
];
