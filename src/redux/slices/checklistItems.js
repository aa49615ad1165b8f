import {
  getNextItemOrder,
  ITEM_FIELDS,
  sortChecklist,
  toListedItem,
} from '@kaambahi/domain/projects/checklists';
import {planInsertion} from '@kaambahi/domain/projects/order';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {addQueue} from '../queue/queuedResource';
import {tasks} from './tasksSlice';

const NO_ITEMS = [];

// A retried write can return a task as release 1.0.0 stored it, without `checklist`.
const selectServerItems = createSelector(
  [tasks.selectServerEntities],
  tasksById =>
    _.keyBy(
      _.flatMap(tasksById, task =>
        _.map(task.checklist, item => ({...item, taskId: task.id})),
      ),
      'id',
    ),
);

/** Puts `replacements` in place of the item `id`, if its task is cached. */
const replaceCachedItem =
  ({id, taskId}, replacements) =>
  (dispatch, getState) => {
    const task = tasks.selectServerEntities(getState())[taskId];
    if (task) {
      const checklist = sortChecklist([
        ..._.reject(task.checklist, {id}),
        ...replacements,
      ]);
      dispatch(tasks.actions.recordReceived({...task, checklist}));
    }
  };

/** Builds a thunk that dispatches `buildAction(item)` if the item `id` is cached. */
const withCachedItem = buildAction => id => (dispatch, getState) => {
  const item = selectServerItems(getState())[id];
  return Promise.resolve(item && dispatch(buildAction(item)));
};

/** Items are cached within their tasks, and queued one by one, so that no edit overwrites another item. */
export const checklistItems = addQueue(
  {
    name: 'checklistItems',
    selectEntities: selectServerItems,
    fetchRecord: withCachedItem(item => tasks.fetchRecord(item.taskId)),
    actions: {
      recordReceived: item => replaceCachedItem(item, [toListedItem(item)]),
      recordRemoved: withCachedItem(item => replaceCachedItem(item, [])),
    },
  },
  {buildUnsentRecord: fields => ({done: false, ...fields})},
);

const selectChecklists = createSelector(
  [checklistItems.selectEntities],
  items => _.groupBy(sortChecklist(items), 'taskId'),
);

export const selectChecklist = (state, taskId) =>
  selectChecklists(state)[taskId] ?? NO_ITEMS;

const addItem = (taskId, title) => async (dispatch, getState) => {
  const order = getNextItemOrder(selectChecklist(getState(), taskId));
  return dispatch(checklistItems.queueCreate({taskId, title, order}));
};

/** Puts `item` at `index` among the other items of its task. */
const moveItem =
  ({id, taskId}, index) =>
  (dispatch, getState) => {
    const {order, renumbered} = planInsertion(
      _.reject(selectChecklist(getState(), taskId), {id}),
      index,
    );
    return Promise.all(
      [...renumbered, {id, order}].map(item =>
        dispatch(checklistItems.queueUpdate(item.id, {order: item.order})),
      ),
    );
  };

export const checklistActions = {
  addItem,
  moveItem,
  updateItem: checklistItems.queueUpdate,
  deleteItem: checklistItems.queueRemove,
  restoreItem: item => checklistItems.queueCreate(_.pick(item, ITEM_FIELDS)),
};
