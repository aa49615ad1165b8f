import {ISSUED_STATUSES} from '@kaambahi/domain/documents/status';
import {subtractMoney, sumMoneyBy} from '@kaambahi/domain/money';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import _ from 'lodash';
import {createBilledTimeMethods} from './billedTime.js';

const WORK_FIELDS = [
  'memberId',
  'memberName',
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
      .filter(({date}) => (!from || date >= from) && (!to || date <= to))
      .filter(entry => entry.minutes !== null)
      .map(entry => ({
        ..._.pick(entry, ['memberId', 'taskId', 'date', 'minutes']),
        entryId: entry.id,
        memberName: findById('members', entry.memberId).name,
        taskTitle: findById('tasks', entry.taskId)?.title ?? null,
        approved:
          findById('timesheetWeeks', entry.weekId).status === 'approved',
      }));
  const listApprovedEntries = (orgId, filter) =>
    _.filter(listUnbilledEntries(orgId, filter), 'approved');

  const addUnbilledWork = (project, to) => ({
    ...project,
    clientName: findById('clients', project.clientId).name,
    work: sumByFields(
      listApprovedEntries(project.orgId, {projectId: project.id, to}),
      ['memberId', 'taskId'],
    ),
  });
  const holdsTime = ({id}) =>
    getTable('billedTime').find({documentId: id, released: false});

  return {
    timeBilling: {
      ...createBilledTimeMethods(getTable),
      lockApprovedEntries: listApprovedEntries,
      sumUnbilled: (orgId, filter) =>
        sumByFields(listUnbilledEntries(orgId, filter), WORK_FIELDS),
      listUnbilledProjects: (orgId, {to}) =>
        getTable('projects')
          .list({orgId})
          .filter(isBillable)
          .map(project => addUnbilledWork(project, to))
          .filter(({work}) => work.length > 0),
      findLatestInvoice: (orgId, projectId) =>
        findLatest(documents.list({orgId, projectId}), holdsTime),
      findLatestInvoiceOfAnyProject: orgId =>
        findLatest(documents.list({orgId}), holdsTime),
      findAcceptedQuote: (orgId, projectId) =>
        findLatest(documents.list({orgId, projectId}), {
          type: 'quote',
          status: 'accepted',
        }),
      listDrafts: (orgId, projectId) =>
        documents.list({orgId, projectId, status: 'draft'}),
      sumRevenue(orgId, projectId) {
        const sumSubtotals = type =>
          sumMoneyBy(
            documents
              .list({orgId, projectId, type, isImported: false})
              .filter(({status}) => ISSUED_STATUSES.includes(status)),
            'subtotal',
          );
        return {
          revenue: subtractMoney(
            sumSubtotals('invoice'),
            sumSubtotals('credit_note'),
          ),
        };
      },
    },
  };
}
