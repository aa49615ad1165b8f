import _ from 'lodash';
import {buildOperation, isCreate} from './operations';
import {convertToCreates, replaceOperation} from './transitions';

const isEnding = ({method, results}) => method === 'remove' || Boolean(results);

/** Lists the operations on a timer from its `start` to its stop or discard, or none if neither is queued. */
function listTimerOperations(operations, start) {
  const recordOperations = _.filter(
    operations,
    _.pick(start, ['memberId', 'recordId']),
  );
  return recordOperations.slice(0, recordOperations.findIndex(isEnding) + 1);
}

const buildRemoval = ({memberId, resource}, record) =>
  buildOperation(memberId, {
    resource,
    method: 'remove',
    recordId: record.id,
    record,
  });

/**
 * The server stops a timer on arrival if a later one is running, and can only
 * guess its duration. Returns `operations` with those that replace the guess by
 * the member's queued stop or discard, or null if nothing needs replacing.
 */
function replaceGuessedDuration(operations, start, {records, refusedCreates}) {
  const timerOperations = listTimerOperations(operations, start);
  const ending = _.last(timerOperations);
  // The stop itself corrects a guess that the server saved whole.
  if (!ending || (ending.results && refusedCreates.length === 0)) {
    return null;
  }
  return replaceOperation(
    _.difference(operations, _.initial(timerOperations)),
    ending.key,
    [
      ...records.map(record => buildRemoval(start, record)),
      ...(ending.results ? convertToCreates(ending) : []),
    ],
  );
}

const isStoppedOnArrival = (operation, records) =>
  isCreate(operation) &&
  operation.fields.timerStartedAt &&
  !_.some(records, 'timerStartedAt');

/**
 * Removes `operation`, which the server applied. `outcome` holds the `records`
 * that it saved, and `refusedCreates` for the minutes that it could not.
 */
export function completeOperation(operations, operation, outcome) {
  const correctedOperations = isStoppedOnArrival(operation, outcome.records)
    ? replaceGuessedDuration(operations, operation, outcome)
    : null;
  return (
    correctedOperations ??
    replaceOperation(operations, operation.key, outcome.refusedCreates)
  );
}
