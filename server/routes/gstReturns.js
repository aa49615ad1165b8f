import {ADMIN_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {
  filingSchema,
  periodSchema,
  suppliedCodesSchema,
  unlockingSchema,
} from '@kaambahi/domain/schemas/gstReturns';
import {sendFile} from '../http/responses.js';
import {supplyCodes} from '../operations/gstReturns/codes.js';
import {
  exportCsvArchive,
  exportUploadJson,
  getGstr1Summary,
} from '../operations/gstReturns/gstr1.js';
import {getGstr3b} from '../operations/gstReturns/gstr3b.js';
import {
  listFiledMonths,
  markPeriodFiled,
  unlockPeriod,
} from '../operations/gstReturns/periods.js';
import {getReturnStatus} from '../operations/gstReturns/status.js';
import {
  filedMonthsResponse,
  filingResponse,
  gstr1SummaryResponse,
  gstr3bResponse,
  returnStatusResponse,
  suppliedCodesResponse,
} from './responses/gst.js';

export const gstReturnRoutes = [
  {
    method: 'get',
    path: '/gst/gstr1',
    roles: FINANCE_ROLES,
    query: periodSchema,
    run: exportUploadJson,
    send: sendFile,
    contentTypes: ['application/json'],
  },
  {
    method: 'get',
    path: '/gst/gstr1/csv',
    roles: FINANCE_ROLES,
    query: periodSchema,
    run: exportCsvArchive,
    send: sendFile,
    contentTypes: ['application/zip'],
  },
  {
    method: 'get',
    path: '/gst/gstr1/summary',
    roles: FINANCE_ROLES,
    query: periodSchema,
    run: getGstr1Summary,
    response: gstr1SummaryResponse,
  },
  {
    method: 'get',
    path: '/gst/gstr1/status',
    roles: FINANCE_ROLES,
    query: periodSchema,
    run: getReturnStatus,
    response: returnStatusResponse,
  },
  {
    method: 'post',
    path: '/gst/gstr1/codes',
    roles: FINANCE_ROLES,
    body: suppliedCodesSchema,
    run: supplyCodes,
    response: suppliedCodesResponse,
  },
  {
    method: 'post',
    path: '/gst/gstr1/file',
    roles: FINANCE_ROLES,
    body: filingSchema,
    run: markPeriodFiled,
    response: filingResponse,
  },
  {
    method: 'post',
    path: '/gst/gstr1/unlock',
    roles: ADMIN_ROLES,
    body: unlockingSchema,
    run: unlockPeriod,
    response: filingResponse,
  },
  {
    method: 'get',
    path: '/gst/gstr3b',
    roles: FINANCE_ROLES,
    query: periodSchema,
    run: getGstr3b,
    response: gstr3bResponse,
  },
  {
    method: 'get',
    path: '/gst/filed-months',
    roles: FINANCE_ROLES,
    run: listFiledMonths,
    response: filedMonthsResponse,
  },
];
