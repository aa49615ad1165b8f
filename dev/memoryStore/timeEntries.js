import {timeEntryListing} from '@kaambahi/domain/listings/timeEntries';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import _ from 'lodash';
import {selectPage} from './table.js';

export const sumEntries = entries => ({
  minutes: sumMinutes(entries),
  billableMinutes: sumMinutes(_.filter(entries, 'billable')),
});

export function createTimeEntryStores(getTable) {
  const entries = getTable('timeEntries');
  const findProject = entry => getTable('projects').find({id: entry.projectId});

  function addNames(entry) {
    const task = getTable('tasks').find({id: entry.taskId});
    return {
      ...entry,
      projectName: findProject(entry).name,
      taskTitle: task?.title ?? null,
    };
  }

  const listEntries = match => entries.list(match).map(addNames);

  return {
    timeEntries: {
      lockMember: _.noop,
      find: (orgId, id) => listEntries({orgId, id})[0] ?? null,
      findRunning: memberId =>
        listEntries({memberId, minutes: null})[0] ?? null,
      list: (orgId, {viewerId, managerId, ...filter}) =>
        selectPage(
          timeEntryListing,
          listEntries({orgId}).filter(
            entry =>
              !viewerId ||
              entry.memberId === viewerId ||
              findProject(entry).memberIds.includes(managerId),
          ),
          filter,
        ),
      findDay({weekId, date, id}) {
        const week = getTable('timesheetWeeks').find({id: weekId});
        const others = _.reject(entries.list({weekId, date}), {id});
        return week && {status: week.status, loggedMinutes: sumMinutes(others)};
      },
      sumByMember(orgId, projectId, taskId) {
        const matches = entries.list({
          orgId,
          projectId,
          ...(taskId && {taskId}),
        });
        return _.map(
          _.groupBy(_.filter(matches, 'minutes'), 'memberId'),
          (group, memberId) => ({memberId, ...sumEntries(group)}),
        );
      },
      insert: entries.insert,
      update: entry => entries.update({id: entry.id}, entry),
      remove: ({memberId, id}) => entries.remove({memberId, id}),
    },
  };
}
