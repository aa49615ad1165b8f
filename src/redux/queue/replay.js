import _ from 'lodash';
import {RESOURCES} from '../resources';
import {checklistItems} from '../slices/checklistItems';
import {resourcesChanged, writeConfirmed} from '../slices/syncSlice';
import {completeOperation} from './completion';
import {
  buildOperation,
  describeCreate,
  isCreate,
  isTimerDiscard,
} from './operations';
import {applyQueueChange} from './persistence';
import {refuseOperation, replaceOperation} from './transitions';

const MAX_SERVER_ERROR_COUNT = 5;
// After a 401 that a refresh could not mend, the operation waits for the next sign-in.
const RETRYABLE_STATUSES = [401, 408, 429, 502, 503, 504];

export const findResource = operation =>
  _.find([...RESOURCES, checklistItems], {name: operation.resource});

function callService(services, operation) {
  const {key, resource, method, recordId, fields} = operation;
  const service = services[resource];
  const config = {headers: {'Idempotency-Key': key}};
  if (method === 'create') {
    return service.create(fields, config);
  }
  if (isTimerDiscard(operation)) {
    return service.discardTimer(recordId, config);
  }
  return method === 'remove'
    ? service.remove(recordId, config)
    : service[method](recordId, fields, config);
}

function parseResponse(operation, response) {
  // A retry has no body if the member lost access after the first attempt was applied.
  if (operation.method === 'remove' || !response) {
    return {records: [], leftovers: []};
  }
  const {leftovers = [], ...body} = response;
  return {records: body.items ?? [body], leftovers};
}

const handleSuccess = (operation, response) => async (dispatch, getState) => {
  const resource = findResource(operation);
  const {records, leftovers} = parseResponse(operation, response);
  if (!_.some(records, {id: operation.recordId})) {
    dispatch(resource.actions.recordRemoved(operation.recordId));
  }
  records.forEach(record => dispatch(resource.actions.recordReceived(record)));

  const refusedCreates = leftovers.map(({fields, problem}) =>
    buildOperation(operation.memberId, {
      ...describeCreate(resource, fields, getState()),
      problem,
    }),
  );
  // Invalidates reads in flight now. Screens refetch once the operation has left the queue.
  dispatch(writeConfirmed([]));
  await dispatch(
    applyQueueChange(operations =>
      completeOperation(operations, operation, {records, refusedCreates}),
    ),
  );
};

/** Rethrows `error` when the operation stays at the head of the queue. */
const handleFailure = (operation, error) => async dispatch => {
  const {key, method} = operation;
  if (!error.status || RETRYABLE_STATUSES.includes(error.status)) {
    throw error;
  }
  if (method === 'remove' && error.status === 404) {
    await dispatch(handleSuccess(operation));
    return;
  }
  // Otherwise a timer that was deleted elsewhere would reappear, still running.
  if (operation.results && error.status === 404) {
    dispatch(findResource(operation).actions.recordRemoved(operation.recordId));
  }
  const serverErrorCount = (operation.serverErrorCount ?? 0) + 1;
  if (error.status >= 500 && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
    await dispatch(
      applyQueueChange(operations =>
        replaceOperation(operations, key, [{...operation, serverErrorCount}]),
      ),
    );
    throw error;
  }
  // A refusal suggests that the cached record is out of date.
  if (!isCreate(operation)) {
    await dispatch(
      findResource(operation).fetchRecord(operation.recordId),
    ).catch(_.noop);
  }
  const problem = _.pick(error, ['status', 'code', 'detail', 'params']);
  await dispatch(
    applyQueueChange(operations => refuseOperation(operations, key, problem)),
  );
};

/** Resolves once the server has applied or refused `operation`. Rejects if it must be sent again. */
export const replayOperation =
  operation => async (dispatch, getState, services) => {
    await callService(services, operation).then(
      response => dispatch(handleSuccess(operation, response)),
      error => dispatch(handleFailure(operation, error)),
    );
    dispatch(resourcesChanged([operation.resource]));
  };
