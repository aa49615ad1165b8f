import {useStore} from 'react-redux';
import {selectIsOnline} from '~redux/slices/syncSlice';
import {ApiError} from '~services/http/ApiError';

/** Returns a function that throws "Connect to issue" offline, for use before a dialog or form opens. */
export function useLedgerConnection() {
  const store = useStore();

  return function assertConnected() {
    if (!selectIsOnline(store.getState())) {
      throw new ApiError({code: 'ledger_offline'});
    }
  };
}
