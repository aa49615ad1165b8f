import {filterAndSort} from '@kaambahi/domain/listings/listing';
import {taskListing} from '@kaambahi/domain/listings/tasks';
import {getOrderAfter, planInsertion} from '@kaambahi/domain/projects/order';
import {resolveCompletedAt} from '@kaambahi/domain/projects/status';
import {pickChanges} from '@kaambahi/domain/schemas/parsing';
import _ from 'lodash';
import {createQueuedResource} from '../queue/queuedResource';
import {selectUnsentIds} from '../queue/queueSlice';
import {projects} from './projectsSlice';

function buildUnsentRecord(fields, state) {
  const project = projects.selectEntities(state)[fields.projectId];
  return {
    ...fields,
    projectName: project?.name,
    projectStatus: project?.status,
  };
}

export const tasks = createQueuedResource({
  name: 'tasks',
  listing: taskListing,
  cacheLimit: 800,
  dependsOn: ['projects'],
  // In order of importance, in case there are more than the cache holds.
  getWorkingSetFilters: member => [
    {open: true, assigneeId: member.id},
    {open: true},
    {projectOpen: true},
  ],
  buildUnsentRecord,
});

export const selectColumn = (state, {projectId, status}) =>
  filterAndSort(taskListing, tasks.selectEntities(state), {projectId, status});

const createTask = fields => (dispatch, getState) =>
  dispatch(
    tasks.queueCreate({
      ...fields,
      order: getOrderAfter(_.last(selectColumn(getState(), fields))?.order),
      completedAt: resolveCompletedAt({}, fields, new Date().toISOString()),
    }),
  );

/** A change of status carries the time of the tap, because it may be sent much later. */
const updateTask = (id, changes) =>
  tasks.queueUpdate(id, {
    ...changes,
    ...(changes.status && {
      completedAt: resolveCompletedAt({}, changes, new Date().toISOString()),
    }),
  });

/** Puts `task` at `index` among the other tasks of the column `status`. */
const moveTask =
  (task, {status, index = 0}) =>
  async (dispatch, getState) => {
    const column = selectColumn(getState(), {...task, status});
    if (column[index]?.id === task.id) {
      return;
    }
    const {order, renumbered} = planInsertion(
      _.reject(column, {id: task.id}),
      index,
    );
    await Promise.all([
      ...renumbered.map(({id, ...changes}) =>
        dispatch(updateTask(id, changes)),
      ),
      dispatch(updateTask(task.id, pickChanges(task, {status, order}))),
    ]);
  };

// A sent task is deleted online, because only the server knows whether it has logged time.
const deleteTask = id => (dispatch, getState) =>
  dispatch(
    selectUnsentIds(getState()).has(id)
      ? tasks.queueRemove(id)
      : tasks.deleteRecord(id),
  );

export const taskActions = {
  createTask,
  updateTask,
  moveTask,
  deleteTask,
};
