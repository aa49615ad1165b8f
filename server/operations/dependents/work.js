import {hasFinanceRole} from '@kaambahi/domain/roles';
import {formatDuration} from '@kaambahi/domain/time/durations';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {formatWeek} from '@kaambahi/domain/time/formats';
import {hasUnsubmittedTime} from '@kaambahi/domain/time/weeks';
import {isChargeable} from '@kaambahi/domain/timeBilling/charges';
import {selectExpected} from '@kaambahi/domain/timeBilling/readyToBill';
import _ from 'lodash';
import {presentWeek} from '../time/weeks.js';
import {loadUnbilled} from '../timeBilling/unbilled.js';

// Hours are named as one sum, under the id of the record that holds them.
const toTimeDependents = (id, work) =>
  sumMinutes(work) > 0 ? [{id, name: formatDuration(sumMinutes(work))}] : [];

export async function findBilledTime({store, orgId}, {id}) {
  const rows = await store.timeBilling.listRows(orgId, id);
  return toTimeDependents(id, _.reject(rows, 'released'));
}

export async function findUnbilledTime(context, {id}) {
  const project = await context.store.projects.find(context.orgId, id);
  const {work, excess} = selectExpected(
    project,
    await loadUnbilled(context, project),
  );
  return toTimeDependents(id, [
    ...work.filter(item => isChargeable(project, item)),
    ...excess,
  ]);
}

export async function findTimerOwners({store, orgId}, {id}) {
  const timers = await store.timeEntries.list(orgId, {
    projectId: id,
    running: true,
  });
  const members = await store.members.list(orgId, {active: true});
  return members.filter(member => _.some(timers, {memberId: member.id}));
}

export async function findOpenTasks({store, orgId}, filter) {
  const tasks = await store.tasks.list(orgId, {...filter, open: true});
  return tasks.map(({id, title}) => ({id, name: title}));
}

export const findOpenProjects = ({store, orgId}, filter) =>
  store.projects.list(orgId, {...filter, open: true});

/** Finds the open projects on which member `id` is the only manager or admin. */
export async function findManagedProjects(context, {id}) {
  const members = await context.store.members.list(context.orgId, {
    active: true,
  });
  const managerIds = _.map(members.filter(hasFinanceRole), 'id');
  const projects = await findOpenProjects(context, {memberId: id});
  return projects.filter(({memberIds}) =>
    _.isEqual(_.intersection(memberIds, managerIds), [id]),
  );
}

export async function findUnsubmittedWeeks({store, orgId, member}, {id}) {
  const weeks = await store.timesheetWeeks.list(orgId, {memberId: id});
  return weeks
    .filter(week => hasUnsubmittedTime(presentWeek(week, member)))
    .map(week => ({id: week.id, name: formatWeek(week.startDate)}));
}
