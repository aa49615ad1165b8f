import {taskListing} from '@kaambahi/domain/listings/tasks';
import {
  sortChecklist,
  toListedItem,
} from '@kaambahi/domain/projects/checklists';
import _ from 'lodash';
import {matchViewer} from './projects.js';
import {selectPage} from './table.js';

export function createTaskStores(getTable) {
  const tasks = getTable('tasks');
  const checklistItems = getTable('checklistItems');
  const listTasks = (match, viewerId) =>
    tasks.list(match).flatMap(task =>
      getTable('projects')
        .list({id: task.projectId, ...matchViewer(viewerId)})
        .map(project => ({
          ...task,
          projectName: project.name,
          projectStatus: project.status,
          checklist: sortChecklist(checklistItems.list({taskId: task.id})).map(
            toListedItem,
          ),
        })),
    );
  const findTask = (orgId, id) => listTasks({orgId, id})[0] ?? null;

  return {
    tasks: {
      find: findTask,
      lock: findTask,
      list: (orgId, {viewerId, ...filter}) =>
        selectPage(taskListing, listTasks({orgId}, viewerId), filter),
      findLastInColumn: (orgId, {projectId, status}) =>
        _.maxBy(listTasks({orgId, projectId, status}), 'order') ?? null,
      hasTimeEntries: (orgId, taskId) =>
        getTable('timeEntries').find({orgId, taskId}) !== null,
      insertMany: newTasks => newTasks.forEach(tasks.insert),
      update: task => tasks.update({id: task.id}, task),
      unassignUnfinished: (orgId, projectId, assigneeIds) =>
        tasks.update(
          task =>
            task.projectId === projectId &&
            task.status !== 'done' &&
            assigneeIds.includes(task.assigneeId),
          {assigneeId: null},
        ),
      remove(orgId, id) {
        tasks.remove({orgId, id});
        // Stands in for ON DELETE CASCADE.
        getTable('comments').remove({orgId, parentId: id});
        checklistItems.remove({orgId, taskId: id});
      },
    },
  };
}
