import {getReportFileName} from '@kaambahi/domain/reports';
import {buildCsvFile} from '../csv.js';
import {exportsReport} from './exports.js';
import {marginReport} from './margin.js';
import {hoursReport, tasksReport} from './performance.js';
import {clientsReport, revenueReport} from './revenue.js';
import {taxReport} from './tax.js';
import {tdsReport} from './tds.js';

// Keyed as REPORT_ROLES is. Each is `{getFigures, listCsvRows, csvColumns}`.
const REPORTS = {
  revenue: revenueReport,
  clients: clientsReport,
  margin: marginReport,
  tax: taxReport,
  tds: tdsReport,
  exports: exportsReport,
  hours: hoursReport,
  tasks: tasksReport,
};

export const getReport = async (context, reportName, range) => ({
  ...range,
  ...(await REPORTS[reportName].getFigures(context, range)),
});

export async function exportReport(context, reportName, range) {
  const {getFigures, listCsvRows, csvColumns} = REPORTS[reportName];
  return buildCsvFile({
    name: getReportFileName(reportName, range),
    columns: csvColumns,
    rows: listCsvRows(await getFigures(context, range)),
  });
}
