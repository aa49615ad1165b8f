import {FINANCE_ROLES} from '@kaambahi/domain/roles';
import {idField} from '@kaambahi/domain/schemas/fields';
import {
  linkSettlementSchema,
  PAYMENT_REPORT_STATUSES,
  reportConfirmationSchema,
} from '@kaambahi/domain/schemas/paymentLinks';
import {z} from 'zod';
import {getPayment, getReceipt} from '../operations/ledger/reading.js';
import {getOrCreatePaymentLink} from '../operations/paymentLinks/links.js';
import {
  getPaymentReport,
  listPaymentReports,
} from '../operations/paymentLinks/reports.js';
import {
  confirmPaymentReport,
  dismissPaymentReport,
  settlePaymentLink,
} from '../operations/paymentLinks/settlement.js';
import {createListQuery} from './listQuery.js';
import {paymentPageRoutes} from './paymentPage.js';
import {
  allocationResponse,
  paymentLinkResponse,
  paymentReportResponse,
} from './responses/ledger.js';
import {definePage} from './responses/values.js';

const reportQuery = createListQuery({
  status: z.enum(PAYMENT_REPORT_STATUSES),
  invoiceId: idField,
});

export const paymentLinkRoutes = [
  {
    method: 'post',
    path: '/invoices/:id/payment-link',
    roles: FINANCE_ROLES,
    run: getOrCreatePaymentLink,
    response: paymentLinkResponse,
  },
  {
    method: 'post',
    path: '/payment-links/:linkId/settle',
    roles: FINANCE_ROLES,
    body: linkSettlementSchema,
    run: settlePaymentLink,
    response: allocationResponse,
    getCreated: getPayment,
    status: 201,
  },
  {
    method: 'get',
    path: '/payment-reports',
    roles: FINANCE_ROLES,
    query: reportQuery,
    run: listPaymentReports,
    response: definePage(paymentReportResponse),
  },
  {
    method: 'get',
    path: '/payment-reports/:id',
    roles: FINANCE_ROLES,
    run: getPaymentReport,
    response: paymentReportResponse,
  },
  {
    method: 'post',
    path: '/payment-reports/:id/confirm',
    pathIdName: 'reportId',
    roles: FINANCE_ROLES,
    body: reportConfirmationSchema,
    run: confirmPaymentReport,
    response: paymentReportResponse,
    getCreated: getReceipt,
  },
  {
    method: 'post',
    path: '/payment-reports/:id/dismiss',
    roles: FINANCE_ROLES,
    run: dismissPaymentReport,
    response: paymentReportResponse,
  },
  ...paymentPageRoutes,
];
