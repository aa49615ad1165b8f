import {getMonthRange} from '@kaambahi/domain/calendar';
import {matchesRange} from '@kaambahi/domain/listings/listing';
import {subtractMoney, sumMoneyBy} from '@kaambahi/domain/money';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {getFirstBillableDate} from '@kaambahi/domain/timeBilling/readyToBill';
import _ from 'lodash';
import {createBilledTimeMethods} from './billedTime.js';
import {listUnbilledExpenses} from './expenses.js';

const WORK_FIELDS = [
  'memberId',
  'memberName',
  'billingRate',
  'taskId',
  'taskTitle',
  'approved',
];

const sumByFields = (entries, fields) =>
  _.map(
    _.groupBy(entries, entry => _.at(entry, fields)),
    group => ({..._.pick(group[0], fields), minutes: sumMinutes(group)}),
  );

const isBillable = ({clientId, status}) => clientId && status !== 'archived';

const findLatest = (documents, predicate) =>
  _.findLast(_.sortBy(documents, ['date', 'id']), predicate) ?? null;

export function createTimeBillingStores(getTable) {
  const documents = getTable('documents');
  const findById = (tableName, id) => getTable(tableName).find({id});

  const listUnbilledEntries = (orgId, {projectId, from, to}) =>
    getTable('timeEntries')
      .list({orgId, projectId, billable: true, billed: false})
      .filter(({date}) => matchesRange(date, from, to))
      .filter(entry => entry.minutes !== null)
      .map(entry => ({
        ..._.pick(entry, ['memberId', 'taskId', 'date', 'minutes']),
        entryId: entry.id,
        memberName: findById('members', entry.memberId).name,
        billingRate: findById('members', entry.memberId).billingRate,
        taskTitle: findById('tasks', entry.taskId)?.title ?? null,
        approved:
          findById('timesheetWeeks', entry.weekId).status === 'approved',
      }));
  const listApprovedEntries = (orgId, filter) =>
    _.filter(listUnbilledEntries(orgId, filter), 'approved');

  function sumMonth(entries, monthStart) {
    const billedEntries = _.filter(entries, 'billed');
    const unbilledMinutes = sumMinutes(_.filter(entries, {approved: true}));
    return {
      monthStart,
      minutes: sumMinutes(billedEntries) + unbilledMinutes,
      unbilledMinutes,
      billedMinutes: sumMinutes(
        billedEntries.map(({id}) =>
          getTable('billedTime').find({entryId: id, released: false}),
        ),
      ),
      pendingMinutes: sumMinutes(_.filter(entries, {approved: false})),
    };
  }

  function sumMonths(orgId, filter) {
    const billedEntries = getTable('timeEntries')
      .list({orgId, projectId: filter.projectId, billed: true})
      .filter(({date}) => matchesRange(date, filter.from));
    const entries = _.sortBy(
      [...billedEntries, ...listUnbilledEntries(orgId, filter)],
      'date',
    );
    return _.map(
      _.groupBy(entries, ({date}) => getMonthRange(date).from),
      sumMonth,
    );
  }

  function addUnbilledRecords(project, {from, to}) {
    const {orgId, id: projectId} = project;
    const timeFilter = {
      projectId,
      from: getFirstBillableDate(project, from),
      to,
    };
    return {
      ...project,
      clientName: findById('clients', project.clientId).name,
      currency: findById('clients', project.clientId).currency,
      work: sumByFields(listApprovedEntries(orgId, timeFilter), WORK_FIELDS),
      months: sumMonths(orgId, timeFilter),
      expenses: listUnbilledExpenses(getTable, orgId, {projectId, from, to}),
    };
  }

  const holdsTime = ({id}) =>
    getTable('billedTime').find({documentId: id, released: false});

  return {
    timeBilling: {
      ...createBilledTimeMethods(getTable),
      lockApprovedEntries: listApprovedEntries,
      sumUnbilled: (orgId, filter) =>
        sumByFields(listUnbilledEntries(orgId, filter), WORK_FIELDS),
      sumMonths,
      listUnbilledProjects: (orgId, period) =>
        getTable('projects')
          .list({orgId})
          .filter(isBillable)
          .map(project => addUnbilledRecords(project, period)),
      findLatestInvoice: (orgId, projectId) =>
        findLatest(documents.list({orgId, projectId}), holdsTime),
      findLatestInvoiceOfAnyProject: orgId =>
        findLatest(documents.list({orgId}), holdsTime),
      findLatestSale: (orgId, projectId) =>
        findLatest(
          documents.list({orgId, projectId}),
          ({reportSign, status}) => reportSign === 1 || status === 'accepted',
        ),
      findAcceptedQuote: (orgId, projectId) =>
        findLatest(documents.list({orgId, projectId}), {
          type: 'quote',
          status: 'accepted',
        }),
      listDrafts: (orgId, projectId) =>
        documents.list({orgId, projectId, status: 'draft'}),
      sumRevenue(orgId, projectId) {
        const sumSubtotals = reportSign =>
          sumMoneyBy(
            documents.list({orgId, projectId, reportSign}),
            'subtotalInr',
          );
        return {revenue: subtractMoney(sumSubtotals(1), sumSubtotals(-1))};
      },
    },
  };
}
