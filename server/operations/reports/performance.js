import {summariseHours, summariseTasks} from '@kaambahi/domain/performance';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import {MINUTES_PER_HOUR} from '@kaambahi/domain/time/durations';
import _ from 'lodash';

const restrictToCaller = (member, range) => ({
  ...range,
  memberId: hasFinanceRole(member) ? null : member.id,
});

/** Rolls up `rows`, one per member and project, in descending order of `sortField`. */
function buildBreakdown(rows, summariseRows, sortField) {
  function summariseGroups(idField, nameField) {
    const summaries = _.map(_.groupBy(rows, idField), groupRows => ({
      id: groupRows[0][idField],
      name: groupRows[0][nameField],
      ...summariseRows(groupRows),
    }));
    return _.orderBy(summaries, [sortField, 'name', 'id'], ['desc']);
  }

  return {
    totals: summariseRows(rows),
    members: summariseGroups('memberId', 'memberName'),
    projects: summariseGroups('projectId', 'projectName'),
  };
}

const listBreakdownRows = ({members, projects, totals}) => [
  ...members.map(row => ({...row, group: 'Member'})),
  ...projects.map(row => ({...row, group: 'Project'})),
  {...totals, group: 'Total', name: ''},
];

const BREAKDOWN_COLUMNS = {
  Group: row => row.group,
  Name: row => row.name ?? 'Unassigned',
};

const toHoursCell = minutes => (minutes / MINUTES_PER_HOUR).toFixed(2);

const toPercentCell = rate => (rate === null ? '' : (rate * 100).toFixed(2));

export const hoursReport = {
  async getFigures({store, orgId, member}, range) {
    const filter = restrictToCaller(member, range);
    const rows = await store.reports.sumMinutes(orgId, filter);
    return buildBreakdown(rows, summariseHours, 'minutes');
  },

  listCsvRows: listBreakdownRows,

  csvColumns: {
    ...BREAKDOWN_COLUMNS,
    Hours: row => toHoursCell(row.minutes),
    'Billable hours': row => toHoursCell(row.billableMinutes),
    'Non-billable hours': row => toHoursCell(row.nonBillableMinutes),
    'Utilisation (%)': row => toPercentCell(row.utilisation),
  },
};

export const tasksReport = {
  async getFigures({store, orgId, member, today}, range) {
    const filter = restrictToCaller(member, range);
    const rows = await store.reports.countTasks(orgId, filter, today);
    return buildBreakdown(rows, summariseTasks, 'taskCount');
  },

  listCsvRows: listBreakdownRows,

  csvColumns: {
    ...BREAKDOWN_COLUMNS,
    Completed: row => row.completedCount,
    Open: row => row.openCount,
    'Completion rate (%)': row => toPercentCell(row.completionRate),
    'On time': row => row.onTimeCount,
    Late: row => row.lateCount,
    'On-time rate (%)': row => toPercentCell(row.onTimeRate),
  },
};
