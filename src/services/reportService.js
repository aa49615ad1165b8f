import {getReportFileName} from '@kaambahi/domain/reports';

export const createReportService = http => ({
  get: (reportName, range) => http.get(`/reports/${reportName}`, range),

  downloadCsv: async (reportName, range) => ({
    name: getReportFileName(reportName, range),
    type: 'text/csv',
    bytes: await http.getBytes(`/reports/${reportName}/csv`, range),
  }),
});
