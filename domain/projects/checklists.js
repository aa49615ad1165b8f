import _ from 'lodash';
import {Refusal} from '../refusals/index.js';
import {getOrderAfter} from './order.js';

const MAX_ITEM_COUNT = 50;

export const ITEM_FIELDS = ['taskId', 'title', 'done', 'order'];

export const sortChecklist = items => _.sortBy(items, ['order', 'id']);

/** Returns `item` as its task's `checklist` holds it. */
export const toListedItem = item =>
  _.pick(item, ['id', 'title', 'done', 'order']);

/** Returns the order of an item added at the end of `checklist`, or throws if it is full. */
export function getNextItemOrder(checklist) {
  if (checklist.length >= MAX_ITEM_COUNT) {
    throw new Refusal('checklist_full', {maxCount: MAX_ITEM_COUNT});
  }
  return getOrderAfter(_.last(checklist)?.order);
}

export const countProgress = checklist => ({
  doneCount: _.filter(checklist, 'done').length,
  itemCount: checklist.length,
});
