function applyOperation(entities, operation) {
  const {method, recordId, record, fields, localChanges, results} = operation;
  if (method === 'create') {
    entities[recordId] = record;
  } else if (method === 'update') {
    entities[recordId] = {
      ...(entities[recordId] ?? record),
      ...fields,
      ...localChanges,
      isUnsent: true,
    };
  } else {
    delete entities[recordId];
    results?.forEach(result => applyOperation(entities, result));
  }
}

/** Returns `serverEntities` as they will be once `operations` are applied. */
export function overlayOperations(serverEntities, operations) {
  if (operations.length === 0) {
    return serverEntities;
  }
  const entities = {...serverEntities};
  operations.forEach(operation => applyOperation(entities, operation));
  return entities;
}
