import {shallowEqual, useSelector} from 'react-redux';
import {sessionActions} from '~redux/actions/sessionActions';
import {
  selectMember,
  selectOrganisation,
  selectSession,
} from '~redux/slices/sessionSlice';
import {useActions} from './data/useActions';

// redux-persist copies the slice at each flush, which follows every queued write.
export const useSession = () => useSelector(selectSession, shallowEqual);

export const useCurrentMember = () => useSelector(selectMember);

export const useOrganisation = () => useSelector(selectOrganisation);

export const useSessionActions = () => useActions(sessionActions);
