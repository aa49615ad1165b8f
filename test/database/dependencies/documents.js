import assert from 'node:assert/strict';
import {recordPayment} from '../../support/billing.js';
import {
  createUnusedCredit,
  creditAmount,
  refundCredit,
} from '../../support/creditNotes.js';
import {createApprovedExpense} from '../../support/expenses.js';
import {
  createLink,
  fetchPage,
  PAYMENT_DETAILS,
  submitReport,
} from '../../support/paymentLinks.js';
import {createRule} from '../../support/recurring.js';
import {logApprovedTime} from '../../support/timeBilling.js';
import {
  expectNamed,
  expectRefusal,
  expectUpdate,
  explainReferences,
  listAsHistory,
} from './treatments.js';

async function createTimeDraft(team) {
  await logApprovedTime(team, team.member, [{}]);
  await createApprovedExpense(team);
  return team.billTime();
}

const createTimeInvoice = async team =>
  team.admin.post(`/invoices/${(await createTimeDraft(team)).id}/issue`);

const addRule = ({admin}, {id}) => createRule(admin, {templateDocId: id});

async function addLink({admin}, invoice) {
  await admin.patch('/organisation', PAYMENT_DETAILS);
  return createLink(admin, invoice);
}

const addReport = async (team, invoice) =>
  submitReport(await addLink(team, invoice));

const INVOICE_REFERENCES = {
  'recurring_rules.template_doc_id': expectNamed('recurringRules', addRule),
  'billed_time.document_id': expectNamed('billedTime'),
  'expenses.invoice_id': expectNamed('billedExpenses'),
  'payment_reports.invoice_id': expectNamed('paymentReports', addReport),
  'reported_allocations.invoice_id': expectNamed('paymentReports', addReport),
  'allocations.invoice_id': expectRefusal(
    'invoice_has_payments',
    ({admin}, invoice) => recordPayment(admin, invoice),
  ),
  'documents.original_invoice_id': expectRefusal(
    'invoice_has_credit_notes',
    ({admin}, invoice) => creditAmount(admin, invoice, 100),
  ),
  'payment_links.invoice_id': expectUpdate(addLink, async (team, dependent) =>
    assert.match((await fetchPage(dependent.url)).html, /cancelled/i),
  ),
  ...explainReferences('A waiting mail checks its documents when it is sent.', [
    'mails.document_ids',
    'reminders.invoice_ids',
  ]),
  ...explainReferences('It refers to another type of document.', [
    'allocations.credit_note_id',
    'documents.source_quote_id',
    'quote_links.quote_id',
  ]),
  ...explainReferences(
    'It can still be answered, and moves to a replacement at Issue.',
    ['questions.invoice_id'],
  ),
  ...listAsHistory(
    'document_taxes.document_id',
    'documents.replaces_id',
    'return_codes.document_id',
  ),
};

const OTHER_DOCUMENTS_REFERENCES = explainReferences(
  'It records the past, or needs a document of another type or status.',
  Object.keys(INVOICE_REFERENCES),
);

export const DOCUMENT_ACTIONS = {
  'POST /invoices/:id/cancel': {
    table: 'documents',
    name: 'cancelInvoice',
    createRecord: createTimeInvoice,
    references: INVOICE_REFERENCES,
  },
  'POST /invoices/:id/revise': {
    table: 'documents',
    name: 'reviseInvoice',
    createRecord: createTimeInvoice,
    references: INVOICE_REFERENCES,
  },
  'DELETE /documents/:id': {
    table: 'documents',
    name: 'deleteDraft',
    createRecord: createTimeDraft,
    references: {
      ...OTHER_DOCUMENTS_REFERENCES,
      'recurring_rules.template_doc_id': expectNamed('recurringRules', addRule),
      'billed_time.document_id': expectNamed('billedTime'),
      'expenses.invoice_id': expectNamed('billedExpenses'),
    },
  },
  'POST /credit-notes/:id/cancel': {
    table: 'documents',
    createRecord: ({admin}) => createUnusedCredit(admin),
    references: {
      ...OTHER_DOCUMENTS_REFERENCES,
      'allocations.credit_note_id': expectRefusal(
        'credit_note_in_use',
        ({admin}, note) => refundCredit(admin, note, 100),
      ),
    },
  },
  'POST /quotes/:id/decline': {
    table: 'documents',
    references: OTHER_DOCUMENTS_REFERENCES,
  },
  'PATCH /recurring-rules/:id': {
    table: 'recurring_rules',
    references: listAsHistory('documents.recurring_id'),
  },
  'POST /recurring-rules/:id/end': {
    table: 'recurring_rules',
    references: listAsHistory('documents.recurring_id'),
  },
};
