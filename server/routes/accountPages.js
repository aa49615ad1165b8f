import {z} from 'zod';
import {
  getAccountDocumentPdf,
  getAccountLogo,
} from '../operations/clientAccounts/reading.js';
import {
  downloadStatement,
  showInvoice,
  showOverview,
  showSettledInvoices,
  showStatement,
  showTransferPage,
  submitQuestion,
  submitTransfer,
} from '../pages/account/handlers.js';
import {
  createFormRoute,
  createImageRoute,
  createPageRoute,
  createPdfRoute,
  optionalText,
  tickedValues,
  typedReport,
  typedText,
} from './pageRoute.js';

const ROOT = '/pay/account/:token';

const cursorQuery = z.object({after: optionalText});
const periodQuery = z.object({from: optionalText, to: optionalText});
const typedTransfer = typedReport.extend({invoiceIds: tickedValues});
const typedQuestion = z.object({
  name: typedText,
  email: typedText,
  body: typedText,
});

export const accountPageRoutes = [
  createPageRoute(ROOT, showOverview),
  createPageRoute(`${ROOT}/paid`, showSettledInvoices, cursorQuery),
  createPageRoute(`${ROOT}/invoices/:invoiceId`, showInvoice),
  createFormRoute(`${ROOT}/invoices/:invoiceId`, submitQuestion, typedQuestion),
  createPdfRoute(`${ROOT}/documents/:documentId/pdf`, getAccountDocumentPdf),
  createPageRoute(`${ROOT}/transfer`, showTransferPage),
  createFormRoute(`${ROOT}/transfer`, submitTransfer, typedTransfer),
  createPageRoute(`${ROOT}/statement`, showStatement, periodQuery),
  createPdfRoute(`${ROOT}/statement/pdf`, downloadStatement, periodQuery),
  createImageRoute(`${ROOT}/logo`, getAccountLogo),
];
