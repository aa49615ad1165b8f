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

const createSubjectStores = db => ({
  // Lets the job queue insert within the caller's transaction.
  connection: db.connection,
  accounting: createAccountingStore(db),
  accountLinks: createAccountLinkStore(db),
  allocations: createAllocationStore(db),
  bankLines: createBankLineStore(db),
  checklistItems: createChecklistItemStore(db),
  clientDuplicates: createClientDuplicateStore(db),
  clients: createClientStore(db),
  comments: createCommentStore(db),
  contracts: createContractStore(db),
  costs: createCostStore(db),
  counters: createCounterStore(db),
  dataExport: createDataExportStore(db),
  deletionRequests: createDeletionRequestStore(db),
  documents: createDocumentStore(db),
  eInvoices: createEInvoiceStore(db),
  expenses: createExpenseStore(db),
  gstReturns: createGstReturnStore(db),
  history: createHistoryStore(db),
  idempotencyKeys: createIdempotencyKeyStore(db),
  importedFiles: createImportedFileStore(db),
  importedNumbers: createImportedNumberStore(db),
  importedRecords: createImportedRecordStore(db),
  imports: createImportStore(db),
  items: createItemStore(db),
  knownDevices: createKnownDeviceStore(db),
  ledger: createLedgerStore(db),
  mails: createMailStore(db),
  media: createMediaStore(db),
  members: createMemberStore(db),
  notifications: createNotificationStore(db),
  notificationSettings: createNotificationSettingsStore(db),
  organisations: createOrganisationStore(db),
  packLinks: createPackLinkStore(db),
  paymentLinks: createPaymentLinkStore(db),
  paymentReports: createPaymentReportStore(db),
  projects: createProjectStore(db),
  questions: createQuestionStore(db),
  quoteLinks: createQuoteLinkStore(db),
  receipts: createReceiptStore(db),
  receivables: createReceivableStore(db),
  recurringRules: createRecurringRuleStore(db),
  reminders: createReminderStore(db),
  reports: createReportStore(db),
  sessions: createSessionStore(db),
  signInCodes: createSignInCodeStore(db),
  sso: createSsoStore(db),
  tasks: createTaskStore(db),
  timeBilling: createTimeBillingStore(db),
  timeEntries: createTimeEntryStore(db),
  timesheetWeeks: createTimesheetWeekStore(db),
  users: createUserStore(db),
});

export function createPostgresStore(pool) {
  const db = createDatabase(pool);
  const runTransaction = createTransactionRunner(pool);
  return {
    ...createSubjectStores(db),
    checkConnection: () => db.execute('SELECT 1'),
    close: () => pool.end(),
    runTransaction: work =>
      runTransaction(transaction => work(createSubjectStores(transaction))),
  };
}
