import _ from 'lodash';
import {requireRecord} from '../records.js';
import {
  findBilledStage,
  findDocuments,
  findOpenContracts,
  findRules,
  findUnappliedReceipts,
  findWaitingReports,
} from './billing.js';
import {findBilledExpenses, findOpenExpenses} from './expenses.js';
import {
  findBilledTime,
  findManagedProjects,
  findOpenProjects,
  findOpenTasks,
  findTimerOwners,
  findUnbilledTime,
  findUnsubmittedWeeks,
} from './work.js';

const MAX_RECORD_COUNT = 50;

// By resource and kind. A finder is `(context, {id, limit})`, and returns `{id, name}` records.
const FINDERS = {
  documents: {
    recurringRules: (context, {id}) => findRules(context, {templateDocId: id}),
    billedTime: findBilledTime,
    billedExpenses: findBilledExpenses,
    billedStage: findBilledStage,
    paymentReports: (context, {id, limit}) =>
      findWaitingReports(context, {invoiceId: id, limit}),
  },
  clients: {
    recurringRules: (context, {id}) => findRules(context, {clientId: id}),
    unpaidInvoices: (context, {id, limit}) =>
      findDocuments(context, {clientId: id, unpaid: true, limit}, 'balance'),
    drafts: (context, {id, limit}) =>
      findDocuments(context, {clientId: id, status: 'draft', limit}, 'total'),
    unusedCredit: (context, {id, limit}) =>
      findDocuments(
        context,
        {clientId: id, hasUnusedCredit: true, limit},
        'unusedCredit',
      ),
    unappliedReceipts: (context, {id, limit}) =>
      findUnappliedReceipts(context, {clientId: id, limit}),
    openContracts: (context, {id}) =>
      findOpenContracts(context, {clientId: id}),
    openProjects: (context, {id, limit}) =>
      findOpenProjects(context, {clientId: id, limit}),
  },
  projects: {
    recurringRules: (context, {id}) =>
      findRules(context, {template: {projectId: id}}),
    drafts: (context, {id, limit}) =>
      findDocuments(context, {projectId: id, status: 'draft', limit}, 'total'),
    unbilledTime: findUnbilledTime,
    openExpenses: findOpenExpenses,
    openContracts: (context, {id}) =>
      findOpenContracts(context, {projectId: id}),
    timers: findTimerOwners,
    openTasks: (context, {id, limit}) =>
      findOpenTasks(context, {projectId: id, limit}),
  },
  items: {
    recurringRules: (context, {id}) =>
      findRules(context, {template: {lines: [{itemId: id}]}}),
  },
  members: {
    openTasks: (context, {id, limit}) =>
      findOpenTasks(context, {assigneeId: id, limit}),
    managedProjects: findManagedProjects,
    unsubmittedWeeks: findUnsubmittedWeeks,
  },
};

/** Lists `{kind, records, hasMore}` for each kind of unfinished record that depends on the record `id`. */
export async function listDependents(context, resource, id) {
  requireRecord(await context.store[resource].find(context.orgId, id));
  const items = [];
  for (const [kind, findRecords] of Object.entries(FINDERS[resource])) {
    const records = await findRecords(context, {
      id,
      limit: MAX_RECORD_COUNT + 1,
    });
    if (records.length > 0) {
      items.push({
        kind,
        records: records
          .slice(0, MAX_RECORD_COUNT)
          .map(record => _.pick(record, ['id', 'name'])),
        hasMore: records.length > MAX_RECORD_COUNT,
      });
    }
  }
  return {items, next: null};
}
