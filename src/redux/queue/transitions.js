import _ from 'lodash';
import {
  buildOperation,
  getReferencedIds,
  isCreate,
  mergeChanges,
} from './operations';

// Each transition takes the list of operations and returns the next one.

const DEPENDENCY_PROBLEM = {code: 'dependency_refused'};

export const replaceOperation = (operations, key, replacements) =>
  operations.flatMap(operation =>
    operation.key === key ? replacements : operation,
  );

const convertToCreates = ({memberId, queuedAt, results}, problem) =>
  results.map(result =>
    buildOperation(memberId, {...result, queuedAt, problem}),
  );

/** Returns the operations that need, directly or not, the record that `parent` creates. */
function findDependents(operations, parent) {
  if (!isCreate(parent)) {
    return [];
  }
  const missingIds = new Set([parent.recordId]);
  return operations.filter(operation => {
    const {key, memberId, recordId, fields, results = []} = operation;
    const isDependent =
      key !== parent.key &&
      memberId === parent.memberId &&
      [recordId, ...getReferencedIds(fields)].some(id => missingIds.has(id));
    if (isDependent) {
      [operation, ...results]
        .filter(isCreate)
        .forEach(create => missingIds.add(create.recordId));
    }
    return isDependent;
  });
}

/** Returns the refused creates that have the effect of `create` followed by `operation`. */
function mergeIntoCreate(create, operation) {
  if (operation.method === 'remove') {
    return [];
  }
  return operation.results
    ? convertToCreates(operation, create.problem)
    : [mergeChanges(create, operation.fields, operation.localChanges)];
}

/** Leaves one create, with the latest values, for each record that the server never had. */
function mergeByRecord(refusedOperations) {
  const createsById = new Map();
  const others = [];
  const addCreate = create => createsById.set(create.recordId, create);

  for (const operation of refusedOperations) {
    const {recordId} = operation;
    if (createsById.has(recordId)) {
      const creates = mergeIntoCreate(createsById.get(recordId), operation);
      if (!_.some(creates, {recordId})) {
        createsById.delete(recordId);
      }
      creates.forEach(addCreate);
    } else if (isCreate(operation)) {
      addCreate(operation);
    } else {
      others.push(operation);
    }
  }
  return [...createsById.values(), ...others];
}

/** Appends `operation`, or merges it into the refused create of its record. */
export function appendOperation(operations, operation) {
  const refusedCreate = operations.find(
    other =>
      other.problem &&
      isCreate(other) &&
      other.recordId === operation.recordId &&
      other.memberId === operation.memberId,
  );
  return refusedCreate
    ? replaceOperation(
        operations,
        refusedCreate.key,
        mergeIntoCreate(refusedCreate, operation),
      )
    : [...operations, operation];
}

/** Marks the operation at `key`, and its dependents, as refused. */
export function refuseOperation(operations, key, problem) {
  const refused = _.find(operations, {key});
  if (!refused) {
    return operations;
  }
  // An action on a deleted record can never succeed, but its results can.
  if (refused.results && problem.status === 404) {
    return replaceOperation(
      operations,
      key,
      convertToCreates(refused, problem),
    );
  }
  const dependents = findDependents(operations, refused);
  return replaceOperation(
    _.difference(operations, dependents),
    key,
    mergeByRecord([
      {...refused, problem},
      ...dependents.map(dependent => ({
        ...dependent,
        problem: DEPENDENCY_PROBLEM,
      })),
    ]),
  );
}

/** Moves the operation at `key`, as `revise` returns it, and its dependents to the end of the queue. */
export function requeueOperation(operations, key, revise = _.identity) {
  const refused = _.find(operations, {key});
  if (!refused) {
    return operations;
  }
  const dependents = findDependents(operations, refused);
  return [
    ..._.difference(operations, [refused], dependents),
    ...[revise(refused), ...dependents].map(
      ({problem, serverErrorCount, ...operation}) => operation,
    ),
  ];
}
