import {ADMIN_ROLES, ALL_ROLES, FINANCE_ROLES} from './roles.js';

/** Who may read each report. The key is the report's path segment. */
export const REPORT_ROLES = {
  revenue: FINANCE_ROLES,
  clients: FINANCE_ROLES,
  margin: ADMIN_ROLES,
  tax: FINANCE_ROLES,
  tds: FINANCE_ROLES,
  exports: FINANCE_ROLES,
  hours: ALL_ROLES,
  tasks: ALL_ROLES,
};

export const listReportNames = (member, {hasExports = false} = {}) =>
  Object.keys(REPORT_ROLES).filter(
    reportName =>
      REPORT_ROLES[reportName].includes(member.role) &&
      (hasExports || reportName !== 'exports'),
  );

export const getReportFileName = (reportName, {from, to}) =>
  `${reportName}-report-${from}-to-${to}.csv`;
