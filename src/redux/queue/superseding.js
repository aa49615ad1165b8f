import _ from 'lodash';
import {mergeChanges} from './operations';

// Setting a key also supersedes the fields that were chosen to go with its earlier value.
const LINKED_FIELDS = {
  status: ['order', 'completedAt'],
  projectId: ['taskId'],
  taskId: ['projectId'],
};

const isUpdate = operation => operation.method === 'update';

const isRefusedChange = ({method, problem}) =>
  problem && ['update', 'remove'].includes(method);

const listSupersededFields = fields =>
  Object.keys(fields).flatMap(name => [name, ...(LINKED_FIELDS[name] ?? [])]);

/** Returns what remains of `[refused, later]`, two operations on one record. The first may be null. */
function supersedeChange(refused, later) {
  if (refused.method === 'remove' || later.method === 'remove') {
    return [null, later];
  }
  if (!isUpdate(later)) {
    return [refused, later];
  }
  const fields = _.omit(refused.fields, listSupersededFields(later.fields));
  if (_.isEmpty(fields)) {
    return [null, later];
  }
  if (later.problem) {
    return [null, mergeChanges(later, fields)];
  }
  if (_.isEqual(fields, refused.fields)) {
    return [refused, later];
  }
  const emptyUpdate = {...refused, fields: {}, record: later.record};
  return [mergeChanges(emptyUpdate, fields), later];
}

/**
 * Leaves each record at most one refused change, without the fields that a
 * later operation sets, so that no retry reverses a later edit.
 */
export function dropSupersededChanges(operations) {
  if (!operations.some(isRefusedChange)) {
    return operations;
  }
  const result = [...operations];
  const refusedIndexes = new Map();

  operations.forEach((operation, index) => {
    const recordKey = `${operation.memberId}/${operation.recordId}`;
    const refusedIndex = refusedIndexes.get(recordKey);
    if (result[refusedIndex]) {
      [result[refusedIndex], result[index]] = supersedeChange(
        result[refusedIndex],
        operation,
      );
    }
    if (isRefusedChange(operation)) {
      refusedIndexes.set(recordKey, index);
    }
  });
  return _.compact(result);
}
