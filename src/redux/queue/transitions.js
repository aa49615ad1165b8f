import _ from 'lodash';
import {
  buildOperation,
  getReferencedIds,
  isCreate,
  mergeChanges,
} from './operations';
import {dropSupersededChanges} from './superseding';

// Each transition takes the list of operations and returns the next one.

const DEPENDENCY_PROBLEM = {code: 'dependency_refused'};

export const replaceOperation = (operations, key, replacements) =>
  operations.flatMap(operation =>
    operation.key === key ? replacements : operation,
  );

export const convertToCreates = ({memberId, queuedAt, results}, problem) =>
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

/** Returns one of `creates`, with the latest values, for each record that the server never had. */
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
  return {creates: [...createsById.values()], others};
}

/**
 * Appends `operation`, or merges it into the refused create of a record that the server lacks.
 * `isOnServer` can be true despite such a create, if another device saved the same timer's entry.
 */
export function appendOperation(operations, operation, {isOnServer}) {
  const refusedCreate = operations.find(
    other =>
      other.problem &&
      isCreate(other) &&
      other.recordId === operation.recordId &&
      other.memberId === operation.memberId,
  );
  return refusedCreate && !isOnServer
    ? replaceOperation(
        operations,
        refusedCreate.key,
        mergeIntoCreate(refusedCreate, operation),
      )
    : dropSupersededChanges([...operations, operation]);
}

function refuseCreate(operations, create, problem) {
  const dependents = findDependents(operations, create);
  const {creates, others} = mergeByRecord([
    {...create, problem},
    ...dependents.map(dependent => ({
      ...dependent,
      problem: DEPENDENCY_PROBLEM,
    })),
  ]);
  // The others keep their positions, which say which change to a record is the later.
  const markedOperations = operations.flatMap(operation =>
    dependents.includes(operation)
      ? _.filter(others, {key: operation.key})
      : operation,
  );
  return replaceOperation(markedOperations, create.key, creates);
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
  return dropSupersededChanges(
    isCreate(refused)
      ? refuseCreate(operations, refused, problem)
      : replaceOperation(operations, key, [{...refused, problem}]),
  );
}

/** Time on a task follows that task to another project. */
function followProject(dependent, {record: {projectId, projectName}}) {
  const {fields} = dependent;
  return fields?.taskId && fields.projectId && fields.projectId !== projectId
    ? mergeChanges(dependent, {projectId}, {projectName})
    : dependent;
}

/** Moves the operation at `key`, as `revise` returns it, and its dependents to the end of the queue. */
export function requeueOperation(operations, key, revise = _.identity) {
  const refused = _.find(operations, {key});
  if (!refused) {
    return operations;
  }
  const dependents = findDependents(operations, refused);
  const revised = revise(refused);
  return [
    ..._.difference(operations, [refused], dependents),
    ...[
      revised,
      ...dependents.map(dependent => followProject(dependent, revised)),
    ].map(({problem, serverErrorCount, ...operation}) => operation),
  ];
}

/** Removes the operation at `key`. A new task takes its checklist along, but not its comments or time. */
export function discardOperation(operations, key) {
  const discarded = _.find(operations, {key});
  if (!discarded) {
    return operations;
  }
  const checklistOperations = _.filter(findDependents(operations, discarded), {
    resource: 'checklistItems',
  });
  return _.difference(operations, [discarded], checklistOperations);
}
