import _ from 'lodash';
import {createQuery} from '../cache/queries';

const RESOURCES_BY_REPORT = {
  revenue: ['documents'],
  clients: ['documents', 'clients'],
  margin: ['documents', 'projects', 'members', 'timeEntries', 'expenses'],
  tax: ['documents'],
  tds: ['payments', 'clients'],
  exports: ['documents', 'payments'],
  hours: ['timeEntries', 'projects', 'members'],
  tasks: ['tasks', 'projects', 'members'],
};

export const reportQueries = _.mapValues(
  RESOURCES_BY_REPORT,
  (dependsOn, reportName) =>
    createQuery({
      name: `${reportName}Report`,
      dependsOn,
      request: (services, range) => services.reports.get(reportName, range),
    }),
);

export const downloadReportCsv =
  (reportName, range) => (dispatch, getState, services) =>
    services.reports.downloadCsv(reportName, range);
