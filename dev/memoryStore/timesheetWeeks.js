import {timesheetWeekListing} from '@kaambahi/domain/listings/timesheetWeeks';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {buildOpenWeek, isWeekLocked} from '@kaambahi/domain/time/weeks';
import _ from 'lodash';
import {selectPage} from './table.js';
import {sumEntries} from './timeEntries.js';

function isInScope(week, {viewerId, managerId, isPendingOnly}) {
  if (!viewerId) {
    return true;
  }
  if (week.memberId === viewerId) {
    return !isPendingOnly;
  }
  return week.projects.some(
    ({id, memberIds}) =>
      memberIds.includes(managerId) &&
      !(isPendingOnly && week.approvedProjectIds.includes(id)),
  );
}

export function createTimesheetWeekStores(getTable) {
  const weeks = getTable('timesheetWeeks');
  const members = getTable('members');
  const projects = getTable('projects');
  const listEntries = week => getTable('timeEntries').list({weekId: week.id});

  const listWeeks = match =>
    weeks.list(match).map(week => ({
      ...week,
      memberName: members.find({id: week.memberId}).name,
      approverName: members.find({id: week.approverId})?.name ?? null,
      projects: _.map(
        _.groupBy(listEntries(week), 'projectId'),
        (entries, id) => ({
          ..._.pick(projects.find({id}), ['id', 'name', 'memberIds']),
          ...sumEntries(entries),
        }),
      ),
    }));

  const hasSharedProject = memberIds =>
    projects.list({memberIds}).some(({status}) => status !== 'archived');

  function summariseWeek({id, name}, startDate) {
    const week =
      weeks.find({memberId: id, startDate}) ?? buildOpenWeek(id, startDate);
    return {
      memberId: id,
      memberName: name,
      status: week.status,
      minutes: sumMinutes(listEntries(week)),
      invitedAt: getTable('history').find({
        recordId: id,
        action: 'member_invited',
      })?.createdAt,
      remindedAt:
        _.last(
          getTable('history').list({
            recordId: week.id,
            action: 'week_reminded',
          }),
        )?.createdAt ?? null,
      firstWeekStart: _.min(_.map(weeks.list({memberId: id}), 'startDate')),
    };
  }

  return {
    timesheetWeeks: {
      find: (orgId, id) => listWeeks({orgId, id})[0] ?? null,
      findStatus: id => weeks.find({id}),
      list: (orgId, filter) =>
        selectPage(
          timesheetWeekListing,
          listWeeks({orgId}).filter(week => isInScope(week, filter)),
          filter,
        ),
      listUnsubmitted: (orgId, {startDate, managerId}) =>
        members
          .list({orgId, active: true})
          .filter(
            ({id}) => !managerId || hasSharedProject(_.uniq([managerId, id])),
          )
          .map(member => summariseWeek(member, startDate))
          .filter(week => !isWeekLocked(week)),
      listApproverIds: (orgId, projectIds) =>
        members
          .list({orgId, active: true})
          .filter(
            member =>
              member.role === 'admin' ||
              (member.role === 'manager' &&
                projectIds.some(id =>
                  projects.find({id, memberIds: [member.id]}),
                )),
          )
          .map(member => member.id),
      save: week =>
        weeks.replace(
          {id: week.id},
          _.omit(week, ['memberName', 'approverName', 'projects']),
        ),
    },
  };
}
