import {isForeign} from '@kaambahi/domain/currencies';
import {isPositive, sumMoneyBy} from '@kaambahi/domain/money';
import {canManageProject} from '@kaambahi/domain/projects/access';
import {isHourly, isRetainer} from '@kaambahi/domain/projects/billingTypes';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {getWeekRange} from '@kaambahi/domain/time/weeks';
import {getLineDefaults} from '@kaambahi/domain/timeBilling/lineDefaults';
import {
  getFirstBillableDate,
  isPriced,
  selectExpected,
  selectReady,
  summariseReady,
  sumReadyMinutes,
} from '@kaambahi/domain/timeBilling/readyToBill';
import _ from 'lodash';
import {requireVisibleProject} from '../projects/access.js';

/** Limits a period's last day, `to`, because version 1.0.0 let future weeks be approved. */
export const getLastBillableDate = (today, to) =>
  _.min([to, getWeekRange(today).to]);

export async function loadLineDefaults(
  {store, orgId},
  organisation,
  projectId,
) {
  const project = await store.projects.find(orgId, projectId);
  const sources = {
    organisation,
    feeDocument: isHourly(project)
      ? null
      : await store.timeBilling.findLatestSale(orgId, projectId),
    previousInvoice: await store.timeBilling.findLatestInvoice(
      orgId,
      projectId,
    ),
    quote: await store.timeBilling.findAcceptedQuote(orgId, projectId),
    services: await store.items.list(orgId, {kind: 'service', active: true}),
  };
  const defaults = getLineDefaults(sources);
  if (defaults.hsnSac) {
    return defaults;
  }
  // Read last, because it can scan every invoice.
  const latestInvoice =
    await store.timeBilling.findLatestInvoiceOfAnyProject(orgId);
  return getLineDefaults({...sources, latestInvoice});
}

/** Returns the project's unbilled records, and its `pendingWork`, which is billable but not yet approved. */
export async function loadUnbilled({store, orgId}, project, {from, to} = {}) {
  const filter = {projectId: project.id, from, to};
  const timeFilter = {...filter, from: getFirstBillableDate(project, from)};
  const [work, pendingWork] = _.partition(
    isHourly(project)
      ? await store.timeBilling.sumUnbilled(orgId, timeFilter)
      : [],
    'approved',
  );
  return {
    work,
    pendingWork,
    months: isRetainer(project)
      ? await store.timeBilling.sumMonths(orgId, timeFilter)
      : [],
    expenses: await store.expenses.listUnbilled(orgId, filter),
  };
}

/** Returns what Bill time would put on a draft. `pendingMinutes` will be ready too once they are approved. */
export async function getProjectUnbilledTime(context, {id, from, to}) {
  const {store, orgId, today} = context;
  const project = await requireVisibleProject(context, id);
  const organisation = await store.organisations.find(orgId);
  const unbilled = await loadUnbilled(context, project, {
    from,
    to: getLastBillableDate(today, to),
  });
  const ready = selectReady(project, unbilled);
  return {
    ...ready,
    ...summariseReady(project, ready),
    work: ready.work.map(item => _.omit(item, 'approved')),
    currency: project.currency,
    months: unbilled.months,
    pendingMinutes:
      sumReadyMinutes(selectExpected(project, unbilled)) -
      sumReadyMinutes(ready),
    defaults: await loadLineDefaults(context, organisation, id),
  };
}

/** Returns `{project, ready}` for each unarchived client project with anything ready in the period, from one query. */
export async function listReadyProjects({store, orgId, today}, {from, to}) {
  const projects = await store.timeBilling.listUnbilledProjects(orgId, {
    from,
    to: getLastBillableDate(today, to),
  });
  return projects
    .map(({work, months, expenses, ...project}) => ({
      project,
      ready: selectReady(project, {work, months, expenses}),
    }))
    .filter(({ready}) => !_.every(ready, _.isEmpty));
}

const buildProjectRow = ({id, name, clientName, currency}, figures) => ({
  id,
  name,
  clientName,
  currency,
  ...figures,
});

/**
 * Totals what is ready to bill on every project, by currency and then the most valuable first.
 * `value` adds only the rupee projects.
 * `unratedProjects` cannot be billed until the caller sets a rate.
 */
export async function getUnbilledTime(context, period) {
  const [ratedRows, unratedRows] = _.partition(
    await listReadyProjects(context, period),
    ({project, ready}) => isPriced(project, ready),
  );
  const projects = ratedRows
    .map(({project, ready}) =>
      buildProjectRow(project, summariseReady(project, ready)),
    )
    .filter(({value, expenseCount}) => isPositive(value) || expenseCount > 0);
  const unratedProjects = unratedRows
    .filter(({project}) => canManageProject(context.member, project))
    .map(({project, ready}) =>
      buildProjectRow(project, {minutes: sumReadyMinutes(ready)}),
    );
  return {
    minutes: sumMinutes(projects),
    expenseCount: _.sumBy(projects, 'expenseCount'),
    value: sumMoneyBy(_.reject(projects, isForeign), 'value'),
    projects: _.sortBy(projects, [
      isForeign,
      'currency',
      ({value}) => -value,
      'id',
    ]),
    unratedProjects: _.sortBy(unratedProjects, [({minutes}) => -minutes, 'id']),
  };
}
