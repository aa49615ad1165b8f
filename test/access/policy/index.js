import {ACCOUNTING_POLICY} from './accounting.js';
import {ACCOUNT_POLICY} from './accounts.js';
import {CATALOGUE_POLICY} from './catalogues.js';
import {CLIENT_PAGE_POLICY} from './clientPages.js';
import {COLLECTION_POLICY} from './collection.js';
import {DEPENDENT_POLICY} from './dependents.js';
import {DOCUMENT_POLICY} from './documents.js';
import {E_INVOICE_POLICY} from './eInvoices.js';
import {EXPENSE_POLICY} from './expenses.js';
import {MESSAGE_POLICY} from './messages.js';
import {ORGANISATION_POLICY} from './organisation.js';
import {PAYMENT_POLICY} from './payments.js';
import {PROJECT_POLICY} from './projects.js';
import {REPORT_POLICY} from './reports.js';
import {SYNC_POLICY} from './sync.js';
import {TIME_POLICY} from './time.js';

/**
 * Maps each route to `[outcomes, createSample, options?]`. `createSample(company)`
 * returns a request that succeeds once. `options.changesCaller` marks a route
 * that a caller can use only once, and `options.createCaller(company)` makes another.
 * `options.isReadOnly` marks a POST that changes nothing.
 */
export const POLICY = {
  ...ACCOUNT_POLICY,
  ...ACCOUNTING_POLICY,
  ...CATALOGUE_POLICY,
  ...CLIENT_PAGE_POLICY,
  ...COLLECTION_POLICY,
  ...DEPENDENT_POLICY,
  ...DOCUMENT_POLICY,
  ...E_INVOICE_POLICY,
  ...EXPENSE_POLICY,
  ...MESSAGE_POLICY,
  ...ORGANISATION_POLICY,
  ...PAYMENT_POLICY,
  ...PROJECT_POLICY,
  ...REPORT_POLICY,
  ...SYNC_POLICY,
  ...TIME_POLICY,
};
