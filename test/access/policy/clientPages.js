import {createClient, createInvoice} from '../../support/billing.js';
import {
  ACCEPTANCE,
  createAccountLink,
  createQuestion,
  createQuoteLink,
  getToken,
  QUESTION,
  TRANSFER,
} from '../../support/clientPages.js';
import {createSentQuote} from '../../support/quotes.js';
import {FINANCE_RECORD, PUBLIC} from './outcomes.js';
import {withLogo, withNewRecord, YEAR} from './samples.js';

const REPLY = {
  to: QUESTION.email,
  subject: 'Your question',
  message: 'The first week of December.',
};

const createNewQuestion = async admin =>
  createQuestion(admin, await createInvoice(admin));

const withAccountLink =
  (buildSample = () => ({})) =>
  async ({admin}) => {
    const {id, clientId} = await createInvoice(admin);
    const token = getToken(await createAccountLink(admin, {id: clientId}));
    const {params, ...sample} = buildSample(id);
    return {params: {token, ...params}, ...sample};
  };

const withQuoteLink =
  body =>
  async ({admin}) => {
    const link = await createQuoteLink(admin, await createSentQuote(admin));
    return {params: {token: getToken(link)}, body};
  };

// These tokens open records that hold no canary value. publicCanaries.test.js opens ones that do.
export const CLIENT_PAGE_POLICY = {
  'GET /clients/:id/account-link': [
    FINANCE_RECORD,
    withNewRecord(createClient),
  ],
  'POST /clients/:id/account-link': [
    FINANCE_RECORD,
    withNewRecord(createClient),
  ],
  'DELETE /clients/:id/account-link': [
    FINANCE_RECORD,
    withNewRecord(createClient),
  ],
  'POST /comments/:id/reply': [
    FINANCE_RECORD,
    withNewRecord(createNewQuestion, REPLY),
  ],
  'POST /comments/:id/resolve': [
    FINANCE_RECORD,
    withNewRecord(createNewQuestion),
  ],
  'POST /quotes/:id/link': [FINANCE_RECORD, withNewRecord(createSentQuote)],

  'GET /pay/account/:token': [PUBLIC, withAccountLink()],
  'GET /pay/account/:token/paid': [PUBLIC, withAccountLink()],
  'GET /pay/account/:token/invoices/:invoiceId': [
    PUBLIC,
    withAccountLink(invoiceId => ({params: {invoiceId}})),
  ],
  'POST /pay/account/:token/invoices/:invoiceId': [
    PUBLIC,
    withAccountLink(invoiceId => ({params: {invoiceId}, body: QUESTION})),
  ],
  'GET /pay/account/:token/documents/:documentId/pdf': [
    PUBLIC,
    withAccountLink(documentId => ({params: {documentId}})),
  ],
  'GET /pay/account/:token/transfer': [PUBLIC, withAccountLink()],
  'POST /pay/account/:token/transfer': [
    PUBLIC,
    withAccountLink(invoiceIds => ({
      body: {...TRANSFER, amount: '1000', invoiceIds},
    })),
  ],
  'GET /pay/account/:token/statement': [
    PUBLIC,
    withAccountLink(() => ({query: YEAR})),
  ],
  'GET /pay/account/:token/statement/pdf': [
    PUBLIC,
    withAccountLink(() => ({query: YEAR})),
  ],
  'GET /pay/account/:token/logo': [PUBLIC, withLogo(withAccountLink())],

  'GET /pay/proposal/:token': [PUBLIC, withQuoteLink()],
  'POST /pay/proposal/:token': [PUBLIC, withQuoteLink(ACCEPTANCE)],
  'GET /pay/proposal/:token/pdf': [PUBLIC, withQuoteLink()],
  'GET /pay/proposal/:token/logo': [PUBLIC, withLogo(withQuoteLink())],
};
