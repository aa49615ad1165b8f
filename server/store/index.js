import _ from 'lodash';
import {createAccountingStore} from './accounting.js';
import {createAccountLinkStore} from './accountLinks.js';
import {createAllocationStore} from './allocations.js';
import {createBankLineStore} from './bankLines.js';
import {createChecklistItemStore} from './checklistItems.js';
import {createClientDuplicateStore} from './clientDuplicates.js';
import {createClientStore} from './clients.js';
import {createCommentStore} from './comments.js';
import {createContractStore} from './contracts.js';
import {createCostStore} from './costs.js';
import {createCounterStore} from './counters.js';
import {createDatabase} from './database.js';
import {createDataExportStore} from './dataExport.js';
import {createDeletionRequestStore} from './deletionRequests.js';
import {createDocumentStore} from './documents.js';
import {createEInvoiceStore} from './eInvoices.js';
import {createExpenseStore} from './expenses.js';
import {createGstReturnStore} from './gstReturns.js';
import {createHistoryStore} from './history.js';
import {createIdempotencyKeyStore} from './idempotencyKeys.js';
import {createImportedFileStore} from './importedFiles.js';
import {createImportedNumberStore} from './importedNumbers.js';
import {createImportedRecordStore} from './importedRecords.js';
import {createImportStore} from './imports.js';
import {createItemStore} from './items.js';
import {createKnownDeviceStore} from './knownDevices.js';
import {createLedgerStore} from './ledger.js';
import {createMailStore} from './mails.js';
import {createMediaStore} from './media.js';
import {createMemberStore} from './members.js';
import {createNotificationStore} from './notifications.js';
import {createNotificationSettingsStore} from './notificationSettings.js';
import {createOrganisationStore} from './organisations.js';
import {createPackLinkStore} from './packLinks.js';
import {createPaymentLinkStore} from './paymentLinks.js';
import {createPaymentReportStore} from './paymentReports.js';
import {createProjectStore} from './projects.js';
import {createQuestionStore} from './questions.js';
import {createQuoteLinkStore} from './quoteLinks.js';
import {createReceiptStore} from './receipts.js';
import {createReceivableStore} from './receivables.js';
import {createRecurringRuleStore} from './recurringRules.js';
import {createReminderStore} from './reminders.js';
import {createReportStore} from './reports.js';
import {createSessionStore} from './sessions.js';
import {createSignInCodeStore} from './signInCodes.js';
import {createSsoStore} from './sso.js';
import {createTaskStore} from './tasks.js';
import {createTimeBillingStore} from './timeBilling.js';
import {createTimeEntryStore} from './timeEntries.js';
import {createTimesheetWeekStore} from './timesheetWeeks.js';
import {createTransactionRunner} from './transaction.js';
import {createUserStore} from './users.js';

const STORE_FACTORIES = {
  accounting: createAccountingStore,
  accountLinks: createAccountLinkStore,
  allocations: createAllocationStore,
  bankLines: createBankLineStore,
  checklistItems: createChecklistItemStore,
  clientDuplicates: createClientDuplicateStore,
  clients: createClientStore,
  comments: createCommentStore,
  contracts: createContractStore,
  costs: createCostStore,
  counters: createCounterStore,
  dataExport: createDataExportStore,
  deletionRequests: createDeletionRequestStore,
  documents: createDocumentStore,
  eInvoices: createEInvoiceStore,
  expenses: createExpenseStore,
  gstReturns: createGstReturnStore,
  history: createHistoryStore,
  idempotencyKeys: createIdempotencyKeyStore,
  importedFiles: createImportedFileStore,
  importedNumbers: createImportedNumberStore,
  importedRecords: createImportedRecordStore,
  imports: createImportStore,
  items: createItemStore,
  knownDevices: createKnownDeviceStore,
  ledger: createLedgerStore,
  mails: createMailStore,
  media: createMediaStore,
  members: createMemberStore,
  notifications: createNotificationStore,
  notificationSettings: createNotificationSettingsStore,
  organisations: createOrganisationStore,
  packLinks: createPackLinkStore,
  paymentLinks: createPaymentLinkStore,
  paymentReports: createPaymentReportStore,
  projects: createProjectStore,
  questions: createQuestionStore,
  quoteLinks: createQuoteLinkStore,
  receipts: createReceiptStore,
  receivables: createReceivableStore,
  recurringRules: createRecurringRuleStore,
  reminders: createReminderStore,
  reports: createReportStore,
  sessions: createSessionStore,
  signInCodes: createSignInCodeStore,
  sso: createSsoStore,
  tasks: createTaskStore,
  timeBilling: createTimeBillingStore,
  timeEntries: createTimeEntryStore,
  timesheetWeeks: createTimesheetWeekStore,
  users: createUserStore,
};

/**
 * Creates each subject's store on first use, because a transaction needs few of them.
 * `connection` lets the job queue insert within the transaction.
 */
const createTransactionStore = db =>
  new Proxy(
    {connection: db.connection},
    {get: (stores, name) => (stores[name] ??= STORE_FACTORIES[name]?.(db))},
  );

export function createPostgresStore(pool) {
  const db = createDatabase(pool);
  const runTransaction = createTransactionRunner(pool);
  return {
    ..._.mapValues(STORE_FACTORIES, createStore => createStore(db)),
    connection: db.connection,
    checkConnection: () => db.execute('SELECT 1'),
    close: () => pool.end(),
    runTransaction: work =>
      runTransaction(transaction => work(createTransactionStore(transaction))),
  };
}
