import {isPositive, sumMoneyBy} from '@kaambahi/domain/money';
import {canManageProject} from '@kaambahi/domain/projects/access';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {getWeekRange} from '@kaambahi/domain/time/weeks';
import {
  calculateWorkValue,
  hasRates,
} from '@kaambahi/domain/timeBilling/charges';
import {getLineDefaults} from '@kaambahi/domain/timeBilling/lineDefaults';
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
  const sources = {
    organisation,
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

/** Returns what Bill time would put on a draft. `pendingMinutes` are billable but not yet approved. */
export async function getProjectUnbilledTime(context, {id, from, to}) {
  const {store, orgId, today} = context;
  const project = await requireVisibleProject(context, id);
  const organisation = await store.organisations.find(orgId);
  const [work, pendingWork] = _.partition(
    await store.timeBilling.sumUnbilled(orgId, {
      projectId: id,
      from,
      to: getLastBillableDate(today, to),
    }),
    'approved',
  );
  return {
    minutes: sumMinutes(work),
    value: calculateWorkValue(project, work),
    pendingMinutes: sumMinutes(pendingWork),
    work: work.map(item => _.omit(item, 'approved')),
    defaults: await loadLineDefaults(context, organisation, id),
  };
}

const summariseProject = project => ({
  id: project.id,
  name: project.name,
  clientName: project.clientName,
  minutes: sumMinutes(project.work),
});

/**
 * Totals the approved, billable, unbilled hours of every project, the most valuable
 * first. `unratedProjects` cannot be billed until the caller sets a rate.
 */
export async function getUnbilledTime({store, orgId, member, today}) {
  const [ratedRows, unratedRows] = _.partition(
    await store.timeBilling.listUnbilledProjects(orgId, {
      to: getLastBillableDate(today),
    }),
    project => hasRates(project, project.work),
  );
  const projects = ratedRows
    .map(project => ({
      ...summariseProject(project),
      value: calculateWorkValue(project, project.work),
    }))
    .filter(({value}) => isPositive(value));
  const unratedProjects = unratedRows
    .filter(project => canManageProject(member, project))
    .map(summariseProject);
  return {
    minutes: sumMinutes(projects),
    value: sumMoneyBy(projects, 'value'),
    projects: _.sortBy(projects, [({value}) => -value, 'id']),
    unratedProjects: _.sortBy(unratedProjects, [({minutes}) => -minutes, 'id']),
  };
}
