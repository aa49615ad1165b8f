import {ACCOUNTING_REFUSALS} from './accounting.js';
import {ACCOUNT_REFUSALS} from './accounts.js';
import {BANK_LINE_REFUSALS} from './bankLines.js';
import {COMMENT_REFUSALS} from './comments.js';
import {CREDIT_NOTE_REFUSALS} from './creditNotes.js';
import {CURRENCY_REFUSALS} from './currencies.js';
import {DELETION_REQUEST_REFUSALS} from './deletionRequests.js';
import {DOCUMENT_REFUSALS} from './documents.js';
import {E_INVOICE_REFUSALS} from './eInvoices.js';
import {EXPENSE_REFUSALS} from './expenses.js';
import {GENERAL_REFUSALS} from './general.js';
import {GST_RETURN_REFUSALS} from './gstReturns.js';
import {IMPORT_REFUSALS} from './imports.js';
import {ORGANISATION_REFUSALS} from './organisation.js';
import {PAYMENT_LINK_REFUSALS} from './paymentLinks.js';
import {PAYMENT_REFUSALS} from './payments.js';
import {PROJECT_REFUSALS} from './projects.js';
import {QUOTE_REFUSALS} from './quotes.js';
import {RECEIPT_REFUSALS} from './receipts.js';
import {RECURRING_RULE_REFUSALS} from './recurringRules.js';
import {REMINDER_REFUSALS} from './reminders.js';
import {SUPPLY_REFUSALS} from './supplies.js';
import {TIME_REFUSALS} from './time.js';
import {TIME_BILLING_REFUSALS} from './timeBilling.js';
import {WORKER_REFUSALS} from './workers.js';

/** Maps each stable code to its HTTP status, its message and the field at fault. */
export const REFUSALS = {
  ...ACCOUNT_REFUSALS,
  ...ACCOUNTING_REFUSALS,
  ...BANK_LINE_REFUSALS,
  ...COMMENT_REFUSALS,
  ...CREDIT_NOTE_REFUSALS,
  ...CURRENCY_REFUSALS,
  ...DELETION_REQUEST_REFUSALS,
  ...DOCUMENT_REFUSALS,
  ...E_INVOICE_REFUSALS,
  ...EXPENSE_REFUSALS,
  ...GENERAL_REFUSALS,
  ...GST_RETURN_REFUSALS,
  ...IMPORT_REFUSALS,
  ...ORGANISATION_REFUSALS,
  ...PAYMENT_LINK_REFUSALS,
  ...PAYMENT_REFUSALS,
  ...PROJECT_REFUSALS,
  ...QUOTE_REFUSALS,
  ...RECEIPT_REFUSALS,
  ...RECURRING_RULE_REFUSALS,
  ...REMINDER_REFUSALS,
  ...SUPPLY_REFUSALS,
  ...TIME_BILLING_REFUSALS,
  ...TIME_REFUSALS,
  ...WORKER_REFUSALS,
};

/** An expected rejection of a request, with a message for the user. */
export class Refusal extends Error {
  constructor(code, params = {}, {fields, cause, ...overrides} = {}) {
    const {status, message, field} = {...REFUSALS[code], ...overrides};
    const detail = message.replace(/{{(\w+)}}/g, (match, name) => params[name]);
    super(detail, {cause});
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.detail = detail;
    this.params = params;
    this.fields = field ? {[field]: detail} : fields;
  }

  /** Returns the plain object that the API sends and the app displays. */
  toProblem() {
    const {status, code, detail, params, fields} = this;
    return {status, code, detail, params, fields};
  }
}

/** A 5xx refusal is an outage, and says nothing about the request. */
export const isBusinessRefusal = error =>
  error instanceof Refusal && error.status < 500;
