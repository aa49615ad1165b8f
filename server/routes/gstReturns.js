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

export const gstReturnRoutes = [
  {
    method: 'get',
    path: '/gst/gstr1',
    roles: FINANCE_ROLES,
    query: periodSchema,
    run: exportUploadJson,
    send: sendFile,
  },
  {
    method: 'get',
    path: '/gst/gstr1/csv',
    roles: FINANCE_ROLES,
    query: periodSchema,
    run: exportCsvArchive,
    send: sendFile,
  },
  {
    method: 'get',
    path: '/gst/gstr1/summary',
    roles: FINANCE_ROLES,
    query: periodSchema,
    run: getGstr1Summary,
  },
  {
    method: 'post',
    path: '/gst/gstr1/codes',
    roles: FINANCE_ROLES,
    body: suppliedCodesSchema,
    run: supplyCodes,
  },
  {
    method: 'post',
    path: '/gst/gstr1/file',
    roles: FINANCE_ROLES,
    body: filingSchema,
    run: markPeriodFiled,
  },
  {
    method: 'post',
    path: '/gst/gstr1/unlock',
    roles: ADMIN_ROLES,
    body: unlockingSchema,
    run: unlockPeriod,
  },
  {
    method: 'get',
    path: '/gst/gstr3b',
    roles: FINANCE_ROLES,
    query: periodSchema,
    run: getGstr3b,
  },
  {
    method: 'get',
    path: '/gst/filed-months',
    roles: FINANCE_ROLES,
    run: listFiledMonths,
  },
];
