import {REPORT_ROLES} from '@kaambahi/domain/reports';
import {dateRangeSchema} from '@kaambahi/domain/schemas/dateRange';
import {sendFile} from '../http/responses.js';
import {exportReport, getReport} from '../operations/reports/index.js';
import {REPORT_RESPONSES} from './responses/reports.js';

export const reportRoutes = Object.entries(REPORT_ROLES).flatMap(
  ([reportName, roles]) => [
    {
      method: 'get',
      path: `/reports/${reportName}`,
      roles,
      query: dateRangeSchema,
      run: (context, range) => getReport(context, reportName, range),
      response: REPORT_RESPONSES[reportName],
    },
    {
      method: 'get',
      path: `/reports/${reportName}/csv`,
      roles,
      query: dateRangeSchema,
      run: (context, range) => exportReport(context, reportName, range),
      send: sendFile,
      contentTypes: ['text/csv'],
    },
  ],
);
