import _ from 'lodash';
import {createAccountingService} from './accountingService';
import {createAdjustmentService} from './adjustmentService';
import {createAuthService} from './authService';
import {createBankLineService} from './bankLineService';
import {createChecklistItemService} from './checklistItemService';
import {createClientPageService} from './clientPageService';
import {createClientService} from './clientService';
import {createCommentService} from './commentService';
import {createCreditNoteService} from './creditNoteService';
import {createDeletionRequestService} from './deletionRequestService';
import {createDependentService} from './dependentService';
import {createDocumentService} from './documentService';
import {createEInvoiceService} from './eInvoiceService';
import {createEmailService} from './emailService';
import {createExpenseService} from './expenseService';
import {createGstReturnService} from './gstReturnService';
import {createHttpClient} from './http';
import {createImportService} from './importService';
import {createItemService} from './itemService';
import {createLiveUpdateService} from './liveUpdateService';
import {createMediaService} from './mediaService';
import {createMemberService} from './memberService';
import {createNotificationService} from './notificationService';
import {createOrganisationService} from './organisationService';
import {createPaymentLinkService} from './paymentLinkService';
import {createPaymentReportService} from './paymentReportService';
import {createPaymentService} from './paymentService';
import {createProfileService} from './profileService';
import {createProjectService} from './projectService';
import {createReceiptService} from './receiptService';
import {createReceivableService} from './receivableService';
import {createRecurringRuleService} from './recurringRuleService';
import {createReminderService} from './reminderService';
import {createReportService} from './reportService';
import {createSearchService} from './searchService';
import {createStatementService} from './statementService';
import {createSyncService} from './syncService';
import {createTaskService} from './taskService';
import {createTimeBillingService} from './timeBillingService';
import {createTimeEntryService} from './timeEntryService';
import {createTimesheetWeekService} from './timesheetWeekService';

const SERVICE_FACTORIES = {
  accounting: createAccountingService,
  adjustments: createAdjustmentService,
  auth: createAuthService,
  bankLines: createBankLineService,
  checklistItems: createChecklistItemService,
  clientPages: createClientPageService,
  clients: createClientService,
  comments: createCommentService,
  creditNotes: createCreditNoteService,
  deletionRequests: createDeletionRequestService,
  dependents: createDependentService,
  documents: createDocumentService,
  eInvoices: createEInvoiceService,
  emails: createEmailService,
  expenses: createExpenseService,
  gstReturns: createGstReturnService,
  imports: createImportService,
  items: createItemService,
  liveUpdates: createLiveUpdateService,
  media: createMediaService,
  members: createMemberService,
  notifications: createNotificationService,
  organisation: createOrganisationService,
  paymentLinks: createPaymentLinkService,
  paymentReports: createPaymentReportService,
  payments: createPaymentService,
  profile: createProfileService,
  projects: createProjectService,
  receipts: createReceiptService,
  receivables: createReceivableService,
  recurringRules: createRecurringRuleService,
  reminders: createReminderService,
  reports: createReportService,
  search: createSearchService,
  statements: createStatementService,
  sync: createSyncService,
  tasks: createTaskService,
  timeBilling: createTimeBillingService,
  timeEntries: createTimeEntryService,
  timesheetWeeks: createTimesheetWeekService,
};

export function createServices({device, ...callbacks}) {
  const http = createHttpClient({device, ...callbacks});
  return _.mapValues(SERVICE_FACTORIES, createService =>
    createService(http, device),
  );
}
