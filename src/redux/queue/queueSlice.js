import {createSelector, createSlice, lruMemoize} from '@reduxjs/toolkit';
import _ from 'lodash';
import {selectMember} from '../slices/sessionSlice';
import {isCreate} from './operations';

export const queueSlice = createSlice({
  name: 'queue',
  initialState: {
    // Every member's operations, oldest first. Only this field is stored.
    operations: [],
    isLoaded: false,
    // 'idle', 'sending' or 'backoff'
    senderStatus: 'idle',
  },
  reducers: {
    queueLoaded(state, {payload: operations}) {
      state.operations = operations;
      state.isLoaded = true;
    },
    operationsChanged(state, {payload: operations}) {
      state.operations = operations;
    },
    senderStatusChanged(state, {payload: status}) {
      state.senderStatus = status;
    },
  },
  selectors: {
    selectAllOperations: state => state.operations,
    selectIsQueueLoaded: state => state.isLoaded,
    selectSenderStatus: state => state.senderStatus,
  },
});

export const {queueLoaded, operationsChanged, senderStatusChanged} =
  queueSlice.actions;
export const {selectAllOperations, selectIsQueueLoaded, selectSenderStatus} =
  queueSlice.selectors;

export const hasSameItems = (left, right) =>
  left.length === right.length &&
  left.every((item, index) => item === right[index]);

/** Builds a selector of the signed-in member's operations that match `predicate`. */
export const createOperationSelector = predicate =>
  createSelector(
    [selectAllOperations, state => selectMember(state)?.id],
    (operations, memberId) =>
      operations.filter(
        operation => operation.memberId === memberId && predicate(operation),
      ),
    {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: hasSameItems}},
  );

export const selectUnsentOperations = createOperationSelector(
  operation => !operation.problem,
);

export const selectRefusedOperations = createOperationSelector(
  operation => operation.problem,
);

/** The ids of records that the server does not have yet. */
export const selectUnsentIds = createSelector(
  [selectUnsentOperations],
  operations => new Set(_.map(operations.filter(isCreate), 'recordId')),
);
