import {ITEM_FIELDS} from '@kaambahi/domain/projects/checklists';
import {ENTRY_FIELDS} from '@kaambahi/domain/time/entries';
import _ from 'lodash';
import {describeCreate, mergeChanges} from './operations';
import {findResource} from './replay';
import {replaceOperation, requeueOperation} from './transitions';

const COPIED_FIELDS = {
  tasks: [
    'projectId',
    'title',
    'description',
    'assigneeId',
    'status',
    'priority',
    'dueDate',
    'completedAt',
    'order',
  ],
  checklistItems: ITEM_FIELDS,
  comments: ['parentType', 'parentId', 'body'],
  timeEntries: ENTRY_FIELDS,
};

/** True for a refused update whose record is deleted, out of reach or in an archived project. */
export function selectCanSaveAsNew(state, operation) {
  const {resource, method, recordId, problem} = operation;
  // A 404 may instead concern the project that the record was moved to.
  const isMissing =
    problem.status === 404 &&
    !findResource(operation).selectEntities(state)[recordId];
  const isArchivedTask =
    resource === 'tasks' && problem.code === 'project_tasks_locked';
  return method === 'update' && (isMissing || isArchivedTask);
}

function replaceReferences(operation, oldId, newId) {
  const references = _.pickBy(operation.fields, value => value === oldId);
  return operation.problem && !_.isEmpty(references)
    ? mergeChanges(
        operation,
        _.mapValues(references, () => newId),
      )
    : operation;
}

/** Queues the refused update at `key`, with `changes`, as a new record. Refused comments and time on the old one follow. */
export function requeueAsCreate(operations, key, changes, state) {
  const refused = _.find(operations, {key});
  if (!refused) {
    return operations;
  }
  const update = mergeChanges(refused, changes);
  const body = _.pick(update.record, COPIED_FIELDS[update.resource]);
  const create = {
    ...update,
    ...describeCreate(findResource(update), body, state),
  };
  return requeueOperation(
    replaceOperation(operations, key, [create]).map(operation =>
      operation.memberId === create.memberId
        ? replaceReferences(operation, refused.recordId, create.recordId)
        : operation,
    ),
    create.key,
  );
}
