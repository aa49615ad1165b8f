import {getIndiaDate} from '@kaambahi/domain/calendar';
import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {matchesRange} from '@kaambahi/domain/listings/listing';
import _ from 'lodash';
import {sumSigned} from './table.js';

function countOutcomes(tasks) {
  const [openTasks, completedTasks] = _.partition(tasks, 'isOpen');
  const [onTimeTasks, lateTasks] = _.partition(
    _.filter(completedTasks, 'dueDate'),
    task => task.completedOn <= task.dueDate,
  );
  return {
    completedCount: completedTasks.length,
    openCount: openTasks.length,
    onTimeCount: onTimeTasks.length,
    lateCount: lateTasks.length,
  };
}

export function createReportStores(getTable) {
  // The documents that count towards revenue and tax. `sign` multiplies their amounts.
  const listCountedDocuments = (orgId, {from, to}) =>
    getTable('documents')
      .list({orgId, isImported: false})
      .filter(({status}) => ISSUED_STATUSES.includes(status))
      .filter(({date}) => matchesRange(date, from, to))
      .map(document => ({
        ...document,
        sign: document.type === 'invoice' ? 1 : -1,
      }));

  const sumRevenueByMonth = (orgId, range) =>
    _(listCountedDocuments(orgId, range))
      .groupBy(({date}) => date.slice(0, 7))
      .map((documents, month) => ({
        month,
        invoiceCount: _.filter(documents, {type: 'invoice'}).length,
        revenue: sumSigned(documents, 'subtotal'),
        billed: sumSigned(documents, 'total'),
      }))
      .value();

  const sumTaxByRate = (orgId, range) =>
    _(listCountedDocuments(orgId, range))
      .flatMap(({taxSummary, sign}) => taxSummary.map(row => ({...row, sign})))
      .groupBy('gstRate')
      .map((rows, gstRate) => ({
        gstRate,
        taxable: sumSigned(rows, 'taxable'),
        cgst: sumSigned(rows, 'cgst'),
        sgst: sumSigned(rows, 'sgst'),
        igst: sumSigned(rows, 'igst'),
      }))
      .sortBy(row => Number(row.gstRate))
      .value();

  const getName = (tableName, id) =>
    getTable(tableName).find({id})?.name ?? null;

  const aggregateByMemberAndProject = (rows, memberId, aggregateRows) =>
    _(rows)
      .filter(row => !memberId || row.memberId === memberId)
      .groupBy(row => `${row.memberId} ${row.projectId}`)
      .map(groupRows => ({
        ..._.pick(groupRows[0], ['memberId', 'projectId']),
        memberName: getName('members', groupRows[0].memberId),
        projectName: getName('projects', groupRows[0].projectId),
        ...aggregateRows(groupRows),
      }))
      .value();

  function sumMinutes(orgId, {from, to, memberId}) {
    const entries = getTable('timeEntries')
      .list({orgId})
      .filter(({date, minutes}) => minutes && matchesRange(date, from, to));
    return aggregateByMemberAndProject(entries, memberId, rows => ({
      minutes: _.sumBy(rows, 'minutes'),
      billableMinutes: _.sumBy(_.filter(rows, 'billable'), 'minutes'),
    }));
  }

  function countTasks(orgId, {from, to, memberId}, today) {
    const tasks = getTable('tasks')
      .list({orgId})
      .map(task => {
        const completedOn = task.completedAt && getIndiaDate(task.completedAt);
        const isOpen = !completedOn || completedOn > to;
        return {...task, memberId: task.assigneeId, completedOn, isOpen};
      })
      .filter(task =>
        task.isOpen ? (task.dueDate ?? today) <= to : task.completedOn >= from,
      );
    return aggregateByMemberAndProject(tasks, memberId, countOutcomes);
  }

  return {reports: {sumRevenueByMonth, sumTaxByRate, sumMinutes, countTasks}};
}
