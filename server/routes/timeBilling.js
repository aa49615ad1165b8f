import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  billingPeriodSchema,
  billTimeSchema,
} from '@kaambahi/domain/schemas/timeBilling';
import {getDocument} from '../operations/documents/reading.js';
import {billProjectTime} from '../operations/timeBilling/billing.js';
import {getProjectMargin} from '../operations/timeBilling/margin.js';
import {getDocumentTimesheet} from '../operations/timeBilling/timesheet.js';
import {
  getProjectUnbilledTime,
  getUnbilledTime,
} from '../operations/timeBilling/unbilled.js';
import {
  projectUnbilledResponse,
  timesheetRowResponse,
  unbilledTimeResponse,
} from './responses/billing.js';
import {documentResponse} from './responses/documents.js';
import {projectMarginResponse} from './responses/reports.js';
import {definePage} from './responses/values.js';

export const timeBillingRoutes = [
  {
    method: 'get',
    path: '/unbilled-time',
    roles: FINANCE_ROLES,
    query: billingPeriodSchema,
    run: getUnbilledTime,
    response: unbilledTimeResponse,
  },
  {
    method: 'get',
    path: '/projects/:id/unbilled-time',
    roles: FINANCE_ROLES,
    query: billingPeriodSchema,
    run: getProjectUnbilledTime,
    response: projectUnbilledResponse,
  },
  {
    method: 'post',
    path: '/projects/:id/invoice',
    pathIdName: 'projectId',
    roles: FINANCE_ROLES,
    body: billTimeSchema,
    run: billProjectTime,
    response: documentResponse,
    getCreated: getDocument,
    status: 201,
  },
  {
    method: 'get',
    path: '/projects/:id/margin',
    roles: ADMIN_ROLES,
    run: getProjectMargin,
    response: projectMarginResponse,
  },
  {
    method: 'get',
    path: '/documents/:id/timesheet',
    roles: FINANCE_ROLES,
    run: getDocumentTimesheet,
    response: definePage(timesheetRowResponse),
  },
];
