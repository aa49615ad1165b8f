import {Refusal} from '@kaambahi/domain/refusals/index';
import _ from 'lodash';
import {updateTask} from './projects/tasks.js';
import {updateProject} from './projects/writing.js';
import {requireRecord} from './records.js';

async function listOpenTasks({store, orgId}, memberId, projectId) {
  requireRecord(await store.members.find(orgId, memberId));
  return store.tasks.list(orgId, {assigneeId: memberId, projectId, open: true});
}

export async function countOpenTasks(context, {id}) {
  return {count: (await listOpenTasks(context, id)).length};
}

/** Gives the open tasks of member `id` to `assigneeId`, who joins their projects. */
export async function reassignOpenTasks(context, {id, assigneeId}) {
  const {store, orgId} = context;
  const projectIds = _.uniq(
    _.map(await listOpenTasks(context, id), 'projectId'),
  );
  const assignee = await store.members.find(orgId, assigneeId);
  if (!assignee?.active || assigneeId === id) {
    throw new Refusal('invalid_task_recipient');
  }

  let count = 0;
  // Locked in order of id, so that two reassignments cannot deadlock.
  for (const projectId of projectIds.sort()) {
    const {memberIds} = await store.projects.lock(orgId, projectId);
    await updateProject(context, {
      id: projectId,
      memberIds: _.union(memberIds, [assigneeId]),
    });
    for (const task of await listOpenTasks(context, id, projectId)) {
      await updateTask(context, {id: task.id, assigneeId});
      count += 1;
    }
  }
  return {count};
}
