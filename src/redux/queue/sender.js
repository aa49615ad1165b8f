import _ from 'lodash';
import {selectMember} from '../slices/sessionSlice';
import {selectIsOnline, selectRevision} from '../slices/syncSlice';
import {lockQueue} from './persistence';
import {
  selectSenderStatus,
  selectUnsentOperations,
  senderStatusChanged,
} from './queueSlice';
import {replayOperation} from './replay';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

// The jitter keeps every device from retrying at once after an outage.
const getBackoffMs = failureCount =>
  Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) *
  _.random(0.75, 1);

const selectNextOperation = state =>
  selectIsOnline(state) ? selectUnsentOperations(state)[0] : undefined;

// Changes on sign-in, on reconnection and when the app returns to the foreground.
const selectConnectionKey = state =>
  [
    selectMember(state)?.id,
    selectIsOnline(state),
    selectRevision(state, []),
  ].join();

/** Sends the signed-in member's operations in order, whenever the device is online. */
export function startQueueSender({dispatch, getState, subscribe}, services) {
  let connectionKey;
  let verifiedMemberId;
  let failureCount = 0;
  let backoffTimer;

  const getStatus = () => selectSenderStatus(getState());
  const setStatus = status => dispatch(senderStatusChanged(status));
  // Locked, so that an operation is never sent before it is on disk.
  const getNextOperation = () =>
    dispatch(lockQueue(() => selectNextOperation(getState())));

  // The tokens and the session are stored separately, so a failed write can leave them mismatched.
  async function verifyMember(memberId) {
    const {member} = await services.auth.getSession();
    if (member?.id !== memberId) {
      throw new Error(`The tokens do not belong to memberId=${memberId}`);
    }
    verifiedMemberId = memberId;
  }

  async function sendOperations() {
    let operation = await getNextOperation();
    while (operation) {
      if (operation.memberId === verifiedMemberId) {
        await dispatch(replayOperation(operation));
        failureCount = 0;
      } else {
        await verifyMember(operation.memberId);
      }
      operation = await getNextOperation();
    }
  }

  function startBackoff() {
    backoffTimer = setTimeout(setStatus, getBackoffMs(failureCount), 'idle');
    failureCount += 1;
    setStatus('backoff');
  }

  function handleStateChange() {
    const previousKey = connectionKey;
    connectionKey = selectConnectionKey(getState());
    if (getStatus() === 'backoff' && connectionKey !== previousKey) {
      clearTimeout(backoffTimer);
      failureCount = 0;
      setStatus('idle');
    } else if (getStatus() === 'idle' && selectNextOperation(getState())) {
      setStatus('sending');
      sendOperations().then(() => setStatus('idle'), startBackoff);
    }
  }

  subscribe(handleStateChange);
  handleStateChange();
}
