import _ from 'lodash';
import {createAuthService} from './authService';
import {createClientService} from './clientService';
import {createCommentService} from './commentService';
import {createDeletionRequestService} from './deletionRequestService';
import {createDocumentService} from './documentService';
import {createEmailService} from './emailService';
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
import {createReceivableService} from './receivableService';
import {createRecurringRuleService} from './recurringRuleService';
import {createReportService} from './reportService';
import {createTaskService} from './taskService';
import {createTimeEntryService} from './timeEntryService';
import {createTimesheetWeekService} from './timesheetWeekService';

const SERVICE_FACTORIES = {
  auth: createAuthService,
  clients: createClientService,
  comments: createCommentService,
  deletionRequests: createDeletionRequestService,
  documents: createDocumentService,
  emails: createEmailService,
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
  receivables: createReceivableService,
  recurringRules: createRecurringRuleService,
  reports: createReportService,
  tasks: createTaskService,
  timeEntries: createTimeEntryService,
  timesheetWeeks: createTimesheetWeekService,
};

export function createServices({device, isOnline, onSessionExpired}) {
  const http = createHttpClient({device, isOnline, onSessionExpired});
  return _.mapValues(SERVICE_FACTORIES, createService =>
    createService(http, device),
  );
}
