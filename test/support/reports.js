import Papa from 'papaparse';
import {createTask} from './work.js';

export const LAST_YEAR = {from: '2025-04-01', to: '2026-03-31'};
export const THIS_YEAR = {from: '2026-04-01', to: '2027-03-31'};

// Either side of the midnight in India that starts THIS_YEAR. Both are 31 March in UTC.
export const BEFORE_MIDNIGHT = '2026-03-31T18:29:59.000Z';
export const AT_MIDNIGHT = '2026-03-31T18:30:00.000Z';

export const getReport = (api, reportName, {from, to} = THIS_YEAR) =>
  api.get(`/reports/${reportName}?from=${from}&to=${to}`);

export async function getReportCsvRows(api, reportName, range) {
  const bytes = await getReport(api, `${reportName}/csv`, range);
  return Papa.parse(bytes.toString()).data;
}

export async function createCompletedTask(api, {completedAt, ...fields}) {
  const {id} = await createTask(api, fields);
  return api.patch(`/tasks/${id}`, {status: 'done', completedAt});
}
