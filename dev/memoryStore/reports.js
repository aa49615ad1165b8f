import {getIndiaDate} from '@kaambahi/domain/calendar';
import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {matchesRange} from '@kaambahi/domain/listings/listing';
import _ from 'lodash';
import {sumSigned} from './table.js';

const EXPORT_FIELDS = [
  'id',
  'number',
  'date',
  'clientId',
  'taxOption',
  'currency',
  'exchangeRate',
  'total',
  'totalInr',
  'amountAdjusted',
  'balance',
  'balanceInr',
];
const EXPORT_ALLOCATION_FIELDS = [
  'id',
  'invoiceId',
  'receiptId',
  'date',
  'reference',
  'amount',
  'amountInr',
  'exchangeGainInr',
];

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
  const listDocuments = (match, {from, to}) =>
    getTable('documents')
      .list(match)
      .filter(({date}) => matchesRange(date, from, to));

  const listCountedDocuments = (orgId, range) =>
    _.filter(listDocuments({orgId}, range), 'reportSign').map(document => ({
      ...document,
      sign: document.reportSign,
    }));

  const sumRevenueBy = (getKey, getFields) => (orgId, range) =>
    _(listCountedDocuments(orgId, range))
      .groupBy(getKey)
      .map(documents => ({
        ...getFields(getKey(documents[0])),
        invoiceCount: _.filter(documents, {sign: 1}).length,
        revenue: sumSigned(documents, 'subtotalInr'),
        billed: sumSigned(documents, 'totalInr'),
      }))
      .value();

  const sumRevenueByMonth = sumRevenueBy(
    ({date}) => date.slice(0, 7),
    month => ({month}),
  );

  const sumRevenueByClient = sumRevenueBy(
    ({clientId}) => clientId,
    id => ({id, name: getName('clients', id)}),
  );

  const sumRevenueByProject = sumRevenueBy(
    ({projectId}) => projectId,
    projectId => ({projectId}),
  );

  const sumTaxByRateAndOption = (orgId, range) =>
    _(listCountedDocuments(orgId, range))
      .flatMap(({taxSummaryInr, taxOption, sign}) =>
        taxSummaryInr.map(row => ({...row, taxOption, sign})),
      )
      .groupBy(row => `${row.gstRate} ${row.taxOption}`)
      .map(rows => ({
        ..._.pick(rows[0], ['gstRate', 'taxOption']),
        taxable: sumSigned(rows, 'taxable'),
        cgst: sumSigned(rows, 'cgst'),
        sgst: sumSigned(rows, 'sgst'),
        igst: sumSigned(rows, 'igst'),
      }))
      .value();

  const listExports = (orgId, range) =>
    _(listDocuments({orgId, type: 'invoice', supplyType: 'export'}, range))
      .filter(({status}) => ISSUED_STATUSES.includes(status))
      .sortBy('date', 'id')
      .map(invoice => ({
        ..._.pick(invoice, EXPORT_FIELDS),
        clientName: invoice.buyer.name,
        country: invoice.buyer.country,
      }))
      .value();

  const listCreditRefunds = invoiceId =>
    getTable('documents')
      .list({originalInvoiceId: invoiceId})
      .flatMap(({id}) =>
        getTable('allocations').list({creditNoteId: id, kind: 'refund'}),
      )
      .map(refund => ({...refund, invoiceId}));

  const listExportAllocations = (orgId, range) =>
    _(listExports(orgId, range))
      .flatMap(({id}) => [
        ...getTable('allocations').list({invoiceId: id}),
        ...listCreditRefunds(id),
      ])
      .filter({voidedAt: null})
      .sortBy('date', 'id')
      .map(allocation => ({
        ..._.pick(allocation, EXPORT_ALLOCATION_FIELDS),
        certificateNumber:
          getTable('receipts').find({id: allocation.receiptId})
            ?.certificateNumber ?? null,
      }))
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

  return {
    reports: {
      sumRevenueByMonth,
      sumRevenueByClient,
      sumRevenueByProject,
      sumTaxByRateAndOption,
      listExports,
      listExportAllocations,
      sumMinutes,
      countTasks,
    },
  };
}
