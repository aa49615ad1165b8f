import {buildLine, createDraft, createInvoice} from '../../support/billing.js';
import {creditRemainder} from '../../support/creditNotes.js';
import {
  createAcceptedQuote,
  createQuoteDraft,
  createSentQuote,
} from '../../support/quotes.js';
import {createRule} from '../../support/recurring.js';
import {TODAY} from '../../support/server.js';
import {FINANCE, FINANCE_RECORD} from './outcomes.js';
import {
  REASON,
  withNewRecord,
  withNoInput,
  withQuery,
  withRecord,
} from './samples.js';

const LINES = [buildLine({qty: 1})];

const createCreditNote = async admin =>
  creditRemainder(admin, await createInvoice(admin));

const createDraftSample = ({client}) => ({
  body: {type: 'invoice', clientId: client.id, date: TODAY, lines: LINES},
});

const createRuleSample = async ({admin}) => ({
  body: {
    templateDocId: (await createDraft(admin)).id,
    frequency: 'monthly',
    startDate: '2027-01-31',
  },
});

export const DOCUMENT_POLICY = {
  'GET /documents': [FINANCE, withQuery({detailed: true})],
  'GET /documents/counts': [FINANCE, withQuery({type: 'invoice'})],
  'POST /documents': [{...FINANCE, foreignAdmin: 422}, createDraftSample],
  'GET /documents/:id': [FINANCE_RECORD, withRecord('invoice')],
  'GET /documents/:id/history': [FINANCE_RECORD, withRecord('invoice')],
  'GET /documents/:id/pdf': [FINANCE_RECORD, withRecord('invoice')],
  'GET /documents/:id/timesheet': [FINANCE_RECORD, withRecord('invoice')],
  'POST /documents/:id/duplicate': [FINANCE_RECORD, withRecord('invoice')],
  'PATCH /documents/:id': [
    FINANCE_RECORD,
    withNewRecord(createDraft, {lines: LINES}),
  ],
  'DELETE /documents/:id': [FINANCE_RECORD, withNewRecord(createDraft)],

  'POST /invoices/:id/issue': [FINANCE_RECORD, withNewRecord(createDraft)],
  'POST /invoices/:id/cancel': [FINANCE_RECORD, withNewRecord(createInvoice)],
  'POST /invoices/:id/send-status': [
    FINANCE_RECORD,
    withNewRecord(createInvoice, {sendStatus: 'marked'}),
  ],
  'POST /invoices/:id/revise': [FINANCE_RECORD, withNewRecord(createInvoice)],
  'POST /invoices/:id/credit-notes': [
    FINANCE_RECORD,
    withNewRecord(createInvoice, {...REASON, date: TODAY, lines: LINES}),
  ],
  'POST /credit-notes/:id/cancel': [
    FINANCE_RECORD,
    withNewRecord(createCreditNote),
  ],

  'POST /quotes/:id/send': [FINANCE_RECORD, withNewRecord(createQuoteDraft)],
  'POST /quotes/:id/accept': [FINANCE_RECORD, withNewRecord(createSentQuote)],
  'POST /quotes/:id/decline': [FINANCE_RECORD, withNewRecord(createSentQuote)],
  'POST /quotes/:id/convert': [
    FINANCE_RECORD,
    withNewRecord(createAcceptedQuote, {to: 'project'}),
  ],
  'GET /quotes/:id/contract': [
    FINANCE_RECORD,
    withNewRecord(createAcceptedQuote),
  ],
  'GET /unbilled-stages': [FINANCE, withNoInput],

  'GET /recurring-rules': [FINANCE, withNoInput],
  'GET /recurring-rules/counts': [FINANCE, withNoInput],
  'POST /recurring-rules': [{...FINANCE, foreignAdmin: 422}, createRuleSample],
  'GET /recurring-rules/:id': [FINANCE_RECORD, withNewRecord(createRule)],
  'PATCH /recurring-rules/:id': [
    FINANCE_RECORD,
    withNewRecord(createRule, {template: {lines: LINES}}),
  ],
  'POST /recurring-rules/:id/end': [FINANCE_RECORD, withNewRecord(createRule)],
};
