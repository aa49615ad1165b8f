import {isPositive, sumMoneyBy} from '@kaambahi/domain/money';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {calculateWorkValue} from '@kaambahi/domain/timeBilling/charges';
import {getLineDefaults} from '@kaambahi/domain/timeBilling/lineDefaults';
import _ from 'lodash';
import {requireVisibleProject} from '../projects/access.js';

export const loadLineDefaults = async (
  {store, orgId},
  organisation,
  projectId,
) =>
  getLineDefaults({
    organisation,
    previousInvoice: await store.timeBilling.findLatestInvoice(
      orgId,
      projectId,
    ),
    services: await store.items.list(orgId, {kind: 'service', active: true}),
  });

/** Returns what Bill time would put on a draft. `pendingMinutes` are billable but not yet approved. */
export async function getProjectUnbilledTime(context, {id, from, to}) {
  const {store, orgId} = context;
  const project = await requireVisibleProject(context, id);
  const organisation = await store.organisations.find(orgId);
  const [work, pendingWork] = _.partition(
    await store.timeBilling.sumUnbilled(orgId, {projectId: id, from, to}),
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

/** Totals the approved, billable, unbilled hours of every project, the most valuable first. */
export async function getUnbilledTime({store, orgId}) {
  const rows = await store.timeBilling.listUnbilledProjects(orgId);
  const projects = rows
    .map(project => ({
      id: project.id,
      name: project.name,
      clientName: project.clientName,
      minutes: sumMinutes(project.work),
      value: calculateWorkValue(project, project.work),
    }))
    .filter(({value}) => isPositive(value));
  return {
    minutes: sumMinutes(projects),
    value: sumMoneyBy(projects, 'value'),
    projects: _.sortBy(projects, [({value}) => -value, 'id']),
  };
}
