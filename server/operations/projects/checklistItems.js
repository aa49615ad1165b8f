import {getNextItemOrder} from '@kaambahi/domain/projects/checklists';
import {announceChange} from '../changes.js';
import {buildRecord, requireRecord} from '../records.js';
import {getProjectAudience, requireVisibleTask} from './access.js';
import {lockEditableTask} from './tasks.js';

const requireItem = async ({store, orgId}, id) =>
  requireRecord(await store.checklistItems.find(orgId, id));

/** Locks the task, whose `checklist` is about to change, and announces that. */
async function lockChecklist(context, taskId) {
  const {project} = await lockEditableTask(context, taskId);
  announceChange(context, 'tasks', getProjectAudience(project));
}

async function lockItem(context, id) {
  await lockChecklist(context, (await requireItem(context, id)).taskId);
  return requireItem(context, id);
}

export async function getChecklistItem(context, {id}) {
  const item = await requireItem(context, id);
  await requireVisibleTask(context, item.taskId);
  return item;
}

export async function createChecklistItem(context, fields) {
  const {store, orgId} = context;
  await lockChecklist(context, fields.taskId);
  // A separate read, because the locking statement misses items added while it waited.
  const {checklist} = await store.tasks.find(orgId, fields.taskId);
  const item = buildRecord(context, {
    order: getNextItemOrder(checklist),
    ...fields,
  });
  await store.checklistItems.insertMany([item]);
  return item;
}

export async function updateChecklistItem(context, {id, ...changes}) {
  const item = {...(await lockItem(context, id)), ...changes};
  await context.store.checklistItems.update(item);
  return item;
}

export async function deleteChecklistItem(context, {id}) {
  await lockItem(context, id);
  await context.store.checklistItems.remove(context.orgId, id);
}
