import _ from 'lodash';
import {createAccountingStores} from './accounting.js';
import {createAccountStores} from './accounts.js';
import {createAllocationStores} from './allocations.js';
import {createBankLineStores} from './bankLines.js';
import {createChecklistItemStores} from './checklistItems.js';
import {createClientDuplicateStores} from './clientDuplicates.js';
import {createClientPageStores} from './clientPages.js';
import {createClientStores} from './clients.js';
import {createCommentStores} from './comments.js';
import {createContractStores} from './contracts.js';
import {createCostStores} from './costs.js';
import {createDataExportStores} from './dataExport.js';
import {createDeletionRequestStores} from './deletionRequests.js';
import {createDocumentStores} from './documents.js';
import {createEInvoiceStores} from './eInvoices.js';
import {createExpenseStores} from './expenses.js';
import {createGstReturnStores} from './gstReturns.js';
import {createImportStores} from './imports.js';
import {createItemStores} from './items.js';
import {createLedgerStores} from './ledger.js';
import {createMailStores} from './mails.js';
import {createMediaStores} from './media.js';
import {createNotificationStores} from './notifications.js';
import {createNotificationSettingsStores} from './notificationSettings.js';
import {createOrganisationStores} from './organisations.js';
import {createPackLinkStores} from './packLinks.js';
import {createPaymentLinkStores} from './paymentLinks.js';
import {createPaymentReportStores} from './paymentReports.js';
import {createProjectStores} from './projects.js';
import {createReceiptStores} from './receipts.js';
import {createReceivableStores} from './receivables.js';
import {createRecurringRuleStores} from './recurringRules.js';
import {createReminderStores} from './reminders.js';
import {createReportStores} from './reports.js';
import {createSsoStores} from './sso.js';
import {createTable} from './table.js';
import {createTaskStores} from './tasks.js';
import {createTimeBillingStores} from './timeBilling.js';
import {createTimeEntryStores} from './timeEntries.js';
import {createTimesheetWeekStores} from './timesheetWeeks.js';

const STORE_FACTORIES = [
  createAccountingStores,
  createAccountStores,
  createAllocationStores,
  createBankLineStores,
  createChecklistItemStores,
  createClientDuplicateStores,
  createClientPageStores,
  createClientStores,
  createCommentStores,
  createContractStores,
  createCostStores,
  createDataExportStores,
  createDeletionRequestStores,
  createDocumentStores,
  createEInvoiceStores,
  createExpenseStores,
  createGstReturnStores,
  createImportStores,
  createItemStores,
  createLedgerStores,
  createMailStores,
  createMediaStores,
  createNotificationStores,
  createNotificationSettingsStores,
  createOrganisationStores,
  createPackLinkStores,
  createPaymentLinkStores,
  createPaymentReportStores,
  createProjectStores,
  createReceiptStores,
  createReceivableStores,
  createRecurringRuleStores,
  createReminderStores,
  createReportStores,
  createSsoStores,
  createTaskStores,
  createTimeBillingStores,
  createTimeEntryStores,
  createTimesheetWeekStores,
];

const createAllStores = getTable =>
  Object.assign(
    {},
    ...STORE_FACTORIES.map(createStores => createStores(getTable)),
  );

/** A stand-in for server/store. A transaction is a snapshot under one lock. */
export function createMemoryStore() {
  let committed = {};
  let lastTransaction = Promise.resolve();

  function runOnSnapshot(work) {
    const transaction = lastTransaction.then(async () => {
      const snapshot = {...committed};
      const result = await work(name => createTable(snapshot, name));
      committed = snapshot;
      return result;
    });
    lastTransaction = transaction.catch(_.noop);
    return transaction;
  }

  // Outside a transaction each call commits by itself, as in PostgreSQL.
  const createAutoCommitStores = createStores =>
    _.mapValues(
      createStores(name => createTable({}, name)),
      (methods, subject) =>
        _.mapValues(
          methods,
          (method, name) =>
            (...args) =>
              runOnSnapshot(getTable =>
                createStores(getTable)[subject][name](...args),
              ),
        ),
    );

  return {
    ...Object.assign({}, ...STORE_FACTORIES.map(createAutoCommitStores)),
    runTransaction: work =>
      runOnSnapshot(getTable => work(createAllStores(getTable))),
    checkConnection: _.noop,
    close: _.noop,
  };
}
