import {Refusal} from '@kaambahi/domain/refusals/index';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {createResource} from '../cache/resource';
import {selectMember} from '../slices/sessionSlice';
import {
  buildOperation,
  describeCreate,
  getReferencedIds,
  isCreate,
} from './operations';
import {overlayOperations} from './overlay';
import {commitQueueChange} from './persistence';
import {createOperationSelector, selectUnsentIds} from './queueSlice';
import {appendOperation} from './transitions';

// The session can expire between a tap and its save.
function requireMember(state) {
  const member = selectMember(state);
  if (!member) {
    throw new Refusal('unauthenticated');
  }
  return member;
}

const enqueueOperation =
  (resource, properties) => async (dispatch, getState) => {
    const operation = buildOperation(requireMember(getState()).id, properties);
    const isOnServer =
      operation.recordId in resource.selectServerEntities(getState());
    await dispatch(
      commitQueueChange(operations =>
        appendOperation(operations, operation, {isOnServer}),
      ),
    );
  };

function createOverlaidReads(resource, isShownWhenRefused) {
  const selectOperations = createOperationSelector(
    operation =>
      operation.resource === resource.name &&
      (!operation.problem ||
        (isCreate(operation) && isShownWhenRefused(operation.record))),
  );
  const inputSelectors = [resource.selectEntities, selectOperations];

  return {
    selectEntities: createSelector(inputSelectors, overlayOperations),

    /** The records that unsent operations affect, both before and after. */
    selectAffectedRecords: createSelector(
      inputSelectors,
      (serverEntities, operations) =>
        operations.flatMap(({recordId, record, results}) =>
          _.compact([
            serverEntities[recordId],
            record,
            ..._.map(results, 'record'),
          ]),
        ),
    ),

    // The server would answer 404 for an unsent record, and for a list of its children.
    fetchRecord: id => async (dispatch, getState) =>
      selectUnsentIds(getState()).has(id)
        ? overlayOperations({}, selectOperations(getState()))[id]
        : dispatch(resource.fetchRecord(id)),

    fetchPage: (filter, previous) => async (dispatch, getState) =>
      getReferencedIds(filter).some(id => selectUnsentIds(getState()).has(id))
        ? {next: null}
        : dispatch(resource.fetchPage(filter, previous)),
  };
}

function createQueuedWrites(resource) {
  const selectRecord = (state, id) =>
    resource.selectEntities(state)[id] ?? {id};
  const describeChange = (state, method, recordId) => ({
    resource: resource.name,
    method,
    recordId,
    record: selectRecord(state, recordId),
  });

  return {
    queueCreate: fields => async (dispatch, getState) => {
      requireMember(getState());
      const properties = describeCreate(resource, fields, getState());
      await dispatch(enqueueOperation(resource, properties));
      return properties.record;
    },

    queueUpdate: (id, fields, localChanges) => async (dispatch, getState) => {
      const properties = describeChange(getState(), 'update', id);
      const record = {...properties.record, ...fields, ...localChanges};
      if (!_.isEmpty(fields)) {
        await dispatch(
          enqueueOperation(resource, {
            ...properties,
            record,
            fields,
            localChanges,
          }),
        );
      }
      return record;
    },

    /** `shownRecord` is what the member chose to remove, if the cache may have changed since. */
    queueRemove: (id, shownRecord) => (dispatch, getState) => {
      const properties = describeChange(getState(), 'remove', id);
      const record = shownRecord ?? properties.record;
      return dispatch(enqueueOperation(resource, {...properties, record}));
    },

    /** `results` holds a create body for each record that replaces `recordId`. */
    queueAction:
      ({method, recordId, fields, results: bodies}) =>
      async (dispatch, getState) => {
        requireMember(getState());
        const properties = describeChange(getState(), method, recordId);
        const results = bodies.map(body =>
          describeCreate(resource, body, getState()),
        );
        await dispatch(
          enqueueOperation(resource, {...properties, fields, results}),
        );
        return _.map(results, 'record');
      },
  };
}

/**
 * Sends the writes of `serverResource` through the offline queue. They resolve once on disk.
 * `buildUnsentRecord(fields, state)` predicts the record that a create's body will make.
 * `isShownWhenRefused(record)` keeps a refused new record among the records, as a running timer needs.
 */
export function addQueue(
  serverResource,
  {buildUnsentRecord, isShownWhenRefused = () => false},
) {
  const resource = {
    ...serverResource,
    ...createOverlaidReads(serverResource, isShownWhenRefused),
    selectServerEntities: serverResource.selectEntities,
    buildUnsentRecord,
  };
  return {...resource, ...createQueuedWrites(resource)};
}

/** Takes the options of both `createResource` and `addQueue`. */
export const createQueuedResource = options =>
  addQueue(createResource(options), options);
