import {hasPaymentDetails} from '@kaambahi/domain/paymentLinks';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {clients} from '~redux/slices/clientsSlice';
import {documents} from '~redux/slices/documentsSlice';
import {members} from '~redux/slices/membersSlice';
import {selectIsSetupHidden, setupHidden} from '~redux/slices/preferencesSlice';
import {selectSession} from '~redux/slices/sessionSlice';

// False until the working set arrives, when an empty cache would prove nothing.
const createCacheCheck = (resource, predicate) =>
  createSelector(
    [resource.selectHasWorkingSet, resource.selectEntities],
    (hasWorkingSet, entities) => hasWorkingSet && predicate(entities),
  );

const isIssuedHere = ({type, number, isImported}) =>
  type === 'invoice' && number && !isImported;

const selectHasIssuedNothing = createCacheCheck(
  documents,
  entities => !_.some(entities, isIssuedHere),
);

function selectLacksPaymentDetails(state) {
  const {organisation} = selectSession(state);
  return Boolean(organisation) && !hasPaymentDetails(organisation);
}

const PENDING_SELECTORS = {
  bank: selectLacksPaymentDetails,
  import: state =>
    clients.selectIsComplete(state, {archived: false}) &&
    _.isEmpty(clients.selectEntities(state)),
  numbering: state =>
    selectHasIssuedNothing(state) &&
    _.isEmpty(selectSession(state).organisation?.nextInvoiceSeq),
  invite: createCacheCheck(members, entities => _.size(entities) === 1),
};

const selectPendingSteps = state =>
  selectIsSetupHidden(state)
    ? []
    : Object.keys(PENDING_SELECTORS).filter(name =>
        PENDING_SELECTORS[name](state),
      );

/** Returns the names of the steps that a new organisation has not taken. It sends no request. */
export function useSetupSteps() {
  const dispatch = useDispatch();
  return {
    stepNames: useSelector(selectPendingSteps, shallowEqual),
    hideSteps: () => dispatch(setupHidden()),
  };
}
